// The Michigan History Center's markers.
import uniq from 'lodash/uniq.js';

import { convertHtmlToText } from '../text/cleanText.js';
import { restoreNameOrder } from '../text/invertedNames.js';
import { defineStateMarkers } from './stateMarkers.js';

export const michiganMarkers = defineStateMarkers({
  sourceId: 'michigan',
  region: 'Michigan',
  toFields: (row) => ({
    key: row.id,
    // A marker has a title for each side, often the same one.
    title: uniq(convertHtmlToText(row.title).split(' / ').map(restoreNameOrder)).join(' / '),
    // The texts mix HTML tags with plain line breaks.
    inscription: convertHtmlToText(row.text.replaceAll('\n', '<br>')),
    lat: row.lat,
    lng: row.lng,
    locality: row.city,
    status: row.fieldLocationStatus?.startsWith('Unable to Find') ? 'missing' : 'active',
  }),
});
