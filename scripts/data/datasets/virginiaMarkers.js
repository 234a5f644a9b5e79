// Virginia's historical highway markers. The file's text is UTF-8 that was decoded as Windows-1252.
import { restoreUtf8 } from '../text/cleanText.js';
import { defineStateMarkers } from './stateMarkers.js';

export const virginiaMarkers = defineStateMarkers({
  sourceId: 'virginia',
  region: 'Virginia',
  toFields: (row) => ({
    key: row.id,
    title: restoreUtf8(row.title),
    inscription: restoreUtf8(row.text),
    lat: row.lat,
    lng: row.lng,
    sourceUrl: row.officialPageUrl,
  }),
});
