import { randomUUID } from 'node:crypto';

import { createContributionServer, MEMBER_ID, OTHER_MEMBER_ID } from '../../support/contributionServer.js';

let server;
beforeEach(async () => {
  server = await createContributionServer();
});

it('stores a pending submission owned by the caller', async () => {
  await server.addSubmission();
  expect(await server.listDocuments('submissions')).toMatchObject([
    { userId: MEMBER_ID, state: 'pending', duplicateMarkerId: null },
  ]);
});

it('leaves one submission when a request with photos is repeated', async () => {
  const request = { id: randomUUID(), photoUrls: [await server.addPhoto()] };
  await server.addSubmission(request);
  await server.addSubmission(request);
  expect(await server.listDocuments('submissions')).toHaveLength(1);
});

it('refuses the id of another user’s submission', async () => {
  const id = await server.addSubmission();
  await expect(server.addSubmission({ id, userId: OTHER_MEMBER_ID })).rejects.toMatchObject({
    code: 'already-exists',
  });
});

it.each(['active', 'missing'])('flags a similar %s marker 11 m away', async (status) => {
  const marker = await server.addMarker({ title: 'Scholz Garten', lat: 30.2748, status });
  await server.addSubmission({ title: 'Scholz Garden', lat: 30.2747 });
  expect(await server.listDocuments('submissions')).toMatchObject([{ duplicateMarkerId: marker.id }]);
});

it('stops its photos from expiring', async () => {
  await server.addSubmission({ photoUrls: [await server.addPhoto()] });
  expect((await server.listDocuments('photos'))[0]).not.toHaveProperty('expiresAt');
});

describe('refuses a photo', () => {
  async function expectRefusal(url) {
    await expect(server.addSubmission({ photoUrls: [url] })).rejects.toMatchObject({
      code: 'invalid-argument',
      reason: 'photo-not-found',
    });
  }

  it('on a foreign host, even under the id of the caller’s own photo', async () => {
    await expectRefusal((await server.addPhoto()).replace('example.com', 'example.org'));
  });

  it('of another user', async () => {
    await expectRefusal(await server.addPhoto({ userId: OTHER_MEMBER_ID }));
  });

  it('that was never uploaded', async () => {
    await expectRefusal(`${server.functionsBaseUrl}/getPhoto?id=${randomUUID()}`);
  });

  it('that another submission uses', async () => {
    const url = await server.addPhoto();
    await server.addSubmission({ photoUrls: [url] });
    await expectRefusal(url);
  });
});
