// Search and Catalog: answered by the server, or by downloaded regions when it is slow or unreachable.
import pMemoize from 'p-memoize';
import QuickLRU from 'quick-lru';

import { isSearchableQuery } from '../../../domain/search.js';
import { createRegionSearch } from './regionSearch.js';
import { PARTIAL_ANSWER_DELAY_MS, waitAtMost } from './responseTimes.js';

const MAX_LATE_RESPONSE_COUNT = 10;
const MAX_LATE_RESPONSE_AGE_MS = 30_000;

function toCallableData({ filter: { categories, includeInactive, excludedIds }, ...request }) {
  return { ...request, filter: { categories, includeInactive, excludedIds: [...(excludedIds ?? [])] } };
}

/** @param onLateAnswer Called when the server answers a search that the device has already answered. */
export function createCollectionQueries({ callFunction, manifests, regions, onLateAnswer }) {
  const { searchRegions, getRegionCatalogPage, releaseIndexes } = createRegionSearch({ regions });
  const lateResponses = new QuickLRU({ maxSize: MAX_LATE_RESPONSE_COUNT, maxAge: MAX_LATE_RESPONSE_AGE_MS });
  const callOnce = pMemoize((name, data) => callFunction(name, data), {
    cache: false,
    cacheKey: JSON.stringify,
  });

  async function chooseAnswer(serverRequest, findInRegions) {
    if (regions.listChunks().length === 0) return { ...(await serverRequest), isOffline: false };
    // Whatever the server's failure, the downloaded regions can answer.
    const optionalRequest = serverRequest.catch(() => undefined);
    const response = manifests.isOffline()
      ? undefined
      : await waitAtMost(optionalRequest, PARTIAL_ANSWER_DELAY_MS);
    return response ? { ...response, isOffline: false } : { ...(await findInRegions()), isOffline: true };
  }

  async function searchMarkers(request) {
    if (!isSearchableQuery(request.query)) return { markers: [], isOffline: false };
    const data = toCallableData(request);
    const requestKey = JSON.stringify([data, manifests.store.getState().revision]);
    if (lateResponses.has(requestKey)) return { ...lateResponses.get(requestKey), isOffline: false };

    const serverRequest = callOnce('searchMarkers', data);
    const answer = await chooseAnswer(serverRequest, () => searchRegions(request));
    if (answer.isOffline) {
      const keepResponse = (response) => {
        lateResponses.set(requestKey, response);
        onLateAnswer();
      };
      serverRequest.then(keepResponse, () => {});
    }
    return answer;
  }

  function getCatalogPage(request) {
    return chooseAnswer(callOnce('getCatalogPage', toCallableData(request)), () =>
      getRegionCatalogPage(request),
    );
  }

  return { searchMarkers, getCatalogPage, releaseIndexes };
}
