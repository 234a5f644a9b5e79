import { randomUUID } from 'node:crypto';

import { toMarkerSummary } from '../../../domain/marker.js';
import { VERSIONS_PATH } from '../../../domain/tiles/documents.js';
import { buildManifestDocuments, readManifests } from '../../../domain/tiles/manifestDocuments.js';
import { MAX_COLLECTION_MARKER_COUNT } from '../../../functions/src/collection/collectionIndex.js';
import { readConsistently } from '../../../functions/src/collection/derivedDocuments.js';
import { importCollection } from '../../../scripts/import/importCollection.js';
import {
  listChunkMarkers,
  listStoredMarkers,
  listTileSummaries,
  writeAsModerator,
} from '../../support/collectionDatabase.js';
import { buildMarker } from '../../support/markerFactories.js';
import { createTestFirestore } from '../../support/testFirestore.js';
import { buildMarkerGrid } from '../../support/tileFactories.js';

// With texts this long, the markers need two transactions.
const TWO_BATCH_MARKERS = buildMarkerGrid(140, { text: '史'.repeat(5000) });
let firestore;

beforeEach(() => {
  firestore = createTestFirestore();
});
afterEach(() => firestore.terminate());

function importMarkers(markers, options) {
  return importCollection({ firestore, markers, ...options });
}

async function importFirstBatch(markers) {
  function interruptAfterWrite({ stage }) {
    if (stage === 'Writing markers') throw new Error('Interrupted');
  }
  await expect(importMarkers(markers, { onProgress: interruptAfterWrite })).rejects.toThrow('Interrupted');
}

/** The import's first transaction starts once it has compared the file with the database. */
function writeAfterComparison(marker) {
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (...parameters) => {
    await writeAsModerator(firestore, marker);
    return firestore.runTransaction(...parameters);
  });
}

async function expectTilesToEqualMarkers() {
  expect(await listTileSummaries(firestore)).toEqual(
    (await listStoredMarkers(firestore)).map(toMarkerSummary),
  );
}

it('stores a marker with a new updatedAt', async () => {
  const marker = buildMarker();

  await importMarkers([marker]);

  const [storedMarker] = await listStoredMarkers(firestore);
  expect({ ...storedMarker, updatedAt: marker.updatedAt }).toEqual(marker);
  expect(storedMarker.updatedAt).toBeGreaterThan(marker.updatedAt);
});

it('writes nothing when the same markers are imported again', async () => {
  const markers = buildMarkerGrid(3);
  const readUpdateTimes = async () =>
    (await firestore.getAll(firestore.doc(VERSIONS_PATH), firestore.doc(`markers/${markers[0].id}`))).map(
      ({ updateTime }) => updateTime,
    );
  await importMarkers(markers);
  const updateTimes = await readUpdateTimes();

  await importMarkers(markers);

  expect(await readUpdateTimes()).toEqual(updateTimes);
});

it('writes only the changed marker and its region', async () => {
  const [texasMarker, utahMarker] = [buildMarker(), buildMarker({ region: 'Utah' })];
  await importMarkers([texasMarker, utahMarker]);

  const result = await importMarkers([texasMarker, { ...utahMarker, text: 'A corrected inscription.' }]);

  expect(result).toMatchObject({ markerCounts: { new: 0, changed: 1, unchanged: 1 }, regionCount: 1 });
});

it('removes a marker from the chunks of the region that it left', async () => {
  const marker = buildMarker();
  await importMarkers([marker]);

  await importMarkers([{ ...marker, region: 'Utah' }]);

  expect(await listChunkMarkers(firestore)).toMatchObject([{ region: 'Utah' }]);
});

it('keeps an edit that a moderator made before the import', async () => {
  const marker = buildMarker();
  await importMarkers([marker]);
  await writeAsModerator(firestore, { ...marker, status: 'missing' });

  await importMarkers([marker]);

  expect(await listStoredMarkers(firestore)).toMatchObject([{ status: 'missing' }]);
});

it('keeps an edit that a moderator makes during the import', async () => {
  const marker = buildMarker();
  await importMarkers([marker]);
  writeAfterComparison({ ...marker, title: 'Moderated Title' });

  await importMarkers([{ ...marker, title: 'Imported Title' }]);

  expect(await listStoredMarkers(firestore)).toMatchObject([{ title: 'Moderated Title' }]);
});

it('keeps in the tiles a submission that is approved during the import', async () => {
  writeAfterComparison(buildMarker());

  await importMarkers(buildMarkerGrid(3));

  expect(await listTileSummaries(firestore)).toHaveLength(4);
});

it('leaves tiles equal to markers when it is interrupted', async () => {
  await importFirstBatch(TWO_BATCH_MARKERS);

  await expectTilesToEqualMarkers();
});

it('writes only the remaining markers after an interruption', async () => {
  await importFirstBatch(TWO_BATCH_MARKERS);
  const storedCount = (await listTileSummaries(firestore)).length;

  const { markerCounts } = await importMarkers(TWO_BATCH_MARKERS);

  expect(storedCount).toBeLessThan(TWO_BATCH_MARKERS.length);
  expect(markerCounts).toMatchObject({ unchanged: storedCount, new: TWO_BATCH_MARKERS.length - storedCount });
});

it('builds the chunks that an interrupted import left unbuilt', async () => {
  const markers = buildMarkerGrid(3);
  await importFirstBatch(markers);

  await importMarkers(markers);

  expect(await listChunkMarkers(firestore)).toEqual(await listStoredMarkers(firestore));
});

it('refuses to pass the collection limit', async () => {
  await importMarkers([buildMarker()]);
  const manifests = await readConsistently(firestore, readManifests);
  manifests.tileEntries[0].categoryCounts[0] = MAX_COLLECTION_MARKER_COUNT;
  for (const [path, fields] of buildManifestDocuments(manifests)) await firestore.doc(path).set(fields);

  await expect(importMarkers([buildMarker()])).rejects.toThrow(
    `at most ${MAX_COLLECTION_MARKER_COUNT} markers`,
  );
});

describe('native lands', () => {
  const nativeLand = {
    id: randomUUID(),
    name: 'Test Territory',
    type: 'language_area',
    description: 'An area for tests.',
    source: 'Test source',
    sourceUrl: 'https://example.com',
    polygon: { type: 'MultiPolygon', coordinates: [[[]]] },
  };

  it('stores the polygon as JSON text', async () => {
    await importMarkers([], { nativeLands: [nativeLand] });

    const snapshot = await firestore.doc(`nativeLands/${nativeLand.id}`).get();
    expect(JSON.parse(snapshot.get('polygon'))).toEqual(nativeLand.polygon);
  });

  it('does not write an unchanged entry again', async () => {
    await importMarkers([], { nativeLands: [nativeLand] });

    expect(await importMarkers([], { nativeLands: [nativeLand] })).toMatchObject({ nativeLandCount: 0 });
  });
});
