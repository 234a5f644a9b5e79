// Converts between the app's positions and bounds and Leaflet's, whose longitudes run past 180.
import { getLngSpanDegrees, wrapDegrees } from '../../../../domain/geo.js';

/** The copy of `position` that is closest to the centre of the map. */
export function toLatLng(map, { lat, lng }) {
  const centerLng = map.getCenter().lng;
  return [lat, centerLng + wrapDegrees(lng - centerLng)];
}

export function showBounds(map, bounds, { top = 0, bottom = 0 } = {}) {
  const southWest = [bounds.south, bounds.west];
  const northEast = [bounds.north, bounds.west + getLngSpanDegrees(bounds)];
  map.fitBounds([southWest, northEast], {
    paddingTopLeft: [0, top],
    paddingBottomRight: [0, bottom],
    animate: false,
  });
}

export function showPosition(map, position, { top = 0, bottom = 0 } = {}) {
  const centerPoint = map.project(toLatLng(map, position)).add([0, (bottom - top) / 2]);
  map.panTo(map.unproject(centerPoint), { animate: false });
}

/** Like the native map, this leaves out the area under `padding`. */
export function getVisibleBounds(map, { top = 0, bottom = 0 } = {}) {
  const northWest = map.containerPointToLatLng([0, top]);
  const southEast = map.containerPointToLatLng(map.getSize().subtract([0, bottom]));
  const isWorldWide = southEast.lng - northWest.lng >= 360;
  return {
    north: northWest.lat,
    south: southEast.lat,
    east: isWorldWide ? 180 : wrapDegrees(southEast.lng),
    west: isWorldWide ? -180 : wrapDegrees(northWest.lng),
  };
}
