// The only way that a marker changes: in one transaction with its tiles and the manifests.
import { applyMarkerChanges } from '../../../domain/tiles/applyMarkerChanges.js';
import { createDocumentReader, writeDocuments } from './derivedDocuments.js';
import { getMarkerReference, toMarker, toMarkerDocument } from './markerDocument.js';

/**
 * @param writes `[{ marker, snapshot }]` with distinct ids, each snapshot read in `transaction`.
 * @returns The markers as stored.
 */
export async function writeMarkers({ firestore, transaction, writes, isModerated }) {
  const nowMs = Date.now();
  const changes = writes.map(({ marker, snapshot }) => {
    const previousMarker = toMarker(snapshot);
    const createdAt = previousMarker?.createdAt ?? marker.createdAt ?? nowMs;
    return { snapshot, previousMarker, marker: { ...marker, createdAt } };
  });
  const readDocument = createDocumentReader({ firestore, transaction });
  const { updatedAt, documents } = await applyMarkerChanges({ changes, nowMs, readDocument });

  writeDocuments({ firestore, transaction, documents });
  return changes.map(({ snapshot, marker }) => {
    const storedMarker = { ...marker, updatedAt };
    transaction.set(snapshot.ref, toMarkerDocument(storedMarker, { snapshot, isModerated }));
    return storedMarker;
  });
}

/**
 * Creates or replaces a marker on a moderator's behalf, and resolves to it as stored. It reads and then
 * writes, so the caller's own reads go before it and the caller's writes after it.
 */
export async function writeMarker({ firestore, transaction, marker }) {
  const snapshot = await transaction.get(getMarkerReference(firestore, marker.id));
  const writes = [{ marker, snapshot }];
  const [storedMarker] = await writeMarkers({ firestore, transaction, writes, isModerated: true });
  return storedMarker;
}
