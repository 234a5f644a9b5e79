// Pennsylvania's historical markers. The file's text is UTF-8 that was decoded as Windows-1252.
import { restoreUtf8 } from '../text/cleanText.js';
import { restoreNameOrder } from '../text/invertedNames.js';
import { defineStateMarkers } from './stateMarkers.js';

export const pennsylvaniaMarkers = defineStateMarkers({
  sourceId: 'pennsylvania',
  region: 'Pennsylvania',
  toFields: (row) => ({
    // The file has no ids, and many markers share a name.
    key: [row.name, row.county, row.dedicatedDate, row.location].join(' '),
    title: restoreNameOrder(restoreUtf8(row.name).replace(/ ?- plaque$/i, '')),
    inscription: restoreUtf8(row.markerText),
    lat: row.coordinates[1],
    lng: row.coordinates[0],
    status: row.missing === 'Yes' ? 'missing' : 'active',
  }),
});
