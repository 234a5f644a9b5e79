// Builds collections that span several tiles and chunks, and answers queries over them by brute force.
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';

import { getDistanceM, wrapDegrees } from '../../domain/geo.js';
import { CATEGORIES } from '../../domain/marker.js';
import { buildMarker } from './markerFactories.js';

export const AUSTIN = { lat: 30.2747, lng: -97.7404 };
export const TULSA = { lat: 36.154, lng: -95.9928 };

// A city, the corners of large tiles, both sides of the antimeridian, and the far north.
const CENTERS = [
  AUSTIN,
  { lat: 0, lng: 0 },
  { lat: 45, lng: -90 },
  { lat: 52, lng: 180 },
  { lat: 84, lng: 10 },
];
const offsetArbitrary = fc.integer({ min: -40, max: 40 });

/** Many positions lie exactly on a tile's edge, and many are equal. */
export const clusteredPositionArbitrary = fc
  .tuple(
    fc.constantFrom(...CENTERS),
    fc.constantFrom(0.0001, 0.01, 360 / 4096),
    offsetArbitrary,
    offsetArbitrary,
  )
  .map(([center, stepDegrees, row, column]) => ({
    lat: center.lat + row * stepDegrees,
    lng: wrapDegrees(center.lng + column * stepDegrees),
  }));

export const markerFieldsArbitrary = fc
  .record({
    position: clusteredPositionArbitrary,
    category: fc.constantFrom(...CATEGORIES),
    status: fc.constantFrom('active', 'active', 'active', 'missing'),
    region: fc.constantFrom('Texas', 'Oklahoma'),
  })
  .map(({ position, ...fields }) => ({ ...fields, ...position }));

export function buildSeededMarkers(markerCount) {
  return fc.sample(markerFieldsArbitrary, markerCount).map((fields) => buildMarker(fields));
}

/** Rows of 20 markers, about 1 km apart, to the north and east of `fields`' position or Austin. */
export function buildMarkerGrid(markerCount, fields = {}) {
  const { lat, lng } = { ...AUSTIN, ...fields };
  return Array.from({ length: markerCount }, (_, index) =>
    buildMarker({
      title: `Marker ${index}`,
      ...fields,
      lat: lat + Math.floor(index / 20) / 100,
      lng: lng + (index % 20) / 100,
    }),
  );
}

export function listIds(markers) {
  return markers.map(({ id }) => id);
}

export function sortByDistance(markers, origin) {
  return sortBy(markers, [(marker) => getDistanceM(origin, marker), 'id']);
}
