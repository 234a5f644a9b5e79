import { randomUUID } from 'node:crypto';

import { createHistoryFunctions } from '../../../functions/src/history/index.js';
import { runCallable } from '../../support/runCallable.js';
import { createTestFirestore } from '../../support/testFirestore.js';

const COLLECTION_NAMES = ['manualVisits', 'savedMarkers', 'sessions', 'visits'];
const firestore = createTestFirestore();
const { clearHistory } = createHistoryFunctions({ firestore });
const getReferences = (uid) => COLLECTION_NAMES.map((name) => firestore.doc(`${name}/${uid}_a`));

async function createUser({ isPro = true, lastClearedAt = null } = {}) {
  const uid = randomUUID();
  const batch = firestore.batch();
  batch.set(firestore.doc(`users/${uid}`), { role: 'member' });
  batch.set(firestore.doc(`entitlements/${uid}`), { isPro, expiresAt: null });
  getReferences(uid).forEach((reference) => batch.set(reference, { userId: uid, lastClearedAt }));
  await batch.commit();
  return uid;
}

async function listRemainingCollections(uid) {
  const snapshots = await firestore.getAll(...getReferences(uid));
  return snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.parent.id);
}

afterAll(() => firestore.terminate());

test.each([
  ['history', ['savedMarkers']],
  ['saved', ['manualVisits', 'sessions', 'visits']],
])('clearing %s leaves %j', async (scope, expectedNames) => {
  const uid = await createUser();
  await runCallable(clearHistory, { uid, data: { scope } });
  expect(await listRemainingCollections(uid)).toEqual(expectedNames);
});

test('leaves the documents of another user', async () => {
  const otherUid = await createUser();
  await runCallable(clearHistory, { uid: await createUser(), data: { scope: 'history' } });
  expect(await listRemainingCollections(otherUid)).toEqual(COLLECTION_NAMES);
});

test('leaves documents that were written after a later clear', async () => {
  const uid = await createUser({ lastClearedAt: new Date(Date.now() + 3_600_000) });
  await runCallable(clearHistory, { uid, data: { scope: 'history' } });
  expect(await listRemainingCollections(uid)).toEqual(COLLECTION_NAMES);
});

test('refuses a user without Pro', async () => {
  const request = { uid: await createUser({ isPro: false }), data: { scope: 'history' } };
  await expect(runCallable(clearHistory, request)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('refuses an unknown scope', async () => {
  const request = { uid: await createUser(), data: { scope: 'markers' } };
  await expect(runCallable(clearHistory, request)).rejects.toMatchObject({ code: 'invalid-argument' });
});
