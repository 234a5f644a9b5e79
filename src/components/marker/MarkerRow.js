// One marker in a list: thumbnail, title, badges and, given an `origin`, distance and bearing.
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CATEGORY_LABELS } from '../../../domain/labels.js';
import { SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { COMPACT_FONT_SCALE } from '../../theme/typography.js';
import { AppText } from '../common/AppText.js';
import { Badge } from '../common/Badge.js';
import { Touchable } from '../common/Touchable.js';
import { CategoryImage } from './CategoryImage.js';
import { DistanceBearing } from './DistanceBearing.js';
import { StatusBadge } from './StatusBadge.js';

/** `onPress` receives the marker. `leading` and `trailing` lie outside the row's button. */
export const MarkerRow = memo(function MarkerRow({
  marker,
  origin,
  caption = CATEGORY_LABELS[marker.category].short,
  isVisited,
  leading,
  trailing,
  hasDivider = true,
  onPress,
}) {
  const styles = useStyles(createStyles);
  // Large text needs the thumbnail's width to keep the words of a title whole.
  const hasThumbnail = useWindowDimensions().fontScale <= COMPACT_FONT_SCALE;
  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      {leading}
      <Touchable onPress={() => onPress(marker)} style={styles.content}>
        {hasThumbnail && <CategoryImage marker={marker} size={leading ? 52 : 60} />}
        <View style={styles.text}>
          <AppText testID="marker-title" variant="title" numberOfLines={3}>
            {marker.title}
          </AppText>
          <View style={styles.details}>
            <StatusBadge status={marker.status} />
            {isVisited && <Badge label="Visited" color="success" />}
            <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.caption}>
              {caption}
            </AppText>
          </View>
        </View>
        {origin && <DistanceBearing origin={origin} position={marker} />}
      </Touchable>
      {trailing}
    </View>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: SPACING.md },
    text: { flex: 1, gap: 5 },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
      rowGap: SPACING.xs,
    },
    caption: { flexShrink: 1 },
  });
