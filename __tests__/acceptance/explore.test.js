import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { mockControls as linking } from 'expo-linking';
import { mockControls as location } from 'expo-location';
import { mockControls as notifications } from 'expo-notifications';
import { Platform, Share } from 'react-native';

import { buildSampleData } from '../../dev/sample-data/index.js';
import { getDistanceM } from '../../domain/geo.js';
import { buildMarkerLink } from '../../domain/links.js';
import { importCollection } from '../../scripts/import/importCollection.js';
import { pressButton, pressControl } from '../support/controls.js';
import { setAirplaneMode, setServerFault } from '../support/device.js';
import { buildMarker } from '../support/markerFactories.js';
import { navigateTo, renderApp } from '../support/renderApp.js';
import { backend } from '../support/testBackend.js';

const AUSTIN = { lat: 30.2741, lng: -97.7406 };
const { markers: sampleMarkers } = buildSampleData();
const findSampleMarker = (title) => sampleMarkers.find((marker) => marker.title === title);
const CAPITOL = findSampleMarker('Texas State Capitol');

function getNearestTitles(isIncluded) {
  return sampleMarkers
    .filter((marker) => marker.status === 'active' && isIncluded(marker))
    .sort((first, second) => getDistanceM(AUSTIN, first) - getDistanceM(AUSTIN, second))
    .map((marker) => marker.title);
}

async function findListedTitles() {
  return (await screen.findAllByTestId('marker-title')).map((element) => element.props.children);
}

async function enterSearchQuery(text) {
  navigateTo('Map');
  fireEvent.changeText(await screen.findByPlaceholderText('Search markers by title'), text);
}

afterEach(() => jest.restoreAllMocks());

describe('Here', () => {
  test('check 2: with location denied, shows the explanation and the Allow button, and no list', async () => {
    location.setPermission('denied');
    await renderApp({ position: AUSTIN });

    expect(await screen.findByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
    expect(screen.getByText(/uses your location to show the closest markers/)).toBeOnTheScreen();
    expect(screen.queryByTestId('marker-title')).toBeNull();
  });

  test('lists the 20 closest markers once location is allowed', async () => {
    location.setPermission('undetermined', { promptResult: 'granted' });
    await renderApp({ position: AUSTIN });
    await pressButton('Allow location');

    expect(await findListedTitles()).toEqual(getNearestTitles((marker) => !marker.nativeLandId).slice(0, 20));
  });

  test('opens the phone’s Settings when location is blocked', async () => {
    location.setPermission('blocked');
    await renderApp();
    await pressButton('Allow location in Settings');

    expect(linking.getOpenedUrls()).toEqual(['app-settings:']);
  });

  test('names the nearest city of the new position after a pull to refresh', async () => {
    await renderApp({ position: AUSTIN });
    await screen.findByText('Austin, Texas');
    location.setPosition({ lat: 30.2752, lng: -98.872 });
    act(() => screen.getByTestId('here-content').props.refreshControl.props.onRefresh());

    expect(await screen.findByText('Fredericksburg, Texas')).toBeOnTheScreen();
  });

  test('opens the entry of a native land that contains the user', async () => {
    await renderApp({ position: AUSTIN });
    await userEvent.press(await screen.findByLabelText(/^Tonkawa/));

    expect(await screen.findByLabelText('Outline of Tonkawa')).toBeOnTheScreen();
  });

  test('offline, shows the cached markers under "City unavailable offline"', async () => {
    await renderApp({ position: AUSTIN });
    await screen.findByText(CAPITOL.title);
    setAirplaneMode(true);
    await renderApp();

    expect(await screen.findByText(CAPITOL.title)).toBeOnTheScreen();
    expect(screen.getByText('City unavailable offline')).toBeOnTheScreen();
  });
});

describe('Map', () => {
  test('check 1: searching "fort" lists the titles that contain it, nearest first', async () => {
    await renderApp({ position: AUSTIN });
    await enterSearchQuery('fort');

    const expectedTitles = getNearestTitles(({ title }) => /fort/i.test(title));
    // Other tests add markers far from the sample data, which sort last.
    await waitFor(async () =>
      expect((await findListedTitles()).slice(0, 12)).toEqual(expectedTitles.slice(0, 12)),
    );
  });

  test('a failed search offers Retry and does not read as "no results"', async () => {
    await renderApp();
    setServerFault('failing');
    await enterSearchQuery('zzyzx');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('No titles match')).toBeNull();
  });

  test('a search that never answers does not hold up the next one', async () => {
    await renderApp();
    setServerFault('hanging', '"query":"fort"');
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    await enterSearchQuery('fort');
    await waitFor(() =>
      expect(fetchSpy).toHaveBeenCalledWith(expect.stringContaining('searchMarkers'), expect.anything()),
    );
    await enterSearchQuery('purisima');

    expect(await findListedTitles()).toEqual(['Mission La Purísima']);
  });

  test('a double tap on a result opens the marker once', async () => {
    await renderApp({ position: AUSTIN });
    await enterSearchQuery('purisima');
    const result = await screen.findByText('Mission La Purísima');
    fireEvent.press(result);
    fireEvent.press(result);
    await pressButton('Back');

    expect(await screen.findByText('1 result')).toBeOnTheScreen();
  });

  test('"See on map" closes the search that led to the marker', async () => {
    await renderApp({ position: AUSTIN });
    await enterSearchQuery('purisima');
    fireEvent.press(await screen.findByText('Mission La Purísima'));
    await pressButton('See on map');

    expect(await screen.findByLabelText('Map of markers')).toBeOnTheScreen();
  });

  test('an empty view offers to show the closest markers', async () => {
    const { position } = await renderApp({ position: { lat: 39.4, lng: -116.6 } });
    await position.refreshPosition();
    navigateTo('Map');

    await pressControl('Show the closest');

    expect(await screen.findAllByTestId('map-marker')).not.toHaveLength(0);
  });

  test('a pin opens its marker', async () => {
    const fort = findSampleMarker('Fort Davis');
    await renderApp({ position: fort });
    navigateTo('Map');
    fireEvent.press(await screen.findByLabelText(fort.title));

    expect(await screen.findByRole('heading', { name: fort.title })).toBeOnTheScreen();
  });

  test('a cluster of markers at one position opens a list of them', async () => {
    const position = { lat: -41.5, lng: 172.5 };
    const titles = ['North Tablet', 'South Tablet'];
    const markers = titles.map((title, index) =>
      buildMarker({ id: `00000000-0000-4000-8000-00000000000${index}`, title, ...position }),
    );
    await importCollection({ ...backend, markers });
    await renderApp({ position });
    navigateTo('Map');
    fireEvent.press(await screen.findByLabelText('2 markers'));

    expect((await findListedTitles()).sort()).toEqual(titles);
  });
});

