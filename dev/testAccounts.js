// Creates accounts on the emulators through the server's own use cases. `auth` and `firestore` are Admin SDK clients.
import { randomUUID } from 'node:crypto';

import { setUserRole } from '../functions/src/accounts/users.js';
import { verifyReceipt } from '../functions/src/entitlements/verifyReceipt.js';
import { createFakeReceipt } from './fakes/billing.js';
import { createFakeReceiptVerifiers } from './functions/fakeReceiptVerifier.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

/** Starts or ends a subscription on the server. The app sees it at its next entitlement check. */
export function setTestSubscription({ firestore }, { userId, isActive }) {
  return verifyReceipt(
    { firestore, receiptVerifiers: createFakeReceiptVerifiers() },
    { userId, ...createFakeReceipt({ userId, isActive }) },
  );
}

/**
 * @param tier `member`, `pro`, `lapsed` or `moderator`.
 * @returns `{ uid, email, password }`, which `account.signIn` accepts.
 */
export async function createTestAccount(
  { auth, firestore },
  tier,
  email = `${tier}-${randomUUID().slice(0, 8)}@example.com`,
) {
  const { uid } = await auth.createUser({ email, password: TEST_PASSWORD });
  await setUserRole(
    { auth, firestore },
    { userId: uid, role: tier === 'moderator' ? 'moderator' : 'member' },
  );
  if (tier === 'pro' || tier === 'lapsed') {
    await setTestSubscription({ firestore }, { userId: uid, isActive: tier === 'pro' });
  }
  return { uid, email, password: TEST_PASSWORD };
}

/** Creates the test logins that are missing, and leaves the others as they are. */
export async function seedTestLogins({ auth, firestore }) {
  const { users } = await auth.getUsers(TEST_LOGINS.map(({ email }) => ({ email })));
  const missingLogins = TEST_LOGINS.filter(({ email }) => !users.some((user) => user.email === email));
  for (const { tier, email } of missingLogins) await createTestAccount({ auth, firestore }, tier, email);
}
