import { setTestSubscription } from '../../../dev/testAccounts.js';
import { DEFAULT_FILTER } from '../../../domain/marker.js';
import { createCollectionFunctions } from '../../../functions/src/collection/index.js';
import { importCollection } from '../../../scripts/import/importCollection.js';
import { buildMarker } from '../../support/markerFactories.js';
import { runCallable } from '../../support/runCallable.js';
import { createTestFirestore } from '../../support/testFirestore.js';
import { AUSTIN, buildMarkerGrid, listIds } from '../../support/tileFactories.js';

const NEAR_FORT = buildMarker({ title: 'Fort Colorado' });
const FAR_FORT = buildMarker({ title: 'Beaufort', category: 'park_site', lng: -80 });
const MISSING_FORT = buildMarker({ title: 'Fort Magruder', status: 'missing', lng: -90 });
const MARKERS = [FAR_FORT, NEAR_FORT, MISSING_FORT, ...buildMarkerGrid(58)];
const INACTIVE_FILTER = { ...DEFAULT_FILTER, includeInactive: true };
const CATEGORY_FILTER = { ...DEFAULT_FILTER, categories: ['park_site'] };
const firestore = createTestFirestore();
const functions = createCollectionFunctions({ firestore });

beforeAll(async () => {
  await importCollection({ firestore, markers: MARKERS });
  for (const uid of ['member', 'pro', 'lapsed']) await firestore.doc(`users/${uid}`).set({ role: 'member' });
  await setTestSubscription({ firestore }, { userId: 'pro', isActive: true });
  await setTestSubscription({ firestore }, { userId: 'lapsed', isActive: false });
});
afterAll(() => firestore.terminate());

function searchMarkers(uid, data) {
  return runCallable(functions.searchMarkers, { uid, data: { query: 'fort', origin: AUSTIN, ...data } });
}

function getCatalogPage(uid, data) {
  return runCallable(functions.getCatalogPage, { uid, data: { sort: 'name', ...data } });
}

it('gives a visitor the active matches, nearest first', async () => {
  expect(listIds((await searchMarkers()).markers)).toEqual([NEAR_FORT.id, FAR_FORT.id]);
});

it('includes missing markers in the search of a Pro user who asks for them', async () => {
  expect(listIds((await searchMarkers('pro', { filter: INACTIVE_FILTER })).markers)).toContain(
    MISSING_FORT.id,
  );
});

it('searches one category for a Pro user', async () => {
  expect(listIds((await searchMarkers('pro', { filter: CATEGORY_FILTER })).markers)).toEqual([FAR_FORT.id]);
});

it('continues the catalog from its cursor', async () => {
  const { nextCursor } = await getCatalogPage('pro');

  expect((await getCatalogPage('pro', { cursor: nextCursor })).markers).toHaveLength(10);
});

it('leaves visited markers out of the catalog’s count', async () => {
  const filter = { ...DEFAULT_FILTER, excludedIds: [NEAR_FORT.id] };

  expect(await getCatalogPage('pro', { filter })).toMatchObject({ totalCount: 59 });
});

describe.each([
  ['a visitor', undefined, 'unauthenticated'],
  ['a free member', 'member', 'permission-denied'],
  ['a lapsed subscriber', 'lapsed', 'permission-denied'],
])('for %s', (_description, uid, code) => {
  it('refuses the catalog', async () => {
    await expect(getCatalogPage(uid)).rejects.toMatchObject({ code });
  });

  it('refuses a category filter', async () => {
    await expect(searchMarkers(uid, { filter: CATEGORY_FILTER })).rejects.toMatchObject({ code });
  });

  it('refuses inactive markers', async () => {
    await expect(searchMarkers(uid, { filter: INACTIVE_FILTER })).rejects.toMatchObject({ code });
  });
});

it.each([{ sort: 'oldest' }, { sort: 'distance', origin: null }, { cursor: 50 }])(
  'refuses the catalog request %j',
  async (data) => {
    await expect(getCatalogPage('pro', data)).rejects.toMatchObject({ code: 'invalid-argument' });
  },
);
