// A gradient under contour lines, filling its parent. It is drawn live, so lists use CategoryImage instead.
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getMarkerStyle } from '../../theme/categories.js';
import { buildContours, getContourSeed } from '../../theme/contours.js';
import { useTheme } from '../../theme/ThemeProvider.js';

const RING_COUNT = 26;

/** `seedText`, usually a marker id, selects the lines. */
export const ContourBackground = memo(function ContourBackground({ category, status, seedText }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={getMarkerStyle({ category, status }).gradient}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        {buildContours(getContourSeed(seedText), RING_COUNT).map(({ path, opacity }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={colors.onImage}
            strokeOpacity={opacity}
            strokeWidth={0.28}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
});
