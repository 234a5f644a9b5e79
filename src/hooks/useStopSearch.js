// Searches cities and markers together, for the stops of a route plan.
import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { isTerritoryMarker } from '../../domain/marker.js';
import { isSearchableQuery } from '../../domain/search.js';
import { TYPING_DELAY_MS } from './useMapSearch.js';
import { useServices } from './useServices.js';

const MAX_CITY_COUNT = 4;
const MAX_MARKER_COUNT = 12;

export function useStopSearch(text, origin) {
  const services = useServices();
  const [query] = useDebounce(text.trim(), TYPING_DELAY_MS);
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['stopSearch', query],
    // Offline, markers can still come from a downloaded region while the city search fails.
    async queryFn() {
      const [cities, markers] = await Promise.allSettled([
        services.cities.searchCities({ query, origin }),
        services.markers.searchMarkers({ query, origin }),
      ]);
      return {
        cities: cities.value?.slice(0, MAX_CITY_COUNT) ?? [],
        markers:
          markers.value?.markers.filter((marker) => !isTerritoryMarker(marker)).slice(0, MAX_MARKER_COUNT) ??
          [],
        error: cities.reason ?? markers.reason,
      };
    },
    enabled: isSearchableQuery(query),
    gcTime: 0,
  });
  return { result: query === text.trim() && !isFetching ? data : undefined, retrySearch: refetch };
}
