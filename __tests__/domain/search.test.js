import fc from 'fast-check';
import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';

import { getDistanceM } from '../../domain/geo.js';
import { matchesFilter } from '../../domain/marker.js';
import { createRanking } from '../../domain/ranking.js';
import {
  createSearchIndex,
  MAX_SEARCH_RESULT_COUNT,
  searchIndexes,
  searchMarkers,
} from '../../domain/search.js';
import { buildMarkersArbitrary, filterArbitrary, positionArbitrary } from '../support/markerArbitraries.js';
import { buildMarkerSummary } from '../support/markerFactories.js';

const ORIGIN = { lat: 30, lng: -97 };

function isFound(query, title) {
  const index = createSearchIndex([buildMarkerSummary({ title })]);
  return searchMarkers(index, { query, origin: ORIGIN }).length === 1;
}

function mergeSearchResults(results, origin) {
  const ranking = createRanking(MAX_SEARCH_RESULT_COUNT);
  for (const marker of results.flat()) ranking.addMarker(marker, getDistanceM(origin, marker));
  return ranking.getMarkers();
}

describe('matching', () => {
  it.each([
    ['Bishop’s', "The Bishop's Palace"],
    ['bishops', "The Bishop's Palace"],
    ['purisima', 'Mission La Purísima'],
    ['Purísima', 'Mission La Purisima'],
    ['coeur dalene', 'Cœur d’Alene Mission'],
    ['puukohola', 'Puʻukoholā Heiau'],
    ['fort', 'Beaufort'],
    ['ft davis', 'Fort Davis'],
    ['ft d', 'Fort Davis'],
    ['fort davis', 'Ft. Davis'],
    ['DAVIS  fort ', 'Fort Davis'],
    ['saint mary', "St. Mary's Church"],
    ['st. mary', 'Saint Mary Church'],
    ['vernon mt', 'Mount Vernon'],
    ['lewis & clark', 'Lewis and Clark Camp'],
    ['lewis and clark', 'Lewis & Clark Camp'],
    ['a and m', 'Texas A&M'],
    ['us post', 'U.S. Post Office'],
    ['u.s. post', 'US Post Office'],
    ['wilkes barre', 'Wilkes-Barre Fort'],
    ['(old', 'A&M (Old) Hall #2'],
    ['.*', 'The .* Society'],
    ['РОСС', 'Форт Росс'],
  ])('finds with %p the title %p', (query, title) => {
    expect(isFound(query, title)).toBe(true);
  });

  it.each([
    ['.*', 'Fort Davis'],
    ['((', 'Fort Davis'],
    ['f.rt', 'Fort Davis'],
    ['fort worth', 'Fort Davis'],
    ['st mary', 'Maryland Historic District'],
    ['a&m', 'Albert and Mary Smith House'],
  ])('does not find with %p the title %p', (query, title) => {
    expect(isFound(query, title)).toBe(false);
  });

  it.each(['', 'f', ' f ', '('])('does not run the short query %p', (query) => {
    expect(isFound(query, 'Fort (Old)')).toBe(false);
  });

  it('finds every title that contains the query as a plain substring', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."aFmsStu  .'’&-(éß№漢1"), maxLength: 6 });
    const queryArbitrary = textArbitrary.filter((query) => query.trim().length >= 2);
    fc.assert(
      fc.property(textArbitrary, queryArbitrary, textArbitrary, (prefix, query, suffix) => {
        expect(isFound(query.toLowerCase(), prefix + query + suffix)).toBe(true);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('ranking', () => {
  const titleArbitrary = fc.constantFrom('Fort Davis', 'Beaufort Mill', 'Comfort Depot', 'Old Mill');
  const markersArbitrary = buildMarkersArbitrary(titleArbitrary, 300);
  const requestArbitrary = fc.record({
    query: fc.constantFrom('fort', 'mill', 'ol'),
    origin: positionArbitrary,
    filter: filterArbitrary,
  });

  it('returns the same nearest 50 as brute force', () => {
    fc.assert(
      fc.property(markersArbitrary, requestArbitrary, (markers, request) => {
        const matches = markers.filter(
          (marker) =>
            marker.title.toLowerCase().includes(request.query) && matchesFilter(marker, request.filter),
        );
        const expected = sortBy(matches, (marker) => getDistanceM(request.origin, marker), 'id').slice(0, 50);

        expect(searchMarkers(createSearchIndex(markers), request)).toEqual(expected);
      }),
    );
  });

  it('returns for several indexes the merged results of each', () => {
    fc.assert(
      fc.property(markersArbitrary, requestArbitrary, (markers, request) => {
        const indexes = chunk(markers, 120).map(createSearchIndex);
        const results = indexes.map((index) => searchMarkers(index, request));

        expect(mergeSearchResults(results, request.origin)).toEqual(searchIndexes(indexes, request));
      }),
    );
  });

  it('leaves out a missing marker when no filter is given', () => {
    const index = createSearchIndex([buildMarkerSummary({ title: 'Fort Davis', status: 'missing' })]);

    expect(searchMarkers(index, { query: 'fort', origin: ORIGIN })).toEqual([]);
  });
});
