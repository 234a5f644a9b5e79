// Reduces titles to a comparable form, for search, sorting and duplicate detection.
import deburr from 'lodash/deburr.js';

// Includes the Hawaiian ʻokina and the accents that people type in place of an apostrophe.
const APOSTROPHES = /['`´‘’ʻʼ]/g;
// Everything but digits, `&` and the letter blocks of any script. Babel expands `\p{L}` to a slow pattern.
const SEPARATORS = /[^a-z0-9&\u0100-\u1fff\u3040-\uffff]+/g;
const SPACE_BETWEEN_INITIALS = /\b([a-z]) (?=[a-z]\b)/g;
const ABBREVIATIONS = /\b(?:st|ft|mt)\b|&/g;
const EXPANSIONS = new Map([
  ['st', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['&', 'and'],
]);

/** Lower-case words without accents or punctuation: "St. Mary’s Café" is "st marys cafe". */
export function foldTitle(title) {
  return deburr(title.normalize('NFD'))
    .toLowerCase()
    .replace(APOSTROPHES, '')
    .replaceAll('&', ' & ')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** "u s post office" is "us post office". */
export function joinInitials(foldedTitle) {
  return foldedTitle.replace(SPACE_BETWEEN_INITIALS, '$1');
}

/** "ft davis" is "fort davis". */
export function expandAbbreviations(foldedTitle) {
  return foldedTitle.replace(ABBREVIATIONS, (abbreviation) => EXPANSIONS.get(abbreviation));
}

/** The form that spellings of one title share: "Ft. Davis, U.S. Army" is "fort davis us army". */
export function normalizeTitle(title) {
  return expandAbbreviations(joinInitials(foldTitle(title)));
}
