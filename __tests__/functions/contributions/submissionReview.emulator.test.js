import { findMarkersWithin } from '../../../functions/src/collection/findMarkersWithin.js';
import {
  approveSubmission,
  editSubmission,
  rejectSubmission,
} from '../../../functions/src/contributions/submissionReview.js';
import { buildSubmissionFields } from '../../support/contributionFactories.js';
import { createContributionServer, MEMBER_ID, MODERATOR_ID } from '../../support/contributionServer.js';

const REASON = 'This marker is already in Wayside.';
let server;
let photoUrl;
let review;

beforeEach(async () => {
  server = await createContributionServer();
  photoUrl = await server.addPhoto();
  review = { moderatorId: MODERATOR_ID, submissionId: await server.addSubmission({ photoUrls: [photoUrl] }) };
});

const readSubmission = (id = review.submissionId) => server.readDocument(`submissions/${id}`);

describe('approveSubmission', () => {
  it('creates an active marker with its region, photos and contributor', async () => {
    await approveSubmission(server, review);
    expect(await server.listDocuments('markers')).toMatchObject([
      {
        status: 'active',
        region: 'Texas',
        regionHistory: ['Texas'],
        locality: 'Austin',
        photoUrls: [photoUrl],
        createdBy: MEMBER_ID,
      },
    ]);
  });

  it('adds the marker to the tiles', async () => {
    const { markerId } = await approveSubmission(server, review);
    expect(await findMarkersWithin({ ...server, origin: buildSubmissionFields(), radiusM: 1 })).toMatchObject(
      [{ id: markerId }],
    );
  });

  it('creates one marker when two moderators approve at once', async () => {
    const results = await Promise.all([
      approveSubmission(server, review),
      approveSubmission(server, { ...review, moderatorId: 'second-moderator' }),
    ]);
    const [marker, ...otherMarkers] = await server.listDocuments('markers');
    expect(otherMarkers).toEqual([]);
    expect(results).toEqual([{ markerId: marker.id }, { markerId: marker.id }]);
  });

  it('sends one push that opens the marker, also when it is repeated', async () => {
    await approveSubmission(server, review);
    const { markerId } = await approveSubmission(server, review);
    expect(await server.listDocuments('pushMessages')).toMatchObject([
      { userId: MEMBER_ID, url: `wayside://marker/${markerId}` },
    ]);
  });

  it('records who approved and when', async () => {
    await approveSubmission(server, review);
    expect(await server.listDocuments('moderationLog')).toMatchObject([
      {
        action: 'approve_submission',
        moderatorId: MODERATOR_ID,
        targetId: review.submissionId,
        createdAt: expect.anything(),
      },
    ]);
  });

  it('refuses a submission that was rejected', async () => {
    await rejectSubmission(server, { ...review, reason: REASON });
    await expect(approveSubmission(server, review)).rejects.toMatchObject({ reason: 'already-decided' });
  });

  describe('after a similar marker was published', () => {
    let marker;
    beforeEach(async () => {
      marker = await server.addMarker();
      await expect(approveSubmission(server, review)).rejects.toMatchObject({ reason: 'new-duplicate' });
    });

    it('flags the submission and leaves it pending', async () => {
      expect(await readSubmission()).toMatchObject({ state: 'pending', duplicateMarkerId: marker.id });
    });

    it('approves on the second request', async () => {
      await approveSubmission(server, review);
      expect(await readSubmission()).toMatchObject({ state: 'approved' });
    });
  });
});

describe('rejectSubmission', () => {
  beforeEach(() => rejectSubmission(server, { ...review, reason: REASON }));

  it('stores the reason', async () => {
    expect(await readSubmission()).toMatchObject({ state: 'rejected', rejectReason: REASON });
  });

  it('sends one push with the reason, also when it is repeated', async () => {
    await rejectSubmission(server, { ...review, reason: 'Another reason' });
    expect(await server.listDocuments('pushMessages')).toMatchObject([
      { body: REASON, url: `wayside://submissions/${review.submissionId}` },
    ]);
  });

  it('sets the photos to expire', async () => {
    expect(await server.listDocuments('photos')).toMatchObject([{ expiresAt: expect.anything() }]);
  });

  it('lets a revised submission use the photos', async () => {
    const revisionId = await server.addSubmission({ photoUrls: [photoUrl] });
    expect(await readSubmission(revisionId)).toMatchObject({ state: 'pending', photoUrls: [photoUrl] });
  });
});

describe('editSubmission', () => {
  it('changes what approval publishes', async () => {
    await editSubmission(server, {
      ...review,
      changes: { title: 'Shoal Creek Ford' },
      removedPhotoUrls: [photoUrl],
    });
    await approveSubmission(server, review);
    expect(await server.listDocuments('markers')).toMatchObject([
      { title: 'Shoal Creek Ford', photoUrls: [] },
    ]);
  });

  it('checks the new title for a duplicate', async () => {
    const marker = await server.addMarker({ title: 'Fort Davis' });
    await editSubmission(server, { ...review, changes: { title: 'Ft. Davis' }, removedPhotoUrls: [] });
    expect(await readSubmission()).toMatchObject({ duplicateMarkerId: marker.id });
  });

  it('does not delete a photo that belongs elsewhere', async () => {
    await editSubmission(server, { ...review, changes: {}, removedPhotoUrls: [await server.addPhoto()] });
    expect(await server.listDocuments('photos')).toHaveLength(2);
  });
});
