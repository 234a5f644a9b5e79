// The app's pins and shapes as Leaflet layers, clustered by the library that the native map uses.
import { Asset } from 'expo-asset';
import L from 'leaflet';
import Supercluster from 'supercluster';

import { PIN_IMAGES } from '../../../../assets/pins/index.js';
import { formatCount } from '../../../../domain/format.js';
import { getClusterPinName, isClusterPinName } from '../../../../src/theme/pins.js';
import { toLatLng } from './viewport.js';

const CLUSTER_OPTIONS = { radius: 40, extent: 256, maxZoom: 20 };
const WORLD_BOX = [-180, -90, 180, 90];
const USER_POSITION_ICON = L.divIcon({ className: 'user-position', iconSize: [18, 18] });

function createPinLayer(map, pin, onPress) {
  const { uri, width, height } = Asset.fromModule(PIN_IMAGES[pin.imageName]);
  const icon = L.icon({
    // Metro resolves the lowest density for the web.
    iconUrl: uri.replace('.png', '@3x.png'),
    iconSize: [width, height],
    iconAnchor: [width / 2, isClusterPinName(pin.imageName) ? height / 2 : height],
  });
  const isPressable = Boolean(onPress);
  const layer = L.marker(toLatLng(map, pin), {
    icon,
    alt: pin.label,
    interactive: isPressable,
    keyboard: isPressable,
    autoPanOnFocus: false,
  });
  return layer.on('click', () => onPress(pin));
}

export function createPinLayers(map, { pins, isClustered, onPinPress, onClusterPress }) {
  // A pin that is already a total is never merged.
  const isMergeable = (pin) => isClustered && !isClusterPinName(pin.imageName);
  const index = new Supercluster(CLUSTER_OPTIONS).load(
    pins
      .filter(isMergeable)
      .map((pin) => ({ properties: { pin }, geometry: { coordinates: [pin.lng, pin.lat] } })),
  );

  function createClusterLayer({ id, geometry, properties }) {
    if (!properties.cluster) return createPinLayer(map, properties.pin, onPinPress);
    const [lng, lat] = geometry.coordinates;
    const leafPins = index.getLeaves(id, Infinity).map((leaf) => leaf.properties.pin);
    const clusterPin = {
      lat,
      lng,
      imageName: getClusterPinName(leafPins.length),
      label: formatCount(leafPins.length, 'marker'),
    };
    return createPinLayer(map, clusterPin, onClusterPress && (() => onClusterPress(leafPins)));
  }

  return [
    ...pins.filter((pin) => !isMergeable(pin)).map((pin) => createPinLayer(map, pin, onPinPress)),
    ...index.getClusters(WORLD_BOX, Math.round(map.getZoom())).map(createClusterLayer),
  ];
}

export function createShapeLayers(map, { polygons, circles, polylines }) {
  const toLatLngs = (positions) => positions.map((position) => toLatLng(map, position));
  const getStyle = ({ color, fillColor }, weight) => ({
    color,
    fillColor,
    weight,
    fillOpacity: 1,
    interactive: false,
    pane: 'shapePane',
  });
  return [
    ...polygons.map((polygon) => L.polygon(polygon.rings.map(toLatLngs), getStyle(polygon, 2))),
    ...circles.map((circle) =>
      L.circle(toLatLng(map, circle.center), { ...getStyle(circle, 1), radius: circle.radiusM }),
    ),
    ...polylines.map((polyline) => L.polyline(toLatLngs(polyline.positions), getStyle(polyline, 4))),
  ];
}

export function createUserPositionLayer(map, position) {
  return L.marker(toLatLng(map, position), {
    icon: USER_POSITION_ICON,
    pane: 'shadowPane',
    interactive: false,
    keyboard: false,
  });
}
