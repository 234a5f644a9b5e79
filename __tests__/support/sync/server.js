// A project of its own on the Firestore emulator, under firestore.rules. Its callables run in this process.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';

import { AppError } from '../../../domain/errors.js';
import { createSubmission } from '../../../functions/src/contributions/submissions.js';
import { readEntitlement } from '../../../functions/src/entitlements/entitlementStore.js';
import { clearHistory } from '../../../functions/src/history/clearHistory.js';
import { createDatabase } from '../../../src/adapters/firebase/database.js';
import { createTestFirestore } from '../testFirestore.js';
import { runWithClockOffset } from './clock.js';

const EMULATOR_HOST = process.env.FIRESTORE_EMULATOR_HOST;
const databasesByUserId = new Map();
const firestore = createTestFirestore();

const FUNCTION_HANDLERS = {
  ensureUser: (uid) => ({ uid, email: `${uid}@example.com`, role: 'member' }),
  getEntitlement: async (userId) => ({ entitlement: await readEntitlement(firestore, userId) }),
  getServerTime: () => ({ nowMs: Date.now() }),
  clearHistory: (userId, { scope }) => clearHistory({ firestore, userId, scope }),
  createSubmission(userId, { ownerId, ...input }) {
    if (ownerId !== userId) throw new AppError('unauthenticated', 'ownerId must be the id of the caller');
    return createSubmission({ firestore }, { ...input, userId });
  },
};

export async function runFunction(userId, name, data) {
  if (!userId) throw new AppError('unauthenticated', `${name} requires an ID token`);
  return runWithClockOffset(0, () => FUNCTION_HANDLERS[name](userId, data));
}

/** The production database adapter, with the ID token of `userId` or with none. */
export function getDatabase(userId) {
  if (!databasesByUserId.has(userId)) {
    const client = getFirestore(initializeApp({ projectId: firestore.projectId }, randomUUID()));
    const [host, port] = EMULATOR_HOST.split(':');
    connectFirestoreEmulator(client, host, Number(port), userId ? { mockUserToken: { sub: userId } } : {});
    databasesByUserId.set(userId, createDatabase({ firestore: client, network: { isOnline: () => true } }));
  }
  return databasesByUserId.get(userId);
}

export function setPro(userId, isPro) {
  const entitlement = { isPro, expiresAt: null, willRenew: false, productId: null, platform: null };
  return firestore.doc(`entitlements/${userId}`).set(entitlement);
}

/** Resolves to the id of a new Pro user. */
export async function createUser() {
  const userId = randomUUID();
  await Promise.all([firestore.doc(`users/${userId}`).set({ role: 'member' }), setPro(userId, true)]);
  return userId;
}

export async function readDocuments(collectionName, userId) {
  const { docs } = await firestore.collection(collectionName).where('userId', '==', userId).get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

beforeAll(async () => {
  setLogLevel('silent');
  const response = await fetch(
    `http://${EMULATOR_HOST}/emulator/v1/projects/${firestore.projectId}:securityRules`,
    {
      method: 'PUT',
      body: JSON.stringify({ rules: { files: [{ content: readFileSync('firestore.rules', 'utf8') }] } }),
    },
  );
  if (!response.ok) throw new Error(`The emulator rejected firestore.rules: ${await response.text()}`);
});

afterAll(() => firestore.terminate());
