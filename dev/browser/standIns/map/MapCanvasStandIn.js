// The map of the browser preview: Leaflet over local data. AppMap documents the props.
import './map.css';

import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { PALETTES } from '../../../../src/theme/colors.js';
import { MAP_COLORS } from '../../../../src/theme/mapStyles.js';
import { TEXT_STYLES } from '../../../../src/theme/typography.js';
import { createBaseLayers } from './baseLayers.js';
import { createPinLayers, createShapeLayers, createUserPositionLayer } from './overlayLayers.js';
import { useLayers, useLeafletMap } from './useLeafletMap.js';
import { showBounds, showPosition } from './viewport.js';

const BASE_MAP_QUERY = {
  queryKey: ['previewBaseMap'],
  queryFn: async () => (await fetch('/generated/base-map.json')).json(),
  staleTime: 'static',
  structuralSharing: false,
};

function getCssVariables(colorScheme, isBaseMapLoaded) {
  const { land, water, label } = MAP_COLORS[colorScheme];
  return {
    '--land': land,
    '--water': isBaseMapLoaded ? water : land,
    '--label': label,
    '--font': TEXT_STYLES.body.fontFamily,
    '--user-position': PALETTES[colorScheme].userPosition,
  };
}

export function MapCanvasStandIn({
  ref,
  label,
  colorScheme,
  pins,
  polylines,
  polygons,
  circles,
  userPosition,
  isInteractive,
  isClustered = false,
  onPinPress,
  onClusterPress,
  style,
  ...viewProps
}) {
  const containerRef = useRef(null);
  const pendingMoveRef = useRef(null);
  const map = useLeafletMap(containerRef, viewProps);
  const { data: baseMap } = useQuery(BASE_MAP_QUERY);

  const createBase = useCallback(
    () => (baseMap ? createBaseLayers(map, baseMap, MAP_COLORS[colorScheme]) : []),
    [map, baseMap, colorScheme],
  );
  const createShapes = useCallback(
    () => createShapeLayers(map, { polygons, circles, polylines }),
    [map, polygons, circles, polylines],
  );
  const createPins = useCallback(
    () => createPinLayers(map, { pins, isClustered, onPinPress, onClusterPress }),
    [map, pins, isClustered, onPinPress, onClusterPress],
  );
  const createUserPosition = useCallback(
    () => (userPosition ? [createUserPositionLayer(map, userPosition)] : []),
    [map, userPosition],
  );
  useLayers(map, 'moveend', createBase);
  useLayers(map, 'zoomend', createShapes);
  useLayers(map, 'zoomend', createPins);
  useLayers(map, 'zoomend', createUserPosition);

  function moveCamera(move, destination) {
    if (map) move(map, destination, viewProps.padding);
    else pendingMoveRef.current = (readyMap) => move(readyMap, destination, viewProps.padding);
  }

  useEffect(() => {
    if (map) pendingMoveRef.current?.(map);
  }, [map]);

  useImperativeHandle(ref, () => ({
    showBounds: (bounds) => moveCamera(showBounds, bounds),
    showPosition: (position) => moveCamera(showPosition, position),
  }));

  return (
    <View role="group" aria-label={label} style={[!isInteractive && styles.static, style]}>
      <div
        ref={containerRef}
        style={{ position: 'absolute', ...getCssVariables(colorScheme, Boolean(baseMap)) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ static: { pointerEvents: 'none' } });
