// Title search, nearest first. The server runs it over the tiles and the device over downloaded regions.
import maxBy from 'lodash/maxBy.js';

import { getDistanceM } from './geo.js';
import { DEFAULT_FILTER, matchesFilter } from './marker.js';
import { createRanking } from './ranking.js';
import { expandAbbreviations, foldTitle, joinInitials } from './titles.js';

export const MIN_QUERY_LENGTH = 2;
export const MAX_SEARCH_RESULT_COUNT = 50;
const MAX_SHORT_WORD_LENGTH = 2;

export function isSearchableQuery(query) {
  return query.trim().length >= MIN_QUERY_LENGTH;
}

/** The folded title, then its normalized form if that differs. A space precedes and follows every word. */
export function buildSearchText(title) {
  const foldedTitle = foldTitle(title);
  const normalizedTitle = expandAbbreviations(joinInitials(foldedTitle));
  return foldedTitle === normalizedTitle ? ` ${foldedTitle} ` : ` ${foldedTitle} \n ${normalizedTitle} `;
}

export function createSearchIndex(markers) {
  return { markers, searchTexts: markers.map((marker) => buildSearchText(marker.title)) };
}

/**
 * Returns the substrings that a search text must all contain. Abbreviations and short words occur inside most
 * titles, so they match whole words only; the last word may still be incomplete.
 */
function buildTerms(foldedQuery) {
  const words = joinInitials(foldedQuery).split(' ');
  return words.map((word, wordIndex) => {
    if (word.length > MAX_SHORT_WORD_LENGTH) return word;
    const expandedWord = expandAbbreviations(word);
    return expandedWord === word && wordIndex === words.length - 1 ? ` ${word}` : ` ${expandedWord} `;
  });
}

function createMatcher(query) {
  const phrase = foldTitle(query);
  // A query of punctuation alone, such as `--`, folds to nothing.
  if (phrase === '') return (_searchText, marker) => marker.title.includes(query);
  const terms = buildTerms(phrase);
  if (terms[0] === phrase) return (searchText) => searchText.includes(phrase);
  // Both kinds of match contain each long word, so one comparison rules out most titles.
  const longWords = phrase.split(' ').filter((word) => word.length > MAX_SHORT_WORD_LENGTH);
  const longestWord = maxBy(longWords, 'length') ?? '';
  return (searchText) =>
    searchText.includes(longestWord) &&
    (searchText.includes(phrase) || terms.every((term) => searchText.includes(term)));
}

/** Searches several indexes, such as one per tile, as if they were one. */
export function searchIndexes(indexes, { query, origin, filter = DEFAULT_FILTER }) {
  if (!isSearchableQuery(query)) return [];
  const isMatch = createMatcher(query.trim());
  const ranking = createRanking(MAX_SEARCH_RESULT_COUNT);
  for (const { markers, searchTexts } of indexes) {
    for (let markerIndex = 0; markerIndex < markers.length; markerIndex += 1) {
      const marker = markers[markerIndex];
      if (isMatch(searchTexts[markerIndex], marker) && matchesFilter(marker, filter)) {
        ranking.addMarker(marker, getDistanceM(origin, marker));
      }
    }
  }
  return ranking.getMarkers();
}

/** @param request `{ query, origin, filter }`; without `filter`, every active marker is searched. */
export function searchMarkers(index, request) {
  return searchIndexes([index], request);
}
