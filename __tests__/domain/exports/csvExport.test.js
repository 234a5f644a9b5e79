import Papa from 'papaparse';

import { generateVisitsCsv } from '../../../domain/exports/csvExport.js';
import { buildVisit } from '../../support/historyFactories.js';
import { buildMarkerSummary } from '../../support/markerFactories.js';

function exportRows({ visits = [], manualVisits = [] }) {
  const text = [...generateVisitsCsv({ visits, manualVisits })].join('');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

const exportMarker = (overrides) =>
  exportRows({ visits: [buildVisit({ marker: buildMarkerSummary(overrides) })] })[0];

test.each(['=1+1', '+1 Ranch', '-1 Ranch', '@SUM(A1)', '=1+1\nSecond line'])(
  'keeps the title %j as text',
  (title) => {
    expect(exportMarker({ title }).Title).toBe(`'${title}`);
  },
);

test('keeps a negative longitude as a number', () => {
  expect(exportMarker({ lng: -97.7404 }).Longitude).toBe('-97.7404');
});

test('preserves commas, quotes and emoji', () => {
  const title = '🎵 "Old" Hall, A&M';
  expect(exportMarker({ title }).Title).toBe(title);
});

test('lists passes and finds together, oldest first', () => {
  const rows = exportRows({
    visits: [buildVisit({ passedAt: 2000 })],
    manualVisits: [{ marker: buildMarkerSummary(), visitedAt: 1000, note: 'Behind the oak' }],
  });
  expect(rows).toMatchObject([
    { How: 'Found on foot', Visited: '1970-01-01T00:00:01.000Z', Note: 'Behind the oak' },
    { How: 'Passed', Visited: '1970-01-01T00:00:02.000Z', Note: '' },
  ]);
});
