// Finds the generated native land files at bundle time. An empty directory, as in a clean clone, still bundles.

/** Metro's asset reference for the file, or null when the bundle has no such file. */
export function findNativeLandAssetModule(fileName) {
  const assetModules = require.context('../../assets/generated/nativeLands', false, /\.geodata$/);
  const key = `./${fileName}.geodata`;
  return assetModules.keys().includes(key) ? assetModules(key) : null;
}
