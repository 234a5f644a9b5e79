// A thin bar for `progress` in 0..1.
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';

export function ProgressBar({ label, progress, height = 4, style }) {
  const styles = useStyles(createStyles);
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { borderRadius: RADII.full, backgroundColor: colors.border, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: RADII.full, backgroundColor: colors.accent },
  });
