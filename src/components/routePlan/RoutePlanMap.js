// A plan's route and markers. A long route has thousands, so the map draws an even sample of those in view.
import { useMemo, useState } from 'react';

import { isInBounds } from '../../../domain/geo.js';
import { sampleEvenly } from '../../../domain/collections.js';
import { useVisitedIds } from '../../hooks/useHistory.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { buildMarkerPin } from '../map/AppMap.js';
import { RouteMap } from '../map/RouteMap.js';

const MAX_CLUSTERED_PIN_COUNT = 200;
const SAMPLE_PIN_COUNT = 25;

export function RoutePlanMap({ routeMarkers, outlines }) {
  const { colors } = useTheme();
  const visitedIds = useVisitedIds();
  const [bounds, setBounds] = useState(null);
  const polylines = useMemo(
    () => outlines.map((positions, index) => ({ id: `outline-${index}`, positions, color: colors.accent })),
    [outlines, colors],
  );
  const markersInView = useMemo(
    () => routeMarkers.map(({ marker }) => marker).filter((marker) => !bounds || isInBounds(marker, bounds)),
    [routeMarkers, bounds],
  );
  // Clusters of a sample would show wrong counts.
  const isClustered = markersInView.length <= MAX_CLUSTERED_PIN_COUNT;
  const pins = useMemo(() => {
    const markers = isClustered ? markersInView : sampleEvenly(markersInView, SAMPLE_PIN_COUNT);
    return markers.map((marker) => buildMarkerPin(marker, visitedIds.has(marker.id)));
  }, [markersInView, isClustered, visitedIds]);
  return (
    <RouteMap
      label="Map of the planned drive"
      pins={pins}
      polylines={polylines}
      isClustered={isClustered}
      onBoundsChange={setBounds}
    />
  );
}
