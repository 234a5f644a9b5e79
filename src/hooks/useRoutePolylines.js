// Decodes a route into the `polylines` of an AppMap. `color` is a colour token name.
import { useMemo } from 'react';

import { decodeSegment } from '../../domain/routeSegments.js';
import { useTheme } from '../theme/ThemeProvider.js';

export function useRoutePolylines(routeSegments, color) {
  const { colors } = useTheme();
  return useMemo(
    () =>
      (routeSegments ?? []).map((encodedSegment, index) => ({
        id: `${color}-${index}`,
        positions: decodeSegment(encodedSegment),
        color: colors[color],
      })),
    [routeSegments, color, colors],
  );
}
