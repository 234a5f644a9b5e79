import { randomUUID } from 'node:crypto';

import { WriteBatch } from 'firebase-admin/firestore';
import sharp from 'sharp';

import { createFakeReceipt } from '../../../dev/fakes/billing.js';
import { createFakeReceiptVerifiers } from '../../../dev/functions/fakeReceiptVerifier.js';
import { createTestAccount } from '../../../dev/testAccounts.js';
import { groupBy } from '../../../domain/collections.js';
import { SYNCED_COLLECTION_NAMES } from '../../../domain/history/records.js';
import { setUserRole } from '../../../functions/src/accounts/users.js';
import { createFunctions } from '../../../functions/src/createFunctions.js';
import { saveProGrant } from '../../../functions/src/entitlements/entitlementStore.js';
import { connectFirebase } from '../../../scripts/connectFirebase.js';
import { runCallable } from '../../support/runCallable.js';

jest.mock('firebase-functions/logger');

const backend = connectFirebase({ projectId: `demo-${randomUUID().slice(0, 18)}` });
const { firestore, auth } = backend;
const functions = createFunctions({
  firestore,
  auth,
  receiptVerifiers: createFakeReceiptVerifiers(),
  functionsBaseUrl: 'https://functions.example.com',
});

const callAs = (uid, name, data) => runCallable(functions[name], { uid, data });
const readDocument = async (path) => (await firestore.doc(path).get()).data();
const createUser = async (tier = 'member') => (await createTestAccount(backend, tier)).uid;

/** The names of the collections in which a document's id or fields contain `text`. */
async function findCollectionsContaining(text) {
  const snapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) => collection.get()),
  );
  const documents = snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => JSON.stringify([document.id, document.data()]).includes(text));
  return new Set(documents.map((document) => document.ref.parent.id));
}

async function submitMarker(uid) {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
  const { url } = await callAs(uid, 'uploadPhoto', { id: randomUUID(), base64: photo.toString('base64') });
  const id = randomUUID();
  await callAs(uid, 'createSubmission', {
    id,
    title: 'Old Stage Crossing',
    category: 'historical_marker',
    text: 'Coaches forded the creek at this crossing.',
    lat: 30.2747,
    lng: -97.7404,
    photoUrls: [url],
    sourceNote: '',
  });
  return id;
}

/** A moderator with Pro who has used every feature that stores something on the server. */
async function createActiveUser() {
  const uid = await createUser('pro');
  await setUserRole(backend, { userId: uid, role: 'moderator' });
  await saveProGrant(firestore, { userId: uid, expiresAt: null });
  await Promise.all(
    SYNCED_COLLECTION_NAMES.map((name) => firestore.doc(`${name}/${uid}_1`).set({ userId: uid })),
  );
  await submitMarker(uid);
  const { markerId } = await callAs(uid, 'approveSubmission', { submissionId: await submitMarker(uid) });
  const closedReportId = randomUUID();
  await callAs(uid, 'createReport', { id: closedReportId, markerId, reason: 'missing', comment: '' });
  await callAs(uid, 'closeReports', { reportIds: [closedReportId], state: 'resolved' });
  await callAs(uid, 'createReport', { id: randomUUID(), markerId, reason: 'moved', comment: '' });
  await callAs(await createUser('moderator'), 'setContributorBlocked', {
    contributorId: uid,
    isBlocked: true,
  });
  return { uid, markerId };
}

afterAll(() => firestore.terminate());

describe('ensureUser', () => {
  it('creates the user document of a new account', async () => {
    const { uid } = await auth.createUser({ email: 'new@example.com' });
    await callAs(uid, 'ensureUser');
    expect(await readDocument(`users/${uid}`)).toEqual({
      email: 'new@example.com',
      role: 'member',
      createdAt: expect.anything(),
    });
  });

  it('leaves an existing user document as it is', async () => {
    const uid = await createUser('moderator');
    await firestore.doc(`users/${uid}`).update({ historyClearedAt: new Date() });
    const user = await readDocument(`users/${uid}`);
    await callAs(uid, 'ensureUser');
    expect(await readDocument(`users/${uid}`)).toEqual(user);
  });
});

