// Reads the current owner's history.
import { useStore } from 'zustand';

import { useServices } from './useServices.js';

// One Set serves every list on screen, because building it takes milliseconds for a large history.
const visitedIdsCache = new WeakMap();

function selectVisitedIds({ visits, manualVisits }) {
  if (visitedIdsCache.get(visits)?.manualVisits !== manualVisits) {
    const visitedIds = new Set(visits.concat(manualVisits).map(({ marker }) => marker.id));
    visitedIdsCache.set(visits, { manualVisits, visitedIds });
  }
  return visitedIdsCache.get(visits).visitedIds;
}

export function useHistory(selector) {
  return useStore(useServices().history.store, selector);
}

/** Whether an empty list may still fill, from the device or from the server. */
export function useIsHistoryLoading() {
  return useHistory(({ isLoading, syncStatus }) => isLoading || syncStatus === 'syncing');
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
