import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { mockControls as sharing } from 'expo-sharing';
import { mockControls as speech } from 'expo-speech';

import { buildSampleData } from '../../dev/sample-data/index.js';
import { setTestSubscription } from '../../dev/testAccounts.js';
import { createBilling } from '../../src/adapters/billing.js';
import { pressButton } from '../support/controls.js';
import { navigateTo, renderApp } from '../support/renderApp.js';
import { backend, createAccount } from '../support/testBackend.js';
import { createTestServices } from '../support/testServices.js';

const SUBSCRIBE_LABEL = 'Subscribe for $29.99 a year';
const marker = buildSampleData().markers.find(({ title }) => title === 'Texas State Capitol');

const findButton = (name) => screen.findByRole('button', { name });

async function enterCredentials({ email, password }) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
}

describe('check 12: when Pro lapses', () => {
  beforeEach(async () => {
    const account = await createAccount('pro');
    const { history } = await createTestServices({ account });
    await history.saveMarker(marker);
    await setTestSubscription(backend, { userId: account.uid, isActive: false });
    const { entitlement } = await renderApp();
    await waitFor(() => expect(entitlement.store.getState().isPro).toBe(false));
  });

  test('Save shows the Paywall', async () => {
    navigateTo('MarkerDetail', { markerId: marker.id });
    await pressButton('Save');

    expect(await findButton(SUBSCRIBE_LABEL)).toBeOnTheScreen();
  });

  test('Listen shows the Paywall and reads nothing', async () => {
    navigateTo('MarkerDetail', { markerId: marker.id });
    await pressButton('Listen');
    await findButton(SUBSCRIBE_LABEL);
    await pressButton('Close');
    await findButton('Listen');

    expect(speech.getSpokenTexts()).toEqual([]);
  });

  test('earlier saved markers remain in the export', async () => {
    navigateTo('Profile');
    await pressButton(/Manage data/);
    await pressButton(/Export everything/);
    await waitFor(() => expect(sharing.getSharedFiles()).toHaveLength(1));

    const { savedMarkers } = JSON.parse(await new File(sharing.getSharedFiles()[0].uri).text());
    expect(savedMarkers).toMatchObject([{ marker: { id: marker.id, title: marker.title } }]);
  });
});

test('a visitor who taps Save signs up, subscribes and returns to the saved marker', async () => {
  await renderApp();
  navigateTo('MarkerDetail', { markerId: marker.id });
  await pressButton('Save');
  await pressButton(SUBSCRIBE_LABEL);
  await pressButton('Create an account');
  await enterCredentials({ email: `${randomUUID()}@example.com`, password: 'correct horse' });
  await pressButton('Create account');

  expect(await findButton('Remove from Saved')).toBeOnTheScreen();
});

test('a subscriber who signs in from the Paywall is not charged again', async () => {
  const { billing } = await renderApp();
  navigateTo('MarkerDetail', { markerId: marker.id });
  await pressButton('Save');
  await pressButton(SUBSCRIBE_LABEL);
  await enterCredentials(await createAccount('pro'));
  await pressButton('Sign in');
  await findButton('Remove from Saved');

  expect(await billing.currentEntitlement()).toBeNull();
});

test('the Paywall says so when no store is connected', async () => {
  await renderApp({ adapters: { billing: createBilling() } });
  navigateTo('Paywall');

  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
});

test('a free member deletes their account from Profile', async () => {
  const account = await createAccount('member');
  await renderApp({ account });
  navigateTo('Profile');
  await pressButton(/Delete account/);
  fireEvent.changeText(await screen.findByLabelText('Password'), account.password);
  await pressButton('Delete my account');
  await pressButton('Delete forever');
  await screen.findByText('Account deleted');

  await expect(backend.auth.getUser(account.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
