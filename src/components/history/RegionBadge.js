// A region's CircularBadge, and the dashed outline that stands for one not yet earned.
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../domain/format.js';
import { RADII } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { FONTS } from '../../theme/typography.js';
import { AppText } from '../common/AppText.js';
import { CircularBadge } from '../common/CircularBadge.js';

// Neither length is a multiple of the grid's column count, so neighbours differ in both directions.
const BADGE_COLORS = ['accentText', 'success', 'warning', 'error'];
const ROTATIONS_DEGREES = [-8, 6, -4, 9, -11];

function RegionCode({ code, color, size }) {
  const style = { fontFamily: FONTS.extraBold, fontSize: size * 0.22, lineHeight: size * 0.3 };
  return (
    <AppText color={color} allowFontScaling={false} style={style}>
      {code}
    </AppText>
  );
}

/** @param index The badge's position in its list, which sets its colour and rotation. */
export function RegionBadge({ progress: { region, code, visitedCount }, index, size }) {
  const styles = useStyles(createStyles);
  if (visitedCount === 0) {
    return (
      <View aria-hidden style={[styles.outline, { width: size, height: size }]}>
        <RegionCode code={code} color="textMuted" size={size} />
      </View>
    );
  }
  const color = BADGE_COLORS[index % BADGE_COLORS.length];
  return (
    <CircularBadge
      phrases={[region, formatCount(visitedCount, 'marker'), 'Wayside']}
      size={size}
      color={color}
      rotationDegrees={ROTATIONS_DEGREES[index % ROTATIONS_DEGREES.length]}
    >
      <RegionCode code={code} color={color} size={size} />
    </CircularBadge>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    outline: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.border,
      borderRadius: RADII.full,
    },
  });
