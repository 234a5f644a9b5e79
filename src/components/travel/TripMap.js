// A trip's route and passed markers. Without either, as on another phone's empty trip, it shows a picture.
import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getDistanceM, getEnclosingBounds } from '../../../domain/geo.js';
import { useOpenMarker } from '../../hooks/useOpenMarker.js';
import { useRoutePolylines } from '../../hooks/useRoutePolylines.js';
import { TOUCH_TARGET } from '../../theme/layout.js';
import { AppMap, buildMarkerPin } from '../map/AppMap.js';
import { ContourBackground } from '../marker/ContourBackground.js';

const MIN_MARGIN_M = 150;
const MARGIN_RATIO = 0.14;

function getPaddedBounds(positions) {
  const { north, south, east, west } = getEnclosingBounds(positions);
  const diagonalM = getDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
  return getEnclosingBounds(positions, Math.max(MIN_MARGIN_M, diagonalM * MARGIN_RATIO));
}

export function TripMap({ session: { id, passedMarkers, routeSegments } }) {
  const mapRef = useRef(null);
  const insets = useSafeAreaInsets();
  const openMarker = useOpenMarker();
  const polylines = useRoutePolylines(routeSegments, 'accent');
  const pins = useMemo(
    () => passedMarkers.map(({ marker }) => buildMarkerPin(marker, true)),
    [passedMarkers],
  );
  const handlePinPress = useCallback((pin) => openMarker(pin.marker), [openMarker]);
  const bounds = useMemo(() => {
    const positions = pins.concat(...polylines.map((polyline) => polyline.positions));
    return positions.length > 0 ? getPaddedBounds(positions) : null;
  }, [pins, polylines]);

  if (!bounds) return <ContourBackground category="historical_marker" status="active" seedText={id} />;
  return (
    <AppMap
      ref={mapRef}
      label="Map of the trip"
      initialBounds={bounds}
      pins={pins}
      polylines={polylines}
      padding={{ top: insets.top + TOUCH_TARGET.standard }}
      isClustered
      onPinPress={handlePinPress}
      onClusterPress={(clusterPins) => mapRef.current.showBounds(getPaddedBounds(clusterPins))}
      style={StyleSheet.absoluteFill}
    />
  );
}
