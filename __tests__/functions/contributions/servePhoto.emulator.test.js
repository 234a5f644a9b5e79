import { randomUUID } from 'node:crypto';

import { servePhoto } from '../../../functions/src/contributions/servePhoto.js';
import { createTestFirestore } from '../../support/testFirestore.js';

const firestore = createTestFirestore();

it.each([
  ['an unknown id', { method: 'GET', query: { id: randomUUID() } }, 404],
  ['an id that is not a uuid', { method: 'GET', query: { id: 'first/second' } }, 404],
  ['no id', { method: 'GET', query: {} }, 404],
  ['a POST', { method: 'POST', query: { id: randomUUID() } }, 405],
])('refuses %s', async (_name, request, expectedStatus) => {
  const response = { set: () => response, sendStatus: jest.fn() };
  await servePhoto({ firestore }, request, response);
  expect(response.sendStatus).toHaveBeenCalledWith(expectedStatus);
});
