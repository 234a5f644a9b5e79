// Writes the markers that differ from the database. Each batch commits with its tiles and the manifests, so
// the collection is consistent whenever the import stops or a moderator writes.
import chunk from 'lodash/chunk.js';
import isEqual from 'lodash/isEqual.js';
import sumBy from 'lodash/sumBy.js';

import { countMarkers } from '../../domain/tiles/manifestCodec.js';
import { readManifests } from '../../domain/tiles/manifestDocuments.js';
import { MAX_COLLECTION_MARKER_COUNT } from '../../functions/src/collection/collectionIndex.js';
import { readConsistently } from '../../functions/src/collection/derivedDocuments.js';
import { getMarkerReference, toMarker } from '../../functions/src/collection/markerDocument.js';
import { writeMarkers } from '../../functions/src/collection/writeMarker.js';
import { planBatches } from './planBatches.js';

const READ_BATCH_SIZE = 1000;

/** Returns `moderated`, `new`, `unchanged` or `changed`. */
function compareMarker({ createdAt, updatedAt, ...content }, snapshot) {
  if (snapshot.get('isModerated')) return 'moderated';
  if (!snapshot.exists) return 'new';
  const storedMarker = toMarker(snapshot);
  return isEqual({ ...storedMarker, ...content }, storedMarker) ? 'unchanged' : 'changed';
}

function needsWrite({ outcome }) {
  return outcome === 'new' || outcome === 'changed';
}

/** @param reader The Firestore instance, or a transaction. */
async function compareMarkers({ firestore, reader, markers }) {
  const snapshots = await reader.getAll(...markers.map(({ id }) => getMarkerReference(firestore, id)));
  return markers.map((marker, index) => ({
    marker,
    snapshot: snapshots[index],
    outcome: compareMarker(marker, snapshots[index]),
  }));
}

function assertCollectionSize(tileEntries, changes) {
  const markerCount =
    sumBy(tileEntries, countMarkers) + changes.filter(({ previousMarker }) => !previousMarker).length;
  if (markerCount > MAX_COLLECTION_MARKER_COUNT) {
    throw new Error(
      `The collection may have at most ${MAX_COLLECTION_MARKER_COUNT} markers; this import would make ${markerCount}`,
    );
  }
}

/** Compares again under the transaction's locks, since a moderator may have written in the meantime. */
function writeBatch(firestore, markers) {
  return firestore.runTransaction(async (transaction) => {
    const comparisons = await compareMarkers({ firestore, reader: transaction, markers });
    await writeMarkers({
      firestore,
      transaction,
      writes: comparisons.filter(needsWrite),
      isModerated: false,
    });
    return comparisons;
  });
}

/** Resolves to the number of markers per outcome: `{ new, changed, unchanged, moderated }`. */
export async function importMarkers({ firestore, markers, onProgress }) {
  const counts = { new: 0, changed: 0, unchanged: 0, moderated: 0 };
  const changes = [];
  let comparedCount = 0;
  for (const batch of chunk(markers, READ_BATCH_SIZE)) {
    for (const comparison of await compareMarkers({ firestore, reader: firestore, markers: batch })) {
      const { marker, snapshot, outcome } = comparison;
      if (needsWrite(comparison)) changes.push({ marker, previousMarker: toMarker(snapshot) });
      else counts[outcome] += 1;
    }
    comparedCount += batch.length;
    onProgress({ stage: 'Comparing markers', completedCount: comparedCount, totalCount: markers.length });
  }

  const { tileEntries } = await readConsistently(firestore, readManifests);
  assertCollectionSize(tileEntries, changes);
  let writtenCount = 0;
  for (const batch of planBatches(changes, tileEntries)) {
    for (const { outcome } of await writeBatch(firestore, batch)) counts[outcome] += 1;
    writtenCount += batch.length;
    onProgress({ stage: 'Writing markers', completedCount: writtenCount, totalCount: changes.length });
  }
  return counts;
}
