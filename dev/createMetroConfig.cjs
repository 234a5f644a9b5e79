// The Metro configuration of a dev entry point, which is a small Expo project inside the repository.
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

exports.createMetroConfig = (entryDirectory) => {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.dirname(__dirname)];
  config.resolver.assetExts.push('geodata', 'gpx');
  return config;
};
