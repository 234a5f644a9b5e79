import { getMotion } from '../../../domain/travel/motion.js';
import { findUpcomingMarker } from '../../../domain/travel/upcomingMarker.js';
import { buildFix, buildRoadMarker, STARTED_AT } from '../../support/travelFactories.js';

function findUpcoming(markers, { speedMps = 30, previousNorthM = -100 } = {}) {
  const previousFix = buildFix(previousNorthM, { timestampMs: STARTED_AT - (100 / speedMps) * 1000 });
  return findUpcomingMarker({ markers, motion: getMotion([previousFix, buildFix(0)]), alertRadiusM: 150 });
}

it('selects the closest marker ahead', () => {
  const closest = buildRoadMarker(700);

  expect(findUpcoming([buildRoadMarker(1200), closest])).toMatchObject({
    marker: closest,
    distanceM: expect.closeTo(700),
  });
});

it.each([
  ['right', 90],
  ['left', -90],
  ['ahead', 5],
])('reports the side %s for a marker %s m east of a northbound car', (side, eastM) => {
  expect(findUpcoming([buildRoadMarker(800, { eastM })]).side).toBe(side);
});

it('puts a marker to the east on the left of a southbound car', () => {
  expect(findUpcoming([buildRoadMarker(-800, { eastM: 90 })], { previousNorthM: 100 }).side).toBe('left');
});

it.each([
  [30, true],
  [15, false],
])('at %s m/s, a marker 1,700 m ahead is within the next minute: %s', (speedMps, isExpected) => {
  expect(findUpcoming([buildRoadMarker(1700)], { speedMps }) !== null).toBe(isExpected);
});

it('ignores a marker behind the car', () => {
  expect(findUpcoming([buildRoadMarker(-200)])).toBeNull();
});

it('ignores a marker far from the road', () => {
  expect(findUpcoming([buildRoadMarker(400, { eastM: 900 })])).toBeNull();
});

it('selects nothing before the car has moved', () => {
  expect(findUpcoming([buildRoadMarker(400)], { previousNorthM: -5 })).toBeNull();
});
