// Large figures side by side, each above its caption.
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { COMPACT_FONT_SCALE } from '../../theme/typography.js';
import { AppText } from './AppText.js';

/** @param statistics `[{ value, label }]` */
export function StatisticsRow({ statistics, style }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, style]}>
      {statistics.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={[styles.cell, index > 0 && styles.laterCell]}
        >
          <AppText variant="displaySmall" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
    cell: { flex: 1, gap: 2, paddingVertical: 14 },
    laterCell: { paddingLeft: SPACING.lg, borderLeftWidth: 1, borderLeftColor: colors.divider },
  });
