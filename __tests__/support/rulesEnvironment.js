// Loads firestore.rules into a project of its own, with one client per kind of user. A user's id is its kind.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const DAY_MS = 24 * 60 * 60_000;

export const MEMBERS = ['owner', 'otherMember', 'pro', 'lapsed', 'moderator'];
// `deleted` has a valid ID token and no user document.
export const EVERYONE = ['visitor', ...MEMBERS, 'deleted'];

const getRole = (userId) => (userId === 'moderator' ? 'moderator' : 'member');
const clientsByUserId = new Map();
let environment;

/** Writes `{ [path]: fields }` as the server does, outside the rules. */
export function seedDocuments(documentsByPath) {
  return environment.withSecurityRulesDisabled((context) => {
    const firestore = context.firestore();
    const batch = firestore.batch();
    for (const [path, fields] of Object.entries(documentsByPath)) batch.set(firestore.doc(path), fields);
    return batch.commit();
  });
}

/** @param claims Applies the first time that `userId` is used. */
export function getClient(userId, claims = { role: getRole(userId) }) {
  if (!clientsByUserId.has(userId)) {
    const context =
      userId === 'visitor'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId, claims);
    clientsByUserId.set(userId, context.firestore());
  }
  return clientsByUserId.get(userId);
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Runs `sendRequest(client, userId)` as everyone, and resolves to the users whom the rules allowed. */
export async function findAllowedUsers(sendRequest) {
  const results = await Promise.all(
    EVERYONE.map((userId) => isAllowed(sendRequest(getClient(userId), userId))),
  );
  return EVERYONE.filter((_userId, index) => results[index]);
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 18)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await seedDocuments({
    ...Object.fromEntries(MEMBERS.map((userId) => [`users/${userId}`, { role: getRole(userId) }])),
    'entitlements/pro': { isPro: true, expiresAt: new Date(Date.now() + DAY_MS) },
    'entitlements/lapsed': { isPro: true, expiresAt: new Date(Date.now() - DAY_MS) },
    'entitlements/deleted': { isPro: true, expiresAt: null },
  });
});

afterAll(() => environment.cleanup());
