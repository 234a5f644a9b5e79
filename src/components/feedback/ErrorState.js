// A failed load, with Retry.
import { getUserMessage, isUnavailableError } from '../../../domain/errors.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { StateMessage } from './StateMessage.js';

export function ErrorState({ error, message = getUserMessage(error), onRetry, secondaryAction, isCompact }) {
  useAnnouncement(message);
  const content = isUnavailableError(error)
    ? { icon: 'cloud-offline-outline', caption: 'No connection', title: 'Out of', emphasis: 'signal.' }
    : { icon: 'alert-circle-outline', caption: 'Error', title: 'That didn’t', emphasis: 'load.' };
  return (
    <StateMessage
      {...content}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
      secondaryAction={secondaryAction}
      isCompact={isCompact}
    />
  );
}
