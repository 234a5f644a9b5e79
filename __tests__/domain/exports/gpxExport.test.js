import sax from 'sax';

import { generateSavedMarkersGpx, generateSessionsGpx } from '../../../domain/exports/gpxExport.js';
import { parseGpx } from '../../../domain/gpx.js';
import { buildTravelSession, ROUTE_POSITIONS } from '../../support/historyFactories.js';
import { buildMarkerSummary } from '../../support/markerFactories.js';

/** Returns `[{ name, attributes, text }]` in document order, from a strict parser unrelated to the writer. */
function parseElements(textParts) {
  const elements = [];
  const parser = sax.parser(true);
  parser.onopentag = ({ name, attributes }) => elements.push({ name, attributes, text: '' });
  parser.ontext = (text) => elements.length > 0 && (elements.at(-1).text += text.trim());
  parser.write([...textParts].join('')).close();
  return elements;
}

function exportElement(tagName, markerOverrides) {
  const savedMarkers = [{ marker: buildMarkerSummary(markerOverrides), savedAt: 1000 }];
  return parseElements(generateSavedMarkersGpx({ savedMarkers })).find(({ name }) => name === tagName);
}

test.each(['🎵 A&M <Hall>', 'Tom &amp; "Jerry’s" ]]>'])('preserves the title %j', (title) => {
  expect(exportElement('name', { title }).text).toBe(title);
});

test('drops a control character that XML cannot hold', () => {
  expect(exportElement('name', { title: 'Old\u000B Hall' }).text).toBe('Old Hall');
});

test('writes a coordinate near zero without an exponent', () => {
  expect(exportElement('wpt', { lat: 51.4778, lng: 1e-7 }).attributes).toEqual({
    lat: '51.477800',
    lon: '0.000000',
  });
});

test('writes a trip as a named track with one segment per route segment', () => {
  const session = buildTravelSession();
  session.routeSegments.push(session.routeSegments[0]);
  expect(parseGpx([...generateSessionsGpx({ sessions: [session] })].join(''))).toEqual({
    name: 'Austin to Fredericksburg',
    segments: [ROUTE_POSITIONS, ROUTE_POSITIONS],
  });
});

test('writes every waypoint before the first track, as the schema requires', () => {
  const session = buildTravelSession({ markers: [buildMarkerSummary()] });
  const tagNames = parseElements(generateSessionsGpx({ sessions: [session, session] })).map(
    ({ name }) => name,
  );
  expect(tagNames.filter((name) => name === 'wpt' || name === 'trk')).toEqual(['wpt', 'wpt', 'trk', 'trk']);
});
