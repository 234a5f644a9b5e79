// RegionBadges in rows of three, each a button. `hasCaptions` adds the name and counts below each.
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Touchable } from '../common/Touchable.js';
import { formatProgress } from './formatProgress.js';
import { RegionBadge } from './RegionBadge.js';

export const BADGE_COLUMN_COUNT = 3;
const MAX_BADGE_SIZE = 104;

export function RegionBadgeGrid({ regions, hasCaptions, onSelect }) {
  const { width } = useWindowDimensions();
  const size = Math.min(MAX_BADGE_SIZE, (width - 2 * SPACING.screen) / BADGE_COLUMN_COUNT - SPACING.sm);
  return (
    <View style={styles.grid}>
      {regions.map((progress, index) => (
        <Touchable
          key={progress.region}
          label={`${progress.region}, ${formatProgress(progress)}`}
          onPress={() => onSelect(progress.region)}
          style={styles.cell}
        >
          <RegionBadge progress={progress} index={index} size={size} />
          {hasCaptions && (
            <View>
              <AppText variant="label" align="center">
                {progress.region}
              </AppText>
              <AppText variant="bodySmall" color="textMuted" align="center">
                {formatProgress(progress)}
              </AppText>
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xl },
  cell: { width: '33.33%', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: 2 },
});
