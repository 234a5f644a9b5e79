import fc from 'fast-check';
import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';

import { CATALOG_PAGE_SIZE, CATALOG_SORTS, getCatalogPage, mergeCatalogPages } from '../../domain/catalog.js';
import { getDistanceM } from '../../domain/geo.js';
import { DEFAULT_FILTER, matchesFilter } from '../../domain/marker.js';
import { createSearchIndex } from '../../domain/search.js';
import { buildMarkersArbitrary, filterArbitrary, positionArbitrary } from '../support/markerArbitraries.js';
import { buildMarkerSummary } from '../support/markerFactories.js';

const markersArbitrary = buildMarkersArbitrary(fc.constantFrom('Alamo', 'Alamo Plaza', 'Depot', 'Mill'), 300);
const requestArbitrary = fc.record({
  sort: fc.constantFrom(...CATALOG_SORTS),
  origin: positionArbitrary,
  filter: filterArbitrary,
});

function getPage(markers, request) {
  return getCatalogPage([createSearchIndex(markers)], { sort: 'name', ...request });
}

function listPages(getPageAfter) {
  const pages = [getPageAfter(null)];
  while (pages.at(-1).nextCursor) pages.push(getPageAfter(pages.at(-1).nextCursor));
  return pages;
}

function buildNumberedMarkers(count) {
  return times(count, (index) => buildMarkerSummary({ title: `Site ${100 + index}` }));
}

it('lists every matching marker once, in the order of a full sort', () => {
  fc.assert(
    fc.property(markersArbitrary, requestArbitrary, (markers, request) => {
      const getKey = {
        name: (marker) => marker.title,
        distance: (marker) => getDistanceM(request.origin, marker),
        newest: (marker) => -marker.createdAt,
      }[request.sort];
      const matches = markers.filter((marker) => matchesFilter(marker, request.filter));

      const pages = listPages((cursor) => getPage(markers, { ...request, cursor }));

      expect(pages.flatMap((page) => page.markers)).toEqual(sortBy(matches, getKey, 'id'));
    }),
  );
});

it('merges the pages of separate indexes into the pages of all of them', () => {
  fc.assert(
    fc.property(markersArbitrary, requestArbitrary, (markers, request) => {
      const mergedPages = listPages((cursor) =>
        mergeCatalogPages(
          chunk(markers, 120).map((part) => getPage(part, { ...request, cursor })),
          request,
        ),
      );

      expect(mergedPages).toEqual(listPages((cursor) => getPage(markers, { ...request, cursor })));
    }),
  );
});

it('sorts names without regard to case, accents or punctuation', () => {
  const expectedTitles = ['adobe Walls', 'Église Saint-Louis', 'Fort Davis', '"Old" Mill', 'Zion Church'];
  const markers = [...expectedTitles].reverse().map((title) => buildMarkerSummary({ title }));

  expect(getPage(markers).markers.map(({ title }) => title)).toEqual(expectedTitles);
});

it('subtracts from the count only the excluded markers that the filter would have listed', () => {
  const [visitedMarker, unvisitedMarker] = buildNumberedMarkers(2);
  const missingMarker = buildMarkerSummary({ status: 'missing' });
  const filter = { ...DEFAULT_FILTER, excludedIds: new Set([visitedMarker.id, missingMarker.id]) };

  expect(getPage([visitedMarker, unvisitedMarker, missingMarker], { filter }).totalCount).toBe(1);
});

it('reports the whole count on a later page', () => {
  const markers = buildNumberedMarkers(60);

  expect(getPage(markers, { cursor: getPage(markers).nextCursor }).totalCount).toBe(60);
});

it('skips nothing when the markers of the previous page are gone', () => {
  const markers = buildNumberedMarkers(60);
  const remainingMarkers = markers.slice(CATALOG_PAGE_SIZE);

  expect(getPage(remainingMarkers, { cursor: getPage(markers).nextCursor }).markers).toEqual(
    remainingMarkers,
  );
});

it('has no next page when the last page is exactly full', () => {
  expect(getPage(buildNumberedMarkers(CATALOG_PAGE_SIZE)).nextCursor).toBeNull();
});
