// Removes from this device what a clear on any device removed from the account.
import { CLEAR_SCOPES, isPending, isRemovedByClear } from '../../../../domain/history/records.js';
import { isSessionActive } from '../../../../domain/history/summaries.js';
import { addVisits, readSession } from '../historyOperations.js';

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

async function clearCollection(repository, name, clear) {
  const records = repository.collections[name]
    .getRecords()
    .filter((record) => isRemovedByClear(record, clear));
  const ids = records.map(({ id }) => id);
  if (name === 'sessions') await removeSessions(repository, records, clear.clearedAt);
  else await repository.purgeRecords(name, ids);
  await repository.removeBackups(name);
}

/** A pass after the clear created no Visit while this device still held the cleared one. */
async function addVisitsAfterClear(repository, cutoffMs) {
  for (const { id } of repository.collections.sessions.getRecords().filter(isPending)) {
    const passes = (await readSession(repository, id))?.passedMarkers ?? [];
    const visits = passes
      .filter(({ passedAt }) => passedAt > cutoffMs)
      .map(({ marker, passedAt }) => ({ marker, sessionId: id, passedAt, notified: false }));
    await addVisits(repository, visits);
  }
}

/** Stores `clear.clearedAt` last, so that the next sync repeats an interrupted call. */
export async function applyClear(repository, scopeName, clear) {
  const { collectionNames } = CLEAR_SCOPES[scopeName];
  for (const name of collectionNames) await clearCollection(repository, name, clear);
  if (collectionNames.includes('visits')) await addVisitsAfterClear(repository, clear.cutoffMs);
  await repository.updateSyncState({
    cursors: Object.fromEntries(collectionNames.map((name) => [name, null])),
    clearTimes: { [scopeName]: clear.clearedAt },
  });
}
