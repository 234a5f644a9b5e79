// The Michigan History Center's markers.
import { convertHtmlToText } from '../text/cleanText.js';
import { defineStateMarkers } from './stateMarkers.js';

export const michiganMarkers = defineStateMarkers({
  sourceId: 'michigan',
  region: 'Michigan',
  toFields: (row) => ({
    key: row.id,
    title: convertHtmlToText(row.title),
    // The texts mix HTML tags with plain line breaks.
    inscription: convertHtmlToText(row.text.replaceAll('\n', '<br>')),
    lat: row.lat,
    lng: row.lng,
    locality: row.city,
    status: row.fieldLocationStatus?.startsWith('Unable to Find') ? 'missing' : 'active',
  }),
});
