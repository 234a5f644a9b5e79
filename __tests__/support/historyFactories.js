// Builds sessions, plans and visits for tests, and records a trip as Travel Mode does.
import { randomUUID } from 'node:crypto';

import { encodeSegment } from '../../domain/routeSegments.js';
import { buildMarkerSummary } from './markerFactories.js';

export const STARTED_AT = Date.UTC(2026, 9, 12, 15);
export const ROUTE_POSITIONS = [
  { lat: 30.2747, lng: -97.7404 },
  { lat: 30.2752, lng: -98.872 },
];

export function buildTravelSession({ markers = [], startedAt = STARTED_AT, ...overrides } = {}) {
  return {
    id: randomUUID(),
    startedAt,
    endedAt: startedAt + 1,
    distanceM: 125_000,
    background: false,
    startLocality: 'Austin',
    endLocality: 'Fredericksburg',
    passedMarkers: markers.map((marker) => ({ marker, passedAt: startedAt, isNew: true })),
    unplayedMarkerIds: [],
    routeSegments: [encodeSegment(ROUTE_POSITIONS)],
    ...overrides,
  };
}

export function buildVisit(overrides) {
  return {
    marker: buildMarkerSummary(),
    sessionId: randomUUID(),
    passedAt: STARTED_AT,
    notified: true,
    ...overrides,
  };
}

export function buildStoredRoutePlan(overrides) {
  return {
    id: randomUUID(),
    name: 'Hill Country loop',
    createdAt: STARTED_AT,
    sourceType: 'gpx',
    corridorM: 2000,
    distanceM: 125_000,
    stops: [],
    routeSegments: [encodeSegment(ROUTE_POSITIONS)],
    ...overrides,
  };
}

/** Stores a session and a Visit for each of `options.markers`. Resolves to the session. */
export async function recordSession(history, options) {
  const session = buildTravelSession(options);
  await history.saveSession({ ...session, endedAt: null, passedMarkers: [] });
  await history.addVisits(
    session.passedMarkers.map(({ marker, passedAt }) =>
      buildVisit({ marker, passedAt, sessionId: session.id }),
    ),
  );
  await history.saveSession(session);
  return session;
}
