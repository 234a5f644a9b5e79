import {
  buildSessionShareMessage,
  formatSessionTitle,
  getDurationStatistic,
} from '../../../domain/travel/sessionText.js';
import { buildMarker } from '../../support/markerFactories.js';

const startedAt = new Date(2026, 9, 12, 9, 41).getTime();
const session = {
  startedAt,
  endedAt: startedAt + 1000,
  distanceM: 125_529,
  startLocality: 'Austin',
  endLocality: 'Fredericksburg',
};
const buildPasses = (titles) => titles.map((title) => ({ marker: buildMarker({ title }) }));

it.each([
  ['Austin to Fredericksburg', {}],
  ['Around Austin', { endLocality: 'Austin' }],
  ['From Austin', { endLocality: null }],
  ['Drive to Fredericksburg', { startLocality: null }],
  ['Monday morning drive', { startLocality: null, endLocality: null }],
])('titles a trip "%s"', (expectedTitle, overrides) => {
  expect(formatSessionTitle({ ...session, ...overrides })).toBe(expectedTitle);
});

it.each([
  [38, { value: '38', label: 'minutes' }],
  [59.7, { value: '1:00', label: 'hours' }],
  [112, { value: '1:52', label: 'hours' }],
])('formats a duration of %s minutes', (minuteCount, expected) => {
  expect(getDurationStatistic(minuteCount * 60_000)).toEqual(expected);
});

it('shares the title, figures and numbered markers', () => {
  expect(
    buildSessionShareMessage({ ...session, passedMarkers: buildPasses(['Oak Hill', 'Hye']) }, 'imperial'),
  ).toBe(
    'Austin to Fredericksburg\nOctober 12, 2026 · 78 mi · 2 markers\n\n1. Oak Hill\n2. Hye\n\nRecorded with Wayside',
  );
});

it('shortens the shared list of a long trip', () => {
  const passedMarkers = buildPasses(Array(300).fill('Oak Hill'));

  expect(buildSessionShareMessage({ ...session, passedMarkers }, 'metric')).toContain(
    '25. Oak Hill\nand 275 more',
  );
});
