// A record wraps one item of a user's history with the state that synchronization needs:
// `{ id, value, revision, syncedRevision, changedAt, lastClearedAt }`. A null `value` is a tombstone.

/** The collections that each clear removes, and the field of `users/{uid}` that holds its time. */
export const CLEAR_SCOPES = {
  saved: { userField: 'savedClearedAt', collectionNames: ['savedMarkers'] },
  history: { userField: 'historyClearedAt', collectionNames: ['manualVisits', 'visits', 'sessions'] },
};

export const SYNCED_COLLECTION_NAMES = Object.values(CLEAR_SCOPES).flatMap((scope) => scope.collectionNames);

/** Returns undefined for a collection that no clear removes. */
export function getClearScopeName(collectionName) {
  return Object.keys(CLEAR_SCOPES).find((name) =>
    CLEAR_SCOPES[name].collectionNames.includes(collectionName),
  );
}

/**
 * `revision` is a hybrid logical clock: it follows the device's time, and exceeds the revision of
 * `previousRecord` even when that came from a device whose clock is ahead.
 */
export function buildChangedRecord({ id, value, previousRecord, lastClearedAt, nowMs }) {
  return {
    id,
    value,
    revision: Math.max(nowMs, (previousRecord?.revision ?? 0) + 1),
    syncedRevision: previousRecord?.syncedRevision ?? null,
    changedAt: nowMs,
    lastClearedAt,
  };
}

/** Runs for every stored record at launch, so it checks only the envelope. */
export function isRecord(candidate) {
  return (
    typeof candidate?.id === 'string' &&
    typeof candidate.revision === 'number' &&
    typeof candidate.value === 'object'
  );
}

export function isPending(record) {
  return record.revision !== record.syncedRevision;
}

/**
 * Whether the clear at server time `clearedAt` removes `record`. A pending change survives when it was made
 * after `cutoffMs`, the same instant on this device's clock.
 */
export function isRemovedByClear(record, { clearedAt, cutoffMs }) {
  return record.lastClearedAt !== clearedAt && (!isPending(record) || record.changedAt <= cutoffMs);
}
