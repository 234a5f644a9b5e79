// The shape of a trip's route. A trip from another phone has no route, and shows an icon.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { buildRouteOutline } from '../../../domain/travel/routeOutline.js';
import { useStoredSession } from '../../hooks/useTravel.js';
import { RADII } from '../../theme/layout.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { Icon } from '../common/Icon.js';

const SIZE = 64;
const OUTLINE_SIZE = 44;
const toOffset = (value) => SIZE / 2 + value * OUTLINE_SIZE;
const toCenter = ({ x, y }) => ({ cx: toOffset(x), cy: toOffset(y) });

export function RouteThumbnail({ sessionId }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { data: session, isPending } = useStoredSession(sessionId);
  const routeSegments = session?.routeSegments;
  const points = useMemo(() => buildRouteOutline(routeSegments ?? []), [routeSegments]);
  return (
    <View aria-hidden style={styles.thumbnail}>
      {points.length === 0 && !isPending && <Icon name="car-outline" size={24} color="textMuted" />}
      {points.length > 0 && (
        <Svg width={SIZE} height={SIZE}>
          <Polyline
            points={points.map(({ x, y }) => `${toOffset(x)},${toOffset(y)}`).join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle
            {...toCenter(points[0])}
            r={2.5}
            fill={colors.surface}
            stroke={colors.accent}
            strokeWidth={1.5}
          />
          <Circle {...toCenter(points.at(-1))} r={3} fill={colors.textPrimary} />
        </Svg>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    thumbnail: {
      width: SIZE,
      height: SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: RADII.thumbnail,
      backgroundColor: colors.surface,
    },
  });
