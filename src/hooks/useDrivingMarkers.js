// What the driving view shows around the user. It reads only tiles on the device and records nothing.
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getDistanceM } from '../../domain/geo.js';
import { isPassableMarker } from '../../domain/passDetection.js';
import { createRanking } from '../../domain/ranking.js';
import { getMotion } from '../../domain/travel/motion.js';
import { isAlertEnabled } from '../../domain/travel/passes.js';
import { findUpcomingMarker } from '../../domain/travel/upcomingMarker.js';
import { useHistory, useVisitedIds } from './useHistory.js';
import { useServices } from './useServices.js';
import { useSetting } from './useSettings.js';

const SURROUNDING_RADIUS_M = 5000;
const MAX_MARKER_COUNT = 80;
const NO_MARKERS = [];

export function useSurroundingMarkers({ tracking }) {
  const { markers } = useServices();
  const origin = tracking.recentFixes.at(-1);

  async function readClosestMarkers() {
    const nearby = await markers.getMarkersWithin({
      origin,
      radiusM: SURROUNDING_RADIUS_M,
      isCacheOnly: true,
    });
    const ranking = createRanking(MAX_MARKER_COUNT);
    nearby.markers
      .filter(isPassableMarker)
      .forEach((marker) => ranking.addMarker(marker, getDistanceM(origin, marker)));
    // A constant order keeps the native map from reordering its pins with each fix.
    return ranking.getMarkers().sort((first, second) => second.lat - first.lat);
  }

  const query = useQuery({
    // The unchecked ranges shrink when missing tiles arrive.
    queryKey: ['surroundingMarkers', origin, tracking.uncheckedRanges.length],
    queryFn: readClosestMarkers,
    enabled: Boolean(origin),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return query.data ?? NO_MARKERS;
}

/** Returns `{ marker, distanceM, angleDegrees, side }` for the next unvisited of `markers`, or null. */
export function useUpcomingMarker({ tracking }, markers) {
  const visitedIds = useVisitedIds();
  const alertRadiusM = useSetting('alertRadiusM');
  const isNarrativeOnlyEnabled = useSetting('isNarrativeOnlyEnabled');
  return findUpcomingMarker({
    markers: markers.filter(
      (marker) => !visitedIds.has(marker.id) && isAlertEnabled(marker, { isNarrativeOnlyEnabled }),
    ),
    motion: getMotion(tracking.recentFixes),
    alertRadiusM,
  });
}

/** The encoded segments of the RoutePlan that the trip follows, or undefined. */
export function usePlannedSegments({ tracking: { routePlanId } }) {
  const { history } = useServices();
  return useQuery({
    queryKey: ['plannedRoute', useHistory(({ ownerId }) => ownerId), routePlanId],
    queryFn: () => history.readRoutePlan(routePlanId),
    enabled: routePlanId !== null,
  }).data?.routeSegments;
}
