// Plan a drive.
import { SAMPLE_ROUTE_PATH } from '../../sample-data/index.js';

const STOP_FIELD = 'Add a city or marker';
const TEXAS_STOPS = [
  { name: 'Austin', lat: 30.2672, lng: -97.7431 },
  { name: 'San Antonio', lat: 29.4241, lng: -98.4936 },
];
const NEVADA_STOPS = [
  { name: 'Ely', lat: 39.2474, lng: -114.8886 },
  { name: 'Eureka', lat: 39.5127, lng: -115.9606 },
];
const EMPTY_GPX = { name: 'empty.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from('<gpx></gpx>') };

async function importGpx(app, file = SAMPLE_ROUTE_PATH) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('button', /Import a GPX/),
  ]);
  await fileChooser.setFiles(file);
}

function createPlan(app, stops = TEXAS_STOPS) {
  return app.callServices((services, planStops) => services.routePlans.createStopsPlan(planStops), stops);
}

async function openPlan(app, stops) {
  await app.navigate('RoutePlanDetail', { planId: (await createPlan(app, stops)).id });
}

async function addStops(app) {
  for (const name of ['Austin', 'Johnson City', 'Fredericksburg']) {
    await app.fill(STOP_FIELD, name);
    await app.tap('button', `${name} Texas`);
  }
}

export const scenarios = [
  { screen: 'route-plans', state: 'empty', route: 'RoutePlans' },
  { screen: 'route-plans', state: 'list', route: 'RoutePlans', prepare: createPlan },
  { screen: 'route-plans', state: 'error', route: 'RoutePlans', run: (app) => importGpx(app, EMPTY_GPX) },
  { screen: 'route-stops', state: 'empty', route: 'RouteStops' },
  {
    screen: 'route-stops',
    state: 'search',
    route: 'RouteStops',
    run: (app) => app.fill(STOP_FIELD, 'johnson'),
  },
  {
    screen: 'route-stops',
    state: 'offline',
    route: 'RouteStops',
    isOffline: true,
    run: (app) => app.fill(STOP_FIELD, 'johnson'),
  },
  { screen: 'route-stops', state: 'chosen', route: 'RouteStops', hasNarrowVariant: true, run: addStops },
  {
    screen: 'route-plan',
    state: 'gpx',
    route: 'RoutePlans',
    login: 'pro',
    hasNarrowVariant: true,
    run: importGpx,
  },
  {
    screen: 'route-plan',
    state: 'markers',
    route: 'RoutePlans',
    async run(app) {
      await importGpx(app);
      await app.scrollToText('Download for this drive');
    },
  },
  { screen: 'route-plan', state: 'stops', run: openPlan },
  { screen: 'route-plan', state: 'empty', run: (app) => openPlan(app, NEVADA_STOPS) },
  { screen: 'route-plan', state: 'loading', serverFault: 'hanging', run: openPlan },
  { screen: 'route-plan', state: 'offline', isOffline: true, run: openPlan },
];
