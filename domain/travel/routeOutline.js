// Reduces a route to a few points in a square, for a thumbnail.
import { sampleEvenly } from '../collections.js';
import {
  getBoundsCenter,
  getEnclosingBounds,
  getLngSpanDegrees,
  RADIANS_PER_DEGREE,
  wrapDegrees,
} from '../geo.js';
import { decodeSegment } from '../routeSegments.js';

const MAX_POINT_COUNT = 60;

/** Returns `[{ x, y }]` in -0.5..0.5 with north up, or no points for a route with no extent. */
export function buildRouteOutline(routeSegments) {
  const route = routeSegments.flatMap(decodeSegment);
  if (route.length < 2) return [];
  const positions = sampleEvenly(route, MAX_POINT_COUNT);
  const bounds = getEnclosingBounds(positions);
  const center = getBoundsCenter(bounds);
  const lngScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const spanDegrees = Math.max(bounds.north - bounds.south, getLngSpanDegrees(bounds) * lngScale);
  if (spanDegrees === 0) return [];
  return positions.map(({ lat, lng }) => ({
    x: (wrapDegrees(lng - center.lng) * lngScale) / spanDegrees,
    y: (center.lat - lat) / spanDegrees,
  }));
}
