// The Save tile of Marker detail.
import { FEATURES } from '../../../domain/access.js';
import { useCanUse, useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useIsSaved } from '../../hooks/useHistory.js';
import { useHistoryActions } from '../../hooks/useHistoryActions.js';
import { ActionTile } from '../common/ActionTile.js';

export function SaveAction({ marker }) {
  const canSave = useCanUse(FEATURES.savedMarkers);
  const isSaved = useIsSaved(marker.id);
  const runWithFeature = useFeatureGate();
  const { saveMarker, removeSavedMarker } = useHistoryActions();

  if (canSave && isSaved) {
    return (
      <ActionTile
        icon="bookmark"
        label="Saved"
        accessibilityLabel="Remove from Saved"
        onPress={() => removeSavedMarker(marker)}
      />
    );
  }
  return (
    <ActionTile
      icon="bookmark-outline"
      label="Save"
      isLocked={!canSave}
      onPress={() => runWithFeature(FEATURES.savedMarkers, () => saveMarker(marker))}
    />
  );
}
