// The regions that can be downloaded, with their state on this device.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { listRegionItems } from '../../domain/regionChunks/regionSections.js';
import { useCollectionRevision } from './useMarkerQueries.js';
import { useServices } from './useServices.js';

/** `items` always includes the regions on the device, even while `listQuery` is pending or has failed. */
export function useRegionItems({ isEnabled = true } = {}) {
  const { regions } = useServices();
  const state = useStore(regions.store);
  const listQuery = useQuery({
    queryKey: ['availableRegions', useCollectionRevision()],
    queryFn: regions.listAvailableRegions,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  const entries = listQuery.data;
  const items = useMemo(() => listRegionItems({ ...state, entries: entries ?? [] }), [state, entries]);
  return { items, listQuery };
}
