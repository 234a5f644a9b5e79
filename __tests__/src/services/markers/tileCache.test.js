import { getBoundsAround } from '../../../../domain/geo.js';
import {
  OUTDATED_ANSWER_DELAY_MS,
  PARTIAL_ANSWER_DELAY_MS,
  RETRY_INTERVAL_MS,
} from '../../../../src/services/markers/responseTimes.js';
import { buildMarker } from '../../../support/markerFactories.js';
import { createMarkerServices } from '../../../support/markerServices.js';
import { createMemoryBackend } from '../../../support/memoryBackend.js';
import { AUSTIN, buildMarkerGrid, listIds, TULSA } from '../../../support/tileFactories.js';

const NEAR_AUSTIN = { lat: AUSTIN.lat - 0.001, lng: AUSTIN.lng };
const getNearest = ({ markers }, options) =>
  markers.getNearestMarkers({ origin: NEAR_AUSTIN, count: 1, ...options });
const restartDevice = ({ backend, services }) =>
  createMarkerServices(backend, { adapters: services.adapters });

/** A device that has read the tile around Austin. */
async function createWarmDevice(collection, options) {
  const backend = await createMemoryBackend(collection);
  const services = await createMarkerServices(backend, options);
  await getNearest(services);
  backend.resetUsage();
  return { backend, services, collection };
}

/** A warm device whose manifest knows of a marker that its tile lacks. */
async function createOutdatedDevice(markerCount) {
  const device = await createWarmDevice(buildMarkerGrid(markerCount));
  const addedMarker = buildMarker(NEAR_AUSTIN);
  await device.backend.writeMarkers([addedMarker]);
  await device.services.markers.refreshManifest();
  return { ...device, addedMarker };
}

const buildTwoTiles = () => [...buildMarkerGrid(200), ...buildMarkerGrid(200, TULSA)];

// No timer fires unless a test advances it, so a request that waits for one never resolves.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('cached tiles answer at once after a restart while the server is silent', async () => {
  const device = await createWarmDevice(buildMarkerGrid(10));
  device.backend.setFault('silent');
  const services = await restartDevice(device);
  services.manifests.start();

  expect(listIds((await getNearest(services)).markers)).toEqual([device.collection[0].id]);
});

test('checking an unchanged collection reads only the versions', async () => {
  const { backend, services } = await createWarmDevice(buildMarkerGrid(10));

  await services.markers.refreshManifest();
  await getNearest(services);

  expect(backend.usage.paths).toEqual(['manifests/versions']);
});

test('returning to the foreground picks up a change', async () => {
  const { backend, services } = await createWarmDevice(buildMarkerGrid(10));
  services.manifests.start();
  services.appState.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  const addedMarker = buildMarker(NEAR_AUSTIN);
  await backend.writeMarkers([addedMarker]);

  services.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listIds((await getNearest(services)).markers)).toEqual([addedMarker.id]);
});

test('answers stop being offline when the server recovers with no change of network', async () => {
  const { backend, services } = await createWarmDevice(buildMarkerGrid(10));
  backend.setFault('unreachable');
  services.manifests.start();
  await jest.advanceTimersByTimeAsync(0);
  expect((await getNearest(services)).isOffline).toBe(true);

  backend.setFault(null);
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect((await getNearest(services)).isOffline).toBe(false);
});

test('concurrent queries share each read', async () => {
  const backend = await createMemoryBackend(buildMarkerGrid(10));
  const services = await createMarkerServices(backend);

  await Promise.all([
    getNearest(services),
    getNearest(services),
    services.markers.prefetchTiles({ origin: AUSTIN, radiusM: 5000 }),
  ]);

  expect(backend.usage.paths).toEqual(['manifests/active', 'tiles/a']);
});

test('a tile that was split after the manifest was read is replaced by its parts', async () => {
  const backend = await createMemoryBackend(buildMarkerGrid(300));
  const services = await createMarkerServices(backend);
  await services.markers.refreshManifest();
  const addedMarker = buildMarker(NEAR_AUSTIN);
  await backend.writeMarkers([addedMarker]);

  expect(await getNearest(services)).toMatchObject({ markers: [{ id: addedMarker.id }], isOffline: false });
});

