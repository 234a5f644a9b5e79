// Asks before the user leaves a screen that holds unsaved input.
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmation } from '../components/feedback/ConfirmDialog.js';

export function useDiscardConfirmation(hasUnsavedInput, { title, message }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title,
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
