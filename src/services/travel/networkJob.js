// Runs a trip's network work one attempt at a time, and waits after a failure so that fixes do not repeat it.
import pLimit from 'p-limit';

import { AppError } from '../../../domain/errors.js';

const RETRY_DELAY_MS = 20_000;

/**
 * @param job.hasWork Is called for every fix, so it must be synchronous and cheap.
 * @param job.runAttempt Resolves to whether the work is complete. An AppError counts as a failure.
 * @returns `requestRun()`, which gives, or resolves to, whether all the work is done.
 */
export function createNetworkJob({ network }, { hasWork, runAttempt }) {
  const runExclusive = pLimit(1);
  let failedAt = -Infinity;
  let nextRun;

  async function runIfDue() {
    if (!hasWork()) return true;
    if (!network.isOnline()) {
      // The first attempt after a reconnection does not wait.
      failedAt = -Infinity;
      return false;
    }
    if (Math.abs(Date.now() - failedAt) < RETRY_DELAY_MS) return false;
    const isComplete = await runAttempt().catch((error) => {
      if (error instanceof AppError) return false;
      throw error;
    });
    if (!isComplete) failedAt = Date.now();
    return isComplete;
  }

  return function requestRun() {
    if (!hasWork()) return true;
    if (runExclusive.pendingCount === 0) nextRun = runExclusive(runIfDue);
    return nextRun;
  };
}
