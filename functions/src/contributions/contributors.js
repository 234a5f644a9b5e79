// `contributors/{uid}`: how much a member has sent today, and whether a moderator has blocked them.
import { AppError } from '../../../domain/errors.js';
import { FORMAT_VERSION, logModeratorAction } from './documents.js';

/** Per user and UTC day. */
export const DAILY_LIMITS = { submissions: 50, reports: 100, photos: 250 };

/**
 * Counts one contribution, or refuses it. It reads and then writes, so call it after the transaction's reads.
 * Reading the user here keeps a request in flight from outliving account deletion.
 */
export async function consumeQuota({ firestore, transaction }, { userId, resource }) {
  const reference = firestore.doc(`contributors/${userId}`);
  const [user, contributor] = await transaction.getAll(firestore.doc(`users/${userId}`), reference);
  if (!user.exists) throw new AppError('permission-denied', `users/${userId} does not exist`);
  if (contributor.get('isBlocked')) {
    throw new AppError('permission-denied', 'The contributor is blocked', {
      reason: 'contributor-blocked',
      userMessage:
        'A moderator has blocked this account from contributing. Contact support if that’s a mistake.',
    });
  }

  const day = new Date().toISOString().slice(0, 'YYYY-MM-DD'.length);
  const counts = contributor.get('day') === day ? contributor.get('counts') : {};
  const count = (counts[resource] ?? 0) + 1;
  const limit = DAILY_LIMITS[resource];
  if (count > limit) {
    throw new AppError('resource-exhausted', `The daily limit of ${limit} ${resource} is reached`, {
      reason: 'daily-limit',
      userMessage: `You’ve reached the limit of ${limit} ${resource} a day. Retry tomorrow.`,
    });
  }
  transaction.set(reference, {
    formatVersion: FORMAT_VERSION,
    isBlocked: false,
    day,
    counts: { ...counts, [resource]: count },
  });
}

export function setContributorBlocked({ firestore }, { moderatorId, contributorId, isBlocked }) {
  return firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(firestore.doc(`users/${contributorId}`));
    if (!user.exists) {
      throw new AppError('not-found', `User ${contributorId} does not exist`, {
        userMessage: 'This contributor has deleted their account.',
      });
    }
    const contributor = { formatVersion: FORMAT_VERSION, isBlocked };
    transaction.set(firestore.doc(`contributors/${contributorId}`), contributor, { merge: true });
    const action = isBlocked ? 'block_contributor' : 'unblock_contributor';
    logModeratorAction({ firestore, transaction }, { moderatorId, action, targetId: contributorId });
  });
}
