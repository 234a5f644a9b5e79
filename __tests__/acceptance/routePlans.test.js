import { readFileSync } from 'node:fs';

import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { mockControls as picker } from 'expo-document-picker';

import { SAMPLE_ROUTE_PATH } from '../../dev/sample-data/index.js';
import { setServerFault } from '../support/device.js';
import { navigateTo, renderApp } from '../support/renderApp.js';
import { createAccount } from '../support/testBackend.js';

async function pressText(text) {
  await userEvent.press((await screen.findAllByText(text))[0]);
}

async function importGpx(text = readFileSync(SAMPLE_ROUTE_PATH, 'utf8')) {
  picker.setPickedFile({ name: 'drive.gpx', text });
  navigateTo('RoutePlans');
  await pressText('Import a GPX route');
}

async function addStop(name) {
  fireEvent.changeText(await screen.findByPlaceholderText('Add a city or marker'), name);
  await pressText(name);
}

test('an imported route lists markers with their distance along and off it', async () => {
  await renderApp();
  await importGpx();

  expect((await screen.findAllByText(/^At .+ · .+ off$/)).length).toBeGreaterThan(1);
});

test('a file with no route gets a message that says so', async () => {
  await renderApp();
  await importGpx('<gpx></gpx>');

  expect(await screen.findByText(/This file has no route or track/)).toBeOnTheScreen();
});

test('a plan made from cities says that its legs are straight lines', async () => {
  await renderApp({ position: { lat: 30.2747, lng: -97.7404 } });
  navigateTo('RouteStops');
  await addStop('Austin');
  await addStop('Fredericksburg');
  await pressText('Find markers on the way');
  await screen.findByText('Austin to Fredericksburg');

  expect(screen.getByText(/Legs are straight lines/)).toBeOnTheScreen();
});

test('a Pro member downloads the regions of a plan in one tap', async () => {
  const { regions } = await renderApp({ account: await createAccount('pro') });
  await importGpx();
  await pressText('Download for this drive');
  await screen.findByText('Ready for no signal');

  expect(Object.keys(regions.store.getState().downloadedRegions)).toEqual(['Texas']);
});

test('the plan of the running trip leads back to the driving view', async () => {
  await renderApp({ position: { lat: 30.2747, lng: -97.7404 } });
  await importGpx();
  await screen.findByText('Download for this drive');
  await pressText('Start this drive');
  await userEvent.press(await screen.findByLabelText('Close the driving view'));
  await pressText('Back to the drive');

  expect(await screen.findByText('End trip')).toBeOnTheScreen();
});

test('a drive can start while the search for its markers gets no answer', async () => {
  await renderApp({ position: { lat: 47.6, lng: -122.3 } });
  setServerFault('hanging');
  await importGpx();
  await pressText('Start this drive');

  expect(await screen.findByText('End trip')).toBeOnTheScreen();
});
