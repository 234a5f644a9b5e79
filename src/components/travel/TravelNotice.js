// The most urgent reason why the running trip might miss a marker or an alert, with its remedy.
import { useNavigation } from '@react-navigation/native';

import { FEATURES } from '../../../domain/access.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useServices } from '../../hooks/useServices.js';
import { useTravelNotice } from '../../hooks/useTravel.js';
import { Banner } from '../feedback/Banner.js';

const NOTICES = {
  locationUnavailable: {
    icon: 'location-outline',
    color: 'error',
    title: 'Location is off',
    message: 'Your trip is saved, and carries on when Wayside can use your location again.',
    remedy: 'settings',
  },
  approximateLocation: {
    icon: 'locate-outline',
    color: 'warning',
    title: 'Precise location is off',
    message:
      'An approximate location can’t tell which markers you pass. Turn on Precise Location for Wayside.',
    remedy: 'settings',
  },
  noCoverage: {
    icon: 'cloud-offline-outline',
    color: 'warning',
    title: 'No marker data for this stretch',
    message: 'Your route is still recorded. Markers you pass here are added when the signal returns.',
  },
  proLapsed: {
    icon: 'time-outline',
    title: 'Pro has ended',
    message: 'Your trip carries on, but only while Wayside is on screen.',
    remedy: 'pro',
    isDismissible: true,
  },
  paused: {
    icon: 'pause-circle-outline',
    title: 'Paused while you were away',
    message: 'Tracking is back on. With Pro it keeps going in other apps and with the screen off.',
    remedy: 'pro',
    isDismissible: true,
  },
  backgroundPermissionMissing: {
    icon: 'phone-portrait-outline',
    title: 'Tracking only while on screen',
    message: 'Wayside may use your location only while it is in use, so leaving the app pauses your trip.',
    remedy: 'disclosure',
    isDismissible: true,
  },
  notificationsDenied: {
    icon: 'notifications-off-outline',
    title: 'Alerts are off',
    message: 'Markers you pass are still recorded. Allow notifications to hear about each one.',
    remedy: 'settings',
    isDismissible: true,
  },
};

export function TravelNotice({ style }) {
  const { travel, linking } = useServices();
  const navigation = useNavigation();
  const runWithFeature = useFeatureGate();
  const noticeName = useTravelNotice();
  useAnnouncement(NOTICES[noticeName]?.title);
  if (!noticeName) return null;

  function openDisclosureIfNeeded() {
    if (travel.store.getState().conditions?.hasBackgroundPermission === false)
      navigation.navigate('BackgroundDisclosure');
  }

  const actions = {
    settings: { label: 'Open Settings', onPress: linking.openSettings },
    disclosure: { label: 'Allow in the background', onPress: openDisclosureIfNeeded },
    pro: {
      label: 'Get background tracking',
      onPress: () => runWithFeature(FEATURES.backgroundTravel, openDisclosureIfNeeded),
    },
  };
  const { remedy, isDismissible, ...content } = NOTICES[noticeName];
  const onDismiss = isDismissible ? () => travel.dismissNotice(noticeName) : undefined;
  return <Banner {...content} action={actions[remedy]} onDismiss={onDismiss} style={style} />;
}
