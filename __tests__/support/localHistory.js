// The history service with no server, over an account that a test switches directly.
import { createStore } from 'zustand/vanilla';

import { createHistoryService } from '../../src/services/history/historyService.js';
import { createStorageMonitor } from '../../src/services/storage/storageMonitor.js';
import { createMemoryAdapters } from './memoryAdapters.js';

/** Any operation waits for a change of owner that is in progress. */
export function waitForOwner(history) {
  return history.readSession('');
}

/** Pass the `adapters` of an earlier launch to restart on the same storage. */
export async function launchLocalHistory({ adapters = createMemoryAdapters(), userId } = {}) {
  const accountStore = createStore(() => ({ user: userId ? { uid: userId } : null }));
  const deletionListeners = [];
  const account = { store: accountStore, onAccountDeleted: (listener) => deletionListeners.push(listener) };
  const storageMonitor = createStorageMonitor();
  const sharing = { shareFile: jest.fn() };
  const history = createHistoryService({ ...adapters, account, storageMonitor, sharing });
  await history.load();

  function setUserId(uid) {
    accountStore.setState({ user: uid && { uid } });
    return waitForOwner(history);
  }

  return {
    account,
    adapters,
    history,
    sharing,
    getState: history.store.getState,
    getFault: () => storageMonitor.store.getState().fault,
    signIn: setUserId,
    signOut: () => setUserId(null),
    async deleteAccount(uid) {
      await setUserId(null);
      await Promise.all(deletionListeners.map((listener) => listener(uid)));
    },
  };
}
