// Applies fixes to the active session, from tiles on the device only, so that it never waits for the network.
// A long session is too large to write every 100 m, so fixes go to a small journal between its saves.
import { z } from 'zod';

import { MAX_SEGMENT_LENGTH_M } from '../../../domain/passDetection.js';
import { positionSchema } from '../../../domain/schemas.js';
import { findStepPasses } from '../../../domain/travel/passes.js';
import { listNewSteps, reduceSession } from '../../../domain/travel/travelSession.js';
import { createPersistedStore } from '../../store/createPersistedStore.js';

const MAX_JOURNAL_FIX_COUNT = 20;
const EMPTY_JOURNAL = { sessionId: null, fixes: [] };
const fixSchema = positionSchema.extend({ accuracyM: z.number().nullable(), timestampMs: z.number() });

/** The caller holds the session lock for each of the returned functions. */
export function createFixRecorder({
  store,
  sessions,
  passRecorder,
  markers,
  settings,
  storage,
  storageMonitor,
}) {
  const journal = createPersistedStore({
    storage,
    storageMonitor,
    key: 'device/travel-journal',
    version: 1,
    schema: z.object({ sessionId: z.string().nullable(), fixes: z.array(fixSchema) }),
    initialState: EMPTY_JOURNAL,
  });
  const writeJournal = (state) => journal.setState(state).catch(storageMonitor.reportWriteError);

  async function clearJournal(sessionId) {
    if (journal.getState().sessionId === sessionId) await writeJournal(EMPTY_JOURNAL);
  }

  function getJournalFixes() {
    const { sessionId, fixes } = journal.getState();
    return sessionId === sessions.getActiveSession().id ? fixes : [];
  }

  async function applyFixes(fixes) {
    const { alertRadiusM } = settings.store.getState();
    const radiusM = alertRadiusM + MAX_SEGMENT_LENGTH_M;
    let session = reduceSession(sessions.getActiveSession(), { type: 'fixesReceived', fixes });
    const passes = [];
    for (const step of listNewSteps(session, fixes)) {
      const nearby = await markers.getMarkersWithin({ origin: step.fix, radiusM, isCacheOnly: true });
      passes.push(...findStepPasses({ markers: nearby.markers, ...step, alertRadiusM }));
      if (!nearby.isComplete) session = reduceSession(session, { type: 'stepUnchecked', step });
    }
    return passRecorder.recordPasses(session, passes);
  }

  /** Returns the next session. If `fixes` show that it had been idle, it has ended and the caller closes it. */
  async function recordFixes(fixes) {
    const { id: sessionId, passedMarkers } = sessions.getActiveSession();
    const journalFixes = [...getJournalFixes(), ...fixes];
    await writeJournal({ sessionId, fixes: journalFixes });
    const session = await applyFixes(fixes);
    if (session.endedAt !== null) return session;
    store.setState({ session });
    if (session.passedMarkers !== passedMarkers || journalFixes.length >= MAX_JOURNAL_FIX_COUNT) {
      await sessions.saveSession(session);
      await clearJournal(sessionId);
    }
    return session;
  }

  /** Returns the session with the fixes that arrived after its last save. Repeated fixes change nothing. */
  function replayJournal() {
    return applyFixes(getJournalFixes());
  }

  return { load: journal.load, recordFixes, replayJournal, clearJournal };
}
