import { AppError } from '../../../../domain/errors.js';
import { RETRY_INTERVAL_MS } from '../../../../src/services/markers/responseTimes.js';
import {
  countChunkReads,
  createRegionDevice,
  listRegionPaths,
  readStoredSummaries,
  restartDevice,
  texasMarkers,
} from '../../../support/regionDevice.js';
import { AUSTIN, listIds } from '../../../support/tileFactories.js';

const [firstMarker, lastMarker] = [texasMarkers[0], texasMarkers.at(-1)];
const renameMarkers = (markers) => markers.map((marker) => ({ ...marker, title: 'Renamed' }));
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Runs `action` once, when the server has answered two chunk reads. */
function interruptAfterTwoChunks(device, action) {
  const { getDocument } = device.database;
  let interruption;
  jest.spyOn(device.database, 'getDocument').mockImplementation(async (path) => {
    if (countChunkReads(device) === 2) await (interruption ??= Promise.resolve(action()));
    return getDocument(path);
  });
}

/** A device whose app was terminated after it stored two of five chunks. */
async function createInterruptedDevice() {
  const device = await createRegionDevice();
  interruptAfterTwoChunks(device, () => new Promise(() => {}));
  device.regions.downloadRegion('Texas');
  await flushPromises();
  device.backend.resetUsage();
  return restartDevice(device);
}

function fillDiskAfter({ files }, allowedWriteCount) {
  const { writeText } = files;
  let writeCount = 0;
  jest.spyOn(files, 'writeText').mockImplementation(async (path, text) => {
    if (path.startsWith('regions/')) writeCount += 1;
    if (writeCount > allowedWriteCount) throw new AppError('storage-full', `Cannot write ${path}`);
    return writeText(path, text);
  });
}

