// The user's reads and writes. Each takes the owner's repository first.
import { isSessionActive, toRoutePlanSummary, toSessionSummary } from '../../../domain/history/summaries.js';
import { toMarkerSummary } from '../../../domain/marker.js';

function getValue(repository, collectionName, id) {
  return repository.collections[collectionName].getRecord(id)?.value;
}

/** Leaves a tombstone, which carries the deletion to other devices. */
export async function deleteValue(repository, collectionName, id) {
  if (!getValue(repository, collectionName, id)) return;
  // The detail goes first, because on a full disk that makes room for the tombstone.
  await repository.details[collectionName]?.removeDetail(id);
  await repository.changeValues(collectionName, [{ id, value: null }]);
}

export function addVisits(repository, visits) {
  const changes = new Map();
  for (const { marker, sessionId, passedAt, notified } of visits) {
    if (changes.has(marker.id) || getValue(repository, 'visits', marker.id)) continue;
    // iOS reports fractions of a millisecond, which a server timestamp does not return.
    const value = { marker: toMarkerSummary(marker), sessionId, passedAt: Math.floor(passedAt), notified };
    changes.set(marker.id, { id: marker.id, value });
  }
  return repository.changeValues('visits', [...changes.values()]);
}

function isSummaryOutdated(storedSummary, summary) {
  // The distance of an active session changes with each fix, and lists do not show it.
  const isIgnored = (field) => field === 'distanceM' && isSessionActive(summary);
  return Object.keys(summary).some((field) => !isIgnored(field) && summary[field] !== storedSummary?.[field]);
}

/** Ignores a session that was deleted or cleared. */
export async function saveSession(repository, session) {
  const storedSummary = getValue(repository, 'sessions', session.id);
  if (storedSummary === null) return;
  const summary = toSessionSummary(session);
  const changes = isSummaryOutdated(storedSummary, summary) ? [{ id: session.id, value: summary }] : [];
  try {
    await repository.details.sessions.putDetail(session);
  } finally {
    // On a full disk the session is still listed, from memory.
    await repository.changeValues('sessions', changes);
  }
}

function rebuildSession(repository, { markerCount, newMarkerCount, ...fields }) {
  const passedMarkers = repository.collections.visits
    .getValues()
    .filter(({ sessionId }) => sessionId === fields.id)
    .map(({ marker, passedAt }) => ({ marker, passedAt, isNew: true }))
    .sort((first, second) => first.passedAt - second.passedAt);
  return { ...fields, passedMarkers, unplayedMarkerIds: [], routeSegments: [] };
}

/** A session whose file is damaged is rebuilt from its summary and visits, without its route. */
export async function readSession(repository, id) {
  const summary = getValue(repository, 'sessions', id);
  if (!summary) return null;
  return (await repository.details.sessions.readDetail(id)) ?? rebuildSession(repository, summary);
}

/** Undo passes the original `savedAt`, which restores the marker's position in the list. */
export function saveMarker(repository, marker, savedAt = Date.now()) {
  const value = { marker: toMarkerSummary(marker), savedAt };
  return repository.changeValues('savedMarkers', [{ id: marker.id, value }]);
}

/** Replaces an existing ManualVisit, which is how its note changes. */
export function addManualVisit(repository, { marker, visitedAt = Date.now(), note = '' }) {
  const value = { marker: toMarkerSummary(marker), visitedAt, note };
  return repository.changeValues('manualVisits', [{ id: marker.id, value }]);
}

export async function saveRoutePlan(repository, plan) {
  await repository.details.routePlans.writeDetail(plan);
  await repository.changeValues('routePlans', [{ id: plan.id, value: toRoutePlanSummary(plan) }]);
}

export async function readRoutePlan(repository, id) {
  if (!getValue(repository, 'routePlans', id)) return null;
  return (await repository.details.routePlans.readDetail(id)) ?? null;
}
