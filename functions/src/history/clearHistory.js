// Clears a user's trip history or saved markers for every device. Safe to retry.
import { CLEAR_SCOPES } from '../../../domain/history/records.js';

const FAILED_PRECONDITION_CODE = 9;

async function deleteClearedDocuments({ firestore, collectionName, userId, clearedAt }) {
  const { docs } = await firestore
    .collection(collectionName)
    .where('userId', '==', userId)
    .select('lastClearedAt')
    .get();
  const writer = firestore.bulkWriter();
  const deletions = docs
    .filter((snapshot) => (snapshot.get('lastClearedAt')?.toMillis() ?? 0) < clearedAt)
    .map((snapshot) =>
      writer.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime }).catch((error) => {
        // A device that has seen this clear replaced the document, which therefore stays.
        if (error.code !== FAILED_PRECONDITION_CODE) throw error;
      }),
    );
  await Promise.all([...deletions, writer.close()]);
}

/** From this write on, the rules reject every document that names an earlier clear. */
function recordClear(firestore, userId, userField) {
  const userReference = firestore.doc(`users/${userId}`);
  return firestore.runTransaction(async (transaction) => {
    const previousClearedAt = (await transaction.get(userReference)).get(userField)?.toMillis() ?? 0;
    const clearedAt = Math.max(Date.now(), previousClearedAt + 1);
    transaction.update(userReference, { [userField]: new Date(clearedAt) });
    return clearedAt;
  });
}

export async function clearHistory({ firestore, userId, scope }) {
  const { userField, collectionNames } = CLEAR_SCOPES[scope];
  const clearedAt = await recordClear(firestore, userId, userField);
  for (const collectionName of collectionNames) {
    await deleteClearedDocuments({ firestore, collectionName, userId, clearedAt });
  }
  return { clearedAt };
}
