// Opens, restores and closes TravelSessions. The caller holds the session lock for each function.
import { isSessionActive } from '../../../domain/history/summaries.js';
import { createTravelSession, isSessionEmpty, reduceSession } from '../../../domain/travel/travelSession.js';
import { ignoreWriteError } from './sessionAccess.js';

export function createTripLifecycle({ store, sessions, fixRecorder, lookups, history, createId }) {
  function activateSession(session, { wasPaused }) {
    store.setState({ session, wasPaused, hasFetchFailed: false, dismissedNotices: [] });
  }

  async function openSession() {
    const session = createTravelSession({ id: createId(), startedAt: Date.now() });
    activateSession(session, { wasPaused: false });
    await sessions.saveSession(session);
    await lookups.addSession(session.id);
    return session;
  }

  /** Stores a session that has ended, and returns it. One that recorded nothing is deleted, and gives null. */
  async function closeSession(endedSession) {
    const session = await lookups.estimateLocalities(endedSession);
    await sessions.saveSession(session);
    await fixRecorder.clearJournal(session.id);
    if (!isSessionEmpty(session)) return session;
    await history.deleteSession(session.id).catch(ignoreWriteError);
    return null;
  }

  /** Closes the session if it has ended, and otherwise publishes it. */
  async function applySession(session) {
    if (session.endedAt === null) store.setState({ session });
    else await closeSession(session);
  }

  async function closeIfIdle() {
    const session = sessions.getActiveSession();
    if (session) await applySession(reduceSession(session, { type: 'timeElapsed', timestampMs: Date.now() }));
  }

  async function restoreSession(sessionId) {
    const storedSession = await history.readSession(sessionId);
    if (!storedSession) return;
    // A session that the history rebuilt from a damaged file has no `tracking`.
    const session = { ...createTravelSession(storedSession), ...storedSession };
    if (sessions.getActiveSession() || session.endedAt !== null) {
      await closeSession(reduceSession(session, { type: 'timeElapsed', timestampMs: Infinity }));
      return;
    }
    activateSession(session, { wasPaused: !session.background });
    await applySession(await fixRecorder.replayJournal());
    await closeIfIdle();
  }

  /** Resumes the owner's latest unfinished session, and closes any other at its last movement. */
  async function restoreSessions() {
    for (const { id } of history.store.getState().sessions.filter(isSessionActive)) {
      if (id !== sessions.getActiveSession()?.id) await restoreSession(id);
    }
  }

  return { openSession, closeSession, closeIfIdle, restoreSessions };
}
