// Geometry of the straight segment between two positions, on a plane tangent at the tested position.
// For segments of a few kilometres the result is within centimetres of the great-circle value.
import { getDistanceM, RADIANS_PER_DEGREE, wrapDegrees } from './geo.js';

/** The position at `fraction` (0..1) of the segment, across the antimeridian where that is shorter. */
export function interpolatePosition(from, to, fraction) {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: wrapDegrees(from.lng + wrapDegrees(to.lng - from.lng) * fraction),
  };
}

/** Returns the haversine `distanceM` to the segment's closest point, and that point's `fraction` in 0..1. */
export function getSegmentProjection(position, from, to) {
  const lngScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const segmentX = wrapDegrees(to.lng - from.lng) * lngScale;
  const segmentY = to.lat - from.lat;
  const offsetX = wrapDegrees(position.lng - from.lng) * lngScale;
  const offsetY = position.lat - from.lat;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const projection = squaredLength === 0 ? 0 : (offsetX * segmentX + offsetY * segmentY) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  return { distanceM: getDistanceM(position, interpolatePosition(from, to, fraction)), fraction };
}

/** The first of `positions`, then one position for every `spacingM` along the line through them. */
export function resamplePositions(positions, spacingM) {
  const samples = [positions[0]];
  let totalLengthM = 0;
  for (let index = 1; index < positions.length; index += 1) {
    const [from, to] = [positions[index - 1], positions[index]];
    const lengthM = getDistanceM(from, to);
    while (samples.length * spacingM <= totalLengthM + lengthM) {
      samples.push(interpolatePosition(from, to, (samples.length * spacingM - totalLengthM) / lengthM));
    }
    totalLengthM += lengthM;
  }
  return samples;
}
