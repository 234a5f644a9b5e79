// On Manage data: the rows that clear trip history and saved markers, each after a confirmation.
import { FEATURES } from '../../../domain/access.js';
import { formatCount } from '../../../domain/format.js';
import { useCanUse, useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useSavedMarkers, useSessions, useVisitedIds } from '../../hooks/useHistory.js';
import { useHistoryClear } from '../../hooks/useHistoryMutations.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { Badge } from '../common/Badge.js';
import { ListRow } from '../common/ListRow.js';
import { useConfirmation } from '../feedback/ConfirmDialog.js';

function ClearRow({ title, subtitle, warning, successMessage, clearData }) {
  const canClear = useCanUse(FEATURES.manageData);
  const isOnline = useIsOnline();
  const runWithFeature = useFeatureGate();
  const requestConfirmation = useConfirmation();
  const clear = useHistoryClear(clearData, successMessage);
  const idleSubtitle = isOnline ? subtitle : 'Needs a connection';

  async function confirmClear() {
    const message = `${warning} This can’t be undone.`;
    if (await requestConfirmation({ title: `${title}?`, message, confirmLabel: 'Clear' })) clear.mutate();
  }

  return (
    <ListRow
      icon="trash-outline"
      title={title}
      subtitle={clear.isPending ? 'Clearing…' : idleSubtitle}
      trailing={!canClear && <Badge label="Pro" />}
      isDisabled={!isOnline || clear.isPending}
      onPress={() => runWithFeature(FEATURES.manageData, confirmClear)}
    />
  );
}

export function ClearRows() {
  const { history } = useServices();
  const tripsText = formatCount(useSessions().length, 'trip');
  const visitsText = formatCount(useVisitedIds().size, 'visited marker');
  const savedText = formatCount(useSavedMarkers().length, 'saved marker');
  return (
    <>
      <ClearRow
        title="Clear trip history"
        subtitle={`${tripsText} and ${visitsText}`}
        warning={`This removes ${tripsText} and ${visitsText}, with your finds, notes and Passport stamps, from all your devices.`}
        successMessage="Trip history cleared."
        clearData={history.clearTripHistory}
      />
      <ClearRow
        title="Clear saved markers"
        subtitle={savedText}
        warning={`This removes ${savedText} from all your devices.`}
        successMessage="Saved markers cleared."
        clearData={history.clearSavedMarkers}
      />
    </>
  );
}
