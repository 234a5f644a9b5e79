// The real travel service with the real services under it. A benchmark also runs this file in Hermes.
import { createStore } from 'zustand/vanilla';

import { createHistoryService } from '../../src/services/history/historyService.js';
import { createPositionService } from '../../src/services/position/positionService.js';
import { createSettingsService } from '../../src/services/settings/settingsService.js';
import { createSpeechService } from '../../src/services/speech/speechService.js';
import { createTravelService } from '../../src/services/travel/travelService.js';

const SERVICE_FACTORIES = {
  settings: createSettingsService,
  history: createHistoryService,
  position: createPositionService,
  speech: createSpeechService,
  travel: createTravelService,
};

const doNothing = async () => {};
const grantPermission = async () => 'granted';

/** A phone with every permission. `notifications.deliveryTimes` maps each id to the time of its delivery. */
export function createTravelAdapters() {
  const deliveryTimes = new Map();
  const isPending = async (id) => deliveryTimes.get(id) > Date.now();
  return {
    keepAwake: { acquireLock: doNothing, releaseLock: doNothing },
    location: {
      getPermission: async () => ({ status: 'granted', isApproximate: false }),
      getBackgroundPermission: grantPermission,
      isServiceEnabled: async () => true,
      startBackgroundUpdates: doNothing,
      stopBackgroundUpdates: doNothing,
    },
    notifications: {
      deliveryTimes,
      getPermission: grantPermission,
      showNotification: async ({ id, delayMs }) => void deliveryTimes.set(id, Date.now() + delayMs),
      isPending,
      cancelPending: async (id) => (await isPending(id)) && deliveryTimes.delete(id),
    },
  };
}

/** Loads the services as a background launch does. Change the user with `account.store.setState({ user })`. */
export async function addTravelServices(markerServices, user = null) {
  const services = {
    ...markerServices,
    account: { store: createStore(() => ({ user })), onAccountDeleted: () => {} },
    cities: { getNearestCity: async ({ lat }) => ({ name: `City ${lat.toFixed(2)}` }) },
  };
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService(services);
    await services[name].load?.();
  }
  return services;
}
