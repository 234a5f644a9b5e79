// Renders the real App over the services of testServices.js.
import { act, configure, render, waitFor } from '@testing-library/react-native';
import { mockControls as linking } from 'expo-linking';
import { mockControls as location } from 'expo-location';

import { App } from '../../App.js';
import { openRoute } from '../../dev/app/openRoute.js';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { createTestServices, terminateServices } from './testServices.js';

// The emulator starts a process for the first call of each function.
configure({ asyncUtilTimeout: 25_000 });

let renderedApp = null;

/** Ends the app as the system does. Its storage, files and permissions stay. */
export async function terminateApp() {
  renderedApp?.unmount();
  renderedApp = null;
  await terminateServices();
}

/**
 * Launches the app past its introduction and returns its services. A second call restarts it.
 * Other options are those of `createTestServices`.
 *
 * @param position The phone's position.
 * @param initialUrl The link that launches the app.
 */
export async function renderApp({ position, initialUrl = null, settings, ...serviceOptions } = {}) {
  await terminateApp();
  if (position) location.setPosition(position);
  linking.setInitialUrl(initialUrl);
  const services = await createTestServices({
    settings: { hasCompletedOnboarding: true, ...settings },
    ...serviceOptions,
  });
  // Responses from the emulators arrive at any time, so updates cannot all be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  renderedApp = render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return services;
}

/** Opens a tab, screen or modal by its route name. */
export function navigateTo(routeName, params) {
  act(() => openRoute(routeName, params));
}

// Testing Library has unmounted the app by then.
afterEach(() => {
  renderedApp = null;
});
