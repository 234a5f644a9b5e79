// The queries that tiles answer. Each is `{ includeInactive, findResult({ entries, readTile }) }`, so that a
// caller can run it over the device's tiles or the server's.
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { getBoundsCenter, isInBounds } from '../geo.js';
import { DEFAULT_FILTER, isTerritoryMarker, matchesFilter } from '../marker.js';
import { getDistanceToBoundsM, intersectsBounds } from './bounds.js';
import { countMarkers } from './manifestCodec.js';
import { findNearestMarkers } from './nearest.js';
import { findViewportPins } from './viewport.js';

function isDestination(marker, filter) {
  return !isTerritoryMarker(marker) && matchesFilter(marker, filter);
}

export function buildAreaQuery(bounds, filter = DEFAULT_FILTER) {
  async function findResult({ entries, readTile }) {
    const center = getBoundsCenter(bounds);
    // Nearest first, because the signal may not last for all of them.
    const areaEntries = sortBy(
      entries.filter((entry) => intersectsBounds(entry.bounds, bounds)),
      (entry) => getDistanceToBoundsM(center, entry.bounds),
    );
    const tiles = await Promise.all(areaEntries.map(readTile));
    const isMatch = (marker) => isInBounds(marker, bounds) && isDestination(marker, filter);
    const markers = tiles.flatMap((summaries) => summaries.filter(isMatch));
    return { markers: uniqBy(markers, 'id') };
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
