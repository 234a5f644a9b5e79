// The queries that tiles answer. Each is `{ includeInactive, findResult({ entries, readTile }) }`, so that a
// caller can run it over the device's tiles or the server's.
import sortBy from 'lodash/sortBy.js';

import { removeDuplicateIds } from '../collections.js';
import { getBoundsCenter, isInBounds } from '../geo.js';
import { DEFAULT_FILTER, isTerritoryMarker, matchesFilter } from '../marker.js';
import { getDistanceToBoundsM, selectIntersecting } from './bounds.js';
import { countMarkers } from './manifestCodec.js';
import { findNearestMarkers } from './nearest.js';
import { findViewportPins } from './viewport.js';

function isDestination(marker, filter) {
  return !isTerritoryMarker(marker) && matchesFilter(marker, filter);
}

/** Nearest first, because the signal may not last for all of them. */
function readAreaTiles({ entries, readTile }, bounds) {
  const center = getBoundsCenter(bounds);
  const areaEntries = sortBy(selectIntersecting(entries, bounds), (entry) =>
    getDistanceToBoundsM(center, entry.bounds),
  );
  return Promise.all(areaEntries.map(readTile));
}

export function buildPrefetchQuery(bounds) {
  return { includeInactive: false, findResult: (source) => readAreaTiles(source, bounds) };
}

export function buildAreaQuery(bounds, filter = DEFAULT_FILTER) {
  async function findResult(source) {
    const tiles = await readAreaTiles(source, bounds);
    const isMatch = (marker) => isInBounds(marker, bounds) && isDestination(marker, filter);
    return { markers: removeDuplicateIds(tiles.flatMap((summaries) => summaries.filter(isMatch))) };
  }
  return { includeInactive: filter.includeInactive, findResult };
}

export function buildNearestQuery({ origin, count, filter }) {
  async function findResult({ entries, readTile }) {
    const markers = await findNearestMarkers({
      entries,
      origin,
      count,
      countCandidates: (entry) => countMarkers(entry, filter.categories),
      readCandidates: async (entry) =>
        (await readTile(entry)).filter((marker) => isDestination(marker, filter)),
    });
    return { markers };
  }
  return { includeInactive: filter.includeInactive, findResult };
}

export function buildViewportQuery({ bounds, filter }) {
  return {
    includeInactive: filter.includeInactive,
    findResult: (source) => findViewportPins({ ...source, bounds, filter }),
  };
}
