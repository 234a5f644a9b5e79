// Brings the database up to date with a set of valid markers. It deletes no marker and is safe to run again.
import { importMarkers } from './importMarkers.js';
import { importNativeLands } from './importNativeLands.js';
import { rebuildRegions } from './rebuildRegions.js';

/**
 * @param onProgress Receives `{ stage, completedCount, totalCount }`; `stage` is a label for display.
 * @returns `{ markerCounts: { new, changed, unchanged, moderated }, regionCount, nativeLandCount }`.
 */
export async function importCollection({ firestore, markers, nativeLands = [], onProgress = () => {} }) {
  const nativeLandCount = await importNativeLands({ firestore, nativeLands, onProgress });
  const markerCounts = await importMarkers({ firestore, markers, onProgress });
  const regionCount = await rebuildRegions({ firestore, onProgress });
  return { markerCounts, regionCount, nativeLandCount };
}
