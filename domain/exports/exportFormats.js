// The export formats by name. `generateText(history)` yields the file in small parts.
import { generateVisitsCsv } from './csvExport.js';
import { generateSavedMarkersGpx, generateSessionsGpx } from './gpxExport.js';
import { generateJsonExport } from './jsonExport.js';

const JSON_TYPE = { extension: 'json', mimeType: 'application/json', typeIdentifier: 'public.json' };
const GPX_TYPE = { extension: 'gpx', mimeType: 'application/gpx+xml', typeIdentifier: 'com.topografix.gpx' };
const CSV_TYPE = {
  extension: 'csv',
  mimeType: 'text/csv',
  typeIdentifier: 'public.comma-separated-values-text',
};

/** With `hasRoutes`, `history` must hold whole sessions and route plans instead of their summaries. */
export const EXPORT_FORMATS = {
  json: { ...JSON_TYPE, baseName: 'wayside-data', generateText: generateJsonExport, hasRoutes: true },
  sessionsGpx: { ...GPX_TYPE, baseName: 'wayside-trips', generateText: generateSessionsGpx, hasRoutes: true },
  savedMarkersGpx: { ...GPX_TYPE, baseName: 'wayside-saved', generateText: generateSavedMarkersGpx },
  visitsCsv: { ...CSV_TYPE, baseName: 'wayside-visits', generateText: generateVisitsCsv },
};
