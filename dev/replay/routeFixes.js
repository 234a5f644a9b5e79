// Turns a route into the fixes that a phone reports while driving it: one for every 100 m of road.
import { resamplePositions } from '../../domain/segment.js';

export const FIX_SPACING_M = 100;
const DEFAULT_SPEED_MPS = 25;
const FIX_ACCURACY_M = 5;

/** @param route Positions in driving order. */
export function buildRouteFixes(route, { startedAt, speedMps = DEFAULT_SPEED_MPS }) {
  return resamplePositions(route, FIX_SPACING_M).map(({ lat, lng }, index) => ({
    lat,
    lng,
    accuracyM: FIX_ACCURACY_M,
    timestampMs: startedAt + Math.round(((index * FIX_SPACING_M) / speedMps) * 1000),
  }));
}
