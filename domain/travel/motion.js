// Heading and speed from recent fixes. The receiver's own values are often missing or invalid.
import {
  getBearingDegrees,
  getDistanceM,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
} from '../geo.js';

const MIN_BASELINE_M = 50;

/**
 * Returns `{ position, headingDegrees, speedMps }` over the last `baselineM` of travel, or over all of
 * `fixes` if they span less. Returns null when they show no movement.
 */
export function getMotion(fixes, baselineM = MIN_BASELINE_M) {
  if (fixes.length < 2) return null;
  const position = fixes.at(-1);
  const origin = fixes.findLast((fix) => getDistanceM(fix, position) >= baselineM) ?? fixes[0];
  const distanceM = getDistanceM(origin, position);
  if (distanceM < MIN_BASELINE_M) return null;
  return {
    position,
    headingDegrees: getBearingDegrees(origin, position),
    speedMps: distanceM / ((position.timestampMs - origin.timestampMs) / 1000),
  };
}

/** Where `target` lies as the driver sees it. `angleDegrees` and `rightM` are negative to the left. */
export function getRelativePosition({ position, headingDegrees }, target) {
  const distanceM = getDistanceM(position, target);
  const angleDegrees = wrapDegrees(getBearingDegrees(position, target) - headingDegrees);
  return {
    distanceM,
    angleDegrees,
    aheadM: distanceM * Math.cos(angleDegrees * RADIANS_PER_DEGREE),
    rightM: distanceM * Math.sin(angleDegrees * RADIANS_PER_DEGREE),
  };
}

/** A planar approximation, for tens of kilometres. */
export function getPositionAhead({ position, headingDegrees }, distanceM) {
  const heading = headingDegrees * RADIANS_PER_DEGREE;
  const distanceDegrees = distanceM / METERS_PER_DEGREE;
  const lngScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  return {
    lat: position.lat + distanceDegrees * Math.cos(heading),
    lng: wrapDegrees(position.lng + (distanceDegrees * Math.sin(heading)) / lngScale),
  };
}
