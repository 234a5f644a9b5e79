// The app's services for a dev entry point: the emulators, the fake store, and the dev menu's controls.
import { createStore } from 'zustand/vanilla';

import { version } from '../../package.json';
import { createBackendAdapters } from '../../src/adapters/createBackendAdapters.js';
import { createServices } from '../../src/services/createServices.js';
import { createFakeBilling } from '../fakes/billing.js';
import { createReplayLocation } from '../replay/replayLocation.js';
import { createFaultyFetch } from './faultyFetch.js';
import {
  createSwitchableMediaStore,
  createSwitchableNetwork,
  createSwitchablePushChannel,
} from './switchableAdapters.js';

/** @returns The services, plus `devStore` (the dev menu's state) and `setServerFault`. */
export function createDevServices({ firebase, deviceAdapters }) {
  const devStore = createStore(() => ({
    isMenuOpen: false,
    isAirplaneMode: false,
    isPushFake: false,
    isMediaFake: false,
  }));
  const network = createSwitchableNetwork(deviceAdapters, devStore);
  const { fetch, setServerFault } = createFaultyFetch({
    baseFetch: globalThis.fetch,
    isOnline: network.isOnline,
  });
  globalThis.fetch = fetch;

  const adapters = { ...deviceAdapters, network };
  Object.assign(adapters, createBackendAdapters(firebase, adapters));
  const services = createServices({
    ...adapters,
    billing: createFakeBilling(adapters),
    location: createReplayLocation(adapters.location, {
      onBackgroundFixes: (fixes) => services.travel.processBackgroundFixes(fixes),
    }),
    mediaStore: createSwitchableMediaStore(adapters, devStore),
    pushChannel: createSwitchablePushChannel(adapters, devStore),
    config: { version, supportEmail: 'support@example.com' },
  });
  return { ...services, devStore, setServerFault };
}
