// Converts between a record and its Firestore document. A route is never part of a document.
import { toSessionSummary } from './summaries.js';

// Keeps a session's document below Firestore's limit of 1 MiB.
const MAX_SYNCED_PASSED_MARKER_COUNT = 1500;

const CONTENT_FIELDS = {
  sessions: [
    'startedAt',
    'endedAt',
    'distanceM',
    'background',
    'startLocality',
    'endLocality',
    'passedMarkers',
  ],
  visits: ['marker', 'sessionId', 'passedAt', 'notified'],
  manualVisits: ['marker', 'visitedAt', 'note'],
  savedMarkers: ['marker', 'savedAt'],
};
const TIMESTAMP_FIELDS = ['startedAt', 'endedAt', 'passedAt', 'visitedAt', 'savedAt', 'lastClearedAt'];

function getKeyField(collectionName) {
  return collectionName === 'sessions' ? 'sessionId' : 'markerId';
}

function pickContent(collectionName, source) {
  return Object.fromEntries(CONTENT_FIELDS[collectionName].map((field) => [field, source[field]]));
}

function convertTimestamps(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      TIMESTAMP_FIELDS.includes(name) && value !== null ? new Date(value) : value,
    ]),
  );
}

/** @param passedMarkers Required for a TravelSession, whose record holds only its summary. */
export function toDocumentFields({ collectionName, record, userId, passedMarkers }) {
  const source = { ...record.value, passedMarkers: passedMarkers?.slice(0, MAX_SYNCED_PASSED_MARKER_COUNT) };
  return convertTimestamps({
    userId,
    [getKeyField(collectionName)]: record.id,
    revision: record.revision,
    isDeleted: record.value === null,
    lastClearedAt: record.lastClearedAt,
    ...(record.value && pickContent(collectionName, source)),
  });
}

export function toSyncedSessionFields(document) {
  return { id: document.sessionId, ...pickContent('sessions', document) };
}

function toValue(collectionName, document) {
  if (document.isDeleted) return null;
  if (collectionName === 'sessions') return toSessionSummary(toSyncedSessionFields(document));
  return pickContent(collectionName, document);
}

export function toSyncedRecord(collectionName, document) {
  return {
    id: document[getKeyField(collectionName)],
    value: toValue(collectionName, document),
    revision: document.revision,
    syncedRevision: document.revision,
    changedAt: null,
    lastClearedAt: document.lastClearedAt,
  };
}
