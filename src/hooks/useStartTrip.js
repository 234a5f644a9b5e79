// Returns `startTrip({ routePlan? })`, which asks for the permissions, starts the trip and opens the driving view.
import { useNavigation } from '@react-navigation/native';

import { FEATURES } from '../../domain/access.js';
import { useShowToast } from '../components/feedback/Toast.js';
import { useServices } from './useServices.js';

export function useStartTrip() {
  const { travel, position, location, notifications, entitlement, linking } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();

  /** After the first answer to the system's prompt, a notice in the driving view offers it instead. */
  async function isDisclosureDue() {
    return (
      entitlement.canUse(FEATURES.backgroundTravel) &&
      (await location.getBackgroundPermission()) === 'undetermined'
    );
  }

  return async function startTrip({ routePlan } = {}) {
    if ((await position.requestPermission()) !== 'granted') {
      const action = { label: 'Settings', onPress: linking.openSettings };
      showToast({ message: 'Travel Mode needs your location to know what you pass.', action });
      return;
    }
    await notifications.requestPermission();
    await travel.startTrip({ routePlan });
    navigation.navigate('Driving');
    if (await isDisclosureDue()) navigation.navigate('BackgroundDisclosure');
  };
}
