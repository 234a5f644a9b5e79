// Placeholders in the shape of the content that is loading.
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADII, SPACING } from '../../theme/layout.js';
import { useTheme } from '../../theme/ThemeProvider.js';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};
const TITLE_WIDTHS = ['72%', '54%', '84%', '62%'];

/** Wraps SkeletonBlocks, pulses them together and reads as one "Loading" element. */
export function Skeleton({ style, children }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14, borderRadius = 6, style }) {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius, backgroundColor: colors.divider }, style]} />;
}

export function ListSkeleton({ rowCount = 6, hasThumbnail = true }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasThumbnail && <SkeletonBlock width={60} height={60} borderRadius={RADII.thumbnail} />}
          <View style={styles.lines}>
            <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={16} />
            <SkeletonBlock width="32%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: SPACING.md },
  lines: { flex: 1, gap: 10 },
});
