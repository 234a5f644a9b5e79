// Firestore through the lite SDK, which fails at once when offline instead of answering from an empty cache.
// Documents are plain `{ id, ...fields }` objects. Timestamps are read as milliseconds and written as Dates.
import {
  collection,
  doc,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

import { runRequest } from './request.js';

function toDocument(snapshot) {
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? Math.floor(value.toMillis()) : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

export function createDatabase({ firestore, network }) {
  function buildQuery(collectionPath, options) {
    return query(
      collection(firestore, collectionPath),
      ...(options.where ?? []).map((condition) => where(...condition)),
      ...(options.orderBy ?? []).map((order) => orderBy(...order)),
      ...(options.cursor ? [startAfter(options.cursor)] : []),
      ...(options.limit ? [limit(options.limit)] : []),
    );
  }

  /** Resolves to null when the document does not exist. */
  function getDocument(path, { timeoutMs } = {}) {
    return runRequest({ network, description: `Read of ${path}`, timeoutMs }, async () => {
      const snapshot = await getDoc(doc(firestore, path));
      return snapshot.exists() ? toDocument(snapshot) : null;
    });
  }

  /**
   * @param options `{ where: [[field, operator, value]], orderBy: [[field, direction]], limit, cursor, timeoutMs }`
   * @returns `{ documents, nextCursor }`; `nextCursor` is null unless the page is full.
   */
  function queryDocuments(collectionPath, options) {
    const { timeoutMs } = options;
    return runRequest({ network, description: `Query of ${collectionPath}`, timeoutMs }, async () => {
      const { docs } = await getDocs(buildQuery(collectionPath, options));
      return {
        documents: docs.map(toDocument),
        nextCursor: docs.length === options.limit ? docs.at(-1) : null,
      };
    });
  }

  function countDocuments(collectionPath, options) {
    return runRequest({ network, description: `Count of ${collectionPath}` }, async () => {
      const snapshot = await getCount(buildQuery(collectionPath, options));
      return snapshot.data().count;
    });
  }

  /** Applies `[{ type: 'set' | 'update' | 'delete', path, data }]` atomically. */
  function commitWrites(writes) {
    return runRequest({ network, description: `Write of ${writes[0].path}` }, () => {
      const batch = writeBatch(firestore);
      for (const { type, path, data } of writes) batch[type](doc(firestore, path), data);
      return batch.commit();
    });
  }

  return {
    getDocument,
    queryDocuments,
    countDocuments,
    commitWrites,
    createServerTimestamp: serverTimestamp,
  };
}
