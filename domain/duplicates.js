// Decides whether a submission may be a marker that the collection already has.
import { distance as getEditDistance } from 'fastest-levenshtein';

import { getDistanceM } from './geo.js';
import { normalizeTitle } from './titles.js';

export const DUPLICATE_RADIUS_M = 25;

// Below this length one edit makes another word: "mill" and "hill".
const MIN_MISSPELLED_WORD_LENGTH = 5;
const MIN_SHARED_WORD_RATIO = 0.5;
const STOP_WORDS = new Set(['the', 'of', 'and', 'at', 'in', 'site', 'marker', 'historic', 'historical']);
const ORDINAL_WORDS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');

/** "ninth" and "9th" are both "9". */
function normalizeOrdinal(word) {
  const index = ORDINAL_WORDS.indexOf(word);
  return index >= 0 ? String(index + 1) : word.replace(/^(\d+)(st|nd|rd|th)$/, '$1');
}

function listKeywords(title) {
  const words = normalizeTitle(title).split(' ').filter(Boolean).map(normalizeOrdinal);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords : words;
}

function isSimilarWord(first, second) {
  const isExactOnly =
    Math.max(first.length, second.length) < MIN_MISSPELLED_WORD_LENGTH || /\d/.test(first + second);
  return isExactOnly ? first === second : getEditDistance(first, second) <= 1;
}

function isMostOfTitle(keywords, titleKeywords) {
  return (
    keywords.length / titleKeywords.length >= MIN_SHARED_WORD_RATIO &&
    keywords.every((keyword) => titleKeywords.some((other) => isSimilarWord(keyword, other)))
  );
}

/**
 * True when every keyword of one title is in the other, give or take a typo. Whole-string similarity would
 * match "Ninth Texas Cavalry" with "Eleventh Texas Cavalry", which stand side by side.
 */
export function isSimilarTitle(firstTitle, secondTitle) {
  const first = listKeywords(firstTitle);
  const second = listKeywords(secondTitle);
  if (first.length === 0 || second.length === 0) return false;
  return first.join('') === second.join('') || isMostOfTitle(first, second) || isMostOfTitle(second, first);
}

/** Both arguments are `{ title, lat, lng }`. */
export function isPossibleDuplicate(submission, marker) {
  return (
    getDistanceM(submission, marker) <= DUPLICATE_RADIUS_M && isSimilarTitle(submission.title, marker.title)
  );
}
