import { buildNativeLandFiles } from '../../../../domain/nativeLandChunks.js';
import { createNativeLandService } from '../../../../src/services/nativeLands/nativeLandService.js';
import { buildLand, buildSquareRing } from '../../../support/dataFactories.js';

function createService(lands, documents = {}) {
  const files = lands ? buildNativeLandFiles(lands, { isSample: true }) : {};
  const readText = jest.fn(async (fileName) => files[fileName] ?? null);
  const database = { getDocument: async (path) => documents[path] ?? null };
  return { ...createNativeLandService({ nativeLandAssets: { readText }, database }), readText, files };
}

test('lists every overlapping territory', async () => {
  const service = createService([buildLand({ name: 'River People' }), buildLand({ name: 'Hill People' })]);
  const lands = await service.findNativeLands({ lat: 41, lng: -99 });
  expect(lands.map(({ name }) => name).sort()).toEqual(['Hill People', 'River People']);
});

test('does not match inside a hole', async () => {
  const service = createService([
    buildLand({ parts: [[buildSquareRing(-100, 40, 3), buildSquareRing(-99, 41, 1)]] }),
  ]);
  expect(await service.findNativeLands({ lat: 41.5, lng: -98.5 })).toEqual([]);
});

test.each([178.5, -178.5])(
  'matches the part at longitude %d of a land across the antimeridian',
  async (lng) => {
    const service = createService([
      buildLand({ parts: [[buildSquareRing(-179, 51, 1)], [buildSquareRing(178, 51, 1)]] }),
    ]);
    expect(await service.findNativeLands({ lat: 51.5, lng })).toHaveLength(1);
  },
);

test('reads only the index and the chunk near the position', async () => {
  const lands = Array.from({ length: 1000 }, (_, index) =>
    buildLand({ parts: [[buildSquareRing(-120 + index / 20, 40, 0.04)]] }),
  );
  const service = createService(lands);
  await service.findNativeLands({ lat: 40.02, lng: -119.98 });
  expect(Object.keys(service.files).length).toBeGreaterThan(4);
  expect(service.readText.mock.calls).toEqual([['index'], ['chunk_0']]);
});

test('finds nothing in a bundle without native land files', async () => {
  expect(await createService(null).findNativeLands({ lat: 41, lng: -99 })).toEqual([]);
});

test('opens a bundled entry without the server', async () => {
  const land = buildLand({ summary: 'They fished the river.' });
  expect(await createService([land]).getNativeLand(land.id)).toMatchObject({
    name: land.name,
    type: land.type,
    source: land.source,
    polygon: land.polygon,
    description: expect.stringMatching(/^They fished the river\.\n\nThis is roughly where/),
  });
});

test('fetches an entry that is newer than the bundle', async () => {
  const { id, polygon } = buildLand();
  const service = createService([], { [`nativeLands/${id}`]: { id, polygon: JSON.stringify(polygon) } });
  expect(await service.getNativeLand(id)).toEqual({ id, polygon });
});

test('reports an unknown id as not found', async () => {
  await expect(createService([]).getNativeLand(buildLand().id)).rejects.toMatchObject({ code: 'not-found' });
});
