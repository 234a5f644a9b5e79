// Writes the `nativeLands` entries that differ from the database.
import chunk from 'lodash/chunk.js';
import isEqual from 'lodash/isEqual.js';

const BATCH_SIZE = 100;

/** Firestore rejects nested arrays, so the polygon is stored as JSON text. */
function toDocument({ name, type, description, source, sourceUrl, polygon }) {
  return { name, type, description, source, sourceUrl, polygon: JSON.stringify(polygon) };
}

/** Resolves to the number of entries written. */
export async function importNativeLands({ firestore, nativeLands, onProgress }) {
  let completedCount = 0;
  let writtenCount = 0;
  for (const batch of chunk(nativeLands, BATCH_SIZE)) {
    const snapshots = await firestore.getAll(...batch.map(({ id }) => firestore.doc(`nativeLands/${id}`)));
    const writes = snapshots
      .map((snapshot, index) => ({ snapshot, fields: toDocument(batch[index]) }))
      .filter(({ snapshot, fields }) => !isEqual(snapshot.data(), fields));
    const writer = firestore.bulkWriter();
    await Promise.all([
      ...writes.map(({ snapshot, fields }) => writer.set(snapshot.ref, fields)),
      writer.close(),
    ]);
    completedCount += batch.length;
    writtenCount += writes.length;
    onProgress({ stage: 'Writing native lands', completedCount, totalCount: nativeLands.length });
  }
  return writtenCount;
}