test.each([
  ['an outdated tile', 10],
  ['a tile that has since been split', 300],
])('%s answers when the server is unreachable', async (_description, markerCount) => {
  const { backend, services, collection } = await createOutdatedDevice(markerCount);
  backend.setFault('unreachable');

  expect(await getNearest(services)).toMatchObject({ markers: [{ id: collection[0].id }], isOffline: true });
});

test('an outdated tile answers when the server is slow', async () => {
  const { backend, services, collection } = await createOutdatedDevice(10);
  backend.setFault('silent');

  const request = getNearest(services);
  await jest.advanceTimersByTimeAsync(OUTDATED_ANSWER_DELAY_MS);

  expect(listIds((await request).markers)).toEqual([collection[0].id]);
});

test('a tile that arrives after the device answered changes the revision', async () => {
  const { backend, services } = await createOutdatedDevice(10);
  backend.setFault('silent');
  await Promise.all([getNearest(services), jest.advanceTimersByTimeAsync(OUTDATED_ANSWER_DELAY_MS)]);
  const { revision } = services.markers.store.getState();

  backend.setFault(null);
  await jest.advanceTimersByTimeAsync(0);

  expect(services.markers.store.getState().revision).toBe(revision + 1);
});

test('a partly cached answer is shown as offline when the server is slow', async () => {
  const { backend, services } = await createWarmDevice(buildTwoTiles());
  backend.setFault('silent');

  const request = getNearest(services, { count: 250 });
  await jest.advanceTimersByTimeAsync(OUTDATED_ANSWER_DELAY_MS + PARTIAL_ANSWER_DELAY_MS);

  expect(await request).toMatchObject({ markers: { length: 200 }, isOffline: true });
});

test('the nearest markers reject when nothing is cached and the server is unreachable', async () => {
  const backend = await createMemoryBackend(buildMarkerGrid(10));
  backend.setFault('unreachable');

  await expect(getNearest(await createMarkerServices(backend))).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a street whose tile is not cached rejects in airplane mode', async () => {
  const { services } = await createWarmDevice(buildTwoTiles());
  services.network.setOnline(false);

  const request = services.markers.getViewportPins({ bounds: getBoundsAround(TULSA, 500) });

  await expect(request).rejects.toMatchObject({ code: 'unavailable' });
});

test('a cache-only query reports an uncached area as incomplete without a read', async () => {
  const { backend, services } = await createWarmDevice(buildTwoTiles());

  const result = await services.markers.getMarkersWithin({ origin: TULSA, radiusM: 500, isCacheOnly: true });

  expect(result).toEqual({ markers: [], isComplete: false });
  expect(backend.usage.readCount).toBe(0);
});

test('prefetched tiles serve a cache-only query after a restart', async () => {
  const device = await createWarmDevice(buildTwoTiles());
  await device.services.markers.prefetchTiles({ origin: TULSA, radiusM: 50_000 });
  const { markers } = await restartDevice(device);

  const result = await markers.getMarkersWithin({ origin: TULSA, radiusM: 500, isCacheOnly: true });

  expect(result).toMatchObject({ markers: [TULSA], isComplete: true });
});

test.each([
  ['tile', 'cacheFiles', 'tiles/a'],
  ['manifest', 'files', 'manifests/active.json'],
])('a truncated %s file is downloaded again', async (_description, adapterName, path) => {
  const device = await createWarmDevice(buildMarkerGrid(10));
  const { contents } = device.services[adapterName];
  contents.set(path, contents.get(path).slice(0, 40));

  expect(listIds((await getNearest(await restartDevice(device))).markers)).toEqual([device.collection[0].id]);
});

test('a full disk does not fail a query', async () => {
  const services = await createMarkerServices(await createMemoryBackend(buildMarkerGrid(10)));
  for (const files of [services.files, services.cacheFiles])
    jest.spyOn(files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  expect(await getNearest(services)).toMatchObject({ markers: [AUSTIN], isOffline: false });
});

test('cached tiles of non-active markers are not shown after a lapse', async () => {
  const { services } = await createWarmDevice([buildMarker({ status: 'hidden' })], { isPro: true });
  const filter = { categories: [], includeInactive: true };
  expect((await getNearest(services, { filter })).markers).toHaveLength(1);

  services.entitlement.store.setState({ isPro: false });

  expect((await getNearest(services, { filter })).markers).toEqual([]);
});
