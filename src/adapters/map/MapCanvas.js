// The Google map with clustering. AppMap documents the props.
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { buildGoogleMapStyle, MAP_COLORS } from '../../theme/mapStyles.js';
import { toBounds, toCoordinate, toMapRegion, toPosition } from './coordinates.js';
import { renderCircle, renderCluster, renderPin, renderPolygon, renderPolyline } from './overlays.js';

const ANIMATION_DURATION_MS = 350;
// Android's map rejects a duration of 0.
const REDUCED_ANIMATION_DURATION_MS = 1;
const CLUSTER_RADIUS = 40;
// The library computes its zoom for tiles of this size, so the radius is in points only with this extent.
const TILE_EXTENT = 256;

export function MapCanvas({
  ref,
  label,
  colorScheme,
  initialBounds,
  pins,
  polylines,
  polygons,
  circles,
  userPosition,
  padding,
  isInteractive,
  isClustered = false,
  onBoundsChange,
  onPinPress,
  onClusterPress,
  onPress,
  onDrag,
  style,
}) {
  const mapRef = useRef(null);
  const pendingMoveRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const duration = useReducedMotion() ? REDUCED_ANIMATION_DURATION_MS : ANIMATION_DURATION_MS;
  const mapStyle = useMemo(() => buildGoogleMapStyle(colorScheme), [colorScheme]);
  const overlays = useMemo(
    () => [
      ...pins.map((pin) => renderPin(pin, onPinPress)),
      ...polygons.map(renderPolygon),
      ...circles.map(renderCircle),
      ...polylines.map(renderPolyline),
    ],
    [pins, polygons, circles, polylines, onPinPress],
  );

  // The native map ignores camera moves and padding until it is ready.
  function moveCamera(move) {
    if (isReady) move();
    else pendingMoveRef.current = move;
  }

  function handleMapReady() {
    setIsReady(true);
    pendingMoveRef.current?.();
    pendingMoveRef.current = null;
  }

  useImperativeHandle(ref, () => ({
    showBounds: (bounds) => moveCamera(() => mapRef.current.animateToRegion(toMapRegion(bounds), duration)),
    showPosition: (position) =>
      moveCamera(() => mapRef.current.animateCamera({ center: toCoordinate(position) }, { duration })),
  }));

  function handleClusterPress(_cluster, leaves) {
    const pinIds = new Set(leaves.map((leaf) => leaf.properties.identifier));
    onClusterPress(pins.filter((pin) => pinIds.has(pin.id)));
  }

  return (
    <View style={[{ backgroundColor: MAP_COLORS[colorScheme].land }, !isInteractive && styles.static, style]}>
      <ClusteredMapView
        ref={mapRef}
        accessibilityLabel={label}
        provider={PROVIDER_GOOGLE}
        customMapStyle={mapStyle}
        initialRegion={toMapRegion(initialBounds)}
        mapPadding={isReady ? { top: 0, right: 0, bottom: 0, left: 0, ...padding } : undefined}
        showsUserLocation={Boolean(userPosition)}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        clusteringEnabled={isClustered}
        radius={CLUSTER_RADIUS}
        extent={TILE_EXTENT}
        animationEnabled={false}
        spiralEnabled={false}
        preserveClusterPressBehavior
        renderCluster={renderCluster}
        onClusterPress={handleClusterPress}
        onMapReady={handleMapReady}
        onRegionChangeComplete={(region) => onBoundsChange?.(toBounds(region))}
        onPress={onPress && ((event) => onPress(toPosition(event.nativeEvent.coordinate)))}
        onPanDrag={onDrag}
        style={StyleSheet.absoluteFill}
      >
        {overlays}
      </ClusteredMapView>
    </View>
  );
}

const styles = StyleSheet.create({ static: { pointerEvents: 'none' } });
