// Downloads the tiles and texts that the active trip will need when the signal is gone.
import { getDistanceM, getEnclosingBounds } from '../../../domain/geo.js';
import { getMotion } from '../../../domain/travel/motion.js';
import { findRangePasses, isAlertEnabled } from '../../../domain/travel/passes.js';
import {
  buildPlannedRange,
  getPrefetchArea,
  HEADING_BASELINE_M,
  PREFETCH_INTERVAL_M,
  selectLikelyMarkers,
  TEXT_RADIUS_M,
} from '../../../domain/travel/prefetchTargets.js';

// A plan made of stops has straight legs, which the road follows only roughly.
const PLAN_TILE_RADIUS_M = 25_000;
const MAX_PLAN_TEXT_COUNT = 300;
const RECENT_PASS_COUNT = 30;

// The user can choose another plan while the trip runs.
const getPlanKey = ({ id, tracking }) => `${id}/${tracking.routePlanId}`;

/** Returns two jobs for `createNetworkJob`. Each continues where it stopped. */
export function createTripPrefetch({ sessions, markers, history, settings }) {
  let lastPrefetch = null;
  let planProgress = null;

  const needsText = (marker) =>
    !history.hasVisited(marker.id) && isAlertEnabled(marker, settings.store.getState());

  function areSurroundingsDue() {
    const session = sessions.getActiveSession();
    const position = session?.tracking.recentFixes.at(-1);
    if (!position) return false;
    return (
      lastPrefetch?.sessionId !== session.id ||
      getDistanceM(lastPrefetch.position, position) >= PREFETCH_INTERVAL_M
    );
  }

  async function prefetchSurroundings() {
    const session = sessions.getActiveSession();
    const position = session.tracking.recentFixes.at(-1);
    const motion = getMotion(session.tracking.recentFixes, HEADING_BASELINE_M);
    if (!(await markers.prefetchTiles(getPrefetchArea(position, motion))).isComplete) return false;
    const nearby = await markers.getMarkersWithin({
      origin: position,
      radiusM: TEXT_RADIUS_M,
      isCacheOnly: true,
    });
    const likelyMarkers = selectLikelyMarkers({
      markers: nearby.markers.filter(needsText),
      position,
      motion,
    });
    // The user may open these at the next stop, where there can be no signal.
    const passedMarkers = session.passedMarkers.slice(-RECENT_PASS_COUNT).map(({ marker }) => marker);
    const textMarkers = [...likelyMarkers, ...passedMarkers];
    const newMarkers = textMarkers.filter(({ id }) => !lastPrefetch?.markerIds.has(id));
    if (!(await markers.prefetchTexts(newMarkers)).isComplete) return false;
    lastPrefetch = { sessionId: session.id, position, markerIds: new Set(textMarkers.map(({ id }) => id)) };
    return true;
  }

  async function prefetchPlanSegment(progress) {
    const range = buildPlannedRange(progress.segments[0]);
    const { alertRadiusM } = settings.store.getState();
    if (!(await markers.prefetchTiles({ origin: range[0], radiusM: PLAN_TILE_RADIUS_M })).isComplete)
      return false;
    const nearby = await markers.getMarkersInBounds(getEnclosingBounds(range, alertRadiusM));
    const passes = findRangePasses({ markers: nearby.markers.filter(needsText), range, alertRadiusM });
    const plannedMarkers = [...new Set(passes.map(({ marker }) => marker))].slice(
      0,
      progress.remainingTextCount,
    );
    if (!(await markers.prefetchTexts(plannedMarkers)).isComplete) return false;
    progress.remainingTextCount -= plannedMarkers.length;
    progress.segments.shift();
    return true;
  }

  function isPlanDue() {
    const session = sessions.getActiveSession();
    if (!session?.tracking.routePlanId) return false;
    return planProgress?.key !== getPlanKey(session) || planProgress.segments.length > 0;
  }

  async function prefetchPlan() {
    const session = sessions.getActiveSession();
    if (planProgress?.key !== getPlanKey(session)) {
      const routePlan = await history.readRoutePlan(session.tracking.routePlanId);
      const segments = [...(routePlan?.routeSegments ?? [])];
      planProgress = { key: getPlanKey(session), segments, remainingTextCount: MAX_PLAN_TEXT_COUNT };
    }
    while (planProgress.segments.length > 0 && sessions.getActiveSession()?.id === session.id) {
      if (!(await prefetchPlanSegment(planProgress))) return false;
    }
    return true;
  }

  return {
    surroundingsJob: { hasWork: areSurroundingsDue, runAttempt: prefetchSurroundings },
    planJob: { hasWork: isPlanDue, runAttempt: prefetchPlan },
  };
}
