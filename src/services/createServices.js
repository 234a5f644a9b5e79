// Builds every service from the adapters that an entry point passes in.
import { createCityService } from './cities/cityService.js';
import { createSettingsService } from './settings/settingsService.js';
import { addCacheEviction } from './storage/cacheEviction.js';
import { createStorageMonitor } from './storage/storageMonitor.js';

// In dependency order: each factory receives the adapters and the services above it.
const SERVICE_FACTORIES = {
  settings: createSettingsService,
  cities: createCityService,
};

export function createServices(adapters) {
  const services = { ...adapters, ...addCacheEviction(adapters), storageMonitor: createStorageMonitor() };
  const serviceNames = Object.keys(SERVICE_FACTORIES);
  for (const name of serviceNames) services[name] = SERVICE_FACTORIES[name](services);
  let loadPromise;

  async function loadServices() {
    for (const name of serviceNames) await services[name].load?.();
  }

  return {
    ...services,
    /** Reads local state, once, with no network. A background task needs nothing more. */
    load() {
      loadPromise ??= loadServices();
      return loadPromise;
    },
    /** Begins the subscriptions and network work of the running UI. Returns the function that ends them. */
    start() {
      const stopFunctions = serviceNames.map((name) => services[name].start?.());
      return () => stopFunctions.forEach((stop) => stop?.());
    },
  };
}
