// Sets the status of a reported marker.
import { useState } from 'react';

import { STATUS_LABELS } from '../../../domain/labels.js';
import { useModerationAction, useRefreshModeration } from '../../hooks/useModeration.js';
import { useServices } from '../../hooks/useServices.js';
import { Button } from '../common/Button.js';
import { Sheet } from '../common/Sheet.js';
import { useShowToast } from '../feedback/Toast.js';
import { StatusPicker } from './StatusPicker.js';

export function StatusSheet({ marker, isVisible, onClose }) {
  const { moderation } = useServices();
  const showToast = useShowToast();
  const refreshModeration = useRefreshModeration();
  const [chosenStatus, setChosenStatus] = useState(null);
  const status = chosenStatus ?? marker.status;

  function closeSheet() {
    setChosenStatus(null);
    onClose();
  }

  const update = useModerationAction(moderation.editMarker, async ({ changes }) => {
    await refreshModeration();
    showToast({ message: `Status set to ${STATUS_LABELS[changes.status]}.` });
    closeSheet();
  });

  return (
    <Sheet isVisible={isVisible} title="Set status" onClose={closeSheet}>
      <StatusPicker value={status} onChange={setChosenStatus} />
      <Button
        label="Save status"
        isLoading={update.isPending}
        isDisabled={status === marker.status}
        onPress={() => update.mutate({ markerId: marker.id, changes: { status } })}
      />
    </Sheet>
  );
}
