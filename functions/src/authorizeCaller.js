// Decides who may call a function, from server-written documents: an ID token outlives a deletion or a
// role change by up to an hour.
import { AppError } from '../../domain/errors.js';
import { readEntitlement } from './entitlements/entitlementStore.js';

/**
 * @param access `public`, `authenticated` (a valid token), `member` (`users/{uid}` exists), `pro` or `moderator`.
 * @returns `{ uid, ...fields of users/{uid} }`, or null for `public`.
 */
export async function authorizeCaller({ firestore, auth, access }) {
  if (access === 'public') return null;
  if (!auth) throw new AppError('unauthenticated', `Access level ${access} requires an ID token`);
  if (access === 'authenticated') return { uid: auth.uid };

  const user = (await firestore.doc(`users/${auth.uid}`).get()).data();
  if (!user) throw new AppError('permission-denied', 'The caller has no user document');
  if (access === 'moderator' && user.role !== 'moderator') {
    throw new AppError('permission-denied', `role must be moderator, received ${user.role}`);
  }
  if (access === 'pro' && !(await readEntitlement(firestore, auth.uid))?.isPro) {
    throw new AppError('permission-denied', 'The caller has no active Pro entitlement', {
      userMessage: 'This needs Wayside Pro.',
    });
  }
  return { ...user, uid: auth.uid };
}
