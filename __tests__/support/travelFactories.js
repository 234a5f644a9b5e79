// Builds fixes, markers and sessions on a straight road that runs north from ROAD_ORIGIN.
import { randomUUID } from 'node:crypto';

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapDegrees } from '../../domain/geo.js';
import { createTravelSession, reduceSession } from '../../domain/travel/travelSession.js';
import { buildMarker } from './markerFactories.js';

export const STARTED_AT = Date.UTC(2026, 9, 12, 15);
export const ROAD_ORIGIN = { lat: 31, lng: -100 };
const SPEED_MPS = 25;

export function offsetPosition(northM, eastM = 0, origin = ROAD_ORIGIN) {
  const lat = origin.lat + northM / METERS_PER_DEGREE;
  return {
    lat,
    lng: wrapDegrees(origin.lng + eastM / METERS_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE)),
  };
}

/** The fix of a car that left ROAD_ORIGIN at STARTED_AT. */
export function buildFix(northM, overrides) {
  return {
    ...offsetPosition(northM),
    accuracyM: 5,
    timestampMs: STARTED_AT + (northM / SPEED_MPS) * 1000,
    ...overrides,
  };
}

/** One fix for every 100 m, both ends included. */
export function buildFixes(fromM, toM) {
  return Array.from({ length: (toM - fromM) / 100 + 1 }, (_, index) => buildFix(fromM + index * 100));
}

export function buildRoadMarker(northM, { eastM = 0, ...overrides } = {}) {
  return buildMarker({ title: `Marker at ${northM} m`, ...offsetPosition(northM, eastM), ...overrides });
}

export function buildActiveSession(fixes = []) {
  const session = createTravelSession({ id: randomUUID(), startedAt: STARTED_AT });
  return reduceSession(session, { type: 'fixesReceived', fixes });
}
