import { getMarkerChecksum } from '../../../domain/regionChunks/chunkCodec.js';
import { readManifests } from '../../../domain/tiles/manifestDocuments.js';
import { readConsistently } from '../../../functions/src/collection/derivedDocuments.js';
import { setContributorBlocked } from '../../../functions/src/contributions/contributors.js';
import { deleteUserContributions } from '../../../functions/src/contributions/deleteUserContributions.js';
import { closeReports } from '../../../functions/src/contributions/reports.js';
import {
  approveSubmission,
  rejectSubmission,
} from '../../../functions/src/contributions/submissionReview.js';
import { listStoredMarkers } from '../../support/collectionDatabase.js';
import {
  createContributionServer,
  MEMBER_ID,
  MODERATOR_ID,
  OTHER_MEMBER_ID,
} from '../../support/contributionServer.js';

describe('for a user who contributed and moderated', () => {
  let server;
  let approvedId;

  beforeAll(async () => {
    server = await createContributionServer();
    const moderatorId = MODERATOR_ID;
    approvedId = await server.addSubmission({ photoUrls: [await server.addPhoto()] });
    const { markerId } = await approveSubmission(server, { moderatorId, submissionId: approvedId });
    await rejectSubmission(server, {
      moderatorId,
      submissionId: await server.addSubmission(),
      reason: 'Duplicate',
    });
    await server.addSubmission({ photoUrls: [await server.addPhoto()] });
    await server.addSubmission({ userId: OTHER_MEMBER_ID });
    await server.addPhoto();
    await server.addReport({ markerId });
    await closeReports(server, {
      moderatorId: MEMBER_ID,
      reportIds: [await server.addReport({ markerId })],
      state: 'resolved',
    });
    await setContributorBlocked(server, { moderatorId, contributorId: MEMBER_ID, isBlocked: true });

    await server.firestore.doc(`users/${MEMBER_ID}`).delete();
    await deleteUserContributions({ ...server, uid: MEMBER_ID });
  });

  async function readDatabaseText() {
    const collections = await server.firestore.listCollections();
    return JSON.stringify(await Promise.all(collections.map(({ id }) => server.listDocuments(id))));
  }

  it('leaves the user id in no document', async () => {
    const text = await readDatabaseText();
    expect(text).toContain(OTHER_MEMBER_ID);
    expect(text).not.toContain(MEMBER_ID);
  });

  it('keeps the approved marker, with no creator', async () => {
    expect(await server.listDocuments('markers')).toMatchObject([{ status: 'active', createdBy: null }]);
  });

  it('keeps the region’s checksum equal to that of its markers', async () => {
    const { regionEntries } = await readConsistently(server.firestore, readManifests);
    const checksum = getMarkerChecksum(await listStoredMarkers(server.firestore));
    expect(regionEntries).toMatchObject([{ checksum }]);
  });

  it('keeps only the published photo', async () => {
    expect(await server.listDocuments('photos')).toMatchObject([{ submissionId: approvedId }]);
  });

  it('deletes only the user’s unapproved submissions', async () => {
    const submissions = await server.listDocuments('submissions');
    expect(submissions.map(({ state, userId }) => `${state} ${userId}`).sort()).toEqual([
      'approved null',
      `pending ${OTHER_MEMBER_ID}`,
    ]);
  });

  it('deletes open reports and keeps closed ones', async () => {
    expect(await server.listDocuments('reports')).toMatchObject([{ state: 'resolved' }]);
  });

  it('changes nothing when it runs again', async () => {
    const text = await readDatabaseText();
    await deleteUserContributions({ ...server, uid: MEMBER_ID });
    expect(await readDatabaseText()).toBe(text);
  });
});

it('deletes more documents than one page holds', async () => {
  const { firestore, listDocuments } = await createContributionServer();
  const batch = firestore.batch();
  for (let index = 0; index < 250; index += 1)
    batch.create(firestore.collection('pushMessages').doc(), { userId: MEMBER_ID });
  await batch.commit();
  await deleteUserContributions({ firestore, uid: MEMBER_ID });
  expect(await listDocuments('pushMessages')).toEqual([]);
});
