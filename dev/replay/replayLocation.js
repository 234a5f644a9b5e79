// Wraps a location adapter so that a replayed route replaces the receiver's fixes until it is stopped.
import { createStore } from 'zustand/vanilla';

import { buildRouteFixes } from './routeFixes.js';

const DEFAULT_FIX_INTERVAL_MS = 400;
const IDLE_STATE = { fix: null, fixIndex: 0, fixCount: 0, isReplaying: false };

/**
 * @param onBackgroundFixes Receives replayed fixes in place of the background task, which only the system can run.
 * @returns The adapter, with its controls under `replay`.
 */
export function createReplayLocation(location, { onBackgroundFixes }) {
  const store = createStore(() => IDLE_STATE);
  const listeners = new Set();
  const getReplayedFix = () => store.getState().fix;
  let hasBackgroundUpdates = false;
  let timer;

  /** Delivers one fix. Resolves when Travel Mode has processed it. */
  async function emitFix(fix) {
    const isFirstFix = !getReplayedFix();
    store.setState({ fix });
    if (isFirstFix) await location.stopBackgroundUpdates();
    if (hasBackgroundUpdates) await onBackgroundFixes([fix]);
    await Promise.all([...listeners].map((listener) => listener(fix)));
  }

  /** Drives `route` (positions) on the real clock. The position then stays at its end until `stopReplay`. */
  function startReplay(route, { fixIntervalMs = DEFAULT_FIX_INTERVAL_MS } = {}) {
    const fixes = buildRouteFixes(route, { startedAt: Date.now() });
    clearInterval(timer);
    store.setState({ fixIndex: 0, fixCount: fixes.length, isReplaying: true });
    timer = setInterval(() => {
      const { fixIndex } = store.getState();
      const isReplaying = fixIndex + 1 < fixes.length;
      if (!isReplaying) clearInterval(timer);
      store.setState({ fixIndex: fixIndex + 1, isReplaying });
      emitFix({ ...fixes[fixIndex], timestampMs: Date.now() });
    }, fixIntervalMs);
  }

  async function stopReplay() {
    clearInterval(timer);
    store.setState(IDLE_STATE);
    if (hasBackgroundUpdates) await location.startBackgroundUpdates();
  }

  return {
    ...location,
    getCurrentFix: async () => getReplayedFix() ?? location.getCurrentFix(),
    getLastKnownFix: async () => getReplayedFix() ?? location.getLastKnownFix(),
    async watchFixes(listener) {
      const stopWatching = await location.watchFixes((fix) => !getReplayedFix() && listener(fix));
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        stopWatching();
      };
    },
    async startBackgroundUpdates() {
      if (!getReplayedFix()) await location.startBackgroundUpdates();
      hasBackgroundUpdates = true;
    },
    async stopBackgroundUpdates() {
      hasBackgroundUpdates = false;
      await location.stopBackgroundUpdates();
    },
    replay: { store, emitFix, startReplay, stopReplay },
  };
}
