// Queries of the collection. Each key holds the collection's revision, so a published change shows at once.
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { FEATURES } from '../../domain/access.js';
import { useCanUse } from './useFeatureAccess.js';
import { toFilterKey, useMarkerFilter } from './useMarkerFilter.js';
import { useServices } from './useServices.js';

// A moving user or map creates a query per position, and the tile cache makes each cheap to repeat.
const POSITION_QUERY_OPTIONS = { placeholderData: keepPreviousData, gcTime: 10_000 };

export function useCollectionRevision() {
  return useStore(useServices().markers.store, (state) => state.revision);
}

/** Ignores the category filter, which the screens that list nearest markers do not show. */
export function useNearestMarkers(origin, count) {
  const { markers } = useServices();
  const filter = { ...useMarkerFilter(), categories: [] };
  return useQuery({
    queryKey: ['nearestMarkers', useCollectionRevision(), origin.lat, origin.lng, count, toFilterKey(filter)],
    queryFn: () => markers.getNearestMarkers({ origin, count, filter }),
    enabled: useIsFocused(),
    ...POSITION_QUERY_OPTIONS,
  });
}

export function useViewportPins(bounds) {
  const { markers } = useServices();
  const filter = useMarkerFilter();
  return useQuery({
    queryKey: ['viewportPins', useCollectionRevision(), bounds, toFilterKey(filter)],
    queryFn: () => markers.getViewportPins({ bounds, filter }),
    ...POSITION_QUERY_OPTIONS,
  });
}

/** Each query text has its own key, so a slow response cannot replace a newer one. */
export function useMarkerSearch({ query, origin, isEnabled }) {
  const { markers } = useServices();
  const filter = useMarkerFilter();
  return useQuery({
    queryKey: ['markerSearch', useCollectionRevision(), query, origin, toFilterKey(filter)],
    queryFn: () => markers.searchMarkers({ query, origin, filter }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

export function useMarker(markerId, summary) {
  const { markers } = useServices();
  const canSeeInactive = useCanUse(FEATURES.inactiveMarkers);
  return useQuery({
    queryKey: ['marker', markerId, useCollectionRevision(), canSeeInactive],
    queryFn: () => markers.getMarker(markerId, { summary }),
    placeholderData: keepPreviousData,
  });
}
