// What Here shows when it has no position: why, and how to get one.
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { useServices } from '../../hooks/useServices.js';
import { StateMessage } from '../feedback/StateMessage.js';

const EXPLANATION =
  'Wayside uses your location to show the closest markers, the nearest city and the native land you are on.';

export function LocationPrompt({ permission }) {
  const { position, linking } = useServices();
  const openTab = useOpenTab();
  const invitation = {
    icon: 'location-outline',
    title: 'See what happened',
    emphasis: 'right here.',
    message: EXPLANATION,
  };
  const allowAction = { label: 'Allow location', onPress: position.requestPermission };
  const contentByPermission = {
    undetermined: { ...invitation, caption: 'Start where you are', action: allowAction },
    denied: { ...invitation, caption: 'Location is off', action: allowAction },
    blocked: {
      ...invitation,
      caption: 'Location is off',
      message: `${EXPLANATION} Turn it on in your phone’s Settings.`,
      action: { label: 'Allow location in Settings', onPress: linking.openSettings },
    },
    granted: {
      icon: 'locate-outline',
      caption: 'No position',
      title: 'We can’t find',
      emphasis: 'you yet.',
      message: 'Check that your phone’s location is switched on, or move to where it can see the sky.',
      action: { label: 'Try again', onPress: position.refreshPosition },
    },
  };
  return (
    <StateMessage
      {...contentByPermission[permission]}
      secondaryAction={{ label: 'Browse the map instead', onPress: () => openTab('Map') }}
    />
  );
}
