// A route is stored as encoded polylines, one per unbroken segment, at a precision of about 1 m.
import polyline from '@mapbox/polyline';

export function encodeSegment(positions) {
  return polyline.encode(positions.map(({ lat, lng }) => [lat, lng]));
}

export function decodeSegment(encodedSegment) {
  return polyline.decode(encodedSegment).map(([lat, lng]) => ({ lat, lng }));
}
