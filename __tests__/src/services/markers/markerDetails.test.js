import { MAX_PREFETCHED_MARKER_COUNT } from '../../../../src/services/markers/markerCaches.js';
import { OUTDATED_ANSWER_DELAY_MS } from '../../../../src/services/markers/responseTimes.js';
import { buildMarker } from '../../../support/markerFactories.js';
import { createMarkerServices } from '../../../support/markerServices.js';
import { createMemoryBackend } from '../../../support/memoryBackend.js';
import { buildMarkerGrid } from '../../../support/tileFactories.js';

const marker = buildMarker();

/** A device on which the user has opened each of `viewedMarkers`, in order. */
async function createDevice({ collection = [marker], viewedMarkers = collection, isPro } = {}) {
  const backend = await createMemoryBackend(collection);
  const services = await createMarkerServices(backend, { isPro });
  for (const { id } of viewedMarkers) await services.markers.getMarker(id);
  return { backend, ...services };
}

async function restartWithoutServer({ backend, adapters }) {
  backend.setFault('unreachable');
  return (await createMarkerServices(backend, { adapters })).markers;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the last 500 viewed markers open offline, and an earlier one does not', async () => {
  const collection = buildMarkerGrid(501);
  const markers = await restartWithoutServer(await createDevice({ collection }));

  const results = await Promise.allSettled(collection.map(({ id }) => markers.getMarker(id)));

  expect(results.map(({ status }) => status)).toEqual(['rejected', ...Array(500).fill('fulfilled')]);
});

test.each(['a', '語'])(
  '500 texts of 5,000 "%s" take at most half of 6 MB of key-value storage',
  async (character) => {
    const { storage } = await createDevice({
      collection: buildMarkerGrid(500, { text: character.repeat(5000) }),
    });

    expect(Buffer.byteLength([...storage.values].flat().join(''))).toBeLessThan(3_000_000);
  },
);

test('a marker too large for key-value storage opens offline', async () => {
  const largeMarker = buildMarker({ text: '語'.repeat(5000) });
  const markers = await restartWithoutServer(await createDevice({ collection: [largeMarker] }));

  expect(await markers.getMarker(largeMarker.id)).toMatchObject({
    marker: { text: largeMarker.text },
    isOffline: true,
  });
});

test('a prefetched text opens offline', async () => {
  const device = await createDevice({ viewedMarkers: [] });
  await device.markers.prefetchTexts([marker]);
  const markers = await restartWithoutServer(device);

  expect((await markers.getMarker(marker.id)).marker.text).toBe(marker.text);
});

test('prefetching does not evict a viewed marker', async () => {
  const prefetchedMarkers = buildMarkerGrid(MAX_PREFETCHED_MARKER_COUNT + 1);
  const device = await createDevice({ collection: [marker, ...prefetchedMarkers], viewedMarkers: [marker] });
  await device.markers.prefetchTexts(prefetchedMarkers);
  const markers = await restartWithoutServer(device);

  expect((await markers.getMarker(marker.id)).marker.text).toBe(marker.text);
});

test('prefetching a text twice reads it once', async () => {
  const { backend, markers } = await createDevice({ viewedMarkers: [] });

  await markers.prefetchTexts([marker]);
  await markers.prefetchTexts([marker]);

  expect(backend.usage.readCount).toBe(1);
});

test('prefetching reports an unreachable server as incomplete', async () => {
  const markers = await restartWithoutServer(await createDevice({ viewedMarkers: [] }));

  expect(await markers.prefetchTexts([marker])).toEqual({ isComplete: false });
});

test('an edit replaces the cached text', async () => {
  const { backend, markers } = await createDevice();
  await backend.writeMarkers([{ ...marker, text: 'A corrected inscription.' }]);

  expect((await markers.getMarker(marker.id)).marker.text).toBe('A corrected inscription.');
});

test('a cached marker opens while the server is silent', async () => {
  const { backend, markers } = await createDevice();
  backend.setFault('silent');

  const request = markers.getMarker(marker.id);
  await jest.advanceTimersByTimeAsync(OUTDATED_ANSWER_DELAY_MS);

  expect((await request).marker.text).toBe(marker.text);
});

test('a late edit changes the revision once, however often the marker is opened', async () => {
  const { backend, markers } = await createDevice();
  await backend.writeMarkers([{ ...marker, text: 'A corrected inscription.' }]);

  for (let openCount = 0; openCount < 3; openCount += 1) {
    backend.setFault('silent');
    await markers.getMarker(marker.id, { isCachePreferred: true });
    backend.setFault(null);
    await jest.advanceTimersByTimeAsync(0);
  }

  expect(markers.store.getState().revision).toBe(1);
});

test('isServerRequired does not fall back to a cached copy', async () => {
  const markers = await restartWithoutServer(await createDevice());

  await expect(markers.getMarker(marker.id, { isServerRequired: true })).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a cached marker that was hidden since is not found by a free user', async () => {
  const { backend, markers } = await createDevice();
  await backend.writeMarkers([{ ...marker, status: 'hidden' }]);

  await expect(markers.getMarker(marker.id)).rejects.toMatchObject({ code: 'not-found' });
});

test('a marker that the server refused no longer opens offline', async () => {
  const device = await createDevice();
  await device.backend.writeMarkers([{ ...marker, status: 'hidden' }]);
  await Promise.allSettled([device.markers.getMarker(marker.id)]);
  const markers = await restartWithoutServer(device);

  await expect(markers.getMarker(marker.id)).rejects.toMatchObject({ code: 'unavailable' });
});

test('a hidden marker that was viewed with Pro does not open offline without Pro', async () => {
  const hiddenMarker = buildMarker({ status: 'hidden' });
  const markers = await restartWithoutServer(await createDevice({ collection: [hiddenMarker], isPro: true }));

  await expect(markers.getMarker(hiddenMarker.id)).rejects.toMatchObject({ code: 'unavailable' });
});
