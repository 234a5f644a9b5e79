// Every read of the marker collection, with or without a connection.
import sum from 'lodash/sum.js';
import { createStore } from 'zustand/vanilla';

import { FEATURES } from '../../../domain/access.js';
import { getBoundsAround, getDistanceM } from '../../../domain/geo.js';
import { DEFAULT_FILTER } from '../../../domain/marker.js';
import {
  buildAreaQuery,
  buildNearestQuery,
  buildPrefetchQuery,
  buildViewportQuery,
} from '../../../domain/tiles/queries.js';
import { createCollectionQueries } from './collectionQueries.js';
import { createMarkerDetails } from './markerDetails.js';
import { createTileQueries } from './tileQueries.js';

export function createMarkerService(dependencies) {
  const { manifests, regions, entitlement, appState } = dependencies;
  // `catalogRevision` changes with the manifests, the downloaded regions and the tier. `revision` also
  // changes whenever asking again would give a better answer.
  const store = createStore(() => ({ revision: 0, catalogRevision: 0 }));
  const onLateAnswer = () => store.setState(({ revision }) => ({ revision: revision + 1 }));
  const onCollectionChange = () =>
    store.setState(({ revision }) => ({ revision: revision + 1, catalogRevision: revision + 1 }));
  const tileQueries = createTileQueries({ ...dependencies, onLateAnswer });
  const collectionQueries = createCollectionQueries({
    ...dependencies,
    onLateSearch: onLateAnswer,
    onLateCatalog: onCollectionChange,
  });

  manifests.store.subscribe((state, previous) => {
    if (state.revision !== previous.revision) onCollectionChange();
    else if (state.isServerReachable !== previous.isServerReachable) onLateAnswer();
  });
  regions.store.subscribe((state, previous) => {
    if (state.downloadedRegions !== previous.downloadedRegions) onCollectionChange();
  });
  entitlement.store.subscribe((state, previous) => {
    if (state.isPro !== previous.isPro) onCollectionChange();
  });

  /** Caches outlive a subscription, so the tier is checked on each request and not only by the server. */
  function restrictFilter(filter = DEFAULT_FILTER) {
    return {
      ...filter,
      includeInactive: filter.includeInactive && entitlement.canUse(FEATURES.inactiveMarkers),
    };
  }

  /** Resolves to `{ markers, isComplete }`, without territory markers. Never rejects for a failed read. */
  async function getMarkersInBounds(bounds, { filter, isCacheOnly = false } = {}) {
    const query = buildAreaQuery(bounds, restrictFilter(filter));
    const { result, isComplete } = await (isCacheOnly
      ? tileQueries.runOnDevice(query)
      : tileQueries.runPromptly(query, { isPartialAccepted: false }));
    return { markers: result.markers, isComplete };
  }

  async function getMarkersWithin({ origin, radiusM, isCacheOnly }) {
    const { markers, isComplete } = await getMarkersInBounds(getBoundsAround(origin, radiusM), {
      isCacheOnly,
    });
    return { markers: markers.filter((marker) => getDistanceM(origin, marker) <= radiusM), isComplete };
  }

  /** Resolves to `{ isComplete }`. Never rejects for a failed read. */
  async function prefetchTiles({ origin, radiusM }) {
    const { isComplete } = await tileQueries.runWithServer(
      buildPrefetchQuery(getBoundsAround(origin, radiusM)),
    );
    return { isComplete };
  }

  /** Counts the markers that can be visited, which excludes territories and non-active markers. */
  async function getRegionTotals() {
    const totals = (await manifests.getEntries('regions')).map(({ name, countsByCategory }) => [
      name,
      { markerCount: sum(Object.values(countsByCategory)), countsByCategory },
    ]);
    return Object.fromEntries(totals.filter(([, { markerCount }]) => markerCount > 0));
  }

  return {
    store,
    start: () => appState.subscribe((isForeground) => isForeground || collectionQueries.releaseIndexes()),
    refreshManifest: manifests.refreshManifests,
    getNearestMarkers: ({ origin, count, filter }) =>
      tileQueries.getDisplayResult(buildNearestQuery({ origin, count, filter: restrictFilter(filter) })),
    getViewportPins: ({ bounds, filter }) =>
      tileQueries.getDisplayResult(buildViewportQuery({ bounds, filter: restrictFilter(filter) })),
    searchMarkers: ({ query, origin, filter }) =>
      collectionQueries.searchMarkers({ query, origin, filter: restrictFilter(filter) }),
    getCatalogPage: ({ sort, origin = null, filter, cursor = null }) =>
      collectionQueries.getCatalogPage({ sort, origin, filter: restrictFilter(filter), cursor }),
    getMarkersInBounds,
    getMarkersWithin,
    prefetchTiles,
    getRegionTotals,
    ...createMarkerDetails({ ...dependencies, onLateAnswer }),
  };
}
