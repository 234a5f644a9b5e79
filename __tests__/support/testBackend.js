// The server side of the project that the app under test uses. Tests share it, so each creates its own users.
import { createTestAccount } from '../../dev/testAccounts.js';
import { connectFirebase } from '../../scripts/connectFirebase.js';

/** Admin SDK clients: `{ firestore, auth }`. */
export const backend = connectFirebase();

/** @param tier `member`, `pro`, `lapsed` or `moderator`. */
export function createAccount(tier) {
  return createTestAccount(backend, tier);
}

afterAll(() => backend.firestore.terminate());
