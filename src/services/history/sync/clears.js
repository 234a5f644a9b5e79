// Clears trip history or saved markers on the server, and applies any device's clear to this one.
import { AppError } from '../../../../domain/errors.js';
import { CLEAR_SCOPES, isPending, isRemovedByClear } from '../../../../domain/history/records.js';
import { isSessionActive } from '../../../../domain/history/summaries.js';

const CLEAR_TIMEOUT_MS = 60_000;

/** A cleared session leaves a local tombstone, so that a late `saveSession` does not restore it. */
async function removeSessions(repository, records, clearedAt) {
  const endedRecords = records.filter(({ value }) => !isSessionActive(value));
  for (const { id } of endedRecords) await repository.details.sessions.removeDetail(id);
  await repository.collections.sessions.putRecords(
    endedRecords.map((record) => ({
      ...record,
      value: null,
      syncedRevision: record.revision,
      lastClearedAt: clearedAt,
    })),
  );
}

/** Stores `clear.clearedAt` last, so that the next sync repeats an interrupted call. */
async function applyClear(repository, scopeName, clear) {
  const { collectionNames } = CLEAR_SCOPES[scopeName];
  for (const name of collectionNames) {
    const records = repository.collections[name]
      .getRecords()
      .filter((record) => isRemovedByClear(record, clear));
    if (name === 'sessions') await removeSessions(repository, records, clear.clearedAt);
    else
      await repository.purgeRecords(
        name,
        records.map(({ id }) => id),
      );
    await repository.removeBackups(name);
  }
  await repository.updateSyncState({
    cursors: Object.fromEntries(collectionNames.map((name) => [name, null])),
    clearTimes: { [scopeName]: clear.clearedAt },
  });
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
    const isApplied = await runWithRepository(
      (repository) => repository.getLastClearedAt(collectionNames[0]) === clearedAt,
    );
    if (isApplied) continue;
    const hasPendingRecords = await runWithRepository(({ collections }) =>
      collectionNames.some((name) => collections[name].getRecords().some(isPending)),
    );
    const cutoffMs = hasPendingRecords ? await toDeviceTime(callFunction, clearedAt) : -Infinity;
    await runWithRepository((repository) => applyClear(repository, scopeName, { clearedAt, cutoffMs }));
  }
}

export async function requestClear({ callFunction, runWithRepository }, scopeName) {
  const { clearedAt } = await callFunction(
    'clearHistory',
    { scope: scopeName },
    { timeoutMs: CLEAR_TIMEOUT_MS },
  );
  await runWithRepository((repository) =>
    applyClear(repository, scopeName, { clearedAt, cutoffMs: Infinity }),
  );
}
