// The two caches of whole markers. They are separate so that prefetching never evicts what the user read.
import { countBytes } from '../../../domain/regionChunks/chunkCodec.js';
import { createFileBackend, createPersistentCache } from './persistentCache.js';

const MAX_VIEWED_MARKER_COUNT = 500;
export const MAX_PREFETCHED_MARKER_COUNT = 1000;
// 500 values of this size take half of Android's 6 MB of key-value storage. A larger marker goes to a file.
const MAX_STORAGE_VALUE_BYTES = 6000;
const VIEWED_KEY_PREFIX = 'device/viewedMarkers/v1/';

function createViewedBackend({ storage, cacheFiles }) {
  const fileBackend = createFileBackend(cacheFiles, 'viewedMarkers/v1');

  async function listKeys() {
    const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(VIEWED_KEY_PREFIX));
    return [
      ...storageKeys.map((key) => key.slice(VIEWED_KEY_PREFIX.length)),
      ...(await fileBackend.listKeys()),
    ];
  }

  async function readText(key) {
    return (await storage.getItem(VIEWED_KEY_PREFIX + key)) ?? fileBackend.readText(key);
  }

  async function writeText(key, text) {
    if (countBytes(text) <= MAX_STORAGE_VALUE_BYTES) {
      await storage.setItem(VIEWED_KEY_PREFIX + key, text);
    } else {
      await fileBackend.writeText(key, text);
      await storage.removeItem(VIEWED_KEY_PREFIX + key);
    }
  }

  async function removeText(key) {
    await fileBackend.removeText(key);
    await storage.removeItem(VIEWED_KEY_PREFIX + key);
  }

  return { listKeys, readText, writeText, removeText };
}

export function createMarkerCaches({ storage, cacheFiles }) {
  return {
    viewedMarkers: createPersistentCache({
      backend: createViewedBackend({ storage, cacheFiles }),
      maxCount: MAX_VIEWED_MARKER_COUNT,
    }),
    prefetchedMarkers: createPersistentCache({
      backend: createFileBackend(cacheFiles, 'prefetchedMarkers/v1'),
      maxCount: MAX_PREFETCHED_MARKER_COUNT,
    }),
  };
}
