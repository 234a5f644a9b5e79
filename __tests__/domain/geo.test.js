import fc from 'fast-check';

import {
  getBearingDegrees,
  getBoundsAround,
  getBoundsCenter,
  getDistanceM,
  getEnclosingBounds,
  isInBounds,
  wrapDegrees,
} from '../../domain/geo.js';

const ORIGIN = { lat: 0, lng: 0 };

test('one degree of latitude is 111,195 m on a sphere of radius 6,371 km', () => {
  expect(getDistanceM(ORIGIN, { lat: 1, lng: 0 })).toBeCloseTo(111_194.93, 1);
});

test('measures across the antimeridian by the shorter way', () => {
  expect(getDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_194.93, 1);
});

test.each([
  [{ lat: 1, lng: 0 }, 0],
  [{ lat: 0, lng: 1 }, 90],
  [{ lat: -1, lng: 0 }, 180],
  [{ lat: 0, lng: -1 }, 270],
])('the bearing to %j is %d degrees', (position, expectedDegrees) => {
  expect(getBearingDegrees(ORIGIN, position)).toBeCloseTo(expectedDegrees);
});

test('the bounds around a centre contain every position within the radius', () => {
  const createRange = (max) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(
      createRange(85),
      createRange(180),
      createRange(4),
      createRange(4),
      (lat, lng, latOffset, lngOffset) => {
        const position = { lat: lat + latOffset, lng: wrapDegrees(lng + lngOffset) };
        const bounds = getBoundsAround({ lat, lng }, getDistanceM({ lat, lng }, position) + 0.01);
        expect(isInBounds(position, bounds)).toBe(true);
      },
    ),
  );
});

test('encloses positions on both sides of the antimeridian in narrow bounds', () => {
  const bounds = getEnclosingBounds([
    { lat: 51, lng: 178 },
    { lat: 52, lng: -176 },
  ]);
  expect(bounds).toEqual({ north: 52, south: 51, west: 178, east: -176 });
});

test('finds the centre of bounds that cross the antimeridian', () => {
  expect(getBoundsCenter({ north: 52, south: 50, west: 178, east: -176 })).toEqual({ lat: 51, lng: -179 });
});
