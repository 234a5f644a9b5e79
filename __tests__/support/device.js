// The state of the phone under test: its network, and whether the app is on screen.
import vm from 'node:vm';

import { mockControls as netInfo } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createFaultyFetch } from '../../dev/app/faultyFetch.js';

// jest-expo replaces the global fetch with one that sends nothing.
const nodeFetch = vm.runInThisContext('fetch');
const appStateListeners = new Set();
const requests = [];

const faultyFetch = createFaultyFetch({
  isOnline: netInfo.isConnected,
  baseFetch(resource, options) {
    requests.push(nodeFetch(resource, options));
    return requests.at(-1);
  },
});
globalThis.fetch = faultyFetch.fetch;

export const { setServerFault } = faultyFetch;

export function setAirplaneMode(isEnabled) {
  netInfo.setConnected(!isEnabled);
}

export function setForeground(isForeground) {
  AppState.currentState = isForeground ? 'active' : 'background';
  appStateListeners.forEach((listener) => listener(AppState.currentState));
}

export async function waitForSentRequests() {
  await Promise.allSettled(requests.splice(0));
}

export function resetDevice() {
  setServerFault(null);
  appStateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
}
