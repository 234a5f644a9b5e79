// Expo's defaults, plus the extension of the native land files, which ship as assets and load on demand.
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('geodata');

module.exports = config;
