// Visits and manual visits as CSV, oldest first.
import Papa from 'papaparse';

import { CATEGORY_LABELS } from '../labels.js';

// Excel reads the file as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern does not match a value that has several lines.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const COLUMNS = {
  Title: ({ marker }) => marker.title,
  Category: ({ marker }) => CATEGORY_LABELS[marker.category].full,
  Locality: ({ marker }) => marker.locality,
  Region: ({ marker }) => marker.region,
  Latitude: ({ marker }) => marker.lat,
  Longitude: ({ marker }) => marker.lng,
  Visited: ({ visitedAt }) => new Date(visitedAt).toISOString(),
  How: ({ method }) => method,
  Note: ({ note }) => note,
  'Marker ID': ({ marker }) => marker.id,
};

function formatRow(cells) {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function* generateVisitsCsv({ visits, manualVisits }) {
  const rows = [
    ...visits.map(({ marker, passedAt }) => ({ marker, visitedAt: passedAt, method: 'Passed', note: '' })),
    ...manualVisits.map((manualVisit) => ({ ...manualVisit, method: 'Found on foot' })),
  ].sort((first, second) => first.visitedAt - second.visitedAt);
  yield BYTE_ORDER_MARK + formatRow(Object.keys(COLUMNS));
  for (const row of rows) yield formatRow(Object.values(COLUMNS).map((getCell) => getCell(row)));
}
