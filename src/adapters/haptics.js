// Haptic feedback. A phone without a vibration motor rejects these calls, which is not an error.
import * as Haptics from 'expo-haptics';

const ignoreError = () => {};

export function createHaptics() {
  return {
    playSelection: () => Haptics.selectionAsync().catch(ignoreError),
    playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
  };
}
