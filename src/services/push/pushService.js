// Shows each push message once, and keeps the background task registered only while news can arrive.
import pLimit from 'p-limit';
import { z } from 'zod';

import { createAccountStore } from '../../store/createAccountStore.js';

const MAX_SHOWN_ID_COUNT = 50;

export function createPushService(dependencies) {
  const { account, storage, storageMonitor, database, network, appState } = dependencies;
  const { pushChannel, notifications, markers, uploads } = dependencies;
  const receipts = createAccountStore({
    account,
    storage,
    storageMonitor,
    name: 'pushReceipts',
    version: 1,
    schema: z.object({ shownIds: z.array(z.string()) }),
    initialState: { shownIds: [] },
  });
  const runExclusive = pLimit(1);
  let nextCheck = null;

  async function showMessage({ id, title, body, url, userId }) {
    if ((await receipts.readState(userId)).shownIds.includes(id)) return;
    // Without the permission, My submissions still shows the decision.
    if ((await notifications.getPermission()) === 'granted') {
      await notifications.showNotification({ id, title, body, url, channel: 'contributions' });
    }
    await receipts
      .updateState(userId, ({ shownIds }) => ({ shownIds: [...shownIds, id].slice(-MAX_SHOWN_ID_COUNT) }))
      .catch(storageMonitor.reportWriteError);
    await markers.refreshManifest();
  }

  async function hasQueuedItems(userId) {
    return (await uploads.readState(userId)).items.some(({ state }) => state === 'queued');
  }

  async function hasPendingSubmissions(userId) {
    const where = [
      ['userId', '==', userId],
      ['state', '==', 'pending'],
    ];
    return (await database.countDocuments('submissions', { where })) > 0;
  }

  /** The order follows an item (queued, pending, decided), so one that advances meanwhile is not missed. */
  async function syncChannel() {
    nextCheck = null;
    const userId = receipts.getUserId();
    await pushChannel.registerDevice(userId);
    const isWaiting = userId && ((await hasQueuedItems(userId)) || (await hasPendingSubmissions(userId)));
    if (isWaiting) await pushChannel.setBackgroundFetchEnabled(true);
    await pushChannel.fetchMessages();
    if (!isWaiting) await pushChannel.setBackgroundFetchEnabled(false);
  }

  /** Resolves to whether the check completed. After a failure, the next trigger tries again. */
  function checkMessages() {
    nextCheck ??= runExclusive(syncChannel).then(
      () => true,
      () => false,
    );
    return nextCheck;
  }

  async function requestPermissionOnce() {
    if ((await notifications.getPermission()) === 'undetermined') await notifications.requestPermission();
  }

  function handleQueueChange({ ownerId, items }, previous) {
    // Registering at once stops a check in progress from showing the previous account's messages.
    if (ownerId !== previous.ownerId) pushChannel.registerDevice(ownerId);
    if (ownerId !== previous.ownerId || items.length !== previous.items.length) checkMessages();
  }

  function start() {
    const unsubscribeFunctions = [
      network.subscribe((isOnline) => isOnline && checkMessages()),
      appState.subscribe((isForeground) => isForeground && checkMessages()),
      uploads.store.subscribe(handleQueueChange),
    ];
    checkMessages();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  pushChannel.onReceive(showMessage);
  return { store: receipts.store, load: receipts.load, start, checkMessages, requestPermissionOnce };
}
