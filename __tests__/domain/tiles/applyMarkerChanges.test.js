import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';

import { isInBounds } from '../../../domain/geo.js';
import { toMarkerSummary } from '../../../domain/marker.js';
import { applyMarkerChanges } from '../../../domain/tiles/applyMarkerChanges.js';
import { buildTiles, MAX_TILE_MARKER_COUNT } from '../../../domain/tiles/buildTiles.js';
import { createDocument, MAX_PAYLOAD_BYTES } from '../../../domain/tiles/createDocument.js';
import { getTilePath } from '../../../domain/tiles/documents.js';
import { readManifests } from '../../../domain/tiles/manifestDocuments.js';
import { decodeTile } from '../../../domain/tiles/tileCodec.js';
import { buildMarker } from '../../support/markerFactories.js';
import { createMemoryBackend } from '../../support/memoryBackend.js';
import { buildMarkerGrid, buildSeededMarkers, markerFieldsArbitrary } from '../../support/tileFactories.js';

async function readTiles({ readDocument, documents }) {
  const { tileEntries } = await readManifests(readDocument);
  return tileEntries.map((entry) => ({
    entry,
    summaries: decodeTile(documents.get(getTilePath(entry.key))),
  }));
}

test('tiles hold exactly the summaries of the markers after any edits', async () => {
  const markers = buildSeededMarkers(600);
  const editArbitrary = fc.tuple(fc.nat(markers.length - 1), markerFieldsArbitrary);
  const property = fc.asyncProperty(fc.array(editArbitrary), async (edits) => {
    const backend = await createMemoryBackend(markers);
    for (const [index, fields] of edits) await backend.writeMarkers([{ ...markers[index], ...fields }]);

    const summaries = (await readTiles(backend)).flatMap((tile) => tile.summaries);

    expect(sortBy(summaries, 'id')).toEqual(sortBy(backend.listMarkers().map(toMarkerSummary), 'id'));
  });
  await fc.assert(property, { numRuns: 15 });
});

test('the bounds in the manifest enclose every marker of their tile', async () => {
  const tiles = await readTiles(await createMemoryBackend(buildSeededMarkers(3000)));

  const outsideMarkers = tiles.flatMap(({ entry, summaries }) =>
    summaries.filter((summary) => !isInBounds(summary, entry.bounds)),
  );

  expect(outsideMarkers).toEqual([]);
});

test('adding a marker to a full tile replaces it with smaller tiles', async () => {
  const backend = await createMemoryBackend(buildMarkerGrid(MAX_TILE_MARKER_COUNT));
  const [fullTile] = await readTiles(backend);

  await backend.writeMarkers([buildMarker()]);

  expect(backend.documents.has(getTilePath(fullTile.entry.key))).toBe(false);
  expect((await readTiles(backend)).length).toBeGreaterThan(1);
});

test('1,000 markers at one position are divided into tiles within the limit', async () => {
  const tiles = await readTiles(await createMemoryBackend(Array.from({ length: 1000 }, () => buildMarker())));

  expect(tiles.flatMap(({ summaries }) => summaries)).toHaveLength(1000);
  expect(Math.max(...tiles.map(({ summaries }) => summaries.length))).toBeLessThanOrEqual(
    MAX_TILE_MARKER_COUNT,
  );
});

test('a marker that is hidden moves to the collection that only Pro users read', async () => {
  const marker = buildMarker();
  const backend = await createMemoryBackend([marker]);

  await backend.writeMarkers([{ ...marker, status: 'hidden' }]);

  expect([...backend.documents.keys()].filter((path) => /tiles\//i.test(path))).toEqual(['inactiveTiles/i']);
});

test('the order of the markers does not affect the tiles', () => {
  const summaries = buildMarkerGrid(700).map(toMarkerSummary);
  const listVersions = (input) =>
    buildTiles('a', input)
      .map(({ entry }) => entry.version)
      .sort();

  expect(listVersions([...summaries].reverse())).toEqual(listVersions(summaries));
});

test('updatedAt increases when the clock is behind the last change', async () => {
  const { readDocument, listMarkers } = await createMemoryBackend([buildMarker()]);
  const changes = [{ previousMarker: null, marker: buildMarker() }];

  const { updatedAt } = await applyMarkerChanges({ changes, nowMs: 1, readDocument });

  expect(updatedAt).toBe(listMarkers()[0].updatedAt + 1);
});

test('a payload that Firestore would reject is refused', () => {
  expect(() => createDocument('manifests/active', 'é'.repeat(MAX_PAYLOAD_BYTES / 2 + 1))).toThrow(
    'must be at most',
  );
});

test('a tile in a newer format asks the user to update the app', () => {
  expect(() => decodeTile({ formatVersion: 2, payload: '' })).toThrow(
    expect.objectContaining({ userMessage: expect.stringContaining('Update Wayside') }),
  );
});
