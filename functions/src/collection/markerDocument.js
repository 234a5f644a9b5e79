// Converts between a Marker and its document in `markers`, which has Timestamps and two more fields.
import { Timestamp } from 'firebase-admin/firestore';

export function getMarkerReference(firestore, markerId) {
  return firestore.doc(`markers/${markerId}`);
}

/** Returns null when the document does not exist. */
export function toMarker(snapshot) {
  if (!snapshot.exists) return null;
  const { regionHistory, isModerated, createdAt, updatedAt, ...fields } = snapshot.data();
  return { ...fields, id: snapshot.id, createdAt: createdAt.toMillis(), updatedAt: updatedAt.toMillis() };
}

/**
 * @param options.snapshot The document being replaced, which need not exist.
 * @param options.isModerated Whether a moderator wrote the marker; the importer then leaves it alone.
 */
export function toMarkerDocument({ id, ...fields }, { snapshot, isModerated }) {
  return {
    ...fields,
    isModerated,
    // Lets a region's update query also find the markers that have left the region.
    regionHistory: [...new Set([...(snapshot.get('regionHistory') ?? []), fields.region])],
    createdAt: Timestamp.fromMillis(fields.createdAt),
    updatedAt: Timestamp.fromMillis(fields.updatedAt),
  };
}
