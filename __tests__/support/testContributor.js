// A new member on the shared backend, with submission fields that no other test uses.
import { randomUUID } from 'node:crypto';

import { importCollection } from '../../scripts/import/importCollection.js';
import { buildSubmissionFields } from './contributionFactories.js';
import { buildMarker } from './markerFactories.js';
import { callFunctionAs } from './remoteCaller.js';
import { backend, createAccount } from './testBackend.js';

export async function createTestContributor() {
  const member = await createAccount('member');
  // Tests share the collection, so each has its own title and its own position in North Dakota.
  const position = { lat: 46.5 + Math.random() * 2, lng: -103 + Math.random() * 4 };
  const fields = buildSubmissionFields({ ...position, title: `Stage Crossing ${randomUUID().slice(0, 8)}` });

  async function listOwnDocuments(collectionPath) {
    return (await backend.firestore.collection(collectionPath).where('userId', '==', member.uid).get()).docs;
  }

  async function listQueueDocuments() {
    return [...(await listOwnDocuments('submissions')), ...(await listOwnDocuments('reports'))];
  }

  /** Tests share the moderation queue, so each deletes its own documents from it. */
  async function deleteQueueDocuments() {
    await Promise.all((await listQueueDocuments()).map((snapshot) => snapshot.ref.delete()));
  }

  async function addNearbyMarker(overrides) {
    const marker = buildMarker({
      lat: position.lat + 0.008,
      lng: position.lng,
      title: 'Homestead Well',
      region: 'North Dakota',
      ...overrides,
    });
    await importCollection({ ...backend, markers: [marker] });
    return marker;
  }

  async function addSubmission(overrides) {
    const id = randomUUID();
    await callFunctionAs(member, 'createSubmission', { ...fields, id, photoUrls: [], ...overrides });
    return id;
  }

  return {
    member,
    position,
    fields,
    listOwnDocuments,
    listQueueDocuments,
    deleteQueueDocuments,
    addNearbyMarker,
    addSubmission,
  };
}
