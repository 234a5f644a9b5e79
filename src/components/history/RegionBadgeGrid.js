// RegionBadges in rows, each a button. `hasCaptions` adds the name and counts below each.
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Touchable } from '../common/Touchable.js';
import { formatProgress } from './formatProgress.js';
import { RegionBadge } from './RegionBadge.js';

export const BADGE_COLUMN_COUNT = 3;
const MAX_BADGE_SIZE = 104;
// Fits "Massachusetts" on one line at the default text size.
const MIN_CAPTION_WIDTH = 110;

export function RegionBadgeGrid({ regions, hasCaptions, onSelect }) {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * SPACING.screen;
  const captionsPerRow = Math.max(1, Math.floor(gridWidth / (MIN_CAPTION_WIDTH * fontScale)));
  const columnCount = hasCaptions ? Math.min(BADGE_COLUMN_COUNT, captionsPerRow) : BADGE_COLUMN_COUNT;
  const cellWidth = Math.floor(gridWidth / columnCount);
  const size = Math.min(MAX_BADGE_SIZE, cellWidth - SPACING.sm);
  return (
    <View style={styles.grid}>
      {regions.map((progress, index) => (
        <Touchable
          key={progress.region}
          label={`${progress.region}, ${formatProgress(progress)}`}
          onPress={() => onSelect(progress.region)}
          style={[styles.cell, { width: cellWidth }]}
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
  cell: { alignItems: 'center', gap: SPACING.sm },
});
