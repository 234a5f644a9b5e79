// Decides how one word is spoken, and whether it ends a sentence, from the words beside it.
import {
  DIRECTIONS,
  DISTANCE_WORDS,
  NUMBER_PREFIXES,
  PREFIXES,
  COMMON_STREET_NAMES,
  COMPANY_WORDS,
  STRUCTURE_WORDS,
  SENTENCE_OPENERS,
  SUFFIXES,
  UNITS,
} from './vocabulary.js';

const WORD_PATTERN = /^(["'“‘([]*)(.*?)(\.?)([,;:!?"'”’)\].]{0,6})$/;
const INITIALS_PATTERN = /^[A-Z](\.[A-Z])*$/;
export const SENTENCE_END_PATTERN = /[.!?…]["'”’)\]]*$/;

/** Splits `(St.),` into leading `(`, stem `St`, a full stop and trailing `),`. */
export function parseWord(text) {
  const [, leading, stem, fullStop, trailing] = WORD_PATTERN.exec(text);
  return { text, leading, stem, hasFullStop: fullStop !== '', trailing };
}

const NO_WORD = parseWord('');
const isCapitalized = (word) => /^[A-ZÀ-Þ]/.test(word.stem);
const isNumber = (word) => /^[\d.½¼¾]/.test(word.stem);
const isOrdinal = (word) => /^\d+(st|nd|rd|th)$/.test(word.text);
const isInitial = (word) => word.hasFullStop && INITIALS_PATTERN.test(word.stem);
const isSentenceOpener = (word) => SENTENCE_OPENERS.has(word.stem) && !isInitial(word);
const isName = (word) => isCapitalized(word) && !isSentenceOpener(word);

function isStreetName(word) {
  if (word.hasFullStop || word.trailing !== '') return false;
  return isOrdinal(word) || (isName(word) && !/['’]s$/.test(word.stem));
}

/** Inscriptions set in capitals write `GEN.` for `Gen.`. */
function getAbbreviationKey({ stem }) {
  return /^[A-Z]{2,}$/.test(stem) ? stem[0] + stem.slice(1).toLowerCase() : stem;
}

/** Returns `{ expansion, canEndSentence }`, or null when `word` is no abbreviation in this context. */
function findAbbreviation(previous, word, next) {
  const asPrefix = (expansion) => ({ expansion, canEndSentence: false });
  const asSuffix = (expansion) => ({ expansion, canEndSentence: true });
  const direction = DIRECTIONS.get(word.stem.replace('.', ''));
  if (direction && DISTANCE_WORDS.has(previous.stem)) return asSuffix(direction);
  if (UNITS.has(word.stem) && isNumber(previous)) {
    const isSingular = /^(1|\d+\/\d+|[½¼¾])$/.test(previous.stem);
    return asSuffix(UNITS.get(word.stem)[isSingular ? 0 : 1]);
  }
  if (!word.hasFullStop) return null;

  const key = getAbbreviationKey(word);
  const precedesName = word.trailing === '' && isName(next);
  if (key === 'St') {
    const isStreet =
      isOrdinal(previous) || COMMON_STREET_NAMES.has(previous.text) || STRUCTURE_WORDS.has(next.stem);
    return precedesName && !isStreet ? asPrefix('Saint') : asSuffix('Street');
  }
  if (key === 'Dr') return isStreetName(previous) && !precedesName ? asSuffix('Drive') : asPrefix('Doctor');
  if (key === 'Sts' && !precedesName) return asSuffix('Streets');
  if (key === 'Co' && COMPANY_WORDS.has(previous.stem)) return asSuffix('Company');
  if (key === 'Rev' && next.stem === 'War') return asPrefix('Revolutionary');
  if (NUMBER_PREFIXES.has(key) && isNumber(next)) return asPrefix(NUMBER_PREFIXES.get(key));
  if (PREFIXES.has(key)) return asPrefix(PREFIXES.get(key));
  if (isInitial(word) && precedesName) return asPrefix('');
  if (SUFFIXES.has(key)) return asSuffix(SUFFIXES.get(key));
  return isInitial(word) ? asSuffix('') : null;
}

/** Takes results of `parseWord`. Returns `{ spokenText, endsSentence }`. */
export function interpretWord(previous = NO_WORD, word, next = NO_WORD) {
  const abbreviation = findAbbreviation(previous, word, next);
  if (!abbreviation) {
    return {
      spokenText: word.text,
      endsSentence: SENTENCE_END_PATTERN.test(word.text) && !/^[a-z]/.test(next.stem),
    };
  }
  const { expansion, canEndSentence } = abbreviation;
  const hasOwnFullStop = SENTENCE_END_PATTERN.test(word.trailing);
  const sharesFullStop =
    canEndSentence && !/[,;:.!?]/.test(word.trailing) && (next === NO_WORD || isSentenceOpener(next));
  return {
    spokenText: expansion
      ? `${word.leading}${expansion}${sharesFullStop ? '.' : ''}${word.trailing}`
      : word.text,
    endsSentence: hasOwnFullStop || sharesFullStop,
  };
}
