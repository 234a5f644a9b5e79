// Converts between the app's positions and bounds and react-native-maps' coordinates and regions.
import { getBoundsCenter, getLngSpanDegrees, wrapDegrees } from '../../../domain/geo.js';

export function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function toPosition({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}

export function toMapRegion(bounds) {
  return {
    ...toCoordinate(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: getLngSpanDegrees(bounds),
  };
}

export function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // The native map reports a negative delta when the view crosses the antimeridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    north: Math.min(90, latitude + latitudeDelta / 2),
    south: Math.max(-90, latitude - latitudeDelta / 2),
    east: lngSpan >= 360 ? 180 : wrapDegrees(longitude + lngSpan / 2),
    west: lngSpan >= 360 ? -180 : wrapDegrees(longitude - lngSpan / 2),
  };
}
