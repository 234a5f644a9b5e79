import { createGpxReader, parseGpx } from '../../domain/gpx.js';

const POSITIONS = [
  { lat: 30.25, lng: -97.75 },
  { lat: 30.5, lng: -98 },
];
const buildPoints = (tagName) =>
  POSITIONS.map(({ lat, lng }) => `<${tagName} lat="${lat}" lon="${lng}"/>`).join('');
const SEGMENT = `<trkseg>${buildPoints('trkpt')}</trkseg>`;
const TRACK_GPX = `<gpx><trk>${SEGMENT}</trk></gpx>`;
const buildErrorMatcher = (text) => expect.objectContaining({ userMessage: expect.stringContaining(text) });

test.each([
  ['a track without timestamps', TRACK_GPX],
  ['a route', `<gpx><rte>${buildPoints('rtept')}</rte></gpx>`],
  ['a byte order mark and a declaration', `\uFEFF<?xml version="1.0"?>\r\n${TRACK_GPX}`],
  ['namespace prefixes', TRACK_GPX.replace(/<(\/?)/g, '<$1g:')],
  ['decimal commas', TRACK_GPX.replaceAll('.', ',')],
  ['an empty segment', `<gpx><trk><trkseg/>${SEGMENT}</trk></gpx>`],
  ['a route that repeats the track', `<gpx><rte>${buildPoints('rtept')}</rte><trk>${SEGMENT}</trk></gpx>`],
])('reads the same positions from a file with %s', (_description, text) => {
  expect(parseGpx(text).segments).toEqual([POSITIONS]);
});

test('keeps several segments apart', () => {
  expect(parseGpx(`<gpx><trk>${SEGMENT}${SEGMENT}</trk></gpx>`).segments).toEqual([POSITIONS, POSITIONS]);
});

test('follows the shape points of a Garmin route', () => {
  const text = `<gpx><rte><rtept lat="1" lon="1"><extensions><gpxx:rpt lat="2" lon="2"/></extensions></rtept>
    <rtept lat="3" lon="3"/></rte></gpx>`;
  expect(parseGpx(text).segments[0].map(({ lat }) => lat)).toEqual([1, 2, 3]);
});

test('reads the time of a track point', () => {
  const text = TRACK_GPX.replace('/>', '><time>2026-10-12T15:00:00Z</time></trkpt>');
  expect(parseGpx(text).segments[0][0].timestampMs).toBe(Date.UTC(2026, 9, 12, 15));
});

test('takes the name of the track, not of a waypoint', () => {
  const text = `<gpx><wpt lat="1" lon="1"><name>Lunch</name></wpt><trk><name>A&amp;M loop</name>${SEGMENT}</trk></gpx>`;
  expect(parseGpx(text).name).toBe('A&M loop');
});

test('gives the same result when the text arrives one character at a time', () => {
  const reader = createGpxReader();
  [...TRACK_GPX].forEach(reader.write);
  expect(reader.close().segments).toEqual([POSITIONS]);
});

test('says that a file of waypoints has no route', () => {
  expect(() => parseGpx(`<gpx>${buildPoints('wpt')}</gpx>`)).toThrow(buildErrorMatcher('no route or track'));
});

test.each([
  ['an empty file', ''],
  ['a truncated file', TRACK_GPX.slice(0, -12)],
  ['KML', '<kml></kml>'],
  ['CSV', 'lat,lng\n1,2'],
])('refuses %s', (_description, text) => {
  expect(() => parseGpx(text)).toThrow(buildErrorMatcher('isn’t a complete GPX file'));
});

test.each(['91', '', 'north'])('names the line of a point whose latitude is "%s"', (latText) => {
  expect(() => parseGpx(`\n${TRACK_GPX.replace('30.25', latText)}`)).toThrow(buildErrorMatcher('Line 2'));
});
