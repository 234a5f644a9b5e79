// The accounts that exist on the emulators. dev/testAccounts.js creates them; this file also runs on the phone.

export const TEST_PASSWORD = 'wayside-dev';

export const TEST_LOGINS = [
  { tier: 'member', label: 'Member' },
  { tier: 'pro', label: 'Pro' },
  { tier: 'lapsed', label: 'Lapsed Pro' },
  { tier: 'moderator', label: 'Moderator' },
].map((login) => ({ ...login, email: `${login.tier}@example.com`, password: TEST_PASSWORD }));
