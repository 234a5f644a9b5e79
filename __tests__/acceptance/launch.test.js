import { screen, userEvent } from '@testing-library/react-native';

import { setAirplaneMode } from '../support/device.js';
import { renderApp } from '../support/renderApp.js';
import { createAccount } from '../support/testBackend.js';

test('skipping the introduction opens the tabs', async () => {
  await renderApp({ settings: { hasCompletedOnboarding: false } });

  await userEvent.press(await screen.findByRole('button', { name: 'Skip' }));

  expect(await screen.findByRole('tab', { name: 'Here' })).toBeSelected();
});

test('a malformed link that launches the app opens Not found', async () => {
  await renderApp({ initialUrl: 'wayside://marker/not-an-id' });

  expect(await screen.findByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
});

test('a Pro member is still Pro after a restart in airplane mode', async () => {
  await renderApp({ account: await createAccount('pro') });
  setAirplaneMode(true);

  const { entitlement } = await renderApp();

  expect(entitlement.store.getState().isPro).toBe(true);
});
