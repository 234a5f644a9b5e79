// Production adapters that the dev menu can switch off or swap for a fake while the app runs.
import { createStore } from 'zustand/vanilla';

import { createFakeMediaStore } from '../fakes/mediaStore.js';
import { createFakePushChannel } from '../fakes/pushChannel.js';

export function createSwitchableNetwork({ network }, devStore) {
  const isOnline = () => network.isOnline() && !devStore.getState().isAirplaneMode;
  const onlineStore = createStore(isOnline);
  const updateOnlineStore = () => onlineStore.setState(isOnline(), true);
  network.subscribe(updateOnlineStore);
  devStore.subscribe(updateOnlineStore);
  return { isOnline, subscribe: (listener) => onlineStore.subscribe((value) => listener(value)) };
}

export function createSwitchableMediaStore({ mediaStore, files }, devStore) {
  const fakeMediaStore = createFakeMediaStore({ files });
  const getSelected = () => (devStore.getState().isMediaFake ? fakeMediaStore : mediaStore);
  return {
    upload: (...args) => getSelected().upload(...args),
    remove: (...args) => getSelected().remove(...args),
  };
}

/** Both channels stay registered, so a test push arrives whichever is selected. */
export function createSwitchablePushChannel({ pushChannel }, devStore) {
  const fakeChannel = createFakePushChannel();
  const getSelected = () => (devStore.getState().isPushFake ? fakeChannel : pushChannel);
  return {
    ...pushChannel,
    registerDevice(userId) {
      fakeChannel.registerDevice(userId);
      return pushChannel.registerDevice(userId);
    },
    onReceive(listener) {
      const unsubscribeFunctions = [pushChannel, fakeChannel].map((channel) => channel.onReceive(listener));
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    fetchMessages: () => getSelected().fetchMessages(),
    emitTestMessage: fakeChannel.emitTestMessage,
  };
}
