// A moderator's actions on a pending submission. Each is one transaction with its push and its log entry.
import { randomUUID } from 'node:crypto';

import { AppError } from '../../../domain/errors.js';
import { writeMarker } from '../collection/writeMarker.js';
import { logModeratorAction } from './documents.js';
import { findLocality } from './findLocality.js';
import { deletePhotos, releasePhotoOwnership, unclaimPhotos } from './photos.js';
import { sendApprovalPush, sendRejectionPush } from './pushMessages.js';
import { findDuplicateMarkerId } from './submissions.js';

const INSCRIBED_CATEGORIES = ['historical_marker', 'interpretive_sign'];
const CONTRIBUTOR_CREDIT = 'Wayside contributor';

/** Runs `review(context, submission, reference)` in a transaction. */
function runReview(dependencies, submissionId, review) {
  const reference = dependencies.firestore.doc(`submissions/${submissionId}`);
  return dependencies.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) {
      throw new AppError('not-found', `Submission ${submissionId} does not exist`, {
        userMessage: 'This submission was deleted with its contributor’s account.',
      });
    }
    return review({ ...dependencies, transaction }, { ...snapshot.data(), id: submissionId }, reference);
  });
}

function assertPending({ state }) {
  if (state === 'pending') return;
  throw new AppError('failed-precondition', `state must be pending, received ${state}`, {
    reason: 'already-decided',
    userMessage: `This submission was already ${state}.`,
  });
}

async function buildMarker({ title, category, text, lat, lng, photoUrls, userId }) {
  return {
    id: randomUUID(),
    title,
    category,
    text,
    textType: INSCRIBED_CATEGORIES.includes(category) ? 'inscription' : 'description',
    lat,
    lng,
    status: 'active',
    photoUrls,
    photoCredits: photoUrls.map(() => CONTRIBUTOR_CREDIT),
    source: CONTRIBUTOR_CREDIT,
    sourceUrl: null,
    ...(await findLocality({ lat, lng })),
    isPrivateProperty: false,
    nativeLandId: null,
    createdBy: userId,
  };
}

async function publishSubmission(context, { submission, reference, moderatorId }) {
  const { firestore, transaction } = context;
  const { id: markerId } = await writeMarker({
    firestore,
    transaction,
    marker: await buildMarker(submission),
  });
  transaction.update(reference, { state: 'approved', markerId });
  releasePhotoOwnership(context, submission.photoUrls);
  sendApprovalPush(context, submission, markerId);
  logModeratorAction(context, {
    moderatorId,
    action: 'approve_submission',
    targetId: submission.id,
    details: { markerId },
  });
  return { markerId };
}

/**
 * Resolves to `{ markerId }`, also when the submission is already approved. When a similar marker was
 * published after the submission arrived, the first call only flags it, so that the moderator sees it.
 */
export async function approveSubmission(dependencies, { moderatorId, submissionId }) {
  const result = await runReview(dependencies, submissionId, async (context, submission, reference) => {
    if (submission.state === 'approved') return { markerId: submission.markerId };
    assertPending(submission);
    const newDuplicateId =
      !submission.duplicateMarkerId && (await findDuplicateMarkerId(context.firestore, submission));
    if (!newDuplicateId) return publishSubmission(context, { submission, reference, moderatorId });
    context.transaction.update(reference, { duplicateMarkerId: newDuplicateId });
    return { newDuplicateId };
  });
  if (!result.newDuplicateId) return result;
  throw new AppError('failed-precondition', `Marker ${result.newDuplicateId} is a new possible duplicate`, {
    reason: 'new-duplicate',
    userMessage: 'A similar marker has been published here since. Compare the two, then decide.',
  });
}

export function rejectSubmission(dependencies, { moderatorId, submissionId, reason }) {
  return runReview(dependencies, submissionId, (context, submission, reference) => {
    if (submission.state === 'rejected') return;
    assertPending(submission);
    context.transaction.update(reference, { state: 'rejected', rejectReason: reason });
    unclaimPhotos(context, submission.photoUrls);
    sendRejectionPush(context, submission, reason);
    logModeratorAction(context, {
      moderatorId,
      action: 'reject_submission',
      targetId: submissionId,
      details: { reason },
    });
  });
}

export function editSubmission(dependencies, { moderatorId, submissionId, changes, removedPhotoUrls }) {
  return runReview(dependencies, submissionId, async (context, submission, reference) => {
    assertPending(submission);
    const isRemoved = (url) => removedPhotoUrls.includes(url);
    context.transaction.update(reference, {
      ...changes,
      photoUrls: submission.photoUrls.filter((url) => !isRemoved(url)),
      duplicateMarkerId: await findDuplicateMarkerId(context.firestore, { ...submission, ...changes }),
    });
    deletePhotos(context, submission.photoUrls.filter(isRemoved));
    // Names only: the log outlives a submission that is deleted with its account.
    const details = { fieldNames: Object.keys(changes), removedPhotoCount: removedPhotoUrls.length };
    logModeratorAction(context, { moderatorId, action: 'edit_submission', targetId: submissionId, details });
  });
}
