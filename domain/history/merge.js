// Resolves two versions of one record: the visitor's with the account's, or the device's with the server's.
import { combineManualVisits } from './manualVisit.js';
import { isPending } from './records.js';

/** Returns the value that the account holds after it takes `visitorValue`. */
export function mergeVisitorValue(collectionName, accountRecord, visitorValue) {
  if (!accountRecord) return visitorValue;
  const accountValue = accountRecord.value;
  if (collectionName === 'visits') {
    return visitorValue.passedAt < accountValue.passedAt ? visitorValue : accountValue;
  }
  if (collectionName === 'manualVisits') {
    return accountValue ? combineManualVisits(accountValue, visitorValue) : visitorValue;
  }
  // Other ids are unique, so the account has this one from an interrupted merge.
  return accountValue;
}

/** Keeps `value` pending, with a revision that the server accepts after `remote`. */
function rebaseRecord(local, remote, value) {
  const revision = Math.max(local.revision, remote.revision + 1);
  return { ...local, value, revision, syncedRevision: remote.revision };
}

function isLocalPreferred(collectionName, local, remote) {
  if (collectionName === 'visits') return local.value.passedAt < remote.value.passedAt;
  // The deletion of a TravelSession is final.
  if (collectionName === 'sessions' && !(local.value && remote.value)) return remote.value !== null;
  return local.revision > remote.revision;
}

function areIndependentManualVisits(local, remote) {
  return (
    Boolean(local.value && remote.value) &&
    local.value.visitedAt !== remote.value.visitedAt &&
    local.syncedRevision !== remote.revision
  );
}

/** Returns the record that the device holds after it reads `remote` from the server. */
export function mergeRemoteRecord(collectionName, local, remote) {
  if (!local || !isPending(local)) return remote;
  if (collectionName === 'manualVisits' && areIndependentManualVisits(local, remote)) {
    return rebaseRecord(local, remote, combineManualVisits(local.value, remote.value));
  }
  return isLocalPreferred(collectionName, local, remote) ? rebaseRecord(local, remote, local.value) : remote;
}
