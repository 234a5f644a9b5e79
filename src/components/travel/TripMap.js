// A trip's route and passed markers.
import { useMemo } from 'react';

import { useRoutePolylines } from '../../hooks/useRoutePolylines.js';
import { buildMarkerPin } from '../map/AppMap.js';
import { RouteMap } from '../map/RouteMap.js';

export function TripMap({ session: { passedMarkers, routeSegments } }) {
  const polylines = useRoutePolylines(routeSegments, 'accent');
  const pins = useMemo(
    () => passedMarkers.map(({ marker }) => buildMarkerPin(marker, true)),
    [passedMarkers],
  );
  return <RouteMap label="Map of the trip" pins={pins} polylines={polylines} />;
}