describe('Marker detail', () => {
  test.each([
    ['android', 'geo:0,0?q=30.612345,-96.341200(A%26M%20%28Old%29%20Hall%20%232)'],
    ['ios', 'https://maps.apple.com/?ll=30.612345,-96.341200&q=A%26M%20%28Old%29%20Hall%20%232'],
  ])(
    'check 10: on %s, Open in maps passes the coordinates and the whole title',
    async (platform, expectedUrl) => {
      const summary = buildMarker({ title: 'A&M (Old) Hall #2', lat: 30.612345, lng: -96.3412 });
      setAirplaneMode(true);
      await renderApp();
      navigateTo('MarkerDetail', { markerId: summary.id, summary });
      await screen.findByText('Retry');
      jest.replaceProperty(Platform, 'OS', platform);
      await pressButton('Open in maps');

      expect(linking.getOpenedUrls()).toEqual([expectedUrl]);
    },
  );

  test('Share sends the title, the coordinates and a deep link', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
    await renderApp({ initialUrl: buildMarkerLink(CAPITOL.id) });
    await pressButton('Share');

    expect(shareSpy.mock.calls[0][0].message).toBe(
      `Texas State Capitol\n30.2747, -97.7404\nwayside://marker/${CAPITOL.id}`,
    );
  });

  test('a viewed marker opens from a link at a cold start in airplane mode', async () => {
    await renderApp({ initialUrl: buildMarkerLink(CAPITOL.id) });
    await screen.findByText('Share');
    setAirplaneMode(true);
    await renderApp({ initialUrl: buildMarkerLink(CAPITOL.id) });

    expect(await screen.findByText(CAPITOL.text.split('\n')[0])).toBeOnTheScreen();
  });

  test('a free user’s link to a removed marker shows "not available"', async () => {
    await renderApp();
    act(() => linking.emitUrl(buildMarkerLink(findSampleMarker('Jefferson Davis Statue').id)));

    expect(await screen.findByText('This marker is not available.')).toBeOnTheScreen();
  });
});

describe('faults', () => {
  test('a notification with a malformed payload opens Not found', async () => {
    await renderApp();
    act(() => notifications.tapPayload({ url: { marker: 7 } }));

    expect(await screen.findByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  });

  test('a render error shows Retry and leaves the trip running', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { travel, history } = await renderApp();
    await travel.startTrip();
    navigateTo('Legal', { document: 'unknown' });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(history.store.getState().sessions).toMatchObject([{ endedAt: null }]);
  });
});
