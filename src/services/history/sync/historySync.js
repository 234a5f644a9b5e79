// Synchronizes the signed-in account's history with the server, one run at a time.
import pLimit from 'p-limit';

import { FEATURES } from '../../../../domain/access.js';
import { AppError } from '../../../../domain/errors.js';
import { SYNCED_COLLECTION_NAMES } from '../../../../domain/history/records.js';
import { VISITOR_ID } from '../historyOwners.js';
import { pullClears, requestClear } from './clears.js';
import { pullCollection } from './pullCollection.js';
import { getUploadableRecords, pushCollection } from './pushCollection.js';

/** Reads before it writes, which also acknowledges a write whose response was lost. */
async function syncCollection(context, collectionName) {
  await pullCollection(context, collectionName);
  const rejectedCount = await pushCollection(context, collectionName);
  if (rejectedCount === 0) return;
  // Another device wrote or cleared between the read and the write.
  await pullClears(context);
  await pullCollection(context, collectionName);
  await pushCollection(context, collectionName);
}

export function createHistorySync({ owners, database, callFunction, entitlement }) {
  const runExclusive = pLimit(1);

  /** Runs `operation(context)` for the account that is signed in now, unless it has signed out by its turn. */
  function runForAccount(operation) {
    const userId = owners.getOwnerId();
    const isSignedIn = () => userId !== VISITOR_ID && userId === owners.getOwnerId();
    return runExclusive(() => {
      if (!isSignedIn()) throw new AppError('unauthenticated', `Owner ${userId} is not signed in`);
      return operation({
        database,
        callFunction,
        userId,
        isSignedIn,
        canSaveMarkers: entitlement.canUse(FEATURES.savedMarkers),
        runWithRepository: (repositoryOperation) => owners.runWithRepository(repositoryOperation, userId),
      });
    });
  }

  async function syncCollections(context, collectionNames) {
    const updateStore = (changes) => context.isSignedIn() && owners.store.setState(changes);
    updateStore({ syncStatus: 'syncing' });
    try {
      await pullClears(context);
      for (const name of collectionNames) await syncCollection(context, name);
      updateStore({ syncStatus: 'idle', hasSynced: true });
    } catch (error) {
      updateStore({ syncStatus: 'failed' });
      throw error;
    }
  }

  async function syncPendingCollections(context) {
    const collectionNames = await context.runWithRepository((repository) =>
      SYNCED_COLLECTION_NAMES.filter(
        (name) => getUploadableRecords(repository, name, context.canSaveMarkers).length > 0,
      ),
    );
    if (collectionNames.length > 0) await syncCollections(context, collectionNames);
  }

  return {
    syncAll: () => runForAccount((context) => syncCollections(context, SYNCED_COLLECTION_NAMES)),
    /** Makes no request when there is nothing to upload. */
    syncChanges: () => runForAccount(syncPendingCollections),
    clearScope: (scopeName) => runForAccount((context) => requestClear(context, scopeName)),
  };
}
