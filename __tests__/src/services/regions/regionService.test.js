import { CHANGE_PAGE_SIZE, MAX_CHANGE_COUNT } from '../../../../src/services/regions/regionTransfer.js';
import { buildMarker } from '../../../support/markerFactories.js';
import { createMarkerServices } from '../../../support/markerServices.js';
import { createMemoryBackend } from '../../../support/memoryBackend.js';
import {
  countChunkReads,
  createRegionDevice,
  listRegionPaths,
  readStoredSummaries,
  restartDevice,
  texasMarkers,
} from '../../../support/regionDevice.js';
import { AUSTIN, buildMarkerGrid, listIds, TULSA } from '../../../support/tileFactories.js';

const [marker] = texasMarkers;

async function updateTexas(changedMarkers) {
  const device = await createRegionDevice(['Texas']);
  await device.backend.writeMarkers(changedMarkers);
  await device.regions.downloadRegions(['Texas']);
  return device;
}

describe('a download', () => {
  test('stores exactly the markers of the region', async () => {
    const summaries = await readStoredSummaries(await createRegionDevice(['Texas']));

    expect(listIds(summaries).sort()).toEqual(listIds(texasMarkers).sort());
  });

  test.each(['Texas', 'France'])('of %s includes a marker approved after the last import', async (region) => {
    const device = await createRegionDevice();
    const approvedMarker = buildMarker({ region });
    await device.backend.writeMarkers([approvedMarker]);

    await device.regions.downloadRegions([region]);

    expect(listIds(await readStoredSummaries(device))).toContain(approvedMarker.id);
  });

  test('reports progress as each chunk is stored', async () => {
    const { regions } = await createRegionDevice();
    const fractions = new Set();
    regions.store.subscribe(({ downloads: { Texas: download } }) => {
      if (download?.totalBytes) fractions.add((download.loadedBytes / download.totalBytes).toFixed(1));
    });

    await regions.downloadRegions(['Texas']);

    expect([...fractions]).toEqual(['0.2', '0.4', '0.6', '0.8', '1.0']);
  });

  test('requested twice runs once', async () => {
    const device = await createRegionDevice();

    await device.regions.downloadRegions(['Texas', 'Texas']);

    expect(countChunkReads(device)).toBe(5);
  });

  test('is refused without Pro', async () => {
    const { regions, entitlement } = await createRegionDevice();
    entitlement.store.setState({ isPro: false });

    await expect(regions.downloadRegions(['Texas'])).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('an update', () => {
  test('with no change takes one read', async () => {
    const { backend, regions } = await createRegionDevice(['Texas']);

    await regions.downloadRegions(['Texas']);

    expect(backend.usage.readCount).toBe(1);
  });

  test('reads the changed marker and no chunk', async () => {
    const { backend } = await updateTexas([{ ...marker, text: 'A corrected inscription.' }]);

    expect(backend.usage).toMatchObject({
      readCount: 3,
      paths: ['manifests/versions', 'manifests/regions', 'markers'],
    });
  });

  test('records that a marker was removed', async () => {
    const summaries = await readStoredSummaries(await updateTexas([{ ...marker, status: 'removed' }]));

    expect(summaries.filter(({ id }) => id === marker.id)).toMatchObject([{ status: 'removed' }]);
  });

  test('drops a marker that moved to another region', async () => {
    const summaries = await readStoredSummaries(
      await updateTexas([{ ...marker, ...TULSA, region: 'Oklahoma' }]),
    );

    expect(listIds(summaries).sort()).toEqual(listIds(texasMarkers.slice(1)).sort());
  });

  test('applies more changes than one page holds', async () => {
    const summaries = await readStoredSummaries(await updateTexas(buildMarkerGrid(CHANGE_PAGE_SIZE + 1)));

    expect(summaries).toHaveLength(texasMarkers.length + CHANGE_PAGE_SIZE + 1);
  });

  test('leaves no file of the previous copy', async () => {
    const device = await updateTexas([{ ...marker, title: 'Renamed' }]);

    expect(listRegionPaths(device)).toHaveLength(1 + 2 * device.regions.listChunks().length);
  });

  test('reads chunks instead of markers after a large import', async () => {
    const { backend, regions } = await createRegionDevice(['Texas']);
    await backend.importMarkers(buildMarkerGrid(MAX_CHANGE_COUNT + 1));

    await regions.downloadRegions(['Texas']);

    expect(backend.usage.readCount).toBeLessThan(20);
  });

  test('hides a removed marker that an outdated cached tile still holds', async () => {
    const { backend, regions, markers, network } = await createRegionDevice();
    await markers.getNearestMarkers({ origin: AUSTIN, count: 1 });
    await backend.writeMarkers([{ ...marker, status: 'removed' }]);
    await regions.downloadRegions(['Texas']);
    network.setOnline(false);

    const result = await markers.getNearestMarkers({ origin: AUSTIN, count: 1 });

    expect(listIds(result.markers)).toEqual([texasMarkers[1].id]);
  });
});

describe('a downloaded region', () => {
  test.each([
    ['from a list', { summary: texasMarkers.at(-1) }],
    ['from a link', {}],
  ])('opens a marker %s by reading the texts of one chunk', async (_source, options) => {
    const { backend, files, markers } = await restartDevice(await createRegionDevice(['Texas']));
    backend.setFault('unreachable');
    const readText = jest.spyOn(files, 'readText');

    await markers.getMarker(texasMarkers.at(-1).id, options);

    expect(readText.mock.calls.filter(([path]) => path.endsWith('.markers.json'))).toHaveLength(1);
  });

  test('serves the nearest markers without a read while online', async () => {
    const { backend, markers } = await createRegionDevice(['Texas']);

    await markers.getNearestMarkers({ origin: AUSTIN, count: 20 });

    expect(backend.usage.readCount).toBe(0);
  });

  test.each([
    ['current', []],
    ['outdated', [buildMarker({ ...TULSA, region: 'Oklahoma' })]],
  ])(
    'covers an area whose tile it shares with another region, when that tile is %s',
    async (_state, additions) => {
      const backend = await createMemoryBackend([marker, buildMarker({ ...TULSA, region: 'Oklahoma' })]);
      const device = { backend, ...(await createMarkerServices(backend, { isPro: true })) };
      await device.regions.downloadRegions(['Texas']);
      await backend.writeMarkers(additions);
      await device.markers.refreshManifest();
      await device.cacheFiles.removeDirectory('');
      const { markers } = await restartDevice(device);

      const result = await markers.getMarkersWithin({ origin: AUSTIN, radiusM: 500, isCacheOnly: true });

      expect(result).toMatchObject({ markers: [{ id: marker.id }], isComplete: true });
    },
  );

  test('is not read after a lapse', async () => {
    const { backend, entitlement, markers } = await createRegionDevice(['Texas']);
    backend.setFault('unreachable');

    entitlement.store.setState({ isPro: false });

    await expect(markers.getMarker(marker.id)).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('is kept through a launch without Pro', async () => {
    const device = await createRegionDevice(['Texas']);

    await createMarkerServices(device.backend, { isPro: false, adapters: device.adapters });

    expect(await readStoredSummaries(device)).toHaveLength(texasMarkers.length);
  });

  test('leaves no file when deleted', async () => {
    const device = await createRegionDevice(['Texas']);

    await device.regions.deleteRegion('Texas');

    expect(listRegionPaths(device)).toEqual([]);
  });
});
