// Compares the names that two sources give a place. Sources differ in wording ("Gov. John Doe Home", "Doe
// House"), while neighbours often differ only in their kind ("Bethel Church", "Bethel Cemetery").
import { distance as getEditDistance } from 'fastest-levenshtein';
import intersection from 'lodash/intersection.js';
import intersectionWith from 'lodash/intersectionWith.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';

import { normalizeTitle } from '../../domain/titles.js';

const toWordSet = (words) => new Set(words.split(/\s+/));

const IGNORED_WORDS = toWordSet(`the of and at in on for old former site historic historical national landmark
  building complex no number company co dr gen general col colonel capt captain gov governor judge rev mr mrs marker
  public free carnegie`);
const KIND_WORDS =
  toWordSet(`house church cemetery school bridge district courthouse jail station lighthouse mill
  hotel theater library museum park monument farm barn store bank hall overlook center trail tower dam mine
  office hospital cabin tavern garden grave`);
// A name is often given with and without one of these: "Monticello" and "Monticello House".
const OPTIONAL_KIND_WORDS = toWordSet('house museum park monument farm hotel');
const SYNONYMS = new Map(
  Object.entries({
    home: 'house',
    residence: 'house',
    mansion: 'house',
    homestead: 'house',
    cottage: 'house',
    estate: 'house',
    chapel: 'church',
    cathedral: 'church',
    meetinghouse: 'church',
    graveyard: 'cemetery',
    schoolhouse: 'school',
    depot: 'station',
    light: 'lighthouse',
    theatre: 'theater',
    memorial: 'monument',
    statue: 'monument',
    farmstead: 'farm',
    plantation: 'farm',
    viewpoint: 'overlook',
    vista: 'overlook',
    gristmill: 'mill',
  }),
);
// Two names that each have one of these, or a number, must agree on it.
const QUALIFIER_PATTERN =
  /\d|^(north|south|east|west|upper|lower|first|second|third|fourth|jr|sr|ii|iii|front|rear)$/;
const LETTERS_PER_MISSPELLING = 5.5;
const MIN_SHARED_WORD_RATIO = 0.6;

function parseName(name) {
  const words = normalizeTitle(name)
    .replace(/\blight (station|house)\b/, 'lighthouse')
    .replace(/\b(court|meeting|school) house\b/, '$1house')
    .replace(/\bunited states\b/, 'us')
    .split(' ')
    .filter((word) => !IGNORED_WORDS.has(word) && /\d|../.test(word))
    .map((word) => word.replace(/(?<=...)s$/, ''))
    .map((word) => SYNONYMS.get(word) ?? word);
  const [kindWords, properWords] = partition(uniq(words), (word) => KIND_WORDS.has(word));
  return { kindWords, properWords, qualifiers: properWords.filter((word) => QUALIFIER_PATTERN.test(word)) };
}

/** A title's main name, then its alternatives: what precedes ", Town", and what is in parentheses. */
export function parsePlaceNames(title) {
  const alternativeNames = title.match(/^[^,(]+ [^,(]+(?=, [^,]+$)|(?<=\()[^)]+ [^)]+(?=\))/g) ?? [];
  return [title.replace(/\(.*?\)/g, ' '), ...alternativeNames].map(parseName);
}

/** Long words can differ by a misspelling: "Ralphsnyder" and "Ralphsynder". */
function isSameWord(first, second) {
  const maxEditCount = Math.floor(Math.min(first.length, second.length) / LETTERS_PER_MISSPELLING);
  return first === second || (first[0] === second[0] && getEditDistance(first, second) <= maxEditCount);
}

function compareNames(first, second) {
  const sharedCount = intersectionWith(first.properWords, second.properWords, isSameWord).length;
  const sharedKindCount = intersection(first.kindWords, second.kindWords).length;
  const unionCount = first.properWords.length + second.properWords.length - sharedCount;
  const kindWords = uniq([...first.kindWords, ...second.kindWords]);

  const isContained = sharedCount === Math.min(first.properWords.length, second.properWords.length);
  const hasOptionalKind = kindWords.every((word) => OPTIONAL_KIND_WORDS.has(word));
  const isMostlyShared = sharedCount / unionCount >= MIN_SHARED_WORD_RATIO;
  const isMatch = sharedKindCount > 0 ? isContained || isMostlyShared : hasOptionalKind && isMostlyShared;
  const hasConflict =
    first.qualifiers.length > 0 &&
    second.qualifiers.length > 0 &&
    first.qualifiers.join() !== second.qualifiers.join();

  if (sharedCount === 0 || hasConflict || !isMatch) return 0;
  return (sharedCount + sharedKindCount) / (unionCount + kindWords.length);
}

/** From 0, for names of different places, to 1, for names with the same significant words. */
export function getNameSimilarity(firstNames, secondNames) {
  const [firstMainName] = firstNames;
  const [secondMainName] = secondNames;
  return Math.max(
    ...secondNames.map((name) => compareNames(firstMainName, name)),
    ...firstNames.slice(1).map((name) => compareNames(name, secondMainName)),
  );
}
