// The history operations that take long enough to need a pending state.
import { useMutation } from '@tanstack/react-query';

import { useShowError, useShowToast } from '../components/feedback/Toast.js';
import { useServices } from './useServices.js';

/** A failure shows in the store's `syncStatus`. */
export function useHistorySync() {
  const { history } = useServices();
  return useMutation({ mutationFn: () => history.syncHistory() });
}

export function useHistoryExport() {
  const { history } = useServices();
  const showError = useShowError();
  return useMutation({
    mutationFn: (formatName) => history.exportHistory(formatName),
    onError: showError,
  });
}

export function useHistoryClear(clearData, successMessage) {
  const showToast = useShowToast();
  const showError = useShowError();
  return useMutation({
    mutationFn: () => clearData(),
    onSuccess: () => showToast({ message: successMessage }),
    onError: showError,
  });
}
