// Whether the phone has a network connection. A connection does not imply that the server answers.
import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

export function createNetwork() {
  // Without this, NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore(() => true);
  // `isConnected` is null until the first reading, which does not mean offline.
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false, true));

  return {
    isOnline: store.getState,
    /** Calls `listener(isOnline)` on each change. Returns the unsubscribe function. */
    subscribe: (listener) => store.subscribe((isOnline) => listener(isOnline)),
  };
}
