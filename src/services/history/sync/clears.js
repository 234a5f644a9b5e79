// Clears trip history or saved markers on the server, and learns of the clears of other devices.
import { AppError } from '../../../../domain/errors.js';
import { CLEAR_SCOPES, isPending } from '../../../../domain/history/records.js';
import { applyClear } from './applyClear.js';

const CLEAR_OPTIONS = { timeoutMs: 60_000 };

function getPendingRecords(repository, scopeName) {
  return CLEAR_SCOPES[scopeName].collectionNames.flatMap((name) =>
    repository.collections[name].getRecords().filter(isPending),
  );
}

/** Converts a server time to this device's clock, which can be wrong by any amount. */
async function toDeviceTime(callFunction, serverTimeMs) {
  // Measured before the request, so that its latency errs towards keeping a change.
  const requestedAt = Date.now();
  const { nowMs } = await callFunction('getServerTime');
  return serverTimeMs + (requestedAt - nowMs);
}

export async function pullClears({ database, callFunction, userId, runWithRepository }) {
  const user = await database.getDocument(`users/${userId}`);
  if (!user) throw new AppError('permission-denied', `users/${userId} does not exist`);
  for (const [scopeName, { userField, collectionNames }] of Object.entries(CLEAR_SCOPES)) {
    const clearedAt = user[userField] ?? null;
    const lastClearedAt = await runWithRepository((repository) =>
      repository.getLastClearedAt(collectionNames[0]),
    );
    if (clearedAt === lastClearedAt) continue;
    const pendingRecords = await runWithRepository((repository) => getPendingRecords(repository, scopeName));
    const cutoffMs = pendingRecords.length > 0 ? await toDeviceTime(callFunction, clearedAt) : -Infinity;
    await runWithRepository((repository) => applyClear(repository, scopeName, { clearedAt, cutoffMs }));
  }
}

export async function requestClear({ callFunction, runWithRepository }, scopeName) {
  const pendingRecords = await runWithRepository((repository) => getPendingRecords(repository, scopeName));
  // The clock may have been set back since a change was made.
  const cutoffMs = pendingRecords.reduce(
    (latestMs, { changedAt }) => Math.max(latestMs, changedAt),
    Date.now(),
  );
  const { clearedAt } = await callFunction('clearHistory', { scope: scopeName }, CLEAR_OPTIONS);
  await runWithRepository((repository) => applyClear(repository, scopeName, { clearedAt, cutoffMs }));
}
