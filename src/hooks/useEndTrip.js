// Returns `endTrip()`, which ends the trip and opens it, or says that it recorded nothing.
import { useShowToast } from '../components/feedback/Toast.js';
import { useOpenTab } from './useOpenTab.js';
import { useServices } from './useServices.js';

/** `endTrip` resolves to whether a trip was kept. */
export function useEndTrip() {
  const { travel } = useServices();
  const openTab = useOpenTab();
  const showToast = useShowToast();

  return async function endTrip() {
    const session = await travel.endTrip();
    if (session) openTab('Trips', 'TripDetail', { sessionId: session.id });
    else showToast({ message: 'Travel Mode is off. You hadn’t moved yet, so no trip was saved.' });
    return session !== null;
  };
}
