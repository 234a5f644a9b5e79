// Uploads the pending records of one collection.
import { isUnavailableError } from '../../../../domain/errors.js';
import { toDocumentFields } from '../../../../domain/history/documents.js';
import { isPending } from '../../../../domain/history/records.js';
import { isSessionActive } from '../../../../domain/history/summaries.js';
import { readSession } from '../historyOperations.js';

// The rules make up to 2 document lookups per write, and Firestore allows 20 per batch.
const BATCH_SIZE = 10;

/** An active session stays on the device until it ends, and a save until `canSaveMarkers`. */
export function getUploadableRecords(repository, collectionName, canSaveMarkers) {
  const isDeferred = ({ value }) =>
    collectionName === 'savedMarkers' ? value !== null && !canSaveMarkers : isSessionActive(value);
  return repository.collections[collectionName]
    .getRecords()
    .filter((record) => isPending(record) && !isDeferred(record));
}

async function prepareUpload(repository, collectionName, id) {
  const lastClearedAt = repository.getLastClearedAt(collectionName);
  const record = { ...repository.collections[collectionName].getRecord(id), lastClearedAt };
  const session = collectionName === 'sessions' ? await readSession(repository, id) : null;
  const userId = repository.ownerId;
  return {
    record,
    path: `${collectionName}/${userId}_${id}`,
    fields: toDocumentFields({ collectionName, record, userId, passedMarkers: session?.passedMarkers }),
  };
}

/** A record that changed again during the upload stays pending. */
function acknowledgeUploads(collection, uploads) {
  return collection.putRecords(
    uploads.map(({ record }) => ({
      ...collection.getRecord(record.id),
      syncedRevision: record.revision,
      lastClearedAt: record.lastClearedAt,
    })),
  );
}

async function uploadBatch({ database, runWithRepository }, collectionName, ids) {
  const uploads = await runWithRepository((repository) =>
    Promise.all(ids.map((id) => prepareUpload(repository, collectionName, id))),
  );
  const updatedAt = database.createServerTimestamp();
  await database.commitWrites(
    uploads.map(({ path, fields }) => ({ type: 'set', path, data: { ...fields, updatedAt } })),
  );
  await runWithRepository((repository) =>
    acknowledgeUploads(repository.collections[collectionName], uploads),
  );
}

/** One rejected write fails its whole batch, so the batch is repeated one record at a time. */
async function uploadRecords(context, collectionName, ids) {
  try {
    await uploadBatch(context, collectionName, ids);
    return 0;
  } catch (error) {
    if (isUnavailableError(error) || error.code === 'storage-full' || !context.isSignedIn()) throw error;
    if (ids.length === 1) return 1;
    let rejectedCount = 0;
    for (const id of ids) rejectedCount += await uploadRecords(context, collectionName, [id]);
    return rejectedCount;
  }
}

/** Resolves to the number of records that the server rejected. They stay pending. */
export async function pushCollection(context, collectionName) {
  const records = await context.runWithRepository((repository) =>
    getUploadableRecords(repository, collectionName, context.canSaveMarkers),
  );
  const ids = records.map(({ id }) => id);
  let rejectedCount = 0;
  for (let index = 0; index < ids.length; index += BATCH_SIZE) {
    rejectedCount += await uploadRecords(context, collectionName, ids.slice(index, index + BATCH_SIZE));
  }
  return rejectedCount;
}
