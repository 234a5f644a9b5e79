import { DAILY_LIMITS, setContributorBlocked } from '../../../functions/src/contributions/contributors.js';
import { createContributionServer, MEMBER_ID, MODERATOR_ID } from '../../support/contributionServer.js';

const CONTRIBUTOR_PATH = `contributors/${MEMBER_ID}`;
let server;

beforeEach(async () => {
  server = await createContributionServer();
});

const setBlocked = (isBlocked) =>
  setContributorBlocked(server, { moderatorId: MODERATOR_ID, contributorId: MEMBER_ID, isBlocked });

describe.each([
  ['submissions', () => server.addSubmission()],
  ['photos', () => server.addPhoto()],
  ['reports', async () => server.addReport({ markerId: (await server.addMarker()).id })],
])('%s', (resource, addContribution) => {
  it('are refused past the daily limit, with a message that states it', async () => {
    await addContribution();
    await server.firestore
      .doc(CONTRIBUTOR_PATH)
      .update({ [`counts.${resource}`]: DAILY_LIMITS[resource] - 1 });
    await addContribution();
    await expect(addContribution()).rejects.toMatchObject({
      code: 'resource-exhausted',
      userMessage: expect.stringContaining(`${DAILY_LIMITS[resource]} ${resource} a day`),
    });
  });

  it('are refused from a blocked contributor', async () => {
    await setBlocked(true);
    await expect(addContribution()).rejects.toMatchObject({ reason: 'contributor-blocked' });
  });
});

it('starts counting again on a new day', async () => {
  await server.firestore.doc(CONTRIBUTOR_PATH).set({ day: '2020-01-01', counts: DAILY_LIMITS });
  await server.addSubmission();
  expect((await server.readDocument(CONTRIBUTOR_PATH)).counts).toEqual({ submissions: 1 });
});

it('does not count a repeated request', async () => {
  await server.addSubmission({ id: await server.addSubmission() });
  expect((await server.readDocument(CONTRIBUTOR_PATH)).counts).toEqual({ submissions: 1 });
});

it('accepts contributions again after an unblock', async () => {
  await setBlocked(true);
  await setBlocked(false);
  await server.addSubmission();
  expect(await server.listDocuments('submissions')).toHaveLength(1);
});

it('refuses a request that arrives while the account is being deleted', async () => {
  await server.firestore.doc(`users/${MEMBER_ID}`).delete();
  await expect(server.addSubmission()).rejects.toMatchObject({ code: 'permission-denied' });
});
