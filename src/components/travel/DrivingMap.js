// The driving view's map. It follows the user until they drag it, and then offers to follow again.
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getBoundsAround } from '../../../domain/geo.js';
import { usePlannedSegments } from '../../hooks/useDrivingMarkers.js';
import { useVisitedIds } from '../../hooks/useHistory.js';
import { useOpenMarker } from '../../hooks/useOpenMarker.js';
import { useRoutePolylines } from '../../hooks/useRoutePolylines.js';
import { SPACING } from '../../theme/layout.js';
import { Button } from '../common/Button.js';
import { AppMap, buildMarkerPin } from '../map/AppMap.js';

const INITIAL_RADIUS_M = 1200;

export function DrivingMap({ session, position, markers, padding }) {
  const mapRef = useRef(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const visitedIds = useVisitedIds();
  const openMarker = useOpenMarker();
  const plannedLines = useRoutePolylines(usePlannedSegments(session), 'textMuted');
  const drivenLines = useRoutePolylines(session.routeSegments, 'accent');
  const polylines = useMemo(() => [...plannedLines, ...drivenLines], [plannedLines, drivenLines]);
  const pins = useMemo(
    () => markers.map((marker) => buildMarkerPin(marker, visitedIds.has(marker.id))),
    [markers, visitedIds],
  );
  const handlePinPress = useCallback((pin) => openMarker(pin.marker), [openMarker]);

  // A change of padding moves the centre of the visible area.
  useEffect(() => {
    if (isFollowing) mapRef.current.showPosition(position);
  }, [isFollowing, position, padding.top]);

  return (
    <>
      <AppMap
        ref={mapRef}
        label="Map of your route so far"
        initialBounds={getBoundsAround(position, INITIAL_RADIUS_M)}
        userPosition={position}
        pins={pins}
        polylines={polylines}
        padding={padding}
        onPinPress={handlePinPress}
        onDrag={() => setIsFollowing(false)}
        style={StyleSheet.absoluteFill}
      />
      {!isFollowing && (
        <Button
          label="Recenter"
          icon="navigate"
          variant="inverse"
          size="large"
          onPress={() => setIsFollowing(true)}
          style={[styles.recenter, { bottom: padding.bottom + SPACING.md }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ recenter: { position: 'absolute', alignSelf: 'center' } });
