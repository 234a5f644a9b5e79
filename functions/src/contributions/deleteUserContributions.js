// Removes a user's id from every contribution record. Each step finds what is left, so a retry is safe.
import { LARGE_DOCUMENT_PAGE_SIZE } from '../deletionLimits.js';

const PAGE_SIZE = 200;

/** `applyChange` must take each document out of `query`. A transaction keeps a concurrent approval whole. */
async function drainQuery(query, applyChange, pageSize = PAGE_SIZE) {
  let documentCount;
  do {
    documentCount = await query.firestore.runTransaction(async (transaction) => {
      // The projection leaves out photo bytes.
      const { docs } = await transaction.get(query.select('state').limit(pageSize));
      docs.forEach((snapshot) => applyChange(transaction, snapshot));
      return docs.length;
    });
  } while (documentCount === pageSize);
}

function deleteDocument(transaction, snapshot) {
  transaction.delete(snapshot.ref);
}

/** Call it after `users/{uid}` is deleted, which stops new contributions. */
export async function deleteUserContributions({ firestore, uid }) {
  const queryByUser = (collectionPath, field) => firestore.collection(collectionPath).where(field, '==', uid);

  // Submissions go first: while one is pending, a moderator can still add a marker or a push message.
  await drainQuery(queryByUser('submissions', 'userId'), (transaction, snapshot) => {
    if (snapshot.get('state') === 'approved')
      transaction.update(snapshot.ref, { userId: null, sourceNote: null });
    else transaction.delete(snapshot.ref);
  });
  await drainQuery(queryByUser('reports', 'userId'), (transaction, snapshot) => {
    if (snapshot.get('state') === 'open') transaction.delete(snapshot.ref);
    else transaction.update(snapshot.ref, { userId: null });
  });
  // No tile or region chunk holds `createdBy`. `updatedAt` stays, because each region's checksum includes it.
  await drainQuery(queryByUser('markers', 'createdBy'), (transaction, snapshot) =>
    transaction.update(snapshot.ref, { createdBy: null }),
  );
  await drainQuery(queryByUser('photos', 'userId'), deleteDocument, LARGE_DOCUMENT_PAGE_SIZE);
  await drainQuery(queryByUser('pushMessages', 'userId'), deleteDocument);
  for (const field of ['moderatorId', 'targetId']) {
    await drainQuery(queryByUser('moderationLog', field), (transaction, snapshot) =>
      transaction.update(snapshot.ref, { [field]: null }),
    );
  }
  await firestore.doc(`contributors/${uid}`).delete();
}
