import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildSampleData } from '../../dev/sample-data/index.js';
import { writeAsModerator } from '../support/collectionDatabase.js';
import { pressButton } from '../support/controls.js';
import { setAirplaneMode, setServerFault } from '../support/device.js';
import { buildMarker } from '../support/markerFactories.js';
import { navigateTo, renderApp } from '../support/renderApp.js';
import { backend, createAccount } from '../support/testBackend.js';
import { createTestServices } from '../support/testServices.js';

// Far from the sample data.
const YUKON = { region: 'Yukon', locality: 'Dawson City', lat: 64.06, lng: -139.43 };
const FORT_DAVIS = buildSampleData().markers.find(({ title }) => title === 'Fort Davis');

/** With no position, Here reads no tile, so only the download can put markers on the device. */
async function openTexasRow() {
  await renderApp({ account: await createAccount('pro') });
  navigateTo('OfflineData');
  fireEvent.changeText(await screen.findByPlaceholderText('Find a state or province'), 'texas');
  await screen.findByRole('button', { name: 'Download Texas' });
}

async function downloadTexas() {
  await openTexasRow();
  await pressButton('Download Texas');
  await screen.findByText(/up to date/);
}

function storeMarker(marker) {
  return writeAsModerator(backend.firestore, marker);
}

test('check 9: with a region downloaded, title search works and the text opens in airplane mode', async () => {
  await downloadTexas();
  setAirplaneMode(true);
  await renderApp();

  navigateTo('Map');
  fireEvent.changeText(await screen.findByPlaceholderText('Search markers by title'), 'ft davis');
  await userEvent.press(await screen.findByText('Fort Davis'));

  expect(await screen.findByText(FORT_DAVIS.text.slice(0, 30), { exact: false })).toBeOnTheScreen();
});

test('a download that lost the server continues when the phone reconnects', async () => {
  await openTexasRow();
  setServerFault('failing', 'regionChunks');
  await pressButton('Download Texas');
  await screen.findByText(/^Paused/);

  setServerFault(null);
  setAirplaneMode(true);
  setAirplaneMode(false);

  expect(await screen.findByText(/up to date/)).toBeOnTheScreen();
});

test('a region that is deleted can be downloaded again', async () => {
  await downloadTexas();

  await pressButton('Delete Texas');
  await pressButton('Delete download');

  expect(await screen.findByRole('button', { name: 'Download Texas' })).toBeOnTheScreen();
});

test('an update applies a removal and a move to another region', async () => {
  const [removedMarker, movedMarker] = [buildMarker(YUKON), buildMarker(YUKON)];
  await storeMarker(removedMarker);
  await storeMarker(movedMarker);
  const { regions } = await createTestServices({ account: await createAccount('pro') });
  await regions.downloadRegions(['Yukon']);
  await storeMarker({ ...removedMarker, status: 'removed' });
  await storeMarker({ ...movedMarker, region: 'Alaska', lng: -141.2, status: 'hidden' });

  await regions.downloadRegions(['Yukon']);

  expect(await regions.findMarker(removedMarker.id)).toMatchObject({ status: 'removed' });
  expect(await regions.findMarker(movedMarker.id)).toBeNull();
});
