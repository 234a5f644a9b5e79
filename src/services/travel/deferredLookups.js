// Finishes what a trip could not do without signal: it checks the stretches that were driven with no tiles
// and names the cities at both ends. This also runs for a trip that has already ended.
import minBy from 'lodash/minBy.js';
import { z } from 'zod';

import { getDistanceM, getEnclosingBounds } from '../../../domain/geo.js';
import { findRangePasses } from '../../../domain/travel/passes.js';
import { listUnconfirmedLocalities, reduceSession } from '../../../domain/travel/travelSession.js';
import { createPersistedStore } from '../../store/createPersistedStore.js';

const LOCALITY_RADIUS_M = 15_000;
// Bounds the ids of deleted trips and of accounts that never sign in again.
const MAX_SESSION_ID_COUNT = 200;

export function createDeferredLookups(dependencies) {
  const { sessions, passRecorder, history, markers, cities, settings, storage, storageMonitor } =
    dependencies;
  const store = createPersistedStore({
    storage,
    storageMonitor,
    key: 'device/travel-lookups',
    version: 1,
    schema: z.object({ sessionIds: z.array(z.string()) }),
    initialState: { sessionIds: [] },
  });

  function updateSessionIds(update) {
    const sessionIds = update(store.getState().sessionIds).slice(0, MAX_SESSION_ID_COUNT);
    return store.setState({ sessionIds }).catch(storageMonitor.reportWriteError);
  }

  /** The ids of the current owner's sessions that are active or have lookups left, newest first. */
  function listUnfinishedIds() {
    const isVisible = (sessionId) => history.store.getState().sessions.some(({ id }) => id === sessionId);
    return store.getState().sessionIds.filter(isVisible);
  }

  async function readUnfinishedSessions() {
    const results = await Promise.all(listUnfinishedIds().map(sessions.readSession));
    return results.filter((session) => session?.tracking);
  }

  function hasWork() {
    const session = sessions.getActiveSession();
    const isUpToDate =
      session?.tracking.uncheckedRanges.length === 0 && listUnconfirmedLocalities(session).length === 0;
    return listUnfinishedIds().some((id) => id !== session?.id || !isUpToDate);
  }

  async function checkRange(sessionId, range) {
    const { alertRadiusM } = settings.store.getState();
    const result = await markers.getMarkersInBounds(getEnclosingBounds(range, alertRadiusM));
    if (!result.isComplete) return false;
    const passes = findRangePasses({ markers: result.markers, range, alertRadiusM });
    await sessions.updateSession(sessionId, (session) =>
      passRecorder.recordPasses(reduceSession(session, { type: 'rangeChecked', range }), passes),
    );
    return true;
  }

  /** Resolves to false at the first range whose tiles are still missing. The latest range comes first. */
  async function checkUncheckedRanges() {
    for (const { id, tracking } of await readUnfinishedSessions()) {
      for (const range of [...tracking.uncheckedRanges].reverse()) {
        if (!(await checkRange(id, range))) return false;
      }
    }
    return true;
  }

  async function confirmLocalities() {
    for (const session of await readUnfinishedSessions()) {
      for (const { field, fix } of listUnconfirmedLocalities(session)) {
        const { name } = await cities.getNearestCity(fix);
        await sessions.dispatchEvent(session.id, { type: 'localityFound', field, name, isConfirmed: true });
      }
      if (session.endedAt !== null && session.tracking.uncheckedRanges.length === 0) {
        await sessions.dispatchEvent(session.id, { type: 'lookupsFinished' });
        await updateSessionIds((sessionIds) => sessionIds.filter((id) => id !== session.id));
      }
    }
    return true;
  }

  /** Returns the session with each unconfirmed end named after the closest marker on the device. */
  async function estimateLocalities(session) {
    const events = [];
    for (const { field, fix } of listUnconfirmedLocalities(session)) {
      const nearby = await markers.getMarkersWithin({
        origin: fix,
        radiusM: LOCALITY_RADIUS_M,
        isCacheOnly: true,
      });
      const candidates = nearby.markers.filter(({ locality }) => locality);
      const closest = minBy(candidates, (marker) => getDistanceM(fix, marker));
      if (closest) events.push({ type: 'localityFound', field, name: closest.locality, isConfirmed: false });
    }
    return events.reduce(reduceSession, session);
  }

  return {
    load: store.load,
    addSession: (sessionId) => updateSessionIds((sessionIds) => [sessionId, ...sessionIds]),
    rangesJob: { hasWork, runAttempt: checkUncheckedRanges },
    localitiesJob: { hasWork, runAttempt: confirmLocalities },
    estimateLocalities,
  };
}
