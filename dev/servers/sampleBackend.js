// Loads the sample collection and the test logins into running emulators.
import { connectFirebase } from '../../scripts/connectFirebase.js';
import { importCollection } from '../../scripts/import/importCollection.js';
import { getEmulatorVariables } from '../addresses.js';
import { buildSampleData } from '../sample-data/index.js';
import { seedTestLogins } from '../testAccounts.js';

/** Returns the Admin SDK clients `{ firestore, auth }` of the emulators. */
export function connectBackend(portOffset) {
  Object.assign(process.env, getEmulatorVariables(portOffset));
  return connectFirebase();
}

export async function loadSampleData(backend) {
  await importCollection({ firestore: backend.firestore, ...buildSampleData() });
  await seedTestLogins(backend);
}
