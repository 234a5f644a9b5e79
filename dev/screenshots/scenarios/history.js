// Saved, Manage data, the Passport, and logging a find.
import { toMarkerSummary } from '../../../domain/marker.js';
import { buildSampleData } from '../../sample-data/index.js';

const VISITED_AT = Date.UTC(2026, 9, 12, 15);
const VISITED_REGIONS = ['Texas', 'New Mexico', 'California', 'Pennsylvania', 'New York', 'Wyoming'];
const NOTE = 'The plaque is on the south lawn, behind the big oak. Go early, before the school groups.';

const markers = buildSampleData().markers.map(toMarkerSummary);
const findMarker = (title) => markers.find((marker) => marker.title === title);
const capitol = findMarker('Texas State Capitol');
const sampleHistory = {
  visitedAt: VISITED_AT,
  visitedMarkers: markers.filter(
    ({ region, nativeLandId }, index) => VISITED_REGIONS.includes(region) && !nativeLandId && index % 3 !== 0,
  ),
  savedMarkers: [
    'Old Man of the Mountain',
    'Beaufort Historic District',
    'Mission La Purísima',
    "The Bishop's Palace",
    'Scholz Garten',
    'Fort Davis',
  ].map(findMarker),
};

function addHistory(app) {
  return app.callServices(async ({ history, createId }, { visitedAt, visitedMarkers, savedMarkers }) => {
    const sessionId = createId();
    await history.saveSession({
      id: sessionId,
      startedAt: visitedAt,
      endedAt: visitedAt + 7_200_000,
      distanceM: 125_000,
      background: false,
      startLocality: 'Austin',
      endLocality: 'Fredericksburg',
      passedMarkers: [],
      unplayedMarkerIds: [],
      routeSegments: [],
    });
    await history.addVisits(
      visitedMarkers.map((marker) => ({ marker, sessionId, passedAt: visitedAt, notified: true })),
    );
    for (const [index, marker] of savedMarkers.entries()) await history.saveMarker(marker, visitedAt + index);
  }, sampleHistory);
}

async function openNoteEditor(app, note) {
  await app.tap('button', 'I found it');
  await app.tap('button', 'Add a note');
  await app.fill('Private note', note);
}

/** Opens the scenario's screen in the Profile tab, where users reach it. */
function openFromProfile({ profileRoute, ...scenario }) {
  if (!profileRoute) return scenario;
  async function run(app) {
    await app.waitForText('Passport');
    await app.navigate(profileRoute);
    await scenario.run?.(app);
  }
  return { ...scenario, route: 'Profile', run };
}

const saved = { screen: 'saved', profileRoute: 'Saved', login: 'pro' };
const manageData = { screen: 'manage-data', profileRoute: 'ManageData', login: 'pro', prepare: addHistory };
const regionProgress = { screen: 'region-progress', profileRoute: 'RegionProgress', prepare: addHistory };
const manualVisit = { screen: 'manual-visit', route: ['MarkerDetail', { markerId: capitol.id }] };

export const scenarios = [
  { ...saved, state: 'list', prepare: addHistory, hasNarrowVariant: true },
  { ...saved, state: 'undo', prepare: addHistory, run: (app) => app.tap('button', 'Remove Fort Davis') },
  { ...saved, state: 'offline', prepare: addHistory, isOffline: true },
  { ...saved, state: 'error', prepare: addHistory, serverFault: 'failing' },
  { ...saved, state: 'empty' },
  { ...saved, state: 'loading', serverFault: 'hanging' },
  { ...saved, state: 'locked', login: 'member' },

  { ...manageData, state: 'pro', hasNarrowVariant: true },
  { ...manageData, state: 'lapsed', login: 'lapsed' },
  { ...manageData, state: 'empty', prepare: undefined },
  { ...manageData, state: 'offline', isOffline: true },
  { ...manageData, state: 'confirm', run: (app) => app.tap('button', /Clear trip history/) },

  { ...regionProgress, state: 'badges', hasNarrowVariant: true },
  { ...regionProgress, state: 'categories', run: (app) => app.scrollToText('Still to collect') },
  { ...regionProgress, state: 'region', run: (app) => app.tap('button', /^Texas, \d+ of/) },
  { ...regionProgress, state: 'empty', prepare: undefined },
  { ...regionProgress, state: 'loading', prepare: undefined, login: 'member', serverFault: 'hanging' },
  { ...regionProgress, state: 'offline', isOffline: true },
  { ...regionProgress, state: 'no-location', permission: 'denied' },
  { ...regionProgress, state: 'preview', profileRoute: 'Profile', login: 'pro', hasNarrowVariant: true },

  { ...manualVisit, state: 'prompt', run: (app) => app.scrollToText('I found it') },
  { ...manualVisit, state: 'note', run: (app) => openNoteEditor(app, NOTE) },
  {
    ...manualVisit,
    state: 'note-too-long',
    async run(app) {
      await openNoteEditor(app, `${NOTE} `.repeat(12));
      await app.tap('button', 'Save note');
    },
  },
  {
    ...manualVisit,
    state: 'found',
    hasNarrowVariant: true,
    async run(app) {
      await openNoteEditor(app, NOTE);
      await app.tap('button', 'Save note');
      await app.scrollToText('Edit note');
    },
  },
].map(openFromProfile);
