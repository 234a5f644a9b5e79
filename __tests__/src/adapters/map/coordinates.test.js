import { toBounds, toMapRegion } from '../../../../src/adapters/map/coordinates.js';

const ALEUTIAN_BOUNDS = { north: 54, south: 50, west: 176, east: -174 };

test('converts bounds across the antimeridian to a region and back', () => {
  expect(toBounds(toMapRegion(ALEUTIAN_BOUNDS))).toEqual(ALEUTIAN_BOUNDS);
});

test('reads the negative longitude delta that the native map reports across the antimeridian', () => {
  expect(toBounds({ latitude: 52, longitude: -179, latitudeDelta: 4, longitudeDelta: -350 })).toEqual(
    ALEUTIAN_BOUNDS,
  );
});
