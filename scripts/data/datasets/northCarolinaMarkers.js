// North Carolina's highway historical markers.
import { cleanLine } from '../text/cleanText.js';
import { defineStateMarkers } from './stateMarkers.js';

export const northCarolinaMarkers = defineStateMarkers({
  sourceId: 'north-carolina',
  region: 'North Carolina',
  toFields: (row) => ({
    // `id` alone is not unique.
    key: `${row.id} ${row.markerNumber}`,
    title: row.title,
    // Each text is one paragraph, wrapped as on the sign.
    inscription: cleanLine(row.text?.replace(/-\s*\n\s*/g, '-')),
    lat: row.lat,
    lng: row.lng,
    sourceUrl: row.dncrArticleUrl ?? row.officialPageUrl,
  }),
});
