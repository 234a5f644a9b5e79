// Renders pins and shapes as react-native-maps elements. These are functions, not components, because the
// clustering library recognizes only direct children that have a `coordinate` prop.
import { Circle, Marker, Polygon, Polyline } from 'react-native-maps';

import { PIN_IMAGES } from '../../../assets/pins/index.js';
import { formatCount } from '../../../domain/format.js';
import { getClusterPinName, isClusterPinName } from '../../theme/pins.js';
import { toCoordinate } from './coordinates.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const BOTTOM_ANCHOR = { x: 0.5, y: 1 };

export function renderPin(pin, onPress) {
  const isCluster = isClusterPinName(pin.imageName);
  return (
    <Marker
      key={`${pin.id}-${pin.imageName}`}
      identifier={pin.id}
      coordinate={toCoordinate(pin)}
      image={PIN_IMAGES[pin.imageName]}
      anchor={isCluster ? CENTER_ANCHOR : BOTTOM_ANCHOR}
      // The library counts each child as one, so it must not merge pins that are already totals.
      // Never pass true: supercluster would take the pin for a cluster and leave it out of getLeaves.
      cluster={isCluster ? false : undefined}
      tracksViewChanges={false}
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={pin.label}
      onPress={onPress && (() => onPress(pin))}
    />
  );
}

export function renderCluster({ id, geometry, properties, onPress }) {
  const [lng, lat] = geometry.coordinates;
  const markerCount = properties.point_count;
  const label = formatCount(markerCount, 'marker');
  return renderPin(
    { id: `cluster-${id}`, lat, lng, imageName: getClusterPinName(markerCount), label },
    onPress,
  );
}

export function renderPolyline({ id, positions, color }) {
  return <Polyline key={id} coordinates={positions.map(toCoordinate)} strokeColor={color} strokeWidth={4} />;
}

export function renderPolygon({ id, rings, color, fillColor }) {
  const [outline, ...holes] = rings.map((ring) => ring.map(toCoordinate));
  return (
    <Polygon
      key={id}
      coordinates={outline}
      holes={holes}
      strokeColor={color}
      strokeWidth={2}
      fillColor={fillColor}
    />
  );
}

export function renderCircle({ id, center, radiusM, color, fillColor }) {
  return (
    <Circle
      key={id}
      center={toCoordinate(center)}
      radius={radiusM}
      strokeColor={color}
      fillColor={fillColor}
    />
  );
}
