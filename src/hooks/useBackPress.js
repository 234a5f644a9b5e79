// Handles Android's back button in place of the navigator, while the screen is focused and `isEnabled`.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useBackPress(isEnabled, onBackPress) {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    onBackPress();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
