// Comparisons between bounds, either of which may cross the antimeridian.
import {
  containsLng,
  getDistanceM,
  getLngSpanDegrees,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
} from '../geo.js';

export function listCorners({ north, south, east, west }) {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** The items whose `bounds` intersect `area`. It scans the manifest at every fix, so it makes no call per item. */
export function selectIntersecting(items, area) {
  const { north, south } = area;
  const matches = [];
  for (const item of items) {
    const { bounds } = item;
    if (bounds.south > north || bounds.north < south) continue;
    if (containsLng(bounds, area.west) || containsLng(area, bounds.west)) matches.push(item);
  }
  return matches;
}

export function containsBounds(outer, inner) {
  if (inner.south < outer.south || inner.north > outer.north) return false;
  const westOffset = getLngSpanDegrees({ west: outer.west, east: inner.west });
  return westOffset + getLngSpanDegrees(inner) <= getLngSpanDegrees(outer);
}

/** The distance from `origin` to the nearest position in `bounds`. */
export function getDistanceToBoundsM(origin, bounds) {
  const { north, south, east, west } = bounds;
  if (containsLng(bounds, origin.lng)) {
    return Math.max(0, south - origin.lat, origin.lat - north) * METERS_PER_DEGREE;
  }
  const isWestNearer = Math.abs(wrapDegrees(west - origin.lng)) < Math.abs(wrapDegrees(east - origin.lng));
  const lng = isWestNearer ? west : east;
  // On a sphere, the nearest point of a meridian lies poleward of the origin.
  const lngCosine = Math.cos((lng - origin.lng) * RADIANS_PER_DEGREE);
  if (lngCosine <= 0) {
    return Math.min(getDistanceM(origin, { lat: north, lng }), getDistanceM(origin, { lat: south, lng }));
  }
  const nearestLat = Math.atan(Math.tan(origin.lat * RADIANS_PER_DEGREE) / lngCosine) / RADIANS_PER_DEGREE;
  return getDistanceM(origin, { lat: Math.min(north, Math.max(south, nearestLat)), lng });
}
