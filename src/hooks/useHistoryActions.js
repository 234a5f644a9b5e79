// The user's changes to saved markers and manual visits, each with its confirmation, Undo and error message.
import { useMemo } from 'react';

import { useShowError, useShowToast } from '../components/feedback/Toast.js';
import { useServices } from './useServices.js';

function createHistoryActions({ history, haptics }, { showToast, showError }) {
  const getOwnerId = () => history.store.getState().ownerId;
  const findEntry = (listName, markerId) =>
    history.store.getState()[listName].find(({ marker }) => marker.id === markerId);

  async function applyChange({ change, undo, message, playHaptic }) {
    try {
      await change();
    } catch (error) {
      return showError(error);
    }
    const ownerId = getOwnerId();
    // The toast can outlast a sign-out, and Undo must not write to the next owner.
    const undoChange = () => ownerId === getOwnerId() && undo().catch(showError);
    playHaptic();
    showToast({ message, action: undo && { label: 'Undo', onPress: undoChange } });
  }

  function saveMarker(marker) {
    return applyChange({
      change: () => history.saveMarker(marker),
      message: 'Saved. Find it under Profile.',
      playHaptic: haptics.playSuccess,
    });
  }

  function removeSavedMarker(marker) {
    const savedMarker = findEntry('savedMarkers', marker.id);
    return applyChange({
      change: () => history.removeSavedMarker(marker.id),
      undo: () => history.saveMarker(marker, savedMarker?.savedAt),
      message: 'Removed from Saved.',
      playHaptic: haptics.playSelection,
    });
  }

  function addManualVisit(marker) {
    return applyChange({
      change: () => history.addManualVisit({ marker }),
      undo: () => history.removeManualVisit(marker.id),
      message: 'Added to your Passport.',
      playHaptic: haptics.playSuccess,
    });
  }

  function removeManualVisit(manualVisit) {
    return applyChange({
      change: () => history.removeManualVisit(manualVisit.marker.id),
      undo: () => history.addManualVisit(manualVisit),
      message: manualVisit.note ? 'Find and note removed.' : 'Find removed.',
      playHaptic: haptics.playSelection,
    });
  }

  return { saveMarker, removeSavedMarker, addManualVisit, removeManualVisit };
}

export function useHistoryActions() {
  const services = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  return useMemo(
    () => createHistoryActions(services, { showToast, showError }),
    [services, showToast, showError],
  );
}
