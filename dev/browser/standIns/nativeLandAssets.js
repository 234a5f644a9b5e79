// Fetches the bundled native land files from Metro, because a browser has no file system to read them from.
import { Asset } from 'expo-asset';

import { findNativeLandAssetModule } from '../../../src/adapters/nativeLandAssetModules.js';
import { createSampleNativeLandAssets } from '../../sample-data/lands.js';

/** @param options `isSample` serves the sample outlines, whatever assets/generated holds. */
export function createNativeLandAssetsStandIn({ isSample = false } = {}) {
  if (isSample) return createSampleNativeLandAssets();
  return {
    async readText(fileName) {
      const assetModule = findNativeLandAssetModule(fileName);
      if (assetModule === null) return null;
      const response = await fetch(Asset.fromModule(assetModule).uri);
      return response.text();
    },
  };
}
