// Everything that follows from a pass: the Visit, the alert, the hands-free reading and the session's entry.
import { isAlertEnabled, selectFirstPasses } from '../../../domain/travel/passes.js';
import { reduceSession } from '../../../domain/travel/travelSession.js';
import { ignoreWriteError } from './sessionAccess.js';

/** An older pass, from a late batch or from tiles that arrived late, is far behind and stays unplayed. */
const MAX_READING_AGE_MS = 90_000;

export function createPassRecorder({ history, settings, speech, notifications, haptics, alerts }) {
  let pendingReading;

  async function addVisits(sessionId, newPasses, alertedPasses) {
    const canNotify = alertedPasses.length > 0 && (await notifications.getPermission()) === 'granted';
    const visits = newPasses.map((pass) => ({
      marker: pass.marker,
      sessionId,
      passedAt: pass.passedAt,
      notified: canNotify && alertedPasses.includes(pass),
    }));
    await history.addVisits(visits).catch(ignoreWriteError);
  }

  async function announcePasses(sessionId, passes) {
    haptics.playSuccess();
    await alerts.alertMarkers(
      sessionId,
      passes.map(({ marker }) => marker),
    );
    const recentPasses = passes.filter(({ passedAt }) => Date.now() - passedAt <= MAX_READING_AGE_MS);
    // Not awaited here: an uncached text needs the network, and the next fix must not wait for it.
    pendingReading = speech.queuePassedMarkers(recentPasses.map(({ marker }) => marker));
  }

  /** Returns the session with `passes` (`[{ marker, passedAt }]`) added. The caller holds the lock and saves it. */
  async function recordPasses(session, passes) {
    const firstPasses = passes.length > 0 ? selectFirstPasses(session, passes, history.hasVisited) : [];
    if (firstPasses.length === 0) return session;
    const newPasses = firstPasses.filter(({ isNew }) => isNew);
    const enabledPasses = newPasses.filter(({ marker }) => isAlertEnabled(marker, settings.store.getState()));
    const alertedPasses = session.endedAt === null ? enabledPasses : [];
    if (newPasses.length > 0) await addVisits(session.id, newPasses, alertedPasses);
    if (alertedPasses.length > 0) await announcePasses(session.id, alertedPasses);
    // A marker is unplayed until its reading ends, so a terminated process loses none.
    const unplayedMarkerIds = speech.isHandsFreeActive() ? enabledPasses.map(({ marker }) => marker.id) : [];
    return reduceSession(session, { type: 'markersPassed', passes: firstPasses, unplayedMarkerIds });
  }

  return { recordPasses, waitForReading: () => pendingReading };
}
