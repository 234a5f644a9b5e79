// A zustand store persisted under one storage key as `{ state, version }`.
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/**
 * Only the fields of `schema` (a zod object) are persisted. Await `store.load()` before the first
 * `setState`, which returns a promise for the write. A value that cannot be read is copied to
 * `<key>.corrupt.<time>` before anything overwrites it, and reported to `storageMonitor`.
 */
export function createPersistedStore({ storage, storageMonitor, key, version, schema, initialState }) {
  const persistedFields = Object.keys(schema.shape);
  let isBackupRequired = false;

  async function readValue() {
    try {
      const text = await storage.getItem(key);
      if (text === null) return null;
      const value = JSON.parse(text);
      if (value.version !== version) {
        throw new Error(`${key} must have version ${version}, received ${value.version}`);
      }
      return { version, state: schema.parse({ ...initialState, ...value.state }) };
    } catch {
      isBackupRequired = true;
      storageMonitor.reportFault('corrupt-data');
      return null;
    }
  }

  async function writeValue(value) {
    if (isBackupRequired) {
      const text = await storage.getItem(key);
      if (text !== null) await storage.setItem(`${key}.corrupt.${Date.now()}`, text);
      isBackupRequired = false;
    }
    await storage.setItem(key, JSON.stringify(value));
  }

  const store = createStore(
    persist(() => initialState, {
      name: key,
      version,
      skipHydration: true,
      partialize: (state) => Object.fromEntries(persistedFields.map((field) => [field, state[field]])),
      storage: {
        getItem: readValue,
        setItem(_key, value) {
          const write = writeValue(value);
          write.catch(storageMonitor.reportWriteError);
          return write;
        },
        removeItem: () => storage.removeItem(key),
      },
    }),
  );

  return Object.assign(store, { load: store.persist.rehydrate });
}
