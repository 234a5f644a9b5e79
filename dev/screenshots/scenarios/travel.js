// Trips, trip detail, the driving view, the background disclosure and the notices of Travel Mode.
import { randomUUID } from 'node:crypto';

import {
  buildSampleTrip,
  driveTrip,
  SAMPLE_FIXES,
  SAMPLE_ROUTE,
  SAMPLE_SUMMARIES,
  saveTrips,
} from '../sampleTrips.js';

const DAY_MS = 86_400_000;
const STARTED_AT = Date.UTC(2026, 9, 12, 14, 41);
// Just short of Johnson City, and just past it.
const APPROACH_FIXES = SAMPLE_FIXES.slice(0, 741);
const TOWN_FIXES = SAMPLE_FIXES.slice(0, 749);

const hillCountryTrip = buildSampleTrip({
  route: SAMPLE_FIXES.slice(40),
  startedAt: STARTED_AT,
  speedMps: 18,
  startLocality: 'Austin',
  endLocality: 'Fredericksburg',
});
const cityTrip = buildSampleTrip({
  route: SAMPLE_SUMMARIES.slice(0, 7),
  startedAt: STARTED_AT - 9 * DAY_MS,
  speedMps: 2,
  startLocality: 'Austin',
  endLocality: 'Austin',
});
const emptyTrip = buildSampleTrip({
  route: SAMPLE_FIXES.slice(540, 730),
  startedAt: STARTED_AT - 20 * DAY_MS,
});
const syncedTrip = {
  ...hillCountryTrip,
  id: randomUUID(),
  startedAt: STARTED_AT - 45 * DAY_MS,
  startLocality: 'Dripping Springs',
  endLocality: 'Stonewall',
  routeSegments: [],
};
const longTrip = buildSampleTrip({
  route: SAMPLE_ROUTE,
  startedAt: STARTED_AT,
  startLocality: 'Austin',
  endLocality: 'Fredericksburg',
  passedMarkers: Array.from({ length: 300 }, (_, index) => {
    const { lat, lng, timestampMs } = SAMPLE_FIXES[index * 4];
    const marker = { ...SAMPLE_SUMMARIES[index % 20], id: randomUUID(), lat, lng };
    return { marker, passedAt: STARTED_AT + timestampMs, isNew: index % 3 !== 1 };
  }),
});
const PAST_TRIPS = [hillCountryTrip, cityTrip, emptyTrip, syncedTrip];

function buildDetailScenario(state, trip, options) {
  return {
    screen: 'trip-detail',
    state,
    prepare: (app) => saveTrips(app, [trip]),
    route: ['TripDetail', { sessionId: trip.id }],
    ...options,
  };
}

/** Makes the read of a stored trip fail, or stay pending. */
function buildReadFaultScenario(state) {
  const replaceRead = ({ history }, isError) => {
    history.readSession = () =>
      new Promise((_resolve, reject) => isError && reject(new Error('Read failed')));
  };
  return buildDetailScenario(state, hillCountryTrip, {
    prepare: (app) => app.callServices(replaceRead, state === 'error'),
  });
}

function buildTripScenario({
  screen = 'driving',
  routeName = 'Driving',
  fixes = APPROACH_FIXES,
  standIns,
  afterDrive,
  ...options
}) {
  return {
    screen,
    standIns: { ...standIns, notifications: { isBannerHidden: true, ...standIns?.notifications } },
    async run(app) {
      await (fixes ? driveTrip(app, fixes) : app.callServices(({ travel }) => travel.startTrip()));
      await app.navigate(routeName);
      await afterDrive?.(app);
    },
    ...options,
  };
}

const proOptions = { login: 'pro', standIns: { location: { backgroundPermission: 'granted' } } };
const showPauseNotice = (app) => app.callServices(({ travel }) => travel.store.setState({ wasPaused: true }));
const showLapseNotice = (app) =>
  app.callServices(({ travel }) =>
    travel.store.setState(({ session }) => ({ session: { ...session, background: true } })),
  );

export const scenarios = [
  { screen: 'trips', state: 'empty', route: 'Trips', hasNarrowVariant: true },
  {
    screen: 'trips',
    state: 'loading',
    route: 'Trips',
    run: (app) => app.callServices(({ history }) => history.store.setState({ isLoading: true })),
  },
  {
    screen: 'trips',
    state: 'list',
    prepare: (app) => saveTrips(app, PAST_TRIPS),
    route: 'Trips',
    hasNarrowVariant: true,
  },
  buildTripScenario({
    screen: 'trips',
    state: 'active',
    routeName: 'Trips',
    prepare: (app) => saveTrips(app, PAST_TRIPS),
  }),

  buildDetailScenario('route', hillCountryTrip, { hasNarrowVariant: true }),
  buildDetailScenario('300-markers', longTrip),
  buildDetailScenario('no-markers', emptyTrip),
  buildDetailScenario('unplayed', {
    ...cityTrip,
    unplayedMarkerIds: cityTrip.passedMarkers.slice(2).map(({ marker }) => marker.id),
  }),
  buildDetailScenario('other-phone', { ...hillCountryTrip, routeSegments: [] }),
  buildDetailScenario('delete', hillCountryTrip, { run: (app) => app.tap('button', 'Delete trip') }),
  buildDetailScenario('not-found', hillCountryTrip, { prepare: undefined }),
  buildReadFaultScenario('loading'),
  buildReadFaultScenario('error'),
  buildTripScenario({
    screen: 'trip-detail',
    state: 'offline',
    isOffline: true,
    afterDrive: (app) => app.tap('button', 'End trip'),
  }),

  buildTripScenario({
    state: 'reading',
    ...proOptions,
    fixes: TOWN_FIXES,
    settings: { isHandsFreeEnabled: true },
    hasNarrowVariant: true,
  }),
  buildTripScenario({ state: 'up-ahead', hasNarrowVariant: true }),
  buildTripScenario({ state: 'unplayed', ...proOptions, settings: { isHandsFreeEnabled: true } }),
  buildTripScenario({ state: 'no-fix', fixes: null }),
  buildTripScenario({ state: 'no-coverage', isOffline: true, hasNarrowVariant: true }),
  buildTripScenario({ state: 'while-in-use', login: 'pro' }),
  buildTripScenario({ state: 'pro-lapsed', afterDrive: showLapseNotice }),
  buildTripScenario({
    state: 'notifications-denied',
    standIns: { notifications: { permission: 'blocked' } },
  }),
  buildTripScenario({ state: 'approximate', fixes: null, standIns: { location: { isApproximate: true } } }),
  buildTripScenario({
    state: 'location-off',
    fixes: null,
    position: null,
    standIns: { location: { isServiceEnabled: false } },
  }),
  buildTripScenario({
    screen: 'map',
    state: 'trip-paused',
    routeName: 'Map',
    afterDrive: showPauseNotice,
    hasNarrowVariant: true,
  }),

  { screen: 'background-disclosure', state: 'prompt', route: 'BackgroundDisclosure', hasNarrowVariant: true },
  {
    screen: 'background-disclosure',
    state: 'blocked',
    route: 'BackgroundDisclosure',
    standIns: { location: { backgroundPermission: 'blocked' } },
  },
];
