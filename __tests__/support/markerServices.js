// The real manifest, region and marker services of one device, connected to a memory backend.
import { createStore } from 'zustand/vanilla';

import { canUseFeature } from '../../domain/access.js';
import { createManifestService } from '../../src/services/markers/manifestService.js';
import { createMarkerService } from '../../src/services/markers/markerService.js';
import { createRegionService } from '../../src/services/regions/regionService.js';
import { createMemoryAdapters } from './memoryAdapters.js';

/**
 * Returns the adapters and services in one object. Pass the same `adapters` again to simulate a restart, and
 * change the tier with `entitlement.store.setState({ isPro })`.
 */
export async function createMarkerServices(
  backend,
  { isPro = false, adapters = createMemoryAdapters() } = {},
) {
  const store = createStore(() => ({ isPro }));
  const canUse = (feature) => canUseFeature(feature, { user: { role: 'member' }, ...store.getState() });
  const services = {
    ...adapters,
    adapters,
    entitlement: { store, canUse },
    database: backend.createDatabase(() => store.getState().isPro),
    callFunction: backend.callFunction,
  };
  services.manifests = createManifestService(services);
  services.regions = createRegionService(services);
  services.markers = createMarkerService(services);
  await services.regions.load();
  return services;
}
