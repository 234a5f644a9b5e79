// Profile, sign-in, the Paywall and account deletion.
import { buildSampleData } from '../../sample-data/index.js';

const SUBSCRIBE_LABEL = 'Subscribe for $29.99 a year';
// Chromium logs every response that Auth refuses.
const AUTH_REFUSAL = /status of 400/;
const visitedMarkers = buildSampleData().markers.filter(
  (marker, index) => index % 4 === 0 && marker.status === 'active' && !marker.nativeLandId,
);

function addHistory(app) {
  return app.callServices(async ({ history }, markers) => {
    for (const marker of markers) await history.addManualVisit({ marker });
    for (const marker of markers.slice(0, 12)) await history.saveMarker(marker);
  }, visitedMarkers);
}

/** Dates the last entitlement check 8 days back. */
function expireVerification(app) {
  return app.callServices(({ entitlement }) =>
    entitlement.store.setState({ verifiedAt: Date.now() - 8 * 24 * 60 * 60_000 }),
  );
}

const setBillingOutcome = (outcome) => (app) =>
  app.callServices(({ billing }, value) => billing.setOutcome(value), outcome);

async function submitSignIn(app) {
  await app.fill('Email', 'traveler@example.com');
  await app.fill('Password', 'not the password');
  await app.tap('button', 'Sign in');
}

async function submitDeletion(app, password) {
  await app.fill('Password', password);
  await app.tap('button', 'Delete my account');
}

const profile = { screen: 'profile', route: 'Profile' };
const signIn = { screen: 'sign-in', route: 'SignIn' };
const paywall = { screen: 'paywall', route: 'Paywall' };
const purchase = { ...paywall, login: 'member', run: (app) => app.tap('button', SUBSCRIBE_LABEL) };
const deletion = { screen: 'delete-account', route: 'DeleteAccount', login: 'member' };

export const scenarios = [
  { ...profile, state: 'signed-out', hasNarrowVariant: true },
  { ...profile, state: 'member', login: 'member' },
  { ...profile, state: 'pro', login: 'pro', prepare: addHistory, hasNarrowVariant: true },
  { ...profile, state: 'lapsed', login: 'lapsed' },
  { ...profile, state: 'moderator', login: 'moderator' },
  { ...profile, state: 'offline-too-long', login: 'pro', prepare: expireVerification, isOffline: true },
  {
    ...profile,
    state: 'restored',
    login: 'pro',
    async run(app) {
      await app.tap('button', /Restore purchases/);
      await app.scrollToText('Pro is active');
    },
  },

  { ...signIn, state: 'empty', hasNarrowVariant: true },
  { ...signIn, state: 'create', route: ['SignIn', { mode: 'signUp' }] },
  { ...signIn, state: 'invalid', run: (app) => app.tap('button', 'Sign in') },
  { ...signIn, state: 'refused', run: submitSignIn, expectedError: AUTH_REFUSAL },
  { ...signIn, state: 'offline', run: submitSignIn, isOffline: true },
  { ...signIn, state: 'reset', run: (app) => app.tap('button', 'Forgot password?') },
  {
    ...signIn,
    state: 'reset-sent',
    async run(app) {
      await app.fill('Email', 'traveler@example.com');
      await app.tap('button', 'Forgot password?');
      await app.tap('button', 'Send reset link');
      await app.waitForText('a reset link is on its way');
    },
    expectedError: AUTH_REFUSAL,
  },

  { ...paywall, state: 'plans', hasNarrowVariant: true },
  {
    ...paywall,
    state: 'loading',
    prepare: (app) =>
      app.callServices(
        ({ billing }) => void Object.assign(billing, { getPlans: () => new Promise(() => {}) }),
      ),
  },
  { ...paywall, state: 'in-tab', route: 'Catalog', login: 'member' },
  { ...paywall, state: 'store-unavailable', prepare: setBillingOutcome('unavailable') },
  ...['pending', 'cancelled', 'failed'].map((state) => ({
    ...purchase,
    state,
    prepare: setBillingOutcome(state),
  })),
  { ...purchase, state: 'unverified', serverFault: ['failing', 'verifyReceipt'] },
  { ...purchase, state: 'nothing-to-restore', run: (app) => app.tap('button', 'Restore') },

  { ...deletion, state: 'subscriber', login: 'pro', hasNarrowVariant: true },
  { ...deletion, state: 'confirm', run: (app) => submitDeletion(app, app.account.password) },
  {
    ...deletion,
    state: 'wrong-password',
    async run(app) {
      await submitDeletion(app, 'not the password');
      await app.tap('button', 'Delete forever');
    },
    expectedError: AUTH_REFUSAL,
  },
  {
    ...deletion,
    state: 'done',
    async run(app) {
      await app.waitUntilIdle();
      await submitDeletion(app, app.account.password);
      await app.tap('button', 'Delete forever');
      await app.waitForText('Account deleted');
    },
  },
];
