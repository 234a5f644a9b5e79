// Reads the current owner's history.
import { useStore } from 'zustand';

import { getVisitedMarkers } from '../../domain/history/regionProgress.js';
import { useServices } from './useServices.js';

/**
 * Returns a selector that runs `derive(visitedMarkers)` once per change for all components, because that takes
 * milliseconds for a large history.
 */
export function createVisitedMarkersSelector(derive) {
  const cache = new WeakMap();
  return ({ visits, manualVisits }) => {
    if (cache.get(visits)?.manualVisits !== manualVisits) {
      cache.set(visits, { manualVisits, result: derive(getVisitedMarkers({ visits, manualVisits })) });
    }
    return cache.get(visits).result;
  };
}

const selectVisitedIds = createVisitedMarkersSelector((markers) => new Set(markers.map(({ id }) => id)));

export function useHistory(selector) {
  return useStore(useServices().history.store, selector);
}

/** Whether an empty list may still fill, from the device or from the server. */
export function useIsHistoryLoading() {
  return useHistory(
    ({ isLoading, syncStatus, hasSynced }) => isLoading || (syncStatus === 'syncing' && !hasSynced),
  );
}

export function useVisitedIds() {
  return useHistory(selectVisitedIds);
}

/** The time of the first pass or manual visit, or null. */
export function useVisitedAt(markerId) {
  const { history } = useServices();
  return useHistory(() => history.getVisitedAt(markerId));
}

export function useManualVisit(markerId) {
  return useHistory(({ manualVisits }) => manualVisits.find(({ marker }) => marker.id === markerId));
}

export function useSessions() {
  return useHistory(({ sessions }) => sessions);
}

export function useSavedMarkers() {
  return useHistory(({ savedMarkers }) => savedMarkers);
}

export function useIsSaved(markerId) {
  return useHistory(({ savedMarkers }) => savedMarkers.some(({ marker }) => marker.id === markerId));
}

export function useRoutePlans() {
  return useHistory(({ routePlans }) => routePlans);
}
