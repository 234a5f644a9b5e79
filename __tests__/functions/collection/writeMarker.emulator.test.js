import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';

import { toMarkerSummary } from '../../../domain/marker.js';
import { MAX_TILE_MARKER_COUNT } from '../../../domain/tiles/buildTiles.js';
import { createCollectionIndex } from '../../../functions/src/collection/collectionIndex.js';
import { findMarkersWithin } from '../../../functions/src/collection/findMarkersWithin.js';
import { writeMarker } from '../../../functions/src/collection/writeMarker.js';
import { importCollection } from '../../../scripts/import/importCollection.js';
import { listStoredMarkers, listTileSummaries, writeAsModerator } from '../../support/collectionDatabase.js';
import { buildMarker } from '../../support/markerFactories.js';
import { createMarkerServices } from '../../support/markerServices.js';
import { createTestFirestore } from '../../support/testFirestore.js';
import { AUSTIN, buildMarkerGrid, listIds, markerFieldsArbitrary } from '../../support/tileFactories.js';

const WORLD_BOUNDS = { north: 90, south: -90, east: 180, west: -180 };
const FULL_TILE_MARKERS = buildMarkerGrid(MAX_TILE_MARKER_COUNT);
// The first write to a new id creates a marker; every other write moves one or changes its status.
const WRITTEN_IDS = listIds([...FULL_TILE_MARKERS.slice(0, 2), ...buildMarkerGrid(4)]);
const writesArbitrary = fc.array(
  fc
    .tuple(fc.constantFrom(...WRITTEN_IDS), markerFieldsArbitrary)
    .map(([id, fields]) => buildMarker({ id, ...fields })),
  { minLength: 5, maxLength: 8 },
);

/** Each returns a function that lists every summary, and keeps its cache from one call to the next. */
const READER_FACTORIES = {
  'the tiles': (firestore) => () => listTileSummaries(firestore),
  'a warm search index': (firestore) => {
    const { getIndexes } = createCollectionIndex(firestore);
    return async () => (await getIndexes()).flatMap(({ markers }) => markers);
  },
  'a device with cached tiles': async (firestore) => {
    const getDocument = async (path) => (await firestore.doc(path).get()).data() ?? null;
    const { markers } = await createMarkerServices(
      { createDatabase: () => ({ getDocument }) },
      { isPro: true },
    );
    return async () => {
      await markers.refreshManifest();
      const filter = { categories: [], includeInactive: true };
      return (await markers.getMarkersInBounds(WORLD_BOUNDS, { filter })).markers;
    };
  },
};

it.each(Object.entries(READER_FACTORIES))(
  'keeps %s equal to `markers` through any creations, moves and status changes',
  (_name, createReader) =>
    fc.assert(
      fc.asyncProperty(writesArbitrary, async (writes) => {
        const firestore = createTestFirestore();
        await importCollection({ firestore, markers: FULL_TILE_MARKERS });
        const listSummaries = await createReader(firestore);

        for (const marker of writes) {
          await listSummaries();
          await writeAsModerator(firestore, marker);
        }

        const expected = (await listStoredMarkers(firestore)).map(toMarkerSummary);
        expect(sortBy(await listSummaries(), 'id')).toEqual(expected);
        await firestore.terminate();
      }),
      { numRuns: 4, endOnFailure: true },
    ),
);

describe('one write', () => {
  let firestore;

  beforeEach(() => {
    firestore = createTestFirestore();
  });
  afterEach(() => firestore.terminate());

  it('splits a full tile', async () => {
    await importCollection({ firestore, markers: FULL_TILE_MARKERS });

    await writeAsModerator(firestore, buildMarker({ lat: 51.5, lng: 0.1 }));

    expect((await firestore.collection('tiles').get()).size).toBe(2);
  });

  it('writes nothing when the rest of the transaction fails', async () => {
    const transactionPromise = firestore.runTransaction(async (transaction) => {
      await writeMarker({ firestore, transaction, marker: buildMarker() });
      throw new Error('Approval failed');
    });

    await expect(transactionPromise).rejects.toThrow('Approval failed');
    expect(await firestore.listCollections()).toEqual([]);
  });

  it('loses neither of two simultaneous writes to one tile', async () => {
    await Promise.all(buildMarkerGrid(2).map((marker) => writeAsModerator(firestore, marker)));

    expect(await listTileSummaries(firestore)).toHaveLength(2);
  });

  it('keeps createdAt when a marker is edited', async () => {
    const marker = await writeAsModerator(firestore, buildMarker());

    const editedMarker = await writeAsModerator(firestore, { ...marker, createdAt: 1 });

    expect(editedMarker.createdAt).toBe(marker.createdAt);
  });

  it('records each region that a marker has been in', async () => {
    const marker = await writeAsModerator(firestore, buildMarker({ region: 'Texas' }));

    await writeAsModerator(firestore, { ...marker, region: 'Utah' });

    expect((await firestore.doc(`markers/${marker.id}`).get()).get('regionHistory')).toEqual([
      'Texas',
      'Utah',
    ]);
  });

  it('makes the search index reload only the changed tile', async () => {
    await importCollection({ firestore, markers: [buildMarker(), buildMarker({ status: 'missing' })] });
    const { getIndexes } = createCollectionIndex(firestore);
    const previousIndexes = await getIndexes();

    await writeAsModerator(firestore, buildMarker());

    expect((await getIndexes()).filter((index) => !previousIndexes.includes(index))).toHaveLength(1);
  });

  it('is found within a radius whatever its status, nearest first', async () => {
    const activeMarker = await writeAsModerator(firestore, buildMarker({ lat: AUSTIN.lat + 0.0002 }));
    const missingMarker = await writeAsModerator(firestore, buildMarker({ status: 'missing' }));
    await writeAsModerator(firestore, buildMarker({ lat: AUSTIN.lat + 0.0003 }));

    const markers = await findMarkersWithin({ firestore, origin: AUSTIN, radiusM: 25 });

    expect(listIds(markers)).toEqual([missingMarker.id, activeMarker.id]);
  });
});
