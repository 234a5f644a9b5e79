// Turns a route into the fixes that a phone reports while driving it: one for every 100 m of road.
import { getDistanceM } from '../../domain/geo.js';
import { interpolatePosition } from '../../domain/segment.js';

export const FIX_SPACING_M = 100;
const DEFAULT_SPEED_MPS = 25;
const FIX_ACCURACY_M = 5;

/** @param route Positions in driving order. */
export function buildRouteFixes(route, { startedAt, speedMps = DEFAULT_SPEED_MPS }) {
  const positions = [route[0]];
  let routeDistanceM = 0;
  for (let index = 1; index < route.length; index += 1) {
    const [from, to] = [route[index - 1], route[index]];
    const lengthM = getDistanceM(from, to);
    while (positions.length * FIX_SPACING_M <= routeDistanceM + lengthM) {
      const offsetM = positions.length * FIX_SPACING_M - routeDistanceM;
      positions.push(interpolatePosition(from, to, offsetM / lengthM));
    }
    routeDistanceM += lengthM;
  }
  return positions.map(({ lat, lng }, index) => ({
    lat,
    lng,
    accuracyM: FIX_ACCURACY_M,
    timestampMs: startedAt + Math.round(((index * FIX_SPACING_M) / speedMps) * 1000),
  }));
}
