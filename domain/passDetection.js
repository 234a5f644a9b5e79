// Decides which markers a location fix passes.
import { getDistanceM } from './geo.js';
import { isTerritoryMarker } from './marker.js';
import { getSegmentProjection } from './segment.js';

const MAX_ACCURACY_M = 100;
/** Two fixes further apart than this say too little about the road between them. */
export const MAX_SEGMENT_LENGTH_M = 300;

/** A receiver reports an unknown accuracy as null or as a negative number. */
export function isAccurateFix(fix) {
  return typeof fix?.accuracyM === 'number' && fix.accuracyM >= 0 && fix.accuracyM <= MAX_ACCURACY_M;
}

export function isSegment(previousFix, fix) {
  return isAccurateFix(previousFix) && getDistanceM(previousFix, fix) <= MAX_SEGMENT_LENGTH_M;
}

export function isPassableMarker(marker) {
  return marker.status === 'active' && !isTerritoryMarker(marker);
}

/**
 * Returns the markers within `alertRadiusM` of `fix`, or of the segment from `previousFix` to it, in the
 * order in which they were passed. Fixes are 100 m apart, so they alone would miss markers at a small radius.
 */
export function findPassedMarkers({ markers, fix, previousFix, alertRadiusM }) {
  if (!isAccurateFix(fix)) return [];
  const segmentStart = isSegment(previousFix, fix) ? previousFix : fix;
  return markers
    .filter(isPassableMarker)
    .map((marker) => ({ marker, ...getSegmentProjection(marker, segmentStart, fix) }))
    .filter(({ distanceM }) => distanceM <= alertRadiusM)
    .sort((first, second) => first.fraction - second.fraction || first.distanceM - second.distanceM)
    .map(({ marker }) => marker);
}