describe('setUserRole', () => {
  it('writes the role to the claim and the user document', async () => {
    const uid = await createUser();
    await setUserRole(backend, { userId: uid, role: 'moderator' });
    expect((await auth.getUser(uid)).customClaims).toEqual({ role: 'moderator' });
    expect(await readDocument(`users/${uid}`)).toMatchObject({ role: 'moderator' });
  });
});

describe('after deleteAccount', () => {
  let uid;
  let markerId;
  let otherUid;
  let collectionsBeforeDeletion;

  beforeAll(async () => {
    ({ uid, markerId } = await createActiveUser());
    otherUid = await createUser('pro');
    collectionsBeforeDeletion = await findCollectionsContaining(uid);
    await callAs(uid, 'deleteAccount');
  });

  it('no document in any collection holds the user id', async () => {
    expect([...collectionsBeforeDeletion]).toEqual(
      expect.arrayContaining(['users', 'visits', 'subscriptions', 'markers', 'photos', 'moderationLog']),
    );
    expect(await findCollectionsContaining(uid)).toEqual(new Set());
  });

  it('the Auth account is gone', async () => {
    await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('an approved marker stays, with no creator', async () => {
    expect(await readDocument(`markers/${markerId}`)).toMatchObject({ status: 'active', createdBy: null });
  });

  it('other accounts keep their data', async () => {
    expect(await findCollectionsContaining(otherUid)).toEqual(
      new Set(['users', 'entitlements', 'subscriptions']),
    );
  });

  it('a retry succeeds', async () => {
    await expect(callAs(uid, 'deleteAccount')).resolves.toBeUndefined();
  });

  it('the still-valid token cannot recreate the user', async () => {
    await expect(callAs(uid, 'ensureUser')).rejects.toMatchObject({ details: { reason: 'account-deleted' } });
    expect(await readDocument(`users/${uid}`)).toBeUndefined();
  });

  it('the still-valid token cannot contribute', async () => {
    await expect(submitMarker(uid)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('a new account can restore the subscription', async () => {
    const response = await callAs(await createUser(), 'verifyReceipt', createFakeReceipt({ userId: uid }));
    expect(response.entitlement.isPro).toBe(true);
  });
});

describe('deleteAccount', () => {
  afterEach(() => jest.restoreAllMocks());

  it('requires a recent sign-in', async () => {
    const request = { uid: await createUser(), signedInAt: Date.now() - 11 * 60_000 };
    await expect(runCallable(functions.deleteAccount, request)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('deletes more documents than fit in one page', async () => {
    const uid = await createUser();
    const batch = firestore.batch();
    for (let index = 0; index < 501; index += 1)
      batch.set(firestore.doc(`visits/${uid}_${index}`), { userId: uid });
    await batch.commit();
    await callAs(uid, 'deleteAccount');
    expect(await findCollectionsContaining(uid)).toEqual(new Set());
  });

  // The emulator does not count deleted documents toward a commit's limit of 10 MiB.
  it.each(['photos', 'sessions'])('deletes fewer than 10 %s in one commit', async (collectionName) => {
    const uid = await createUser();
    await Promise.all(
      Array.from({ length: 12 }, () => firestore.collection(collectionName).add({ userId: uid })),
    );
    const deleteSpy = jest.spyOn(WriteBatch.prototype, 'delete');

    await callAs(uid, 'deleteAccount');

    const deletionsByBatch = groupBy(deleteSpy.mock.contexts, (batch) => batch);
    expect(Math.max(...Array.from(deletionsByBatch.values(), ({ length }) => length))).toBeLessThan(10);
    expect(await findCollectionsContaining(uid)).toEqual(new Set());
  });

  it('is finished at the next launch when it was interrupted', async () => {
    const uid = await createUser('pro');
    jest.spyOn(firestore, 'batch').mockImplementationOnce(() => {
      throw new Error('Interrupted');
    });
    await expect(callAs(uid, 'deleteAccount')).rejects.toMatchObject({ code: 'internal' });
    await expect(callAs(uid, 'ensureUser')).rejects.toMatchObject({ details: { reason: 'account-deleted' } });
    expect(await findCollectionsContaining(uid)).toEqual(new Set());
  });
});
