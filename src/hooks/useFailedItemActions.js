// The Edit, Retry and Discard actions of an upload that the server refused.
import { useConfirmation } from '../components/feedback/ConfirmDialog.js';
import { useServices } from './useServices.js';

/** Returns `[{ label, onPress }]`, which is empty unless `item` has failed. */
export function useFailedItemActions(item, onEdit) {
  const { uploads } = useServices();
  const requestConfirmation = useConfirmation();
  if (item?.state !== 'failed') return [];

  async function discardItem() {
    const isConfirmed = await requestConfirmation({
      title: `Discard this ${item.kind}?`,
      message: 'It was never sent, and it will be deleted from this phone.',
      confirmLabel: `Discard ${item.kind}`,
    });
    if (isConfirmed) await uploads.discardItem(item.id);
  }

  return [
    { label: 'Retry', onPress: () => uploads.retryItem(item.id) },
    { label: 'Edit', onPress: onEdit },
    { label: 'Discard', color: 'textMuted', onPress: discardItem },
  ];
}
