// The history operations that take long enough to need a pending state.
import { useMutation } from '@tanstack/react-query';

import { getUserMessage } from '../../domain/errors.js';
import { useShowToast } from '../components/feedback/Toast.js';
import { useServices } from './useServices.js';

/** A failure shows in the store's `syncStatus`. */
export function useHistorySync() {
  const { history } = useServices();
  return useMutation({ mutationFn: () => history.syncHistory() });
}

export function useHistoryExport() {
  const { history } = useServices();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (formatName) => history.exportHistory(formatName),
    onError: (error) => showToast({ message: getUserMessage(error) }),
  });
}

export function useHistoryClear(clearData, successMessage) {
  const showToast = useShowToast();
  return useMutation({
    mutationFn: () => clearData(),
    onSuccess: () => showToast({ message: successMessage }),
    onError: (error) => showToast({ message: getUserMessage(error) }),
  });
}
