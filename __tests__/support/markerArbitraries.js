// Generates markers and filters for property tests of search and the catalog.
import fc from 'fast-check';

import { CATEGORIES, STATUSES } from '../../domain/marker.js';
import { buildMarkerSummary } from './markerFactories.js';

const buildDegreesArbitrary = (maxDegrees) =>
  fc.integer({ min: -maxDegrees * 1000, max: maxDegrees * 1000 }).map((millidegrees) => millidegrees / 1000);

/** Anywhere on earth, with many positions shared and on both sides of the antimeridian. */
export const positionArbitrary = fc.oneof(
  fc.record({ lat: buildDegreesArbitrary(90), lng: buildDegreesArbitrary(180) }),
  fc.record({ lat: fc.constant(52), lng: fc.constantFrom(-180, -179.9, 179.8, 180) }),
);

export const filterArbitrary = fc.record({
  categories: fc.subarray(CATEGORIES),
  includeInactive: fc.boolean(),
});

export function buildMarkersArbitrary(titleArbitrary, maxLength) {
  const markerArbitrary = fc
    .record({
      id: fc.uuid(),
      title: titleArbitrary,
      position: positionArbitrary,
      category: fc.constantFrom(...CATEGORIES),
      status: fc.oneof(fc.constant('active'), fc.constantFrom(...STATUSES)),
      createdAt: fc.integer({ min: 1, max: 5 }),
    })
    .map(({ position, ...fields }) => buildMarkerSummary({ ...fields, ...position }));
  // Shrinking hundreds of markers takes minutes, so a failure is reported as it was generated.
  return fc.noShrink(fc.uniqueArray(markerArbitrary, { selector: ({ id }) => id, maxLength, size: 'max' }));
}
