// What a region's buttons do, with their confirmation and feedback.
import { formatMegabytes } from '../../../domain/format.js';
import { useServices } from '../../hooks/useServices.js';
import { useConfirmation } from '../feedback/ConfirmDialog.js';
import { useShowError, useShowToast } from '../feedback/Toast.js';

export function useRegionActions() {
  const { regions, haptics } = useServices();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  const showError = useShowError();

  async function onDownload({ name, status }) {
    haptics.playSelection();
    // The row moves to the top of the list, which may be out of view.
    if (status === 'available') showToast({ message: `Downloading ${name}…` });
    await regions.downloadRegion(name);
  }

  async function onDelete({ name, byteCount }) {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: `This frees ${formatMegabytes(byteCount)}. Its markers will need a signal until you download it again.`,
      confirmLabel: 'Delete download',
    });
    if (isConfirmed) await regions.deleteRegion(name).catch(showError);
  }

  return { onDownload, onDelete, onCancel: ({ name }) => regions.cancelDownload(name).catch(showError) };
}
