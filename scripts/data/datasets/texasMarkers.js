// The Texas Historical Commission's markers.
import { cleanLine } from '../text/cleanText.js';
import { restoreNameOrder } from '../text/invertedNames.js';
import { defineStateMarkers } from './stateMarkers.js';

const STATUSES_BY_CONDITION = { Missing: 'missing', 'In Storage': 'removed' };
// A clerk's note in place of the text: "RTHL medallion only".
const NOTE_PATTERN = /^.{0,60}\b(medallion|no (text|inscription)|marker pending)\b.{0,40}$/is;

// A person's marker, filed under the surname: "Grubb, Wiley Parker (1846 - 1918)".
const INVERTED_PERSON_PATTERN =
  /^([A-Z][\w']+), (?!Texas|Inc|The|Old|Site|C\.? ?S\.? ?A|.*\b(?:County|of)\b)([A-Z][\w.]+(?: [A-Z][\w.]+){0,2}(?: and [A-Z]\w+)?)( \(.*\))?$/;

/** An underscore stands for a line break on the marker. */
function getTitle(title) {
  const name = cleanLine(title)
    .replace(/ \((HTC|RTHL)\)/, '')
    .replace(/ ?_ ?/g, ' / ');
  return restoreNameOrder(name).replace(INVERTED_PERSON_PATTERN, '$2 $1$3');
}

export const texasMarkers = defineStateMarkers({
  sourceId: 'texas',
  region: 'Texas',
  toFields: (row) => ({
    key: row.id,
    title: getTitle(row.title),
    inscription: NOTE_PATTERN.test(row.text) ? null : row.text,
    lat: row.lat,
    lng: row.lng,
    locality: row.city,
    sourceUrl: row.atlasNumber && `https://atlas.thc.texas.gov/Details/${row.atlasNumber}`,
    status: STATUSES_BY_CONDITION[row.condition],
    isPrivateProperty: row.privateProperty,
  }),
});
