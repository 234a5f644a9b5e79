// Travel Mode's state machine: a pure reducer over a TravelSession.
// `tracking` is device-only, and is removed once an ended session has nothing left to look up.
import { isAccurateFix } from '../passDetection.js';
import { extendRoute } from './route.js';
import { addUncheckedStep, removeRange } from './uncheckedRanges.js';

export const IDLE_TIMEOUT_MS = 4 * 60 * 60_000;
/** A late delivery joins its neighbours if it is within this many fixes of the latest. */
const RECENT_FIX_COUNT = 50;
/** The first update can be the system's cached fix, from another place and time. */
const MAX_INITIAL_FIX_AGE_MS = 60_000;

export function createTravelSession({ id, startedAt }) {
  return {
    id,
    startedAt,
    endedAt: null,
    distanceM: 0,
    background: false,
    startLocality: null,
    endLocality: null,
    passedMarkers: [],
    unplayedMarkerIds: [],
    routeSegments: [],
    tracking: {
      routePlanId: null,
      firstFix: null,
      lastMovedFix: null,
      recentFixes: [],
      uncheckedRanges: [],
      confirmedLocalities: [],
    },
  };
}

function getLastMovedAt({ startedAt, tracking }) {
  return Math.max(startedAt, tracking.lastMovedFix?.timestampMs ?? startedAt);
}

function closeIfIdle(session, timestampMs) {
  const lastMovedAt = getLastMovedAt(session);
  const isIdle = session.endedAt === null && timestampMs - lastMovedAt > IDLE_TIMEOUT_MS;
  return isIdle ? { ...session, endedAt: lastMovedAt } : session;
}

function updateTracking(session, changes) {
  return { ...session, tracking: { ...session.tracking, ...changes } };
}

function compareTimestamps(first, second) {
  return first.timestampMs - second.timestampMs;
}

function addFix(previousSession, fix) {
  const session = closeIfIdle(previousSession, fix.timestampMs);
  const { recentFixes, firstFix } = session.tracking;
  const isBeforeStart = fix.timestampMs < session.startedAt - MAX_INITIAL_FIX_AGE_MS;
  const isDuplicate = recentFixes.some(({ timestampMs }) => timestampMs === fix.timestampMs);
  if (session.endedAt !== null || !isAccurateFix(fix) || isBeforeStart || isDuplicate) return session;

  const earlierFixes = recentFixes.filter(({ timestampMs }) => timestampMs < fix.timestampMs);
  const laterFixes = recentFixes.slice(earlierFixes.length);
  return updateTracking(laterFixes.length === 0 ? extendRoute(session, fix) : session, {
    firstFix: firstFix ?? fix,
    recentFixes: [...earlierFixes, fix, ...laterFixes],
  });
}

function addFixes(session, fixes) {
  const recentFixes = session.tracking.recentFixes.slice(-RECENT_FIX_COUNT);
  return [...fixes].sort(compareTimestamps).reduce(addFix, updateTracking(session, { recentFixes }));
}

function addPasses(session, { passes, unplayedMarkerIds }) {
  return {
    ...session,
    passedMarkers: [...session.passedMarkers, ...passes].sort(
      (first, second) => first.passedAt - second.passedAt,
    ),
    unplayedMarkerIds: [...session.unplayedMarkerIds, ...unplayedMarkerIds],
  };
}

function markPlayed(session, markerId) {
  if (!session.unplayedMarkerIds.includes(markerId)) return session;
  return { ...session, unplayedMarkerIds: session.unplayedMarkerIds.filter((id) => id !== markerId) };
}

/** `field` is `startLocality` or `endLocality`. An estimate from the device never replaces a confirmed name. */
function setLocality(session, { field, name, isConfirmed }) {
  const { confirmedLocalities } = session.tracking;
  if (confirmedLocalities.includes(field)) return session;
  return updateTracking(
    { ...session, [field]: name },
    { confirmedLocalities: isConfirmed ? [...confirmedLocalities, field] : confirmedLocalities },
  );
}

export function reduceSession(session, event) {
  switch (event.type) {
    case 'fixesReceived':
      return addFixes(session, event.fixes);
    case 'markersPassed':
      return addPasses(session, event);
    case 'markerPlayed':
      return markPlayed(session, event.markerId);
    case 'stepUnchecked':
      return updateTracking(session, {
        uncheckedRanges: addUncheckedStep(session.tracking.uncheckedRanges, event.step),
      });
    case 'rangeChecked':
      return updateTracking(session, {
        uncheckedRanges: removeRange(session.tracking.uncheckedRanges, event.range),
      });
    case 'localityFound':
      return setLocality(session, event);
    case 'routePlanSelected':
      return updateTracking(session, { routePlanId: event.routePlanId });
    case 'backgroundTrackingStarted':
      return { ...session, background: true };
    case 'timeElapsed':
      return closeIfIdle(session, event.timestampMs);
    case 'endRequested': {
      const endedAt = closeIfIdle(session, event.timestampMs).endedAt ?? event.timestampMs;
      return { ...session, endedAt: Math.max(endedAt, getLastMovedAt(session)) };
    }
    case 'lookupsFinished':
      return { ...session, tracking: null };
    default:
      throw new Error(`event.type must be a TravelSession event, received ${event.type}`);
  }
}

/** The steps `{ previousFix, fix }` that `fixes` added to the session, in time order. */
export function listNewSteps(session, fixes) {
  const { recentFixes } = session.tracking;
  const newFixes = new Set(fixes);
  return recentFixes
    .map((fix, index) => ({ previousFix: recentFixes[index - 1], fix }))
    .filter(({ previousFix, fix }) => newFixes.has(fix) || newFixes.has(previousFix));
}

/** The ends of the trip whose city the server has not named yet, as `[{ field, fix }]`. */
export function listUnconfirmedLocalities({ endedAt, tracking }) {
  return [
    { field: 'startLocality', fix: tracking.firstFix },
    { field: 'endLocality', fix: endedAt === null ? null : tracking.lastMovedFix },
  ].filter(({ field, fix }) => fix && !tracking.confirmedLocalities.includes(field));
}

/** Travel Mode was switched on and off again in one place. */
export function isSessionEmpty({ distanceM, passedMarkers, routeSegments }) {
  return distanceM === 0 && passedMarkers.length === 0 && routeSegments.length <= 1;
}
