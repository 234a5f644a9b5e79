// Everything that one owner, the visitor or an account, has on this device. Callers serialize the writes.
import { buildChangedRecord, getClearScopeName } from '../../../domain/history/records.js';
import { createDetailFiles } from './detailFiles.js';
import { createOwnerDirectory } from './ownerDirectory.js';
import { createRecordCollection } from './recordCollection.js';

const COLLECTION_NAMES = ['sessions', 'visits', 'manualVisits', 'savedMarkers', 'routePlans'];
const SYNC_STATE_PATH = 'sync.ndjson';

const isSyncState = (candidate) => Boolean(candidate?.cursors && candidate.clearTimes);

export function createHistoryRepository({ files, storageMonitor, ownerId, onChange }) {
  const directory = createOwnerDirectory({ files, storageMonitor, ownerId });
  const collections = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, createRecordCollection({ directory, name, onChange })]),
  );
  const details = {
    sessions: createDetailFiles({ directory, name: 'sessions' }),
    routePlans: createDetailFiles({ directory, name: 'routePlans' }),
  };
  let syncState = { cursors: {}, clearTimes: {} };

  /** Merges `cursors` (by collection name) and `clearTimes` (by scope name) into the stored state. */
  function updateSyncState({ cursors, clearTimes }) {
    syncState = {
      cursors: { ...syncState.cursors, ...cursors },
      clearTimes: { ...syncState.clearTimes, ...clearTimes },
    };
    return directory.writeValues(SYNC_STATE_PATH, [syncState]);
  }

  function getLastClearedAt(collectionName) {
    return syncState.clearTimes[getClearScopeName(collectionName)] ?? null;
  }

  async function repairCollections(collectionNames) {
    // Without its cursor, the next sync restores a collection from the server.
    await updateSyncState({ cursors: Object.fromEntries(collectionNames.map((name) => [name, null])) });
    await flushWrites();
  }

  async function load() {
    syncState = (await directory.readValues(SYNC_STATE_PATH, isSyncState)).values[0] ?? syncState;
    const damagedNames = [];
    for (const name of COLLECTION_NAMES) {
      const isIntact = await collections[name].load();
      if (!isIntact) damagedNames.push(name);
    }
    if (damagedNames.length > 0) await repairCollections(damagedNames).catch(storageMonitor.reportWriteError);
  }

  /** Stores the user's changes, `[{ id, value }]`, as pending records. A null value deletes. */
  async function changeValues(collectionName, changes) {
    const collection = collections[collectionName];
    const context = { lastClearedAt: getLastClearedAt(collectionName), nowMs: Date.now() };
    await collection.putRecords(
      changes.map(({ id, value }) =>
        buildChangedRecord({ id, value, previousRecord: collection.getRecord(id), ...context }),
      ),
    );
    await flushWrites();
  }

  /** Removes records and their detail files, and leaves no tombstone. */
  async function purgeRecords(collectionName, ids) {
    if (collectionName in details) {
      for (const id of ids) await details[collectionName].removeDetail(id);
    }
    await collections[collectionName].removeRecords(ids);
  }

  /** Retries the writes that failed earlier. */
  async function flushWrites() {
    for (const detailFiles of Object.values(details)) await detailFiles.flushDetails();
    for (const collection of Object.values(collections)) await collection.writeDirtyChunks();
  }

  return {
    ownerId,
    collections,
    details,
    load,
    changeValues,
    purgeRecords,
    flushWrites,
    getLastClearedAt,
    getCursor: (collectionName) => syncState.cursors[collectionName] ?? null,
    updateSyncState,
    removeBackups: directory.removeBackups,
    erase: directory.erase,
  };
}
