// The signed-in account's queue of submissions and reports. An item is stored first and sent when it can be.
import { AppError } from '../../../domain/errors.js';
import { createAccountStore } from '../../store/createAccountStore.js';
import {
  getOwnerDirectory,
  getPhotoDirectory,
  UPLOAD_QUEUE_VERSION,
  uploadQueueSchema,
} from './uploadItems.js';
import { createUploadSender } from './uploadSender.js';

// Keeps the stored queue under Android's 2 MB limit for one value.
const MAX_ITEM_COUNT = 100;
// A weak signal fails requests without ever reporting a reconnect.
const RETRY_INTERVAL_MS = 60_000;

function appendItem(items, item) {
  const otherItems = items.filter(({ id }) => id !== item.id);
  if (otherItems.length >= MAX_ITEM_COUNT) {
    throw new AppError('resource-exhausted', `The upload queue holds at most ${MAX_ITEM_COUNT} items`, {
      userMessage: `${MAX_ITEM_COUNT} items are already waiting to send. Find a signal, then send this one.`,
    });
  }
  return [...otherItems, item];
}

export function createUploadService(dependencies) {
  const { account, storage, storageMonitor, files, mediaStore, network, appState, createId } = dependencies;
  const queue = createAccountStore({
    account,
    storage,
    storageMonitor,
    name: 'uploadQueue',
    version: UPLOAD_QUEUE_VERSION,
    schema: uploadQueueSchema,
    initialState: { items: [], sentItems: [] },
  });
  const { processQueue, updateItem } = createUploadSender({ ...dependencies, queue });
  account.onAccountDeleted((ownerId) => files.removeDirectory(getOwnerDirectory(ownerId)));

  function removeItem(ownerId, id) {
    return queue.updateState(ownerId, ({ items }) => ({ items: items.filter((item) => item.id !== id) }));
  }

  /** Resolves to the id once the item is stored. It replaces a failed item with the same id. */
  async function enqueueItem({ kind, id = createId(), fields, photos = [] }) {
    const ownerId = queue.getUserId();
    if (!ownerId) throw new AppError('unauthenticated', `A ${kind} requires a signed-in user`);
    const item = { id, kind, state: 'queued', createdAt: Date.now(), fields, photos, errorMessage: null };
    try {
      await queue.updateState(ownerId, ({ items }) => ({ items: appendItem(items, item) }));
    } catch (error) {
      // The form still holds the input, so an item that exists only in memory must not look saved.
      await removeItem(ownerId, id).catch(storageMonitor.reportWriteError);
      throw error;
    }
    processQueue();
    return id;
  }

  async function retryItem(id) {
    await updateItem(queue.getUserId(), id, () => ({ state: 'queued', errorMessage: null }));
    processQueue();
  }

  async function discardItem(id) {
    const { ownerId, items } = queue.store.getState();
    const photos = items.find((item) => item.id === id)?.photos ?? [];
    await removeItem(ownerId, id);
    await files.removeDirectory(getPhotoDirectory(ownerId, id));
    // Not awaited: a photo that cannot be removed now expires on the server.
    Promise.allSettled(photos.filter(({ url }) => url).map(({ url }) => mediaStore.remove(url)));
  }

  function start() {
    const timer = setInterval(processQueue, RETRY_INTERVAL_MS);
    const unsubscribeFunctions = [
      network.subscribe((isOnline) => isOnline && processQueue()),
      appState.subscribe((isForeground) => isForeground && processQueue()),
      queue.store.subscribe((state, previous) => state.ownerId !== previous.ownerId && processQueue()),
    ];
    processQueue();
    return () => {
      clearInterval(timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return {
    /** `{ ownerId, items, sentItems }`. Lists show `sentItems` until they can fetch the server's record. */
    store: queue.store,
    readState: queue.readState,
    load: queue.load,
    start,
    processQueue,
    enqueueSubmission: (submission) => enqueueItem({ ...submission, kind: 'submission' }),
    enqueueReport: (report) => enqueueItem({ ...report, kind: 'report' }),
    retryItem,
    discardItem,
    /** Takes an item out of the queue and keeps its photo files, for the draft that replaces it. */
    removeItem,
  };
}
