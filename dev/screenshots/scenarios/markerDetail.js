// Marker detail, its photos and read-aloud.
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/marker.js';
import { buildSampleData } from '../../sample-data/index.js';

const { markers } = buildSampleData();
const CAPITOL = markers.find(({ title }) => title === 'Texas State Capitol');
const REMOVED_MARKER = markers.find(({ status }) => status === 'removed');
const PHOTOS = {
  photoUrls: Array(3).fill('/generated/test-photo.jpg'),
  photoCredits: Array(3).fill('Wayside contributor'),
};
const FAILED_PHOTO = { photoUrls: ['data:image/jpeg;base64,AAAA'], photoCredits: ['Wayside contributor'] };
const LONGEST_FIELDS = {
  title:
    'Site of the First Meeting of the Commissioners Appointed to Select a Permanent Seat of Government for the Texas Republic'.slice(
      0,
      MAX_TITLE_LENGTH,
    ),
  text: `${CAPITOL.text}\n\n`.repeat(20).slice(0, MAX_TEXT_LENGTH),
};

/** `fields` replace those of the marker, for content that the sample data does not have. */
function buildScenario(state, { marker = CAPITOL, fields, ...options } = {}) {
  const replaceMarker = (services, replacement) => {
    services.markers.getMarker = async () => ({ marker: replacement, isOffline: false });
  };
  return {
    screen: 'marker-detail',
    state,
    route: ['MarkerDetail', { markerId: marker.id, summary: marker }],
    prepare: fields && ((app) => app.callServices(replaceMarker, { ...marker, ...fields })),
    ...options,
  };
}

export const scenarios = [
  buildScenario('default', { hasNarrowVariant: true }),
  buildScenario('visited', {
    login: 'pro',
    prepare: (app) =>
      app.callServices((services, marker) => services.history.addManualVisit({ marker }), CAPITOL),
  }),
  buildScenario('scrolled', { run: (app) => app.scrollToText('Coordinates') }),
  buildScenario('reading', {
    login: 'pro',
    hasNarrowVariant: true,
    async run(app) {
      await app.tap('button', 'Listen');
      await app.page.locator('[aria-label="Reading progress"]:not([aria-valuenow="0"])').waitFor();
    },
  }),
  buildScenario('photos', { fields: PHOTOS }),
  buildScenario('failed-photo', { fields: FAILED_PHOTO }),
  buildScenario('longest', { fields: LONGEST_FIELDS, hasNarrowVariant: true }),
  buildScenario('private', { marker: markers.find((marker) => marker.isPrivateProperty) }),
  buildScenario('hot-spring', { marker: markers.find(({ category }) => category === 'hot_spring') }),
  buildScenario('removed', { marker: REMOVED_MARKER, login: 'pro' }),
  buildScenario('not-available', { marker: REMOVED_MARKER, expectedError: /status of 403/ }),
  buildScenario('loading', { serverFault: 'hanging' }),
  buildScenario('error', { isOffline: true }),
  buildScenario('offline', {
    isOffline: true,
    prepare: (app) => app.callServices((services, id) => services.markers.getMarker(id), CAPITOL.id),
  }),
  { screen: 'photo-viewer', state: 'default', route: ['PhotoViewer', PHOTOS] },
  { screen: 'photo-viewer', state: 'error', route: ['PhotoViewer', FAILED_PHOTO] },
];
