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

/** `onLateSearch` and `onLateCatalog` are called when the server answers after the device has. */
export function createCollectionQueries({ callFunction, manifests, regions, onLateSearch, onLateCatalog }) {
  const { searchRegions, getRegionCatalogPage, releaseIndexes } = createRegionSearch({ regions });
  const lateResponses = new QuickLRU({ maxSize: MAX_LATE_RESPONSE_COUNT, maxAge: MAX_LATE_RESPONSE_AGE_MS });
  const callServer = pMemoize(
    async (name, data) => ({ ...(await callFunction(name, data)), isOffline: false }),
    {
      cache: false,
      cacheKey: JSON.stringify,
    },
  );

  async function answerRequest(request, { functionName, findInRegions, onLateResponse }) {
    const data = toCallableData(request);
    if (regions.listChunks().length === 0) return callServer(functionName, data);
    const requestKey = JSON.stringify([data, manifests.store.getState().revision]);
    if (lateResponses.has(requestKey)) return lateResponses.get(requestKey);

    // Whatever the server's failure, the downloaded regions can answer.
    const serverRequest = callServer(functionName, data).catch(() => null);
    const response = manifests.isOffline() ? null : await waitAtMost(serverRequest, PARTIAL_ANSWER_DELAY_MS);
    if (response) return response;

    const deviceAnswer = await findInRegions(request);
    serverRequest.then((lateResponse) => {
      if (!lateResponse) return;
      lateResponses.set(requestKey, lateResponse);
      onLateResponse();
    });
    return deviceAnswer;
  }

  async function searchMarkers(request) {
    if (!isSearchableQuery(request.query)) return { markers: [], isOffline: false };
    return answerRequest(request, {
      functionName: 'searchMarkers',
      findInRegions: searchRegions,
      onLateResponse: onLateSearch,
    });
  }

  /** Later pages come from the source of the first, because changing sources would skip markers. */
  function getCatalogPage(request) {
    if (request.cursor?.isOffline) return getRegionCatalogPage(request);
    if (request.cursor) return callServer('getCatalogPage', toCallableData(request));
    return answerRequest(request, {
      functionName: 'getCatalogPage',
      findInRegions: getRegionCatalogPage,
      onLateResponse: onLateCatalog,
    });
  }

  return { searchMarkers, getCatalogPage, releaseIndexes };
}
