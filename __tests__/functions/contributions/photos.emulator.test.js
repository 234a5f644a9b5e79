import { randomUUID } from 'node:crypto';

import { removePhoto } from '../../../functions/src/contributions/photos.js';
import { createContributionServer, MEMBER_ID, OTHER_MEMBER_ID } from '../../support/contributionServer.js';

let server;
beforeEach(async () => {
  server = await createContributionServer();
});

describe('uploadPhoto', () => {
  it('returns the same URL for a repeated upload', async () => {
    const id = randomUUID();
    expect(await server.addPhoto({ id })).toBe(await server.addPhoto({ id }));
  });

  it('refuses the id of another user’s photo', async () => {
    const id = randomUUID();
    await server.addPhoto({ id });
    await expect(server.addPhoto({ id, userId: OTHER_MEMBER_ID })).rejects.toMatchObject({
      code: 'already-exists',
    });
  });
});

describe('removePhoto', () => {
  it('deletes the caller’s unused photo', async () => {
    await removePhoto(server, { userId: MEMBER_ID, url: await server.addPhoto() });
    expect(await server.listDocuments('photos')).toEqual([]);
  });

  it('keeps another user’s photo', async () => {
    await removePhoto(server, { userId: OTHER_MEMBER_ID, url: await server.addPhoto() });
    expect(await server.listDocuments('photos')).toHaveLength(1);
  });

  it('keeps a photo that a submission uses', async () => {
    const url = await server.addPhoto();
    await server.addSubmission({ photoUrls: [url] });
    await removePhoto(server, { userId: MEMBER_ID, url });
    expect(await server.listDocuments('photos')).toHaveLength(1);
  });
});
