// The fields that every contribution document starts with, and the moderation log's entries.
import { FieldValue } from 'firebase-admin/firestore';

export const FORMAT_VERSION = 1;

export function buildDocument(fields) {
  return { formatVersion: FORMAT_VERSION, ...fields, createdAt: FieldValue.serverTimestamp() };
}

/** A user id may appear only in `moderatorId` and `targetId`, which account deletion clears. */
export function logModeratorAction(
  { firestore, transaction },
  { moderatorId, action, targetId, details = {} },
) {
  const entry = buildDocument({ moderatorId, action, targetId, details });
  transaction.create(firestore.collection('moderationLog').doc(), entry);
}
