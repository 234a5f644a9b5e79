// One persisted store per account, under `account/<uid>/<name>`, and a view of the signed-in account's.
import { createStore } from 'zustand/vanilla';

import { createPersistedStore } from './createPersistedStore.js';

/**
 * `store` holds `{ ownerId, ...state }`; `ownerId` is null while signed out or loading. Reads and writes
 * name their owner, so work that outlasts a sign-out never touches the next account's data.
 */
export function createAccountStore({
  account,
  storage,
  storageMonitor,
  name,
  version,
  schema,
  initialState,
}) {
  const emptyView = { ...initialState, ownerId: null };
  const store = createStore(() => emptyView);
  const ownerStorePromises = new Map();
  const deletedOwnerIds = new Set();
  const getKey = (ownerId) => `account/${ownerId}/${name}`;
  const getUserId = () => account.store.getState().user?.uid ?? null;

  function updateView(ownerId, state) {
    if (ownerId === getUserId()) store.setState({ ...state, ownerId });
  }

  async function loadOwnerStore(ownerId) {
    const key = getKey(ownerId);
    const ownerStore = createPersistedStore({ storage, storageMonitor, key, version, schema, initialState });
    await ownerStore.load();
    ownerStore.subscribe((state) => updateView(ownerId, state));
    return ownerStore;
  }

  function getOwnerStore(ownerId) {
    if (!ownerStorePromises.has(ownerId)) ownerStorePromises.set(ownerId, loadOwnerStore(ownerId));
    return ownerStorePromises.get(ownerId);
  }

  async function showSignedInAccount() {
    const ownerId = getUserId();
    if (ownerId === store.getState().ownerId) return;
    store.setState(emptyView);
    if (ownerId) updateView(ownerId, (await getOwnerStore(ownerId)).getState());
  }

  account.onAccountDeleted(async (ownerId) => {
    deletedOwnerIds.add(ownerId);
    // The prefix also matches the backups of corrupt values.
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getKey(ownerId)));
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  });

  return {
    store,
    getUserId,
    load() {
      account.store.subscribe(showSignedInAccount);
      return showSignedInAccount();
    },
    readState: async (ownerId) => (await getOwnerStore(ownerId)).getState(),
    /** Merges `getChanges(state)` into the owner's state, and resolves when that is stored. */
    async updateState(ownerId, getChanges) {
      if (!ownerId) return;
      const ownerStore = await getOwnerStore(ownerId);
      if (!deletedOwnerIds.has(ownerId)) await ownerStore.setState(getChanges);
    },
  };
}
