// Makes a source's name fit to show as a title.
import { titleCase } from 'title-case';

import { MAX_TITLE_LENGTH } from '../../../domain/marker.js';
import { cleanLine } from './cleanText.js';
import { truncateAtWord } from './sentences.js';

const ACRONYMS = new Set(
  `AME BBC BLM BPOE CCC CME CSA CSS DAR FDR GAR HMCS HMS IOOF JFK LBJ LDS LULAC NAACP NASA NPS OHV POW RAF RMS RNLI SS UK
  UNESCO US USA USAF USCG USCGC USFS USS VC VFW WPA WWI WWII YMCA YWCA`.split(/\s+/),
);
const ROMAN_NUMERAL_PATTERN = /^(?=..)X{0,2}(IX|IV|V?I{0,3})$/;
// What a source's own title-casing leaves: "Peter'S", "1St", "Bank Of Troy".
const OVER_CAPITALIZED_PATTERN =
  /(?<=\p{Ll}['’])S\b|(?<=\d)(St|Nd|Rd|Th)\b|(?<=\p{Ll} )(Of The|Of|And)(?= )/gu;
const SLUR_PATTERN =
  /\b(nigg(er|a)\w*|squaws?|japs?|chinks?|dagos?|redskins?|injuns?|darke?y|darkies|pickaninny|wetbacks?)\b/i;

export function isAcronym(word) {
  return ACRONYMS.has(word) || ROMAN_NUMERAL_PATTERN.test(word);
}

function isUpperCase(text) {
  return (
    /\p{Lu}{2}/u.test(text) &&
    !/\p{Ll}/u.test(text.replace(/\b(Ma?c|De|La|Le)(?=[A-Z])|\d(st|nd|rd|th)\b/g, ''))
  );
}

function convertToTitleCase(text) {
  return titleCase(text.toLowerCase())
    .replace(/\p{L}+/gu, (word) => (isAcronym(word.toUpperCase()) ? word.toUpperCase() : word))
    .replace(/\b(?:[a-z]\.){2,}|(?<=\d)(?!(?:st|nd|rd|th|s)\b)[a-z]{1,2}\b/gi, (letters) =>
      letters.toUpperCase(),
    )
    .replace(/(?<=\bMc|\b[OD]['’]|[/(.])\p{Ll}/gu, (letter) => letter.toUpperCase());
}

/** In a mixed-case title, only a run with a long word is converted: a short word is probably an acronym. */
function fixUpperCase(title) {
  if (isUpperCase(title) || !/\p{Lu}/u.test(title)) return convertToTitleCase(title);
  return title.replace(/(?<!\p{L})\p{Lu}[\p{Lu}'’.& -]+(?!\p{L})/gu, (run) =>
    /\p{Lu}{5}/u.test(run) ? convertToTitleCase(run) : run,
  );
}

export function cleanTitle(name) {
  const title = fixUpperCase(cleanLine(name))
    .replace(OVER_CAPITALIZED_PATTERN, (letters) => letters.toLowerCase())
    .replace(/ ?\([^)]*$|(?<=^[^(]*)\)$/g, '')
    .replace(/ ?-{2,} ?/g, '–')
    .replace(/^["“']([^"“”']+)["”']$/, '$1')
    .replace(/^[\s,;:.*–-]+|[\s,;:*–-]+$/g, '')
    .replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
  return truncateAtWord(title, MAX_TITLE_LENGTH);
}

export function hasSlur(title) {
  return SLUR_PATTERN.test(title);
}
