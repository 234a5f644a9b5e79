// Loads the sample collection and the test logins into running emulators.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { importCollection } from '../../scripts/import/importCollection.js';
import { getEmulatorVariables, PROJECT_ID } from '../addresses.js';
import { buildSampleData } from '../sample-data/index.js';
import { seedTestLogins } from '../testAccounts.js';

/** Returns the Admin SDK clients `{ firestore, auth }` of the emulators. */
export function connectBackend(portOffset) {
  Object.assign(process.env, getEmulatorVariables(portOffset));
  const app = initializeApp({ projectId: PROJECT_ID }, `emulators-${portOffset}`);
  return { firestore: getFirestore(app), auth: getAuth(app) };
}

export async function loadSampleData(backend) {
  await importCollection({ firestore: backend.firestore, ...buildSampleData() });
  await seedTestLogins(backend);
}