/** Downloads Texas, truncates the first file that matches, and restarts with the server unreachable. */
async function createDamagedDevice(pathSuffix, contentText = firstMarker.id) {
  const device = await createRegionDevice(['Texas']);
  const isMatch = ([path, text]) => path.endsWith(pathSuffix) && text.includes(contentText);
  const [path, text] = [...device.files.contents].find(isMatch);
  device.files.contents.set(path, text.slice(0, 30));
  device.backend.setFault('unreachable');
  return restartDevice(device);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('an interrupted download', () => {
  test('is not used as a downloaded region', async () => {
    const { regions } = await createInterruptedDevice();

    expect(regions.store.getState().downloadedRegions).toEqual({});
  });

  test('resumes at the next launch with the chunks that are missing', async () => {
    const device = await createInterruptedDevice();

    device.regions.start();
    await flushPromises();

    expect(countChunkReads(device)).toBe(3);
    expect(await readStoredSummaries(device)).toHaveLength(texasMarkers.length);
  });

  test('resumes when the phone reconnects', async () => {
    const device = await createRegionDevice();
    device.regions.start();
    interruptAfterTwoChunks(device, () => device.backend.setFault('unreachable'));
    await device.regions.downloadRegion('Texas');
    device.network.setOnline(false);

    device.backend.setFault(null);
    device.network.setOnline(true);
    await flushPromises();

    expect(await readStoredSummaries(device)).toHaveLength(texasMarkers.length);
  });

  test('resumes when the server answers again with no change of network', async () => {
    const device = await createRegionDevice();
    device.regions.start();
    device.backend.setFault('unreachable');
    await device.regions.downloadRegion('Texas');

    device.backend.setFault(null);
    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(await readStoredSummaries(device)).toHaveLength(texasMarkers.length);
  });

  test('starts again when an import replaces the chunks', async () => {
    const device = await createRegionDevice();
    interruptAfterTwoChunks(device, () => device.backend.importMarkers(renameMarkers(texasMarkers)));
    device.regions.start();

    await device.regions.downloadRegion('Texas');
    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect((await readStoredSummaries(device)).map(({ title }) => title)).toEqual(
      texasMarkers.map(() => 'Renamed'),
    );
  });

  test('leaves nothing when cancelled while the server is silent', async () => {
    const device = await createRegionDevice();
    interruptAfterTwoChunks(device, () => device.backend.setFault('silent'));
    device.regions.downloadRegion('Texas');
    await flushPromises();

    await device.regions.cancelDownload('Texas');
    device.backend.setFault(null);
    await flushPromises();

    expect(listRegionPaths(device)).toEqual([]);
    expect(device.regions.store.getState()).toEqual({ downloadedRegions: {}, downloads: {} });
  });

  test('keeps the previous copy when an update is cancelled', async () => {
    const device = await createRegionDevice(['Texas']);
    device.backend.setFault('silent');
    device.regions.downloadRegion('Texas');

    await device.regions.cancelDownload('Texas');

    expect(await readStoredSummaries(device)).toHaveLength(texasMarkers.length);
  });
});

describe('a full disk', () => {
  test('fails a first download and frees its files', async () => {
    const device = await createRegionDevice();
    fillDiskAfter(device, 4);

    await expect(device.regions.downloadRegions(['Texas'])).rejects.toMatchObject({ code: 'storage-full' });
    expect(listRegionPaths(device)).toEqual([]);
  });

  test.each([0, 1, 2, 3, 4])(
    'after %i writes of an update leaves the previous copy whole',
    async (writeCount) => {
      const device = await createRegionDevice(['Texas']);
      const previousSummaries = await readStoredSummaries(device);
      await device.backend.writeMarkers(renameMarkers([firstMarker, lastMarker]));
      fillDiskAfter(device, writeCount);

      await device.regions.downloadRegion('Texas');

      expect(await readStoredSummaries(device)).toEqual(previousSummaries);
    },
  );
});

describe('a truncated file', () => {
  test('of markers does not affect another chunk', async () => {
    const { markers } = await createDamagedDevice('.markers.json');

    const results = await Promise.allSettled(
      [firstMarker, lastMarker].map(({ id }) => markers.getMarker(id)),
    );

    expect(results).toMatchObject([{ reason: { code: 'unavailable' } }, { status: 'fulfilled' }]);
  });

  test('marks the region as damaged, also after a restart', async () => {
    const device = await createDamagedDevice('.markers.json');
    await device.regions.findMarker(firstMarker.id);

    const { regions } = await restartDevice(device);

    expect(regions.store.getState().downloadedRegions.Texas.isDamaged).toBe(true);
  });

  test('is repaired by downloading only its chunk', async () => {
    const device = await createDamagedDevice('.markers.json');
    await device.regions.findMarker(firstMarker.id);
    device.backend.setFault(null);

    await device.regions.downloadRegions(['Texas']);

    expect(countChunkReads(device)).toBe(1);
    expect(await device.regions.findMarker(firstMarker.id)).toMatchObject({ text: firstMarker.text });
  });

  test('of summaries does not keep its markers from opening', async () => {
    const { markers } = await createDamagedDevice('.summaries.json');

    expect((await markers.getMarker(firstMarker.id)).marker.text).toBe(firstMarker.text);
  });

  test('of summaries makes its area incomplete, not empty', async () => {
    const { markers } = await createDamagedDevice('.summaries.json');

    const result = await markers.getMarkersWithin({ origin: AUSTIN, radiusM: 100, isCacheOnly: true });

    expect(result.isComplete).toBe(false);
  });

  test('of the index is rebuilt without downloading a chunk', async () => {
    const device = await createDamagedDevice('index.json', '');
    device.backend.setFault(null);

    device.regions.start();
    await flushPromises();

    expect(countChunkReads(device)).toBe(0);
    expect(await readStoredSummaries(device)).toHaveLength(texasMarkers.length);
  });

  test('of the tile manifest does not keep the region from serving the nearest markers', async () => {
    const { markers } = await createDamagedDevice('manifests/active.json', '');

    const result = await markers.getNearestMarkers({ origin: AUSTIN, count: 1 });

    expect(listIds(result.markers)).toEqual([firstMarker.id]);
  });
});
