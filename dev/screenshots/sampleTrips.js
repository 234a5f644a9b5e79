// Trips along the sample route, for scenarios: stored ones, and one in progress.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { parseGpx } from '../../domain/gpx.js';
import { toMarkerSummary } from '../../domain/marker.js';
import { findRangePasses, selectFirstPasses } from '../../domain/travel/passes.js';
import { createTravelSession, reduceSession } from '../../domain/travel/travelSession.js';
import { buildRouteFixes } from '../replay/routeFixes.js';
import { buildSampleData, SAMPLE_ROUTE_PATH } from '../sample-data/index.js';

export const SAMPLE_ROUTE = parseGpx(readFileSync(SAMPLE_ROUTE_PATH, 'utf8')).segments.flat();
export const SAMPLE_FIXES = buildRouteFixes(SAMPLE_ROUTE, { startedAt: 0 });
export const SAMPLE_SUMMARIES = buildSampleData().markers.map(toMarkerSummary);

/** An ended TravelSession that drove `route` and passed the sample markers along it. */
export function buildSampleTrip({ route, startedAt, speedMps, ...overrides }) {
  const fixes = buildRouteFixes(route, { startedAt, speedMps });
  const session = reduceSession(createTravelSession({ id: randomUUID(), startedAt }), {
    type: 'fixesReceived',
    fixes,
  });
  const passes = findRangePasses({ markers: SAMPLE_SUMMARIES, range: fixes, alertRadiusM: 150 });
  return {
    ...session,
    endedAt: fixes.at(-1).timestampMs,
    passedMarkers: selectFirstPasses(session, passes, () => false),
    tracking: null,
    ...overrides,
  };
}

export function saveTrips(app, trips) {
  return app.callServices(({ history }, sessions) => Promise.all(sessions.map(history.saveSession)), trips);
}

/** Starts a trip and delivers `fixes`. The page's clock moves so that the last one is at 9:41, as in the status bar. */
export function driveTrip(app, fixes) {
  return app.callServices(async ({ travel }, relativeFixes) => {
    const getRealTime = Date.now;
    const endedAt = new Date().setHours(24 + 9, 41, 0, 0);
    const timedFixes = relativeFixes.map((fix) => ({
      ...fix,
      timestampMs: endedAt + fix.timestampMs - relativeFixes.at(-1).timestampMs,
    }));
    let offsetMs = timedFixes[0].timestampMs - getRealTime();
    Date.now = () => getRealTime() + offsetMs;
    await travel.startTrip();
    offsetMs = endedAt - getRealTime();
    await travel.processFixes(timedFixes);
  }, fixes);
}
