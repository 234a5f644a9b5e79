// Builds every service from the adapters that an entry point passes in.
import { createAccountService } from './account/accountService.js';
import { createCityService } from './cities/cityService.js';
import { createContributionService } from './contributions/contributionService.js';
import { createEntitlementService } from './entitlement/entitlementService.js';
import { createHistoryService } from './history/historyService.js';
import { createManifestService } from './markers/manifestService.js';
import { createMarkerService } from './markers/markerService.js';
import { createModerationService } from './moderation/moderationService.js';
import { createNativeLandService } from './nativeLands/nativeLandService.js';
import { createPositionService } from './position/positionService.js';
import { createPushService } from './push/pushService.js';
import { createRegionService } from './regions/regionService.js';
import { createRoutePlanService } from './routePlans/routePlanService.js';
import { createSettingsService } from './settings/settingsService.js';
import { createSpeechService } from './speech/speechService.js';
import { addCacheEviction } from './storage/cacheEviction.js';
import { createStorageMonitor } from './storage/storageMonitor.js';
import { createTravelService } from './travel/travelService.js';
import { createUploadService } from './uploads/uploadService.js';

// In dependency order: each factory receives the adapters and the services above it.
const SERVICE_FACTORIES = {
  settings: createSettingsService,
  account: createAccountService,
  entitlement: createEntitlementService,
  history: createHistoryService,
  manifests: createManifestService,
  regions: createRegionService,
  markers: createMarkerService,
  nativeLands: createNativeLandService,
  position: createPositionService,
  cities: createCityService,
  speech: createSpeechService,
  travel: createTravelService,
  routePlans: createRoutePlanService,
  uploads: createUploadService,
  contributions: createContributionService,
  moderation: createModerationService,
  push: createPushService,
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
