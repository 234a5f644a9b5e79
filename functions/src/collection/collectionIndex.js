// Keeps one search index per tile in memory. An instance gets no CPU between requests, so a listener would
// stall; each request compares versions instead.
import pLimit from 'p-limit';

import { createSearchIndex } from '../../../domain/search.js';
import { VERSIONS_PATH } from '../../../domain/tiles/documents.js';
import { readManifests } from '../../../domain/tiles/manifestDocuments.js';
import { readConsistently, readTiles } from './derivedDocuments.js';

/** The largest collection whose index fits INDEX_RUNTIME_OPTIONS; see docs/performance.md. */
export const MAX_COLLECTION_MARKER_COUNT = 300_000;
export const INDEX_RUNTIME_OPTIONS = { memory: '512MiB' };

export function createCollectionIndex(firestore) {
  const runExclusively = pLimit(1);
  let loadedVersion;
  let tilesByKey = new Map();

  async function loadChangedTiles(readDocument) {
    const version = (await readDocument(VERSIONS_PATH))?.version;
    if (version === loadedVersion) return;
    const { tileEntries } = await readManifests(readDocument);
    const changedEntries = tileEntries.filter(
      (entry) => tilesByKey.get(entry.key)?.version !== entry.version,
    );
    const changedTiles = await readTiles(changedEntries, readDocument);
    changedEntries.forEach((entry, entryIndex) => {
      tilesByKey.set(entry.key, {
        version: entry.version,
        index: createSearchIndex(changedTiles[entryIndex]),
      });
    });
    tilesByKey = new Map(tileEntries.map(({ key }) => [key, tilesByKey.get(key)]));
    loadedVersion = version;
  }

  /** Resolves to indexes that hold every write committed before the call. */
  async function getIndexes() {
    const versionsSnapshot = await firestore.doc(VERSIONS_PATH).get();
    if (versionsSnapshot.get('version') !== loadedVersion) {
      await runExclusively(() => readConsistently(firestore, loadChangedTiles));
    }
    return Array.from(tilesByKey.values(), ({ index }) => index);
  }

  return { getIndexes };
}
