// Follows a queued submission or report until it is received or refused, and then leaves the form.
import { useNavigation } from '@react-navigation/native';

import { useUploadItems } from '../../hooks/useContributions.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { ConfirmationSheet } from '../feedback/ConfirmationSheet.js';

const KIND_CONTENT = {
  submission: {
    title: 'Submission',
    sentMessage: 'A moderator will read it, and Wayside will tell you what they decide.',
    listLabel: 'My submissions',
    listRoute: 'MySubmissions',
  },
  report: {
    title: 'Report',
    sentMessage: 'A moderator will look into it. Thank you for keeping the map right.',
    listLabel: 'My reports',
    listRoute: 'MyReports',
  },
};

function getStateContent(item, { sentMessage, listLabel }, isOnline) {
  if (item?.state === 'sent') {
    return {
      icon: 'checkmark',
      phrases: ['Received', 'With thanks'],
      emphasis: 'received',
      message: sentMessage,
    };
  }
  if (item?.state === 'failed') {
    const message = `${item.errorMessage} It’s kept in ${listLabel}.`;
    return { icon: 'alert', color: 'error', phrases: ['Kept on this phone'], emphasis: 'not sent', message };
  }
  return {
    icon: isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline',
    phrases: ['Safe on this phone'],
    emphasis: isOnline ? 'on its way' : 'queued',
    message: isOnline
      ? 'You don’t have to wait here. If the signal drops, Wayside tries again by itself.'
      : 'It’s saved on this phone, and Wayside sends it when you have a signal again.',
  };
}

/** `itemId` is undefined until the item is in the queue. */
export function UploadStatusSheet({ kind, itemId }) {
  const navigation = useNavigation();
  const item = useUploadItems().find(({ id }) => id === itemId);
  const content = KIND_CONTENT[kind];
  return (
    <ConfirmationSheet
      {...getStateContent(item, content, useIsOnline())}
      isVisible={Boolean(itemId)}
      title={content.title}
      secondaryAction={{ label: content.listLabel, onPress: () => navigation.replace(content.listRoute) }}
      onClose={navigation.goBack}
    />
  );
}
