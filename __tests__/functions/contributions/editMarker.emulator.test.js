import { findMarkersWithin } from '../../../functions/src/collection/findMarkersWithin.js';
import { editMarker } from '../../../functions/src/contributions/editMarker.js';
import { createContributionServer, MODERATOR_ID } from '../../support/contributionServer.js';

const PHOTO_URLS = ['https://example.org/first.jpg', 'https://example.org/second.jpg'];
let server;
let marker;

beforeEach(async () => {
  server = await createContributionServer();
  marker = await server.addMarker({
    locality: 'Capitol Square',
    photoUrls: PHOTO_URLS,
    photoCredits: ['First', 'Second'],
  });
});

async function applyEdit({ changes = {}, removedPhotoUrls = [] }) {
  await editMarker(server, { moderatorId: MODERATOR_ID, markerId: marker.id, changes, removedPhotoUrls });
  return server.readDocument(`markers/${marker.id}`);
}

it('publishes a new status to the tiles', async () => {
  await applyEdit({ changes: { status: 'missing' } });
  expect(await findMarkersWithin({ ...server, origin: marker, radiusM: 1 })).toMatchObject([
    { status: 'missing' },
  ]);
});

it('updates the region and locality of a marker that moved', async () => {
  expect(await applyEdit({ changes: { lat: 35.687, lng: -105.9378 } })).toMatchObject({
    region: 'New Mexico',
    locality: 'Santa Fe',
  });
});

it('keeps the locality of a marker that did not move', async () => {
  expect(await applyEdit({ changes: { title: 'Shoal Creek Ford' } })).toMatchObject({
    locality: 'Capitol Square',
  });
});

it('removes a photo together with its credit', async () => {
  expect(await applyEdit({ removedPhotoUrls: [PHOTO_URLS[0]] })).toMatchObject({
    photoUrls: [PHOTO_URLS[1]],
    photoCredits: ['Second'],
  });
});

it('records the moderator and the replaced values', async () => {
  await applyEdit({ changes: { status: 'removed' } });
  expect(await server.listDocuments('moderationLog')).toMatchObject([
    { moderatorId: MODERATOR_ID, targetId: marker.id, details: { previousValues: { status: 'active' } } },
  ]);
});
