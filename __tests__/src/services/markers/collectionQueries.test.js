import { PARTIAL_ANSWER_DELAY_MS } from '../../../../src/services/markers/responseTimes.js';
import { createMarkerServices } from '../../../support/markerServices.js';
import { createMemoryBackend } from '../../../support/memoryBackend.js';
import { AUSTIN, buildMarkerGrid, listIds, sortByDistance, TULSA } from '../../../support/tileFactories.js';

// Long texts, so that Texas has more chunks than one search batch.
const texasMarkers = buildMarkerGrid(600, { text: 'a'.repeat(5000) });
const oklahomaMarkers = buildMarkerGrid(1, { ...TULSA, region: 'Oklahoma', title: 'Council Oak' });
const oakRequest = { query: 'oak', origin: AUSTIN };

async function createDevice(regionNames) {
  const backend = await createMemoryBackend([...texasMarkers, ...oklahomaMarkers]);
  const services = await createMarkerServices(backend, { isPro: true });
  await services.regions.downloadRegions(regionNames);
  return { backend, ...services };
}

async function searchWhileSilent({ backend, markers }) {
  backend.setFault('silent');
  const request = markers.searchMarkers(oakRequest);
  await jest.advanceTimersByTimeAsync(PARTIAL_ANSWER_DELAY_MS);
  return request;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an online search covers regions that are not downloaded', async () => {
  const { markers } = await createDevice(['Texas']);

  expect(await markers.searchMarkers(oakRequest)).toMatchObject({ markers: [TULSA], isOffline: false });
});

test('a search rejects when the server is unreachable and no region is downloaded', async () => {
  const { backend, markers } = await createDevice([]);
  backend.setFault('unreachable');

  await expect(markers.searchMarkers(oakRequest)).rejects.toMatchObject({ code: 'unavailable' });
});

test('an offline search finds the nearest 50 matches across chunks', async () => {
  const { backend, markers } = await createDevice(['Texas']);
  backend.setFault('unreachable');
  const origin = texasMarkers[310];

  const result = await markers.searchMarkers({ query: 'marker', origin });

  expect(listIds(result.markers)).toEqual(listIds(sortByDistance(texasMarkers, origin).slice(0, 50)));
});

test('downloaded regions answer a search when the server is slow', async () => {
  expect(await searchWhileSilent(await createDevice(['Oklahoma']))).toMatchObject({
    markers: [TULSA],
    isOffline: true,
  });
});

test('a late search response serves the repeated search at once', async () => {
  const device = await createDevice(['Texas']);
  await searchWhileSilent(device);
  device.backend.setFault(null);
  await jest.advanceTimersByTimeAsync(0);
  device.backend.setFault('silent');

  expect(await device.markers.searchMarkers(oakRequest)).toMatchObject({
    markers: [TULSA],
    isOffline: false,
  });
});

test('the offline Catalog pages through every downloaded marker in order', async () => {
  const { backend, markers } = await createDevice(['Texas']);
  backend.setFault('unreachable');

  const pages = [];
  do {
    pages.push(
      await markers.getCatalogPage({ sort: 'distance', origin: AUSTIN, cursor: pages.at(-1)?.nextCursor }),
    );
  } while (pages.at(-1).nextCursor);

  expect(listIds(pages.flatMap((page) => page.markers))).toEqual(
    listIds(sortByDistance(texasMarkers, AUSTIN)),
  );
});

test('a Catalog that began online does not continue from the downloaded regions alone', async () => {
  const { backend, markers } = await createDevice(['Oklahoma']);
  const { nextCursor } = await markers.getCatalogPage({ sort: 'name' });
  backend.setFault('unreachable');

  const request = markers.getCatalogPage({ sort: 'name', cursor: nextCursor });

  await expect(request).rejects.toMatchObject({ code: 'unavailable' });
});
