// The map at the head of a trip or a plan, framed around its lines and marker pins.
import { useCallback, useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getFramingBounds } from '../../../domain/geo.js';
import { useOpenMarker } from '../../hooks/useOpenMarker.js';
import { TOUCH_TARGET } from '../../theme/layout.js';
import { ContourBackground } from '../marker/ContourBackground.js';
import { AppMap } from './AppMap.js';

const WINDOW_HEIGHT_RATIO = 0.36;

export function useRouteMapHeight() {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}

/** With no line and no pin, as for an empty trip from another phone, it shows a picture. */
export function RouteMap({ label, pins, polylines, isClustered = true, onBoundsChange }) {
  const mapRef = useRef(null);
  const insets = useSafeAreaInsets();
  const height = useRouteMapHeight();
  const openMarker = useOpenMarker();
  const handlePinPress = useCallback((pin) => openMarker(pin.marker), [openMarker]);
  const bounds = useMemo(() => {
    const positions = pins.concat(...polylines.map((polyline) => polyline.positions));
    return positions.length > 0 ? getFramingBounds(positions) : null;
  }, [pins, polylines]);

  if (!bounds) {
    return (
      <View style={{ height }}>
        <ContourBackground category="historical_marker" seedText={label} />
      </View>
    );
  }
  return (
    <AppMap
      ref={mapRef}
      label={label}
      initialBounds={bounds}
      pins={pins}
      polylines={polylines}
      padding={{ top: insets.top + TOUCH_TARGET.standard }}
      isClustered={isClustered}
      onBoundsChange={onBoundsChange}
      onPinPress={handlePinPress}
      onClusterPress={(clusteredPins) => mapRef.current.showBounds(getFramingBounds(clusteredPins))}
      style={{ height }}
    />
  );
}
