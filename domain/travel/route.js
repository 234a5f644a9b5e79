// Builds a TravelSession's route and distance, one fix at a time.
import { getDistanceM } from '../geo.js';
import { encodeSegment } from '../routeSegments.js';

const MIN_MOVEMENT_M = 25;
/** A longer jump, such as one across a pause, is neither drawn nor counted. */
const MAX_GAP_M = 2000;

/** Each point of a polyline is a difference from the one before, so the earlier text stays valid. */
function appendPosition(encodedSegment, lastPosition, position) {
  return encodedSegment + encodeSegment([lastPosition, position]).slice(encodeSegment([lastPosition]).length);
}

/** A change of position within the error of the two fixes is drift, and leaves the session as it is. */
export function extendRoute(session, fix) {
  const { routeSegments } = session;
  const { lastMovedFix } = session.tracking;
  const tracking = { ...session.tracking, lastMovedFix: fix };
  const movementM = lastMovedFix ? getDistanceM(lastMovedFix, fix) : Infinity;
  if (movementM > MAX_GAP_M) {
    return { ...session, tracking, routeSegments: [...routeSegments, encodeSegment([fix])] };
  }
  if (movementM < Math.max(MIN_MOVEMENT_M, lastMovedFix.accuracyM + fix.accuracyM)) return session;
  return {
    ...session,
    tracking,
    distanceM: session.distanceM + Math.round(movementM),
    routeSegments: [...routeSegments.slice(0, -1), appendPosition(routeSegments.at(-1), lastMovedFix, fix)],
  };
}
