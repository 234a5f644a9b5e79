// Whether the app is on screen. iOS's `inactive` (a system prompt, Control Center) counts as foreground.
import { AppState } from 'react-native';

export function createAppState() {
  const isForeground = () => AppState.currentState !== 'background';

  /** Calls `listener(isForeground)` on each change. Returns the unsubscribe function. */
  function subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if ((state !== 'background') === wasForeground) return;
      wasForeground = !wasForeground;
      listener(wasForeground);
    });
    return () => subscription.remove();
  }

  return { isForeground, subscribe };
}
