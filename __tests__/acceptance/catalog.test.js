import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { buildSampleData } from '../../dev/sample-data/index.js';
import { setAirplaneMode, setServerFault } from '../support/device.js';
import { renderApp } from '../support/renderApp.js';
import { createAccount } from '../support/testBackend.js';
import { AUSTIN } from '../support/tileFactories.js';

const { markers: SAMPLE_MARKERS } = buildSampleData();
const MISSING_MARKER = SAMPLE_MARKERS.find(({ status }) => status === 'missing');
const MISSING_MARKER_POSITION = { lat: MISSING_MARKER.lat, lng: MISSING_MARKER.lng };

async function openCatalog({ tier = 'pro', position = MISSING_MARKER_POSITION, settings } = {}) {
  const services = await renderApp({ account: await createAccount(tier), position, settings });
  await services.position.refreshPosition();
  await userEvent.press(screen.getByRole('tab', { name: 'Catalog' }));
  return services;
}

async function findList() {
  return within(await screen.findByTestId('catalog-list'));
}

async function findTitles() {
  return (await (await findList()).findAllByTestId('marker-title')).map(({ props }) => props.children);
}

async function toggleInactiveMarkers() {
  await userEvent.press(await screen.findByLabelText('Show hidden, missing and removed'));
}

test('check 6: a free user who taps the Catalog tab sees the Paywall', async () => {
  await openCatalog({ tier: 'member' });

  expect(await screen.findByText('The full catalog')).toBeOnTheScreen();
  expect(screen.queryByTestId('catalog-list')).toBeNull();
});

test('check 7: with the switch on, a missing marker appears with its badge', async () => {
  await openCatalog();

  await toggleInactiveMarkers();

  const list = await findList();
  await list.findByText(MISSING_MARKER.title);
  expect(list.getByRole('button', { name: new RegExp(MISSING_MARKER.title) })).toHaveTextContent(/Missing/);
});

test('check 7: with the switch off, a missing marker is absent', async () => {
  await openCatalog({ settings: { includeInactive: true } });
  await (await findList()).findByText(MISSING_MARKER.title);

  await toggleInactiveMarkers();

  await waitFor(async () => expect(await findTitles()).not.toContain(MISSING_MARKER.title));
});

test('a category chip limits the list to that category', async () => {
  const springs = SAMPLE_MARKERS.filter(({ category }) => category === 'hot_spring');
  await openCatalog();

  await userEvent.press((await findList()).getByLabelText('Hot springs'));

  await screen.findByText(`${springs.length} markers`);
  expect((await findTitles()).sort()).toEqual(springs.map(({ title }) => title).sort());
});

test('the next page keeps the first page’s origin after the user has moved', async () => {
  const services = await openCatalog({ position: AUSTIN });
  await findTitles();
  const getCatalogPage = jest.spyOn(services.markers, 'getCatalogPage');
  act(() => services.position.store.setState({ position: MISSING_MARKER_POSITION }));

  fireEvent(screen.getByTestId('catalog-list'), 'endReached');

  await waitFor(() =>
    expect(getCatalogPage.mock.calls).toMatchObject([
      [{ origin: AUSTIN, cursor: { id: expect.any(String) } }],
    ]),
  );
});

test('scrolling on after the signal is lost switches the whole list to the downloaded regions', async () => {
  const { position, regions } = await renderApp({ account: await createAccount('pro'), position: AUSTIN });
  await Promise.all([position.refreshPosition(), regions.downloadRegions(['Texas'])]);
  await userEvent.press(screen.getByRole('tab', { name: 'Catalog' }));
  await findTitles();
  setAirplaneMode(true);

  fireEvent(screen.getByTestId('catalog-list'), 'endReached');

  const { markerCount } = regions.store.getState().downloadedRegions.Texas;
  expect(await screen.findByText(`${markerCount} markers`)).toBeOnTheScreen();
});

test('Retry loads a catalog that failed', async () => {
  setServerFault('failing', 'getCatalogPage');
  await openCatalog({ position: AUSTIN });
  const retryButton = await (await findList()).findByText('Retry');
  setServerFault(null);

  await userEvent.press(retryButton);

  expect(await findTitles()).toContain('Texas State Capitol');
});
