// Connects the tile, manifest and chunk code in domain/ to Firestore.
import pLimit from 'p-limit';

import { getTilePath } from '../../../domain/tiles/documents.js';
import { decodeTile } from '../../../domain/tiles/tileCodec.js';

const TILE_READ_CONCURRENCY = 32;

/** Returns a function that resolves a path to the document's fields, or to null. */
export function createDocumentReader({ firestore, transaction }) {
  return async (path) => (await transaction.get(firestore.doc(path))).data() ?? null;
}

/** @param documents A Map from path to the new fields, or to null for a deletion. */
export function writeDocuments({ firestore, transaction, documents }) {
  for (const [path, fields] of documents) {
    if (fields) transaction.set(firestore.doc(path), fields);
    else transaction.delete(firestore.doc(path));
  }
}

/** Runs `readData(readDocument)` on one snapshot, in which manifests and tiles agree. It takes no locks. */
export function readConsistently(firestore, readData) {
  return firestore.runTransaction(
    (transaction) => readData(createDocumentReader({ firestore, transaction })),
    {
      readOnly: true,
    },
  );
}

/** Resolves to one list of summaries per manifest entry. */
export function readTiles(tileEntries, readDocument) {
  const readTile = async ({ key }) => decodeTile(await readDocument(getTilePath(key)));
  return pLimit(TILE_READ_CONCURRENCY).map(tileEntries, readTile);
}
