import fc from 'fast-check';

import { getDistanceM } from '../../domain/geo.js';
import { findPassedMarkers } from '../../domain/passDetection.js';
import { buildMarker } from '../support/markerFactories.js';
import { buildFix, buildRoadMarker, offsetPosition, ROAD_ORIGIN } from '../support/travelFactories.js';

function isPassed(marker, options) {
  return (
    findPassedMarkers({ markers: [marker], fix: buildFix(0), alertRadiusM: 50, ...options }).length === 1
  );
}

it('passes a marker inside the radius', () => {
  expect(isPassed(buildRoadMarker(49))).toBe(true);
});

it('does not pass a marker outside the radius', () => {
  expect(isPassed(buildRoadMarker(51))).toBe(false);
});

it.each([null, undefined, NaN, -1, 101])('passes nothing with an accuracy of %s', (accuracyM) => {
  expect(isPassed(buildRoadMarker(0), { fix: buildFix(0, { accuracyM }) })).toBe(false);
});

it.each([0, 100])('passes a marker with an accuracy of %s m', (accuracyM) => {
  expect(isPassed(buildRoadMarker(0), { fix: buildFix(0, { accuracyM }) })).toBe(true);
});

it.each(['hidden', 'missing', 'removed'])('does not pass a %s marker', (status) => {
  expect(isPassed(buildRoadMarker(0, { status }))).toBe(false);
});

it('does not pass a territory marker', () => {
  expect(isPassed(buildRoadMarker(0, { nativeLandId: 'territory' }))).toBe(false);
});

it('passes a marker beside the segment between two fixes', () => {
  expect(
    isPassed(buildRoadMarker(150, { eastM: 45 }), { previousFix: buildFix(0), fix: buildFix(299) }),
  ).toBe(true);
});

it('ignores a segment longer than 300 m', () => {
  expect(isPassed(buildRoadMarker(150), { previousFix: buildFix(0), fix: buildFix(301) })).toBe(false);
});

it('ignores a segment that starts at an inaccurate fix', () => {
  const previousFix = buildFix(0, { accuracyM: 101 });

  expect(isPassed(buildRoadMarker(100), { previousFix, fix: buildFix(200) })).toBe(false);
});

it('returns markers in the order in which they were passed', () => {
  const [near, far] = [buildRoadMarker(20), buildRoadMarker(180)];

  expect(
    findPassedMarkers({
      markers: [far, near],
      previousFix: buildFix(0),
      fix: buildFix(200),
      alertRadiusM: 50,
    }),
  ).toEqual([near, far]);
});

it.each([
  ['in Texas', ROAD_ORIGIN],
  ['across the antimeridian', { lat: 52, lng: 180 }],
  ['at the corner of the four largest tiles', { lat: 0, lng: 0 }],
  ['in the Arctic', { lat: 78, lng: 15 }],
])('equals a brute force over points of the segment %s', (_description, origin) => {
  const sampleCount = 400;
  const toleranceM = 0.05;
  const createOffsetArbitrary = (max) =>
    fc.tuple(fc.integer({ min: -max, max }), fc.integer({ min: -max, max }));
  const toPosition = ([northM, eastM]) => offsetPosition(northM, eastM, origin);
  const caseArbitrary = fc.record({
    from: createOffsetArbitrary(105),
    to: createOffsetArbitrary(105),
    markerOffsets: fc.array(createOffsetArbitrary(500), { minLength: 10, maxLength: 10 }),
    alertRadiusM: fc.integer({ min: 50, max: 500 }),
  });

  fc.assert(
    fc.property(caseArbitrary, ({ from, to, markerOffsets, alertRadiusM }) => {
      const samples = Array.from({ length: sampleCount + 1 }, (_, index) =>
        toPosition(from.map((startM, axis) => startM + ((to[axis] - startM) * index) / sampleCount)),
      );
      const markers = markerOffsets
        .map(toPosition)
        .map((position) =>
          buildMarker({
            ...position,
            distanceM: Math.min(...samples.map((sample) => getDistanceM(sample, position))),
          }),
        )
        .filter(({ distanceM }) => Math.abs(distanceM - alertRadiusM) > toleranceM);
      const [previousFix, fix] = [from, to].map((offset) => buildFix(0, toPosition(offset)));

      expect(new Set(findPassedMarkers({ markers, previousFix, fix, alertRadiusM }))).toEqual(
        new Set(markers.filter(({ distanceM }) => distanceM <= alertRadiusM)),
      );
    }),
  );
});
