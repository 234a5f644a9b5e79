// Deletes an account and everything that holds its id. Every step can be repeated, and the Auth account
// goes last, so that an interrupted deletion can always be finished.
import { SYNCED_COLLECTION_NAMES } from '../../../domain/history/records.js';
import { deleteUserContributions } from '../contributions/deleteUserContributions.js';
import { LARGE_DOCUMENT_PAGE_SIZE } from '../deletionLimits.js';

const OWNED_COLLECTIONS = [...SYNCED_COLLECTION_NAMES, 'subscriptions', 'proGrants', 'entitlements'];
const PAGE_SIZE = 500;

function ignoreMissingUser(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

async function deleteOwnedDocuments(firestore, collectionName, userId) {
  const pageSize = collectionName === 'sessions' ? LARGE_DOCUMENT_PAGE_SIZE : PAGE_SIZE;
  const query = firestore.collection(collectionName).where('userId', '==', userId).select().limit(pageSize);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = firestore.batch();
    page.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
  }
}

export async function deleteAccount({ firestore, auth }, userId) {
  // The claim stops ensureUser from recreating the user document, without which the user can write nothing.
  await auth.setCustomUserClaims(userId, { isDeleting: true }).catch(ignoreMissingUser);
  await firestore.doc(`users/${userId}`).delete();
  await Promise.all(OWNED_COLLECTIONS.map((name) => deleteOwnedDocuments(firestore, name, userId)));
  await deleteUserContributions({ firestore, uid: userId });
  await auth.deleteUser(userId).catch(ignoreMissingUser);
}
