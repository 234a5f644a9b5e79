// North Carolina's highway historical markers.
import { convertHtmlToText } from '../text/cleanText.js';
import { defineStateMarkers } from './stateMarkers.js';

export const northCarolinaMarkers = defineStateMarkers({
  sourceId: 'north-carolina',
  region: 'North Carolina',
  toFields: (row) => ({
    // `id` alone is not unique.
    key: `${row.id} ${row.markerNumber}`,
    title: row.title === 'Untitled marker' ? null : row.title,
    // Each text is one paragraph, wrapped as on the sign.
    inscription: convertHtmlToText(row.text.replace(/-\s*\n\s*/g, '-')),
    lat: row.lat,
    lng: row.lng,
    sourceUrl: row.dncrArticleUrl ?? row.officialPageUrl,
  }),
});
