// The Texas Historical Commission's markers.
import { cleanLine } from '../text/cleanText.js';
import { restoreNameOrder } from '../text/invertedNames.js';
import { defineStateMarkers } from './stateMarkers.js';

const STATUSES_BY_CONDITION = { Missing: 'missing', 'In Storage': 'removed' };
// A clerk's note in place of the text: "RTHL medallion only".
const NOTE_PATTERN = /^.{0,60}\b(medallion|no (text|inscription)|marker pending)\b.{0,40}$/is;

export const texasMarkers = defineStateMarkers({
  sourceId: 'texas',
  region: 'Texas',
  toFields: (row) => ({
    key: row.id,
    title: restoreNameOrder(cleanLine(row.title).replace(/ \((HTC|RTHL)\)/, '')),
    inscription: NOTE_PATTERN.test(row.text) ? null : row.text,
    lat: row.lat,
    lng: row.lng,
    locality: row.city,
    sourceUrl: row.atlasNumber && `https://atlas.thc.texas.gov/Details/${row.atlasNumber}`,
    status: STATUSES_BY_CONDITION[row.condition],
    isPrivateProperty: row.privateProperty,
  }),
});
