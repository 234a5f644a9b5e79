// Connects the tile, manifest and chunk code in domain/ to Firestore.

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
