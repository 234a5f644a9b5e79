import { getDistanceM } from '../../domain/geo.js';
import { getSegmentProjection, interpolatePosition, resamplePositions } from '../../domain/segment.js';
import { offsetPosition, ROAD_ORIGIN } from '../support/travelFactories.js';

it('projects a position onto the segment beside it', () => {
  expect(getSegmentProjection(offsetPosition(250, 80), ROAD_ORIGIN, offsetPosition(1000))).toEqual({
    distanceM: expect.closeTo(80),
    fraction: expect.closeTo(0.25),
  });
});

it('measures to the end of the segment from a position beyond it', () => {
  expect(getSegmentProjection(offsetPosition(1300), ROAD_ORIGIN, offsetPosition(1000))).toEqual({
    distanceM: expect.closeTo(300),
    fraction: 1,
  });
});

it('interpolates across the antimeridian', () => {
  expect(interpolatePosition({ lat: 0, lng: 179 }, { lat: 0, lng: -179 }, 0.75)).toEqual({
    lat: 0,
    lng: -179.5,
  });
});

it('resamples uneven and repeated positions at a constant spacing', () => {
  const samples = resamplePositions(
    [0, 30, 30, 340].map((northM) => offsetPosition(northM)),
    100,
  );

  expect(samples.map((sample) => Math.round(getDistanceM(ROAD_ORIGIN, sample)))).toEqual([0, 100, 200, 300]);
});
