// Sends queued items in stages. Each stage is stored when it completes and is idempotent on the item's id.
import pLimit from 'p-limit';

import { getUserMessage } from '../../../domain/errors.js';
import { getPhotoDirectory, getPhotoPath } from './uploadItems.js';

const FUNCTION_NAMES = { submission: 'createSubmission', report: 'createReport' };
const REQUEST_TIMEOUT_MS = 60_000;
const MAX_SENT_ITEM_COUNT = 20;
// `unauthenticated` means that the owner signed out during the request.
const TRANSIENT_ERROR_CODES = ['unavailable', 'unauthenticated', 'storage-full'];

export function createUploadSender({ queue, callFunction, mediaStore, files, network, storageMonitor }) {
  const runExclusive = pLimit(1);
  let nextRun = null;

  function updateItem(ownerId, id, getChanges) {
    return queue.updateState(ownerId, ({ items }) => ({
      items: items.map((item) => (item.id === id ? { ...item, ...getChanges(item) } : item)),
    }));
  }

  async function uploadPhoto(ownerId, itemId, photoId) {
    const url = await mediaStore.upload({
      id: photoId,
      path: getPhotoPath(ownerId, itemId, photoId),
      ownerId,
    });
    await updateItem(ownerId, itemId, ({ photos }) => ({
      photos: photos.map((photo) => (photo.id === photoId ? { ...photo, url } : photo)),
    }));
    return url;
  }

  async function sendItem(ownerId, item) {
    const { id, kind, fields, photos } = item;
    const photoUrls = [];
    for (const photo of photos) photoUrls.push(photo.url ?? (await uploadPhoto(ownerId, id, photo.id)));
    // The server compares `ownerId` with the caller, because the account can change after any check here.
    const request = { ...fields, id, ownerId, ...(kind === 'submission' && { photoUrls }) };
    await callFunction(FUNCTION_NAMES[kind], request, { timeoutMs: REQUEST_TIMEOUT_MS });
    await queue.updateState(ownerId, ({ items, sentItems }) => ({
      items: items.filter((other) => other.id !== id),
      sentItems: [...sentItems, { ...item, state: 'sent', photos: [] }].slice(-MAX_SENT_ITEM_COUNT),
    }));
    await files.removeDirectory(getPhotoDirectory(ownerId, id));
  }

  async function recordFailure(ownerId, id, error) {
    if (TRANSIENT_ERROR_CODES.includes(error.code) || queue.getUserId() !== ownerId) return;
    await updateItem(ownerId, id, ({ photos }) => ({
      state: 'failed',
      errorMessage: getUserMessage(error),
      // The server deletes a photo that no submission claims in time, so a retry must upload it again.
      photos:
        error.reason === 'photo-not-found'
          ? photos.filter(({ hasFile }) => hasFile).map((photo) => ({ ...photo, url: null }))
          : photos,
    })).catch(storageMonitor.reportWriteError);
  }

  async function sendQueuedItems() {
    nextRun = null;
    const ownerId = queue.getUserId();
    if (!ownerId) return;
    const { items } = await queue.readState(ownerId);
    for (const item of items.filter(({ state }) => state === 'queued')) {
      if (queue.getUserId() !== ownerId || !network.isOnline()) return;
      await sendItem(ownerId, item).catch((error) => recordFailure(ownerId, item.id, error));
    }
  }

  /** Tries each queued item once, after any run in progress. Never rejects. */
  function processQueue() {
    nextRun ??= runExclusive(sendQueuedItems);
    return nextRun;
  }

  return { processQueue, updateItem };
}
