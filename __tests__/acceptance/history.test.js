import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSampleData } from '../../dev/sample-data/index.js';
import { getDistanceM } from '../../domain/geo.js';
import { pressButton } from '../support/controls.js';
import { setAirplaneMode, setServerFault } from '../support/device.js';
import { recordSession } from '../support/historyFactories.js';
import { navigateTo, renderApp } from '../support/renderApp.js';
import { backend, createAccount } from '../support/testBackend.js';

const activeMarkers = buildSampleData().markers.filter(({ status }) => status === 'active');
const marker = activeMarkers.find(({ title }) => title === 'Fort Davis');

describe('Saved', () => {
  test('Undo restores a removed marker', async () => {
    const { history } = await renderApp({ account: await createAccount('pro') });
    await history.saveMarker(marker);
    navigateTo('Saved');
    await pressButton('Remove Fort Davis');
    await screen.findByText('Nothing saved yet');
    await pressButton('Undo');

    expect(await screen.findByText('Fort Davis')).toBeOnTheScreen();
  });

  test('a save made offline reaches the server on reconnection', async () => {
    const account = await createAccount('pro');
    const { history } = await renderApp({ account });
    setAirplaneMode(true);
    await history.saveMarker(marker);
    setAirplaneMode(false);

    const reference = backend.firestore.doc(`savedMarkers/${account.uid}_${marker.id}`);
    await waitFor(async () => expect((await reference.get()).exists).toBe(true));
  });
});

describe('I found it', () => {
  beforeEach(async () => {
    await renderApp();
    navigateTo('MarkerDetail', { markerId: marker.id });
    await pressButton('I found it');
  });

  test('Undo takes the find back', async () => {
    await screen.findByText('You found it');
    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'I found it' })).toBeOnTheScreen();
  });

  test('the marker shows its note', async () => {
    await pressButton('Add a note');
    fireEvent.changeText(await screen.findByLabelText('Private note'), 'Behind the oak');
    await pressButton('Save note');
    await screen.findByRole('button', { name: 'Edit note' });

    expect(screen.getByText('Behind the oak')).toBeOnTheScreen();
  });
});

describe('Passport', () => {
  beforeEach(async () => {
    const { history } = await renderApp({ position: { lat: marker.lat, lng: marker.lng } });
    await history.addManualVisit({ marker });
    navigateTo('RegionProgress');
  });

  test('a stamp shows visited out of total', async () => {
    expect(await screen.findByRole('button', { name: /^Texas, 1 of \d+$/ })).toBeOnTheScreen();
  });

  test('the nearest unvisited marker skips the visited one', async () => {
    const [, nextMarker] = activeMarkers
      .filter(({ nativeLandId }) => !nativeLandId)
      .sort((first, second) => getDistanceM(marker, first) - getDistanceM(marker, second));

    expect(await screen.findByText(nextMarker.title)).toBeOnTheScreen();
  });
});

describe('Clear trip history', () => {
  beforeEach(async () => {
    const { history } = await renderApp({ account: await createAccount('pro') });
    await recordSession(history, { markers: [marker], startedAt: Date.now() });
    navigateTo('ManageData');
    await pressButton(/Clear trip history/);
  });

  test('removes trips and visits after the confirmation', async () => {
    await pressButton('Clear');

    expect(await screen.findByText('0 trips and 0 visited markers')).toBeOnTheScreen();
  });

  test('keeps everything when the server is unreachable', async () => {
    setServerFault('failing');
    await pressButton('Clear');
    await screen.findByText(/can’t reach its server/);

    expect(screen.getByText('1 trip and 1 visited marker')).toBeOnTheScreen();
  });
});
