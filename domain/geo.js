// Spherical geometry on `{ lat, lng }` positions. These run per marker, so they allocate no GeoJSON.
// Bounds are `{ north, south, east, west }`, with `west > east` across the antimeridian.

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
const FRAMING_MARGIN_RATIO = 0.14;

/** Haversine distance. */
export function getDistanceM(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial bearing in 0..360, clockwise from north. */
export function getBearingDegrees(from, to) {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Wraps a longitude, or a difference of angles, into -180..180. */
export function wrapDegrees(degrees) {
  return Math.abs(degrees) <= 180 ? degrees : ((((degrees + 180) % 360) + 360) % 360) - 180;
}

export function getLngSpanDegrees({ west, east }) {
  return west <= east ? east - west : east - west + 360;
}

export function getBoundsCenter(bounds) {
  return {
    lat: (bounds.north + bounds.south) / 2,
    lng: wrapDegrees(bounds.west + getLngSpanDegrees(bounds) / 2),
  };
}

export function containsLng({ west, east }, lng) {
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
}

export function isInBounds({ lat, lng }, bounds) {
  if (lat < bounds.south || lat > bounds.north) return false;
  return containsLng(bounds, lng);
}

/** The smallest bounds that contain every position within `radiusM` of `center`. */
export function getBoundsAround(center, radiusM) {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const north = Math.min(90, center.lat + latRadius);
  const south = Math.max(-90, center.lat - latRadius);
  if (north === 90 || south === -90) return { north, south, east: 180, west: -180 };
  const lngSine = Math.sin(radiusM / EARTH_RADIUS_M) / Math.cos(center.lat * RADIANS_PER_DEGREE);
  const lngRadius = Math.asin(lngSine) / RADIANS_PER_DEGREE;
  return {
    north,
    south,
    east: wrapDegrees(center.lng + lngRadius),
    west: wrapDegrees(center.lng - lngRadius),
  };
}

/** Bounds of one or more positions that span less than 180 degrees of longitude, widened by `marginM`. */
export function getEnclosingBounds(positions, marginM = 0) {
  const referenceLng = positions[0].lng;
  let [north, south, eastOffset, westOffset] = [-90, 90, 0, 0];
  for (const { lat, lng } of positions) {
    const offset = wrapDegrees(lng - referenceLng);
    north = Math.max(north, lat);
    south = Math.min(south, lat);
    eastOffset = Math.max(eastOffset, offset);
    westOffset = Math.min(westOffset, offset);
  }
  const latMargin = marginM / METERS_PER_DEGREE;
  const lngMargin = getBoundsAround({ lat: Math.max(north, -south), lng: 0 }, marginM).east;
  const isWorldWide = eastOffset - westOffset + 2 * lngMargin >= 360;
  return {
    north: Math.min(90, north + latMargin),
    south: Math.max(-90, south - latMargin),
    east: isWorldWide ? 180 : wrapDegrees(referenceLng + eastOffset + lngMargin),
    west: isWorldWide ? -180 : wrapDegrees(referenceLng + westOffset - lngMargin),
  };
}

export function getDiagonalM({ north, south, east, west }) {
  return getDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
}

/** Bounds that show `positions` on a map with room around them. */
export function getFramingBounds(positions, minMarginM = 150) {
  const marginM = getDiagonalM(getEnclosingBounds(positions)) * FRAMING_MARGIN_RATIO;
  return getEnclosingBounds(positions, Math.max(minMarginM, marginM));
}
