// The catalog's pages for one sort order and the user's filter.
import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { removeDuplicateIds } from '../../domain/collections.js';
import { getDistanceM } from '../../domain/geo.js';
import { toFilterKey, useMarkerFilter } from './useMarkerFilter.js';
import { usePosition } from './usePosition.js';
import { useServices } from './useServices.js';

// Coming back to the list within this distance of its origin keeps the order and the scroll position.
const MAX_ORIGIN_DRIFT_M = 1000;

/** The position that distances are measured from. It holds still, because pages must share one origin. */
function useCatalogOrigin() {
  const positionStore = useServices().position.store;
  const position = usePosition();
  const [origin, setOrigin] = useState(position);
  if (Boolean(origin) !== Boolean(position)) setOrigin(position);

  const updateOrigin = useCallback(
    (maxDriftM) => {
      const latest = positionStore.getState().position;
      setOrigin((previous) =>
        previous && latest && getDistanceM(previous, latest) <= maxDriftM ? previous : latest,
      );
    },
    [positionStore],
  );
  useFocusEffect(useCallback(() => updateOrigin(MAX_ORIGIN_DRIFT_M), [updateOrigin]));
  return { origin, updateOrigin };
}

/** Returns `{ query, markers, totalCount, isOffline, origin, refreshCatalog }`. */
export function useCatalog(sort) {
  const services = useServices();
  const queryClient = useQueryClient();
  const filter = useMarkerFilter();
  const revision = useStore(services.markers.store, (state) => state.catalogRevision);
  const { origin, updateOrigin } = useCatalogOrigin();
  const request = { sort, origin: sort === 'distance' ? origin : null };
  const queryKey = ['catalog', revision, request, toFilterKey(filter)];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => services.markers.getCatalogPage({ ...request, filter, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: sort !== 'distance' || origin !== null,
    // A refetch requests every loaded page again, and the revision already covers changes to the collection.
    refetchOnWindowFocus: false,
  });
  const { data, refetch } = query;
  // A marker that is renamed between two pages can be on both.
  const markers = useMemo(
    () => removeDuplicateIds(data?.pages.flatMap((page) => page.markers) ?? []),
    [data],
  );

  // Downloaded regions cannot continue the server's list, so the list starts again from them.
  const isRestartNeeded = query.isFetchNextPageError && services.regions.listChunks().length > 0;
  useEffect(() => {
    if (isRestartNeeded) refetch();
  }, [isRestartNeeded, refetch]);

  async function refreshCatalog() {
    await Promise.allSettled([services.position.refreshPosition(), services.markers.refreshManifest()]);
    updateOrigin(0);
    queryClient.setQueryData(
      queryKey,
      (cached) => cached && { pages: [cached.pages[0]], pageParams: [null] },
    );
    await refetch();
  }

  const { totalCount, isOffline } = data?.pages[0] ?? {};
  return { query, markers, totalCount, isOffline, origin, refreshCatalog };
}
