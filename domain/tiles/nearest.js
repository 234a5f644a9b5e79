// Finds the nearest markers by reading tiles in order of distance, until no other tile can hold a nearer one.
import TinyQueue from 'tinyqueue';

import { getDistanceM } from '../geo.js';
import { createRanking } from '../ranking.js';
import { getDistanceToBoundsM } from './bounds.js';

// Covers rounding, so that a tile whose marker ties with the last result is still read.
const TOLERANCE_M = 0.001;

/**
 * @param entries Objects with `bounds`, such as manifest entries.
 * @param countCandidates Estimates the length of `readCandidates(entry)`; 0 skips the entry.
 * @param readCandidates Resolves to the entry's markers that qualify.
 */
export async function findNearestMarkers({ entries, origin, count, countCandidates, readCandidates }) {
  const queue = new TinyQueue(
    entries.map((entry) => ({ entry, distanceM: getDistanceToBoundsM(origin, entry.bounds) })),
    (first, second) => first.distanceM - second.distanceM,
  );
  const ranking = createRanking(count);
  // A marker that moved can be in both an outdated tile and a current one.
  const rankedIds = new Set();
  let maxDistanceM = Infinity;

  /** Enough entries to hold `count` candidates, so that a rare category takes few round trips. */
  function takeBatch() {
    const batch = [];
    let candidateCount = 0;
    while (candidateCount < count && queue.length > 0 && queue.peek().distanceM <= maxDistanceM) {
      const { entry } = queue.pop();
      if (countCandidates(entry) > 0) batch.push(entry);
      candidateCount += countCandidates(entry);
    }
    return batch;
  }

  for (let batch = takeBatch(); batch.length > 0; batch = takeBatch()) {
    for (const marker of (await Promise.all(batch.map(readCandidates))).flat()) {
      if (!rankedIds.has(marker.id)) ranking.addMarker(marker, getDistanceM(origin, marker));
      rankedIds.add(marker.id);
    }
    if (rankedIds.size >= count)
      maxDistanceM = getDistanceM(origin, ranking.getMarkers().at(-1)) + TOLERANCE_M;
  }
  return ranking.getMarkers();
}
