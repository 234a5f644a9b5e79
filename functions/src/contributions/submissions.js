// Stores a member's submission as pending, with its photos claimed and its possible duplicate flagged.
import { FieldValue } from 'firebase-admin/firestore';

import { DUPLICATE_RADIUS_M, isPossibleDuplicate } from '../../../domain/duplicates.js';
import { findMarkersWithin } from '../collection/findMarkersWithin.js';
import { consumeQuota } from './contributors.js';
import { buildDocument } from './documents.js';
import { isRepeatedRequest } from './idempotency.js';
import { readUnclaimedPhotos } from './photos.js';

/** Only the id is stored: the submitter can read the submission, and the marker may be hidden from them. */
export async function findDuplicateMarkerId(firestore, submission) {
  const markers = await findMarkersWithin({ firestore, origin: submission, radiusM: DUPLICATE_RADIUS_M });
  return markers.find((marker) => isPossibleDuplicate(submission, marker))?.id ?? null;
}

export async function createSubmission(dependencies, { userId, id, ...fields }) {
  const { firestore } = dependencies;
  const reference = firestore.doc(`submissions/${id}`);
  const duplicateMarkerId = await findDuplicateMarkerId(firestore, fields);
  await firestore.runTransaction(async (transaction) => {
    const context = { ...dependencies, transaction };
    if (isRepeatedRequest(await transaction.get(reference), userId)) return;
    const photoReferences = await readUnclaimedPhotos(context, { userId, photoUrls: fields.photoUrls });
    await consumeQuota(context, { userId, resource: 'submissions' });
    for (const photoReference of photoReferences) {
      transaction.update(photoReference, { submissionId: id, expiresAt: FieldValue.delete() });
    }
    transaction.create(
      reference,
      buildDocument({
        ...fields,
        userId,
        state: 'pending',
        rejectReason: null,
        markerId: null,
        duplicateMarkerId,
      }),
    );
  });
}
