// Pages through search indexes by name, distance or age. A cursor is the last marker of a page, not an offset,
// so a marker added or removed between two requests neither repeats nor skips another.
import { getDistanceM } from './geo.js';
import { DEFAULT_FILTER, matchesFilter } from './marker.js';
import { createRanking, isRankedAfter } from './ranking.js';
import { buildSearchText } from './search.js';

export const CATALOG_SORTS = ['name', 'distance', 'newest'];
export const CATALOG_PAGE_SIZE = 50;

/** Returns a function from a marker, and optionally its indexed search text, to its ascending sort key. */
function createKeyGetter({ sort, origin }) {
  if (sort === 'distance') return (marker) => getDistanceM(origin, marker);
  if (sort === 'newest') return (marker) => -marker.createdAt;
  return (marker, searchText = buildSearchText(marker.title)) => searchText;
}

function toCursor({ id, title, lat, lng, createdAt }) {
  return { id, title, lat, lng, createdAt };
}

/**
 * @param indexes Results of `createSearchIndex`.
 * @param request `origin` is required for the `distance` sort and must be the same for every page.
 * @returns `{ markers, totalCount, nextCursor }`; `nextCursor` is null on the last page.
 */
export function getCatalogPage(indexes, { sort, origin, filter = DEFAULT_FILTER, cursor }) {
  const getKey = createKeyGetter({ sort, origin });
  const cursorEntry = cursor && { key: getKey(cursor), marker: cursor };
  const ranking = createRanking(CATALOG_PAGE_SIZE);
  let totalCount = 0;
  let remainingCount = 0;
  for (const { markers, searchTexts } of indexes) {
    for (let markerIndex = 0; markerIndex < markers.length; markerIndex += 1) {
      const marker = markers[markerIndex];
      if (!matchesFilter(marker, filter)) continue;
      totalCount += 1;
      const key = getKey(marker, searchTexts[markerIndex]);
      if (!cursorEntry || isRankedAfter(marker, key, cursorEntry)) {
        remainingCount += 1;
        ranking.addMarker(marker, key);
      }
    }
  }
  const markers = ranking.getMarkers();
  return {
    markers,
    totalCount,
    nextCursor: remainingCount > markers.length ? toCursor(markers.at(-1)) : null,
  };
}

/** Combines the pages of one request over separate sets of markers. */
export function mergeCatalogPages(pages, { sort, origin }) {
  const getKey = createKeyGetter({ sort, origin });
  const candidates = pages.flatMap((page) => page.markers);
  const ranking = createRanking(CATALOG_PAGE_SIZE);
  for (const marker of candidates) ranking.addMarker(marker, getKey(marker));
  const markers = ranking.getMarkers();
  const hasNextPage = candidates.length > markers.length || pages.some((page) => page.nextCursor);
  return {
    markers,
    totalCount: pages.reduce((sum, page) => sum + page.totalCount, 0),
    nextCursor: hasNextPage ? toCursor(markers.at(-1)) : null,
  };
}
