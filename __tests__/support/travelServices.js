// The real travel service with the real services under it, on a memory backend. The benchmarks use it too.
import { createStore } from 'zustand/vanilla';

import { createHistoryService } from '../../src/services/history/historyService.js';
import { createPositionService } from '../../src/services/position/positionService.js';
import { createSettingsService } from '../../src/services/settings/settingsService.js';
import { createSpeechService } from '../../src/services/speech/speechService.js';
import { createTravelService } from '../../src/services/travel/travelService.js';
import { createMarkerServices } from './markerServices.js';

const SERVICE_FACTORIES = {
  settings: createSettingsService,
  history: createHistoryService,
  position: createPositionService,
  speech: createSpeechService,
  travel: createTravelService,
};

/**
 * Loads the services as a background launch does. Pass the same `adapters` again to simulate a restart, and
 * change the user with `account.store.setState({ user })`.
 */
export async function createTravelServices(backend, { adapters, isPro = false, user = null }) {
  const services = {
    ...(await createMarkerServices(backend, { adapters, isPro })),
    account: { store: createStore(() => ({ user })), onAccountDeleted: () => {} },
    cities: { getNearestCity: async ({ lat }) => ({ name: `City ${lat.toFixed(2)}` }) },
  };
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService(services);
    await services[name].load?.();
  }
  return services;
}
