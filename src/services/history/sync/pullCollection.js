// Reads the documents of one collection that changed since the last read, and merges them into the device's.
import { advanceCursor, INITIAL_CURSOR, OVERLAP_MS } from '../../../../domain/history/cursor.js';
import { toSyncedRecord, toSyncedSessionFields } from '../../../../domain/history/documents.js';
import { mergeRemoteRecord } from '../../../../domain/history/merge.js';

// A page is decoded in one block of work, and a session lists all its markers.
const PAGE_SIZES = { sessions: 5, visits: 100, manualVisits: 100, savedMarkers: 100 };

async function applySessionDocument(sessionDetails, document) {
  if (document.isDeleted) return sessionDetails.removeDetail(document.sessionId);
  const storedSession = await sessionDetails.readDetail(document.sessionId);
  return sessionDetails.putDetail({
    unplayedMarkerIds: [],
    routeSegments: [],
    ...storedSession,
    ...toSyncedSessionFields(document),
  });
}

async function applyDocuments(repository, collectionName, documents) {
  const collection = repository.collections[collectionName];
  const mergedRecords = [];
  for (const document of documents) {
    // An interrupted clear leaves older documents behind. A newer clear resets the cursor when it is seen.
    if (document.lastClearedAt !== repository.getLastClearedAt(collectionName)) continue;
    const remoteRecord = toSyncedRecord(collectionName, document);
    const record = mergeRemoteRecord(collectionName, collection.getRecord(remoteRecord.id), remoteRecord);
    if (collectionName === 'sessions' && record === remoteRecord) {
      await applySessionDocument(repository.details.sessions, document);
    }
    mergedRecords.push(record);
  }
  await collection.putRecords(mergedRecords);
}

export async function pullCollection({ database, userId, runWithRepository }, collectionName) {
  const saveCursor = (cursor) =>
    runWithRepository((repository) => repository.updateSyncState({ cursors: { [collectionName]: cursor } }));
  const cursor =
    (await runWithRepository((repository) => repository.getCursor(collectionName))) ?? INITIAL_CURSOR;
  const startedAt = Date.now();
  let latestUpdatedAt = 0;
  let pageCursor = null;
  do {
    const { documents, nextCursor } = await database.queryDocuments(collectionName, {
      where: [
        ['userId', '==', userId],
        ['updatedAt', '>=', new Date(cursor.fromMs)],
      ],
      orderBy: [['updatedAt', 'asc']],
      limit: PAGE_SIZES[collectionName],
      cursor: pageCursor,
    });
    await runWithRepository((repository) => applyDocuments(repository, collectionName, documents));
    latestUpdatedAt = documents.at(-1)?.updatedAt ?? latestUpdatedAt;
    pageCursor = nextCursor;
    // An interrupted read resumes near this page.
    if (pageCursor)
      await saveCursor({ ...INITIAL_CURSOR, fromMs: Math.max(cursor.fromMs, latestUpdatedAt - OVERLAP_MS) });
  } while (pageCursor);
  await saveCursor(advanceCursor(cursor, { latestUpdatedAt, startedAt, endedAt: Date.now() }));
}
