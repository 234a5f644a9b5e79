// Reads the native land files that ship inside the app.
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { findNativeLandAssetModule } from './nativeLandAssetModules.js';

export function createNativeLandAssets() {
  return {
    /** Resolves to null when the bundle has no such file. */
    async readText(fileName) {
      const assetModule = findNativeLandAssetModule(fileName);
      if (assetModule === null) return null;
      // In a release build this copies the file out of the app package and uses no network.
      const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
      return new File(localUri).text();
    },
  };
}
