// Decides when history syncs: at launch, sign-in, foreground and reconnection, after a change, and after a failure.
import { VISITOR_ID } from '../historyOwners.js';

export const CHANGE_DELAY_MS = 2000;
export const MIN_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

export function createSyncScheduler({ sync, owners, account, entitlement, network, appState }) {
  let isStarted = false;
  let changeTimer;
  let retryTimer;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  async function runSync(syncOperation) {
    if (!isStarted || !network.isOnline() || owners.getOwnerId() === VISITOR_ID) return;
    try {
      await syncOperation();
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch {
      // The store's `syncStatus` shows the failure.
      clearTimeout(retryTimer);
      if (isStarted) retryTimer = setTimeout(syncAll, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function syncAll() {
    clearTimeout(retryTimer);
    runSync(sync.syncAll);
  }

  function scheduleUpload() {
    clearTimeout(changeTimer);
    if (isStarted) changeTimer = setTimeout(() => runSync(sync.syncChanges), CHANGE_DELAY_MS);
  }

  function start() {
    isStarted = true;
    const unsubscribeFunctions = [
      account.store.subscribe(({ user }, previous) => user?.uid !== previous.user?.uid && syncAll()),
      entitlement.store.subscribe(({ isPro }, previous) => isPro && !previous.isPro && scheduleUpload()),
      network.subscribe((isOnline) => isOnline && syncAll()),
      appState.subscribe((isForeground) => (isForeground ? syncAll() : runSync(sync.syncChanges))),
    ];
    syncAll();
    return () => {
      isStarted = false;
      clearTimeout(changeTimer);
      clearTimeout(retryTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { start, scheduleUpload };
}
