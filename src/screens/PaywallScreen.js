// Offers Pro, and returns to the screen that opened it once the user has it.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { Paywall } from '../components/account/Paywall.js';
import { useShowToast } from '../components/feedback/Toast.js';
import { useIsPro } from '../hooks/useFeatureAccess.js';

export function PaywallScreen({ navigation, route }) {
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const showToast = useShowToast();

  useEffect(() => {
    if (!isPro || !isFocused) return;
    showToast({ message: 'Wayside Pro is active.' });
    navigation.goBack();
  }, [isPro, isFocused, navigation, showToast]);

  return <Paywall feature={route.params?.feature} isClosable />;
}
