// The user's visited markers, the collection's totals to compare them with, and the next marker to visit.
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { buildRegionProgress } from '../../domain/history/regionProgress.js';
import { DEFAULT_FILTER } from '../../domain/marker.js';
import { createVisitedMarkersSelector, useHistory, useVisitedIds } from './useHistory.js';
import { useCollectionRevision } from './useMarkerQueries.js';
import { useServices } from './useServices.js';

const selectRegionProgress = createVisitedMarkersSelector((visitedMarkers) => ({
  visitedMarkers,
  regions: buildRegionProgress(visitedMarkers),
}));

/** Returns `{ visitedMarkers, regions }`. Without `regionTotals`, `regions` holds only the visited ones. */
export function useRegionProgress(regionTotals) {
  const progress = useHistory(selectRegionProgress);
  return useMemo(() => {
    if (!regionTotals) return progress;
    return { ...progress, regions: buildRegionProgress(progress.visitedMarkers, regionTotals) };
  }, [progress, regionTotals]);
}

export function useRegionTotals() {
  const { markers } = useServices();
  return useQuery({
    queryKey: ['regionTotals', useCollectionRevision()],
    queryFn: () => markers.getRegionTotals(),
    placeholderData: keepPreviousData,
  });
}

/** The query's data is null when the user has visited every marker. */
export function useNearestUnvisitedMarker(origin) {
  const { markers } = useServices();
  const ownerId = useHistory((state) => state.ownerId);
  const filter = { ...DEFAULT_FILTER, excludedIds: useVisitedIds() };
  return useQuery({
    queryKey: ['nearestUnvisitedMarker', useCollectionRevision(), ownerId, filter.excludedIds.size, origin],
    queryFn: async () => (await markers.getNearestMarkers({ origin, count: 1, filter })).markers[0] ?? null,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
