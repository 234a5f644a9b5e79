import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore';

import { buildMarkerSummary } from '../support/markerFactories.js';
import {
  findAllowedUsers,
  getClient,
  isAllowed,
  MEMBERS,
  seedDocuments,
} from '../support/rulesEnvironment.js';

const marker = buildMarkerSummary();
const TIME = new Date('2026-10-12T10:00:00Z');
const VISITS = {
  name: 'visits',
  content: { marker, sessionId: randomUUID(), passedAt: TIME, notified: true },
};
const SESSIONS = {
  name: 'sessions',
  keyField: 'sessionId',
  content: {
    startedAt: TIME,
    endedAt: TIME,
    distanceM: 1200,
    background: false,
    startLocality: 'Austin',
    endLocality: null,
    passedMarkers: [],
  },
};
const MANUAL_VISITS = { name: 'manualVisits', content: { marker, visitedAt: TIME, note: '' } };
const SAVED_MARKERS = {
  name: 'savedMarkers',
  clearField: 'savedClearedAt',
  creators: ['pro'],
  content: { marker, savedAt: TIME },
};

function buildDocument(
  { name, keyField = 'markerId', content },
  { userId = 'pro', key = randomUUID(), isDeleted = false } = {},
) {
  const commonFields = {
    [keyField]: key,
    userId,
    revision: 1,
    isDeleted,
    updatedAt: serverTimestamp(),
    lastClearedAt: null,
  };
  return {
    key,
    userId,
    path: `${name}/${userId}_${key}`,
    fields: { ...commonFields, ...(!isDeleted && content) },
  };
}

function writeAsOwner({ userId, path, fields }, changes) {
  return getClient(userId)
    .doc(path)
    .set({ ...fields, ...changes });
}

async function createDocument(collection, options) {
  const document = buildDocument(collection, options);
  await writeAsOwner(document);
  return document;
}

describe.each([VISITS, SESSIONS, MANUAL_VISITS, SAVED_MARKERS])('$name', (collection) => {
  const { name, content, creators = MEMBERS, clearField = 'historyClearedAt' } = collection;
  const validUpdate = collection === VISITS ? { passedAt: new Date(TIME - 1000) } : { revision: 2 };

  it('is created by the tiers that have the feature', async () => {
    expect(await findAllowedUsers((_client, userId) => createDocument(collection, { userId }))).toEqual(
      creators,
    );
  });

  it('is read only by its owner', async () => {
    const { path } = await createDocument(collection);
    expect(await findAllowedUsers((client) => client.doc(path).get())).toEqual(['pro']);
  });

  it('lets every member query their own documents', async () => {
    expect(
      await findAllowedUsers((client, userId) => client.collection(name).where('userId', '==', userId).get()),
    ).toEqual(MEMBERS);
  });

  it('lets nobody query the documents of another user', async () => {
    expect(
      await findAllowedUsers((client) => client.collection(name).where('userId', '==', 'owner').get()),
    ).toEqual(['owner']);
  });

  it('is created by nobody on behalf of another user', async () => {
    function createForPro(client) {
      const { path, fields } = buildDocument(collection);
      return client.doc(path).set(fields);
    }
    expect(await findAllowedUsers(createForPro)).toEqual(['pro']);
  });

  it('is updated only by its owner', async () => {
    const { path, fields } = await createDocument(collection);
    expect(await findAllowedUsers((client) => client.doc(path).set({ ...fields, ...validUpdate }))).toEqual([
      'pro',
    ]);
  });

  it('is deleted by no client', async () => {
    const { path } = await createDocument(collection);
    expect(await findAllowedUsers((client) => client.doc(path).delete())).toEqual([]);
  });

  it('never changes owner', async () => {
    const { path, fields } = await createDocument(collection);
    const changeOwner = (client) =>
      client.doc(path).set({ ...fields, ...validUpdate, userId: 'otherMember' });
    expect(await findAllowedUsers(changeOwner)).toEqual([]);
  });

  it('refuses the document id of another user', async () => {
    const document = buildDocument(collection);
    expect(await isAllowed(writeAsOwner({ ...document, path: `${name}/owner_${document.key}` }))).toBe(false);
  });

  it('refuses an unknown field', async () => {
    expect(await isAllowed(writeAsOwner(buildDocument(collection), { routeSegments: [] }))).toBe(false);
  });

  it.each([...Object.keys(content), 'revision'])('refuses %s of the wrong type', async (field) => {
    expect(await isAllowed(writeAsOwner(buildDocument(collection), { [field]: 0.5 }))).toBe(false);
  });

  it('refuses an updatedAt from the device clock', async () => {
    expect(await isAllowed(writeAsOwner(buildDocument(collection), { updatedAt: TIME }))).toBe(false);
  });

  it('refuses an update that does not supersede the stored document', async () => {
    expect(await isAllowed(writeAsOwner(await createDocument(collection)))).toBe(false);
  });

  describe('after a clear', () => {
    const userId = `cleared-${name}`;
    beforeAll(() =>
      seedDocuments({
        [`users/${userId}`]: { role: 'member', [clearField]: TIME },
        [`entitlements/${userId}`]: { isPro: true, expiresAt: null },
      }),
    );

    it('refuses a write from a device that has not seen the clear', async () => {
      expect(await isAllowed(writeAsOwner(buildDocument(collection, { userId })))).toBe(false);
    });

    it('accepts a write that names the clear', async () => {
      expect(
        await isAllowed(writeAsOwner(buildDocument(collection, { userId }), { lastClearedAt: TIME })),
      ).toBe(true);
    });
  });
});

it('refuses an unknown field inside a marker summary', async () => {
  expect(await isAllowed(writeAsOwner(buildDocument(VISITS), { marker: { ...marker, text: 'Extra' } }))).toBe(
    false,
  );
});

it('refuses a later pass of a visited marker', async () => {
  const visit = await createDocument(VISITS);
  expect(await isAllowed(writeAsOwner(visit, { passedAt: new Date('2026-10-13'), revision: 2 }))).toBe(false);
});

it('does not restore a deleted session', async () => {
  const { key } = await createDocument(SESSIONS, { isDeleted: true });
  expect(await isAllowed(writeAsOwner(buildDocument(SESSIONS, { key }), { revision: 2 }))).toBe(false);
});

it('lets a lapsed user remove a saved marker', async () => {
  const { key, path, fields } = buildDocument(SAVED_MARKERS, { userId: 'lapsed' });
  await seedDocuments({ [path]: fields });
  const tombstone = buildDocument(SAVED_MARKERS, { userId: 'lapsed', key, isDeleted: true });
  expect(await isAllowed(writeAsOwner(tombstone, { revision: 2 }))).toBe(true);
});
