// Finds where a section of a route comes closest to a position.
import { getDistanceM } from '../geo.js';
import { getSegmentProjection } from '../segment.js';

/** Adds `distancesM`, the distance along the route to each position, counted from `startDistanceM`. */
export function measureSection(positions, startDistanceM) {
  const distancesM = [startDistanceM];
  for (let index = 1; index < positions.length; index += 1) {
    distancesM.push(distancesM[index - 1] + getDistanceM(positions[index - 1], positions[index]));
  }
  return { positions, distancesM };
}

/** Returns `{ alongM, offsetM }` of the closest point, or null when that is farther than `maxOffsetM`. */
export function findClosestApproach({ positions, distancesM }, target, maxOffsetM) {
  let closest = null;

  function searchRange(start, end, startOffsetM, endOffsetM) {
    const limitM = closest ? closest.offsetM : maxOffsetM;
    const lengthM = distancesM[end] - distancesM[start];
    // By the triangle inequality, no point between the two ends is closer than this.
    if ((startOffsetM + endOffsetM - lengthM) / 2 > limitM) return;
    if (end - start === 1) {
      const { distanceM, fraction } = getSegmentProjection(target, positions[start], positions[end]);
      if (distanceM <= limitM)
        closest = { alongM: distancesM[start] + fraction * lengthM, offsetM: distanceM };
      return;
    }
    const middle = Math.floor((start + end) / 2);
    const middleOffsetM = getDistanceM(target, positions[middle]);
    // The nearer half goes first, so that its result rules out the other.
    const isStartNearer = startOffsetM <= endOffsetM;
    if (isStartNearer) searchRange(start, middle, startOffsetM, middleOffsetM);
    searchRange(middle, end, middleOffsetM, endOffsetM);
    if (!isStartNearer) searchRange(start, middle, startOffsetM, middleOffsetM);
  }

  const lastIndex = positions.length - 1;
  searchRange(0, lastIndex, getDistanceM(target, positions[0]), getDistanceM(target, positions[lastIndex]));
  return closest;
}
