// The distance from `origin` to `position`, above an arrow and the compass point.
import { StyleSheet, View } from 'react-native';

import { formatDistance, getCompassPoint } from '../../../domain/format.js';
import { getBearingDegrees, getDistanceM } from '../../../domain/geo.js';
import { useSetting } from '../../hooks/useSettings.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';

export function DistanceBearing({ origin, position }) {
  const units = useSetting('units');
  const bearingDegrees = getBearingDegrees(origin, position);
  const compassPoint = getCompassPoint(bearingDegrees);
  return (
    <View style={styles.container}>
      <AppText variant="caption">{formatDistance(getDistanceM(origin, position), units)}</AppText>
      <View style={styles.bearing}>
        <Icon
          name="arrow-up"
          size={12}
          color="accentText"
          style={{ transform: [{ rotate: `${bearingDegrees}deg` }] }}
        />
        <AppText variant="caption" color="accentText" aria-label={compassPoint.name}>
          {compassPoint.abbreviation}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', gap: 6 },
  bearing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
