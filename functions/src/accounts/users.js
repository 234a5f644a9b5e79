// Keeps `users/{uid}` in step with the Auth account. The role is a custom claim, copied to the document
// so that a revocation applies before the ID token expires.
import { FieldValue } from 'firebase-admin/firestore';

import { AppError } from '../../../domain/errors.js';
import { deleteAccount } from './deleteAccount.js';

function createAccountDeletedError() {
  return new AppError('unauthenticated', 'The account was deleted', {
    reason: 'account-deleted',
    userMessage: 'This account has been deleted.',
  });
}

/** Resolves to null once the account's deletion has begun. */
async function findActiveAuthUser(auth, userId) {
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users.find((authUser) => !authUser.customClaims?.isDeleting) ?? null;
}

/** Auth is read inside the transaction, so that a concurrent deletion cannot leave the document behind. */
function syncUserDocument({ firestore, auth }, userId) {
  const reference = firestore.doc(`users/${userId}`);
  return firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(reference)).data();
    const authUser = await findActiveAuthUser(auth, userId);
    if (!authUser) return null;
    const { email, customClaims } = authUser;
    const role = customClaims?.role ?? 'member';
    if (!customClaims?.role) await auth.setCustomUserClaims(userId, { role });
    if (!user) transaction.create(reference, { email, role, createdAt: FieldValue.serverTimestamp() });
    else if (user.email !== email || user.role !== role) transaction.update(reference, { email, role });
    return { uid: userId, email, role };
  });
}

/** Idempotent. It refuses a deleted user's still-valid ID token, and finishes an interrupted deletion. */
export async function ensureUser(dependencies, userId) {
  const user = await syncUserDocument(dependencies, userId);
  if (user) return user;
  await deleteAccount(dependencies, userId);
  throw createAccountDeletedError();
}

export async function setUserRole({ firestore, auth }, { userId, role }) {
  if (!(await findActiveAuthUser(auth, userId))) throw createAccountDeletedError();
  await auth.setCustomUserClaims(userId, { role });
  return ensureUser({ firestore, auth }, userId);
}
