// Keeps `users/{uid}` in step with the Auth account. The role is a custom claim, copied to the document
// so that a revocation applies before the ID token expires.
import { FieldValue } from 'firebase-admin/firestore';

import { AppError } from '../../../domain/errors.js';

export function createAccountDeletedError() {
  return new AppError('unauthenticated', 'The account of this ID token was deleted', {
    reason: 'account-deleted',
    userMessage: 'This account has been deleted.',
  });
}

async function getAuthUser(auth, userId) {
  try {
    return await auth.getUser(userId);
  } catch (error) {
    throw error.code === 'auth/user-not-found' ? createAccountDeletedError() : error;
  }
}

/** Idempotent. It asks Auth for the account, because a deleted user's ID token stays valid for an hour. */
export function ensureUser({ firestore, auth }, userId) {
  const reference = firestore.doc(`users/${userId}`);
  return firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    const { email, customClaims } = await getAuthUser(auth, userId);
    const role = customClaims?.role ?? 'member';
    if (!customClaims?.role) await auth.setCustomUserClaims(userId, { role });
    if (!user) transaction.create(reference, { email, role, createdAt: FieldValue.serverTimestamp() });
    else if (user.email !== email || user.role !== role) transaction.update(reference, { email, role });
    return { uid: userId, email, role };
  });
}

export async function setUserRole({ firestore, auth }, { userId, role }) {
  await auth.setCustomUserClaims(userId, { role });
  return ensureUser({ firestore, auth }, userId);
}
