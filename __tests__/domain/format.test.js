import { formatCount, formatDistance, formatMegabytes, getCompassPoint } from '../../domain/format.js';

test.each([
  [64, 'imperial', '210 ft'],
  [322, 'imperial', '0.2 mi'],
  [16_080, 'imperial', '10 mi'],
  [3_000_000, 'imperial', '1,864 mi'],
  [994, 'metric', '990 m'],
  [996, 'metric', '1.0 km'],
])('formats %d m in %s units as %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test.each([
  [22, 'N'],
  [23, 'NE'],
  [225, 'SW'],
  [350, 'N'],
])('a bearing of %d degrees is %s', (bearingDegrees, expected) => {
  expect(getCompassPoint(bearingDegrees).abbreviation).toBe(expected);
});

test.each([
  [0, '0 markers'],
  [1, '1 marker'],
  [1200, '1,200 markers'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'marker')).toBe(expected);
});

test('does not show a small file as 0.0 MB', () => {
  expect(formatMegabytes(900)).toBe('0.1 MB');
});
