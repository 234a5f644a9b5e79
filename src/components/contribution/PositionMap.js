// A map on which a tap places the pin.
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBoundsAround, isInBounds } from '../../../domain/geo.js';
import { CONTINENT_BOUNDS } from '../../hooks/useMapCamera.js';
import { usePosition } from '../../hooks/usePosition.js';
import { SPACING } from '../../theme/layout.js';
import { Card } from '../common/Card.js';
import { ChipLabel } from '../common/Chip.js';
import { AppMap, buildMarkerPin } from '../map/AppMap.js';

const VIEW_RADIUS_M = 150;
// In a wider view than this, a pin cannot be placed to within a street.
const MAX_PRECISE_SPAN_DEGREES = 0.1;

export function buildSubmissionPin({ lat, lng }) {
  return { id: 'submission', lat, lng, imageName: 'new_marker', label: 'Position of this marker' };
}

/** `position` is memoized and can be null. `markers` are existing markers to show around it. */
export function PositionMap({ position, markers, onChange }) {
  const userPosition = usePosition();
  const center = position ?? userPosition;
  const [initialBounds] = useState(center ? getBoundsAround(center, VIEW_RADIUS_M) : CONTINENT_BOUNDS);
  const mapRef = useRef(null);
  const boundsRef = useRef(initialBounds);
  const pins = useMemo(
    () =>
      position
        ? [...(markers ?? []).map((marker) => buildMarkerPin(marker)), buildSubmissionPin(position)]
        : [],
    [position, markers],
  );

  useEffect(() => {
    if (!position) return;
    const bounds = boundsRef.current;
    const isShown = isInBounds(position, bounds) && bounds.north - bounds.south <= MAX_PRECISE_SPAN_DEGREES;
    if (!isShown) mapRef.current.showBounds(getBoundsAround(position, VIEW_RADIUS_M));
  }, [position]);

  return (
    <Card style={styles.card}>
      <AppMap
        ref={mapRef}
        label="Map. Tap to place the pin."
        initialBounds={initialBounds}
        pins={pins}
        userPosition={userPosition}
        onBoundsChange={(bounds) => {
          boundsRef.current = bounds;
        }}
        onPress={onChange}
        style={styles.map}
      />
      <View style={styles.hint}>
        <ChipLabel label={position ? 'Tap to move the pin' : 'Tap to drop a pin'} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  map: { height: 220 },
  hint: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, pointerEvents: 'none' },
});
