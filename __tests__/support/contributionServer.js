// The contribution use cases over an empty database, with helpers that create what a test starts from.
import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { uploadPhoto } from '../../functions/src/contributions/photos.js';
import { createReport } from '../../functions/src/contributions/reports.js';
import { createSubmission } from '../../functions/src/contributions/submissions.js';
import { writeAsModerator } from './collectionDatabase.js';
import { buildSubmissionFields } from './contributionFactories.js';
import { buildMarker } from './markerFactories.js';
import { createTestFirestore } from './testFirestore.js';

export const MEMBER_ID = 'member-uid';
export const OTHER_MEMBER_ID = 'other-uid';
export const MODERATOR_ID = 'moderator-uid';

export function createImage({ width = 40, height = 30, ...options } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#8b4423', ...options } });
}

export async function createContributionServer() {
  const firestore = createTestFirestore();
  const dependencies = { firestore, functionsBaseUrl: 'https://functions.example.com' };
  await Promise.all(
    [MEMBER_ID, OTHER_MEMBER_ID].map((uid) => firestore.doc(`users/${uid}`).set({ role: 'member' })),
  );

  return {
    ...dependencies,
    readDocument: async (path) => (await firestore.doc(path).get()).data(),
    async listDocuments(collectionPath) {
      const { docs } = await firestore.collection(collectionPath).get();
      return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
    },
    addMarker: (overrides) => writeAsModerator(firestore, buildMarker(overrides)),
    async addPhoto({ userId = MEMBER_ID, id = randomUUID(), content } = {}) {
      const base64 = (content ?? (await createImage().jpeg().toBuffer())).toString('base64');
      return (await uploadPhoto(dependencies, { userId, id, base64 })).url;
    },
    async addSubmission({ id = randomUUID(), ...overrides } = {}) {
      await createSubmission(
        dependencies,
        buildSubmissionFields({ id, userId: MEMBER_ID, photoUrls: [], ...overrides }),
      );
      return id;
    },
    async addReport({ id = randomUUID(), ...overrides }) {
      await createReport(dependencies, {
        id,
        userId: MEMBER_ID,
        reason: 'missing',
        comment: null,
        ...overrides,
      });
      return id;
    },
  };
}
