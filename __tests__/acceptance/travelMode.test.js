import { screen, waitFor } from '@testing-library/react-native';
import { mockControls as location } from 'expo-location';
import { mockControls as notifications } from 'expo-notifications';
import { mockControls as speechEngine } from 'expo-speech';

import { buildSampleData } from '../../dev/sample-data/index.js';
import { pressControl } from '../support/controls.js';
import { setForeground } from '../support/device.js';
import { navigateTo, renderApp, terminateApp } from '../support/renderApp.js';
import { createAccount } from '../support/testBackend.js';
import { createTestServices } from '../support/testServices.js';

const PASS_INTERVAL_MS = 120_000;
// Each is the only marker within the alert radius.
const ROUTE_TITLES = ['Dripping Springs', 'Henly', 'Hye Post Office'];
const routeMarkers = ROUTE_TITLES.map((title) =>
  buildSampleData().markers.find((marker) => marker.title === title),
);
const getRealTime = Date.now;
let clockOffsetMs = 0;

beforeEach(() => {
  clockOffsetMs = 0;
  Date.now = () => getRealTime() + clockOffsetMs;
});
afterEach(() => {
  Date.now = getRealTime;
});

async function drivePast(markers) {
  for (const { lat, lng } of markers) {
    clockOffsetMs += PASS_INTERVAL_MS;
    await location.emitFixes([{ lat, lng }]);
  }
}

async function switchTravelModeOn() {
  navigateTo('Map');
  await pressControl('Travel Mode', 'switch');
}

async function driveRoute() {
  await switchTravelModeOn();
  await screen.findByText('Eyes on the road');
  await drivePast(routeMarkers);
}

it('check 3: a free user who passes 3 markers 2 minutes apart gets 3 notifications and 3 Visits', async () => {
  const { history } = await renderApp({ position: routeMarkers[0] });

  await driveRoute();

  expect(notifications.getDelivered().map(({ title }) => title)).toEqual(ROUTE_TITLES);
  expect(history.store.getState().visits).toHaveLength(3);
});

it('check 4: repeating the route after a restart sends no new notification', async () => {
  await renderApp({ position: routeMarkers[0] });
  await driveRoute();
  await pressControl('End trip');
  await screen.findByRole('button', { name: 'Delete trip' });
  await renderApp();

  await driveRoute();

  expect(await screen.findByLabelText('3 passed')).toBeOnTheScreen();
  expect(notifications.getDelivered()).toHaveLength(3);
});

it('check 5: a background pass notifies a Pro user, and the tap opens the marker and reads it', async () => {
  const [marker] = routeMarkers;
  await renderApp({ account: await createAccount('pro'), position: routeMarkers[1] });
  await switchTravelModeOn();
  await pressControl('Continue');
  await waitFor(() => expect(location.getTask()).not.toBeNull());
  await terminateApp();
  setForeground(false);
  await createTestServices();

  await drivePast([marker]);
  const [notification] = notifications.getDelivered();
  notifications.tapNotification(notification.id);
  setForeground(true);
  await renderApp();

  expect(await screen.findByRole('heading', { name: marker.title })).toBeOnTheScreen();
  await waitFor(() => expect(speechEngine.getSpokenTexts().join(' ')).toContain(marker.text.slice(0, 15)));
});

it('shows the disclosure before the "always" prompt', async () => {
  await renderApp({ account: await createAccount('pro'), position: routeMarkers[0] });

  await switchTravelModeOn();

  expect(await screen.findByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
  expect(location.getPromptCount('background')).toBe(0);
});

it('offers Pro to a free user who returns to a paused trip', async () => {
  const { travel } = await renderApp({ position: routeMarkers[0] });
  await travel.startTrip();
  setForeground(false);
  await waitFor(() => expect(location.getWatcherCount()).toBe(0));

  setForeground(true);

  expect(await screen.findByRole('button', { name: 'Get background tracking' })).toBeOnTheScreen();
});

describe('deleting a trip after the confirmation', () => {
  let history;

  beforeEach(async () => {
    ({ history } = await renderApp({ position: routeMarkers[0] }));
    await driveRoute();
    await pressControl('End trip');
    await pressControl('Delete trip');
    await pressControl('Delete');
  });

  it('removes it from Trips', async () => {
    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  it('keeps its visits', async () => {
    await screen.findByText('No trips yet');
    expect(history.store.getState().visits).toHaveLength(3);
  });
});
