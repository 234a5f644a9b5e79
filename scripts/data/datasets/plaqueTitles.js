// Finds a title for a plaque. The source generates its own: "Ada Lovelace blue plaque", "Grey plaque № 11581".
import escapeRegExp from 'lodash/escapeRegExp.js';

import { cleanLine } from '../text/cleanText.js';
import { splitSentences, truncateAtWord } from '../text/sentences.js';

const MAX_HEADING_LENGTH = 60;
const NAME_WORD = "(?:(?:St|Dr|Mr|Mrs|Rev|Revd|No|Co|Capt|Lt|Col|\\p{Lu})\\.|\\p{Lu}[\\p{L}'’-]*)";
const NAME = `${NAME_WORD}(?:(?: (?:of|the|and|&|de|on|upon))* ?${NAME_WORD})*`;
const LEADING_NAME_PATTERN = new RegExp(`^${NAME}`, 'u');
const INTRODUCED_NAME_PATTERN = new RegExp(
  `\\b(?:[Ss]ite of|[Mm]emory of|[Hh]onour of|[Bb]irthplace of|[Hh]ome of|stood|[Cc]ommemorat(?:es?|ing)|[Ff]ormerly|housed|known as) (?:the )?(?:former |old |original )?(${NAME})`,
  'u',
);
// An inscription that starts with one of these starts with a sentence, not with its subject's name.
const SENTENCE_OPENER_PATTERN =
  /^(this|these|here|in|on|at|to|near|from|for|by|an?|it|we|during|between|site(?! of \S+ \S+)|built|erected|opened|founded|presented|dedicated|unveiled|originally|formerly|commemorat\w+|ar y|yn y|one|behind|under|when|with)\b/i;

// Where a name runs on into a sentence or a date: "Town Hall Built in 1820".
const NAME_END_PATTERN =
  /[ ,:(-]+((c\.? ?|[bd]\. ?)?\d{4}|\d+(st|nd|rd|th) \p{Lu}\p{Ll}+ \d{4}|Built|Erected|Founded|Designed|Opened|Established|Born|Died|Lived|Originally|Formerly|This|It|Here)\b.*$/u;
// "Site of the French hospital founded in 1718", "Former police station. Built in 1862".
const FORMER_SITE_PATTERN =
  /^(?:The )?((?:Site of|Former|Remains of) .+?)(?=[,.;:(]| \d| (?:\w+ed|built|which|where|from|until|in|by)\b|$)/i;

function isUsableName(name) {
  return (
    Boolean(name) &&
    name.length <= MAX_HEADING_LENGTH &&
    /\p{L}{3}/u.test(name) &&
    !SENTENCE_OPENER_PATTERN.test(name)
  );
}

/** Inscriptions often start with a heading, ended by a full stop or a line break (two spaces in the file). */
function findHeading(inscription) {
  const [firstLine] = inscription.split(/\s{2,}/);
  const heading = (splitSentences(firstLine)[0] ?? '')
    .replace(NAME_END_PATTERN, '')
    .replace(/(?<=\p{L}{2})\.$/u, '');
  const longWords = heading.match(/\p{L}[\p{L}'’]{3,}/gu) ?? [];
  return longWords.length > 0 && longWords.every((word) => /^\p{Lu}/u.test(word)) ? heading : null;
}

function findNameInInscription(inscription) {
  const text = cleanLine(inscription);
  const phrases = [text.match(LEADING_NAME_PATTERN)?.[0], text.match(INTRODUCED_NAME_PATTERN)?.[1]].map(
    (phrase) => phrase?.replace(NAME_END_PATTERN, ''),
  );
  return [
    findHeading(inscription),
    ...phrases.filter((phrase) => phrase?.includes(' ')),
    text.match(FORMER_SITE_PATTERN)?.[1],
  ].find(isUsableName);
}

/** Empty when the address is only a link to a map. */
function getAddressLine(address) {
  if (/^https?:/.test(address)) return '';
  const [firstLine] = address.split(',');
  return truncateAtWord(/\p{L}{3}/u.test(firstLine) ? firstLine : address, MAX_HEADING_LENGTH);
}

export function getPlaqueTitle(row) {
  if (!row.title.includes('№')) {
    const subjects = row.title
      .replace(/ plaque$/, '')
      .replace(new RegExp(` ${escapeRegExp(row.colour)}$`, 'i'), '');
    return subjects.includes(', and ') && row.lead_subject_name ? row.lead_subject_name : subjects;
  }
  // A plaque on a town trail starts with its number: "5a. Sunnyside Farm".
  const inscription = row.inscription.trim().replace(/^\d{1,2}[a-z]?\.\s+/, '');
  const address = getAddressLine(row.address);
  return findNameInInscription(inscription) ?? (address ? `Plaque at ${address}` : `Plaque in ${row.area}`);
}
