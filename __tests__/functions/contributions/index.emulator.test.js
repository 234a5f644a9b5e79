import { randomUUID } from 'node:crypto';

import { createContributionFunctions } from '../../../functions/src/contributions/index.js';
import { buildJpegBytes, buildSubmissionFields } from '../../support/contributionFactories.js';
import { createContributionServer, MEMBER_ID, OTHER_MEMBER_ID } from '../../support/contributionServer.js';
import { runCallable } from '../../support/runCallable.js';

let server;
beforeAll(async () => {
  server = await createContributionServer();
});

const callAsMember = (name, data) =>
  runCallable(createContributionFunctions(server)[name], { uid: MEMBER_ID, data });
const buildRequest = (overrides) => buildSubmissionFields({ id: randomUUID(), photoUrls: [], ...overrides });

it.each([
  'approveSubmission',
  'rejectSubmission',
  'editSubmission',
  'editMarker',
  'closeReports',
  'setContributorBlocked',
])('refuses %s to a member', async (name) => {
  await expect(callAsMember(name, { submissionId: randomUUID() })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

it('refuses a submission that was queued by another account', async () => {
  await expect(
    callAsMember('createSubmission', buildRequest({ ownerId: OTHER_MEMBER_ID })),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('ignores a state and a user id in the request', async () => {
  const request = buildRequest({ state: 'approved', userId: OTHER_MEMBER_ID });
  await callAsMember('createSubmission', request);
  expect(await server.readDocument(`submissions/${request.id}`)).toMatchObject({
    state: 'pending',
    userId: MEMBER_ID,
  });
});

it('checks the form’s limits again', async () => {
  await expect(callAsMember('createSubmission', buildRequest({ lat: 91 }))).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

it('tells the user why a 9 MB photo is refused', async () => {
  const request = { id: randomUUID(), base64: buildJpegBytes(9_000_000).toString('base64') };
  await expect(callAsMember('uploadPhoto', request)).rejects.toMatchObject({
    details: { userMessage: expect.stringContaining('8 MB') },
  });
});
