// Puts the sample outlines where the app bundles its native land files. A release build refuses them.
import { writeNativeLandAssets } from '../../scripts/data/nativeLands/assetFiles.js';
import { SAMPLE_LANDS } from './lands.js';

export function writeSampleNativeLandAssets(projectDirectory) {
  return writeNativeLandAssets({ projectDirectory, lands: SAMPLE_LANDS, isSample: true });
}
