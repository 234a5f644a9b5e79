import {
  EVERYONE,
  findAllowedUsers,
  getClient,
  isAllowed,
  MEMBERS,
  seedDocuments,
} from '../support/rulesEnvironment.js';

const OWNED = { userId: 'owner' };
const PRO_OR_MODERATOR = ['pro', 'moderator'];

// `listers` may query the whole collection.
const DOCUMENTS = [
  {
    path: 'markers/active',
    fields: { status: 'active', createdBy: 'owner' },
    readers: EVERYONE,
    listers: PRO_OR_MODERATOR,
  },
  ...['hidden', 'missing', 'removed'].map((status) => ({
    path: `markers/${status}`,
    fields: { status },
    readers: PRO_OR_MODERATOR,
    listers: PRO_OR_MODERATOR,
  })),
  { path: 'nativeLands/1', readers: EVERYONE },
  { path: 'tiles/1', readers: EVERYONE },
  { path: 'inactiveTiles/1', readers: PRO_OR_MODERATOR },
  ...['versions', 'active', 'regions'].map((name) => ({ path: `manifests/${name}`, readers: EVERYONE })),
  { path: 'manifests/inactive', readers: PRO_OR_MODERATOR },
  { path: 'regionChunks/1', readers: ['pro'] },
  { path: 'staleRegions/1', readers: [] },
  { path: 'users/owner', fields: { role: 'member' }, readers: ['owner'] },
  { path: 'entitlements/owner', fields: { ...OWNED, isPro: false }, readers: ['owner'] },
  { path: 'subscriptions/1', fields: OWNED, readers: [] },
  { path: 'proGrants/owner', fields: OWNED, readers: [] },
  { path: 'submissions/1', fields: OWNED, readers: ['owner', 'moderator'], listers: ['moderator'] },
  { path: 'reports/1', fields: OWNED, readers: ['owner', 'moderator'], listers: ['moderator'] },
  { path: 'contributors/owner', readers: ['moderator'] },
  { path: 'photos/1', fields: OWNED, readers: [] },
  { path: 'moderationLog/1', readers: [] },
  { path: 'pushMessages/1', fields: OWNED, readers: ['owner'], deleters: ['owner'] },
];

beforeAll(() => seedDocuments(Object.fromEntries(DOCUMENTS.map(({ path, fields = {} }) => [path, fields]))));

describe.each(DOCUMENTS)('$path', ({ path, fields, readers, listers = [], deleters = [] }) => {
  const [collectionName] = path.split('/');

  it('is read only by its readers', async () => {
    expect(await findAllowedUsers((client) => client.doc(path).get())).toEqual(readers);
  });

  it('is listed only by its listers', async () => {
    expect(await findAllowedUsers((client) => client.collection(collectionName).get())).toEqual(listers);
  });

  it('is created by no client', async () => {
    const createDocument = (client, userId) => client.collection(collectionName).add({ ...fields, userId });
    expect(await findAllowedUsers(createDocument)).toEqual([]);
  });

  it('is updated by no client', async () => {
    expect(await findAllowedUsers((client, userId) => client.doc(path).update({ userId }))).toEqual([]);
  });

  it('is deleted only by its deleters', async () => {
    expect(await findAllowedUsers((client) => client.doc(path).delete())).toEqual(deleters);
  });
});

it.each(['submissions', 'reports', 'pushMessages'])('lets every member query their own %s', async (name) => {
  const queryOwnDocuments = (client, userId) => client.collection(name).where('userId', '==', userId).get();
  expect(await findAllowedUsers(queryOwnDocuments)).toEqual(MEMBERS);
});

it('lets nobody write their own role', async () => {
  const writeRole = (client, userId) => client.doc(`users/${userId}`).set({ role: 'moderator' });
  expect(await findAllowedUsers(writeRole)).toEqual([]);
});

it.each(['entitlements', 'proGrants'])('lets nobody give themselves Pro through %s', async (name) => {
  const writePro = (client, userId) =>
    client.doc(`${name}/${userId}`).set({ userId, isPro: true, expiresAt: null });
  expect(await findAllowedUsers(writePro)).toEqual([]);
});

it('refuses a demoted moderator whose token still claims the role', async () => {
  await seedDocuments({ 'users/demoted': { role: 'member' } });
  expect(await isAllowed(getClient('demoted', { role: 'moderator' }).doc('submissions/1').get())).toBe(false);
});

it.each([
  { userId: 'granted', entitlement: { isPro: true, expiresAt: null }, isPro: true },
  { userId: 'refunded', entitlement: { isPro: false, expiresAt: new Date('2099-01-01') }, isPro: false },
])('counts a $userId entitlement as Pro: $isPro', async ({ userId, entitlement, isPro }) => {
  await seedDocuments({ [`users/${userId}`]: { role: 'member' }, [`entitlements/${userId}`]: entitlement });
  expect(await isAllowed(getClient(userId).doc('regionChunks/1').get())).toBe(isPro);
});
