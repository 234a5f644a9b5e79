import { createFunctions } from '../../functions/src/createFunctions.js';
import { runCallable } from '../support/runCallable.js';
import { createTestFirestore } from '../support/testFirestore.js';

// A caller's id is its kind. `deleted` has a valid ID token and no user document.
const MEMBERS = ['member', 'lapsed', 'pro', 'moderator'];
const TOKEN_HOLDERS = ['deleted', ...MEMBERS];
const EVERYONE = ['visitor', ...TOKEN_HOLDERS];
const CALLERS_BY_FUNCTION = {
  getNearestCity: EVERYONE,
  searchCities: EVERYONE,
  searchMarkers: EVERYONE,
  ensureUser: TOKEN_HOLDERS,
  deleteAccount: TOKEN_HOLDERS,
  getServerTime: TOKEN_HOLDERS,
  verifyReceipt: MEMBERS,
  getEntitlement: MEMBERS,
  uploadPhoto: MEMBERS,
  removePhoto: MEMBERS,
  createSubmission: MEMBERS,
  createReport: MEMBERS,
  getCatalogPage: ['pro'],
  clearHistory: ['pro'],
  approveSubmission: ['moderator'],
  rejectSubmission: ['moderator'],
  editSubmission: ['moderator'],
  editMarker: ['moderator'],
  closeReports: ['moderator'],
  setContributorBlocked: ['moderator'],
};
const OVERSIZED_BODY = Buffer.alloc(20_000_000);

const firestore = createTestFirestore();
const functions = createFunctions({ firestore });

function callAs(caller, name, request) {
  return runCallable(functions[name], { uid: caller === 'visitor' ? undefined : caller, ...request });
}

beforeAll(() =>
  Promise.all([
    ...MEMBERS.map((uid) =>
      firestore.doc(`users/${uid}`).set({ role: uid === 'moderator' ? uid : 'member' }),
    ),
    firestore.doc('entitlements/pro').set({ isPro: true, expiresAt: null }),
    firestore.doc('entitlements/lapsed').set({ isPro: true, expiresAt: new Date(Date.now() - 1) }),
  ]),
);
afterAll(() => firestore.terminate());

it('lists the callers of every callable', () => {
  const callableNames = Object.keys(functions).filter((name) => functions[name].__endpoint.callableTrigger);
  expect(new Set(callableNames)).toEqual(new Set(Object.keys(CALLERS_BY_FUNCTION)));
});

it.each(Object.keys(functions))('%s has instance and time limits', (name) => {
  expect(functions[name].__endpoint).toMatchObject({
    maxInstances: expect.any(Number),
    timeoutSeconds: expect.any(Number),
  });
});

describe.each(Object.entries(CALLERS_BY_FUNCTION))('%s', (name, allowedCallers) => {
  const [allowedCaller] = allowedCallers;

  it('refuses every caller without access before it reads the input', async () => {
    const getErrorCode = (caller) => callAs(caller, name, { data: 'malformed' }).catch((error) => error.code);
    const getRefusalCode = (caller) => (caller === 'visitor' ? 'unauthenticated' : 'permission-denied');
    expect(await Promise.all(EVERYONE.map(getErrorCode))).toEqual(
      EVERYONE.map((caller) =>
        allowedCallers.includes(caller) ? 'invalid-argument' : getRefusalCode(caller),
      ),
    );
  });

  it('says what is wrong with a malformed request', async () => {
    await expect(callAs(allowedCaller, name, { data: [1] })).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining('expected object'),
    });
  });

  it('states its size limit to an oversized request', async () => {
    await expect(callAs(allowedCaller, name, { rawBody: OVERSIZED_BODY })).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringMatching(/at most \d+ bytes/),
    });
  });
});

it.each([
  ['getNearestCity', 'lat', { lat: 91, lng: 0 }],
  ['searchCities', 'query', { query: 7 }],
  ['searchMarkers', 'query', { query: 7 }],
  ['getCatalogPage', 'sort', { sort: 'random' }],
  ['verifyReceipt', 'platform', { platform: 'constructor', token: 'token' }],
  ['clearHistory', 'scope', { scope: 'users' }],
  ['uploadPhoto', 'id', { id: '../users/pro', base64: '' }],
  ['removePhoto', 'url', { url: null }],
  ['approveSubmission', 'submissionId', { submissionId: '../users/pro' }],
  ['rejectSubmission', 'submissionId', { submissionId: '', reason: 'Not a marker' }],
  ['closeReports', 'reportIds', { reportIds: [], state: 'resolved' }],
  ['setContributorBlocked', 'contributorId', { contributorId: 'a/b', isBlocked: true }],
])('%s names an invalid %s', async (name, field, data) => {
  await expect(callAs(CALLERS_BY_FUNCTION[name][0], name, { data })).rejects.toMatchObject({
    code: 'invalid-argument',
    message: expect.stringContaining(`Invalid ${field}:`),
  });
});
