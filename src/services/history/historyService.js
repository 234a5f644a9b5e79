// The current owner's trips, visits, saved markers, manual visits and route plans. A write resolves once it is
// on the device. A write that fails rejects, stays in memory and is retried.
import { isSessionActive } from '../../../domain/history/summaries.js';
import { createHistoryExporter } from './historyExporter.js';
import * as operations from './historyOperations.js';
import { createHistoryOwners } from './historyOwners.js';
import { createHistorySync } from './sync/historySync.js';
import { createSyncScheduler } from './sync/syncScheduler.js';

export function createHistoryService(dependencies) {
  const { appState, storageMonitor } = dependencies;
  const owners = createHistoryOwners(dependencies);
  const sync = createHistorySync({ ...dependencies, owners });
  const scheduler = createSyncScheduler({ ...dependencies, owners, sync });
  const exporter = createHistoryExporter({ ...dependencies, owners });

  async function load() {
    await owners.load();
    await exporter.load();
  }

  function runOperation(operation, ...parameters) {
    return owners.runWithRepository((repository) => operation(repository, ...parameters));
  }

  function runSyncedOperation(operation, ...parameters) {
    return runOperation(operation, ...parameters).finally(scheduler.scheduleUpload);
  }

  /** The time of the first pass or manual visit, or null. */
  function getVisitedAt(markerId) {
    const { visits, manualVisits } = owners.getVisibleRepository().collections;
    const passedAt = visits.getRecord(markerId)?.value?.passedAt ?? Infinity;
    const visitedAt = Math.min(passedAt, manualVisits.getRecord(markerId)?.value?.visitedAt ?? Infinity);
    return visitedAt === Infinity ? null : visitedAt;
  }

  /** Schedules no upload: the visits of a trip are uploaded together when it ends. */
  function addVisits(visits) {
    return owners.runWithSessionRepository(visits[0]?.sessionId, (repository) =>
      operations.addVisits(repository, visits),
    );
  }

  function saveSession(session) {
    if (!isSessionActive(session)) scheduler.scheduleUpload();
    return owners.runWithSessionRepository(session.id, (repository) =>
      operations.saveSession(repository, session),
    );
  }

  function retryFailedWrites() {
    return owners
      .runWithRepository((repository) => repository.flushWrites())
      .catch(storageMonitor.reportWriteError);
  }

  function start() {
    const stopScheduler = scheduler.start();
    // The user frees storage in another app.
    const unsubscribe = appState.subscribe(retryFailedWrites);
    return () => {
      stopScheduler();
      unsubscribe();
    };
  }

  return {
    store: owners.store,
    load,
    start,
    getVisitedAt,
    hasVisited: (markerId) => getVisitedAt(markerId) !== null,
    addVisits,
    saveSession,
    readSession: (id) => runOperation(operations.readSession, id),
    deleteSession: (id) => runSyncedOperation(operations.deleteValue, 'sessions', id),
    saveMarker: (marker, savedAt) => runSyncedOperation(operations.saveMarker, marker, savedAt),
    removeSavedMarker: (markerId) => runSyncedOperation(operations.deleteValue, 'savedMarkers', markerId),
    addManualVisit: (manualVisit) => runSyncedOperation(operations.addManualVisit, manualVisit),
    removeManualVisit: (markerId) => runSyncedOperation(operations.deleteValue, 'manualVisits', markerId),
    saveRoutePlan: (plan) => runOperation(operations.saveRoutePlan, plan),
    readRoutePlan: (id) => runOperation(operations.readRoutePlan, id),
    deleteRoutePlan: (id) => runOperation(operations.deleteValue, 'routePlans', id),
    exportHistory: exporter.exportHistory,
    syncHistory: sync.syncAll,
    clearTripHistory: () => sync.clearScope('history'),
    clearSavedMarkers: () => sync.clearScope('saved'),
  };
}
