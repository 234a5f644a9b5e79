// Runs a query from domain/tiles/queries.js, and chooses between the device's answer and the server's.
import pLimit from 'p-limit';

import { AppError, isUnavailableError } from '../../../domain/errors.js';
import { createTimeSlicer } from '../timeSlicer.js';
import { OUTDATED_ANSWER_DELAY_MS, PARTIAL_ANSWER_DELAY_MS, waitAtMost } from './responseTimes.js';
import { createTileCache } from './tileCache.js';

const MAX_CONCURRENT_READ_COUNT = 6;

function isEmptyFailure({ result, isComplete }) {
  return !isComplete && result.markers.length === 0 && !result.clusters?.length;
}

/** @param onLateAnswer Called when the server improves on an answer that the device has already given. */
export function createTileQueries({ manifests, regions, cacheFiles, network, onLateAnswer }) {
  const tileCache = createTileCache({ manifests, regions, cacheFiles });

  /** Resolves to `{ result, isComplete, hasFetched, error }`. A failed read makes it incomplete. */
  async function runQuery({ includeInactive, findResult }, { isCacheOnly }) {
    const outcome = { isComplete: true, hasFetched: false, error: null };
    const limitReads = isCacheOnly ? null : pLimit(MAX_CONCURRENT_READ_COUNT);
    const yieldIfDue = createTimeSlicer();

    async function tryFetch(fetchValue) {
      // After one timeout, the remaining reads would each add another.
      if (isUnavailableError(outcome.error)) return null;
      try {
        const value = await fetchValue();
        outcome.hasFetched = true;
        return value;
      } catch (error) {
        outcome.error = error;
        return null;
      }
    }

    async function readEntries(layer) {
      let entries = await manifests.getLocalEntries(layer);
      if (!entries && !isCacheOnly) entries = await tryFetch(() => manifests.getEntries(layer));
      if (!entries) outcome.isComplete = false;
      return entries;
    }

    async function readTile(entry) {
      await yieldIfDue();
      const localTile = await tileCache.readLocalTile(entry);
      const isFetchNeeded = !localTile.isCurrent && !isCacheOnly;
      const summaries = isFetchNeeded ? await limitReads(tryFetch, () => tileCache.fetchTile(entry)) : null;
      if (!summaries && !localTile.isComplete) outcome.isComplete = false;
      return summaries ?? localTile.summaries;
    }

    const activeEntries = await readEntries('active');
    const inactiveEntries = includeInactive ? await readEntries('inactive') : null;
    // Without a manifest, the chunks of downloaded regions serve as tiles.
    const source = activeEntries
      ? { entries: inactiveEntries ? activeEntries.concat(inactiveEntries) : activeEntries, readTile }
      : {
          entries: regions.listChunks(),
          readTile: async (chunk) => (await regions.readSummaries(chunk)) ?? [],
        };
    const result = await findResult(source);
    return { ...outcome, result };
  }

  function runOnDevice(query) {
    return runQuery(query, { isCacheOnly: true });
  }

  async function runWithServer(query) {
    const { revision } = manifests.store.getState();
    const outcome = await runQuery(query, { isCacheOnly: false });
    // A tile that was split is missing, and reading it replaced the manifest.
    const isRetryNeeded = outcome.error && manifests.store.getState().revision !== revision;
    return isRetryNeeded ? runQuery(query, { isCacheOnly: false }) : outcome;
  }

  /** Waits for a slow server only as long as the device has no acceptable answer of its own. */
  async function runPromptly(query, { isPartialAccepted }) {
    if (!network.isOnline()) return runOnDevice(query);
    const serverRun = runWithServer(query);
    const waitForServer = (delayMs) => (manifests.isOffline() ? undefined : waitAtMost(serverRun, delayMs));
    const earlyOutcome = await waitForServer(OUTDATED_ANSWER_DELAY_MS);
    if (earlyOutcome) return earlyOutcome;

    const deviceOutcome = await runOnDevice(query);
    if (!deviceOutcome.isComplete) {
      if (!isPartialAccepted || isEmptyFailure(deviceOutcome)) return serverRun;
      const laterOutcome = await waitForServer(PARTIAL_ANSWER_DELAY_MS);
      if (laterOutcome) return laterOutcome;
    }
    serverRun.then(({ hasFetched }) => hasFetched && onLateAnswer());
    return deviceOutcome;
  }

  /** Resolves to the result with `isOffline`. Rejects when a failure would read as "no markers". */
  async function getDisplayResult(query) {
    const outcome = await runPromptly(query, { isPartialAccepted: true });
    if (isEmptyFailure(outcome)) {
      throw (
        outcome.error ?? new AppError('unavailable', 'The device is offline and has no tile for the query')
      );
    }
    return { ...outcome.result, isOffline: !outcome.isComplete || manifests.isOffline() };
  }

  return { runOnDevice, runWithServer, runPromptly, getDisplayResult };
}
