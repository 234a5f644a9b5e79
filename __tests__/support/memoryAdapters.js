// In-memory adapters for service tests. Reuse one set across two services to simulate a restart.
import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import { createStorageMonitor } from '../../src/services/storage/storageMonitor.js';

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, text) => void values.set(key, text),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createMemoryFiles() {
  const contents = new Map();
  const toPrefix = (directoryPath) => (directoryPath === '' ? '' : `${directoryPath}/`);
  const listPaths = (prefix) => [...contents.keys()].filter((path) => path.startsWith(prefix));
  return {
    contents,
    getUri: (path) => `file:///${path}`,
    readText: async (path) => contents.get(path) ?? null,
    readBase64: async (path) =>
      contents.has(path) ? Buffer.from(contents.get(path)).toString('base64') : null,
    writeText: async (path, text) => void contents.set(path, text),
    importFile: async (path, sourceUri) => void contents.set(path, `content of ${sourceUri}`),
    async listNames(directoryPath) {
      const prefix = toPrefix(directoryPath);
      return [...new Set(listPaths(prefix).map((path) => path.slice(prefix.length).split('/')[0]))];
    },
    removeFile: async (path) => void contents.delete(path),
    removeDirectory: async (path) => listPaths(toPrefix(path)).forEach((child) => contents.delete(child)),
  };
}

export function createMemoryAdapters() {
  const onlineStore = createStore(() => true);
  const foregroundStore = createStore(() => true);
  return {
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    cacheFiles: createMemoryFiles(),
    storageMonitor: createStorageMonitor(),
    createId: randomUUID,
    locale: { getUnits: () => 'imperial' },
    haptics: { playSelection: () => {}, playSuccess: () => {} },
    network: {
      isOnline: onlineStore.getState,
      subscribe: onlineStore.subscribe,
      setOnline: (isOnline) => onlineStore.setState(isOnline, true),
    },
    appState: {
      isForeground: foregroundStore.getState,
      subscribe: foregroundStore.subscribe,
      setForeground: (isForeground) => foregroundStore.setState(isForeground, true),
    },
  };
}
