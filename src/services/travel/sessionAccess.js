// Reads and writes TravelSessions: the active one in the travel store, and all of them in the history.
import pLimit from 'p-limit';

import { reduceSession } from '../../../domain/travel/travelSession.js';

/** The history reports a failed write itself and retries it with the next one, so the trip continues. */
export const ignoreWriteError = () => {};

export function createSessionAccess({ store, history }) {
  // Background task executions can overlap, so every change of a session takes this lock.
  const runExclusive = pLimit(1);
  const getActiveSession = () => store.getState().session;
  const isActive = (sessionId) => getActiveSession()?.id === sessionId;

  async function readSession(sessionId) {
    return isActive(sessionId) ? getActiveSession() : history.readSession(sessionId);
  }

  /** The caller holds the lock. */
  async function saveSession(session) {
    if (isActive(session.id)) store.setState({ session: session.endedAt === null ? session : null });
    await history.saveSession(session).catch(ignoreWriteError);
    if (session.endedAt !== null) store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  /** Stores the result of `update(session)`, unless the session was deleted or has not changed. */
  function updateSession(sessionId, update) {
    return runExclusive(async () => {
      const session = await readSession(sessionId);
      const nextSession = session && (await update(session));
      if (nextSession !== session) await saveSession(nextSession);
    });
  }

  function dispatchEvent(sessionId, event) {
    return updateSession(sessionId, (session) => reduceSession(session, event));
  }

  return { runExclusive, getActiveSession, readSession, saveSession, updateSession, dispatchEvent };
}
