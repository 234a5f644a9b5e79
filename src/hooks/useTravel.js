// Reads Travel Mode's state and the stored TravelSessions.
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { selectTravelNotice } from '../../domain/travel/trackingMode.js';
import { useHistory } from './useHistory.js';
import { useServices } from './useServices.js';

function useTravelState(selector) {
  return useStore(useServices().travel.store, selector);
}

/** Changes with every fix. */
export function useActiveSession() {
  return useTravelState(({ session }) => session);
}

export function useIsTraveling() {
  return useTravelState(({ session }) => session !== null);
}

export function useIsDrivingPlan(planId) {
  return useTravelState(({ session }) => session?.tracking.routePlanId === planId);
}

export function useTravelNotice() {
  return useTravelState(selectTravelNotice);
}

/** Returns the query of a stored session. Its data is null for a session that the owner does not have. */
export function useStoredSession(sessionId) {
  const { history } = useServices();
  const ownerId = useHistory((state) => state.ownerId);
  const summary = useHistory(({ sessions }) => sessions.find(({ id }) => id === sessionId));
  const revision = useTravelState((state) => state.revision);
  return useQuery({
    queryKey: ['travelSession', ownerId, sessionId, summary, revision],
    queryFn: () => history.readSession(sessionId),
    placeholderData: (previousSession) => (previousSession?.id === sessionId ? previousSession : undefined),
    gcTime: 0,
  });
}

/** Returns `{ session, isPending, error, refetch }`. The active session is live. */
export function useTravelSession(sessionId) {
  const activeSession = useTravelState(({ session }) => (session?.id === sessionId ? session : null));
  const { data, isPending, error, refetch } = useStoredSession(sessionId);
  return { session: activeSession ?? data, isPending, error, refetch };
}
