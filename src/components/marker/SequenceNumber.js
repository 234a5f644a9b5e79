// A row's number in a route, on a line that joins it to its neighbours. Pass it as a MarkerRow's `leading`.
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { COMPACT_FONT_SCALE } from '../../theme/typography.js';
import { AppText } from '../common/AppText.js';

export function SequenceNumber({ index, count }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.column}>
      <View style={[styles.line, index > 0 && styles.visibleLine]} />
      <View style={styles.circle}>
        <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.number}>
          {index + 1}
        </AppText>
      </View>
      <View style={[styles.line, index < count - 1 && styles.visibleLine]} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    column: { alignSelf: 'stretch', alignItems: 'center' },
    line: { flex: 1, width: 1 },
    visibleLine: { backgroundColor: colors.border },
    circle: {
      minWidth: 30,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderWidth: 1,
      borderColor: colors.textMuted,
      borderRadius: RADII.full,
    },
    number: { letterSpacing: 0 },
  });
