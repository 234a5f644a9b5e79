// Runs a trip's network work one attempt at a time, and waits after a failure so that fixes do not repeat it.
import pLimit from 'p-limit';

import { AppError } from '../../../domain/errors.js';

const RETRY_DELAY_MS = 20_000;

/**
 * @param runAttempt Resolves to whether the work is complete. An AppError counts as a failure.
 * @returns `requestRun()`, which resolves to whether the latest attempt succeeded.
 */
export function createNetworkJob({ network }, runAttempt) {
  const runExclusive = pLimit(1);
  let failedAt = -Infinity;
  let nextRun;

  async function runIfDue() {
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
    if (runExclusive.pendingCount === 0) nextRun = runExclusive(runIfDue);
    return nextRun;
  };
}
