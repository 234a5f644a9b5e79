// The Map and its search.
const RURAL_POSITION = { lat: 30.45, lng: -98.55 };

const buildScenario = (state, options) => ({ screen: 'map', state, route: 'Map', ...options });
const enterSearchQuery = (text) => (app) => app.fill('Search markers by title', text);

export const scenarios = [
  buildScenario('default', { hasNarrowVariant: true }),
  buildScenario('pro', {
    login: 'pro',
    settings: { includeInactive: true, categories: ['historical_marker'] },
  }),
  buildScenario('continent', { permission: 'denied' }),
  buildScenario('empty', { position: RURAL_POSITION }),
  buildScenario('closest', { position: RURAL_POSITION, run: (app) => app.tap('button', 'Show the closest') }),
  buildScenario('loading', { serverFault: 'hanging' }),
  buildScenario('error', { isOffline: true }),
  buildScenario('offline', {
    async run(app) {
      await app.waitUntilIdle();
      await app.setOffline(true);
    },
  }),
  buildScenario('list', { run: (app) => app.tap('button', 'List markers in view') }),
  buildScenario('filters', { run: (app) => app.tap('button', 'Filters') }),
  buildScenario('search-results', { hasNarrowVariant: true, run: enterSearchQuery('fort') }),
  buildScenario('search-too-short', { run: enterSearchQuery('f') }),
  buildScenario('search-empty', { run: enterSearchQuery('zzyzx') }),
  buildScenario('search-loading', {
    serverFault: ['hanging', 'searchMarkers'],
    run: enterSearchQuery('zzyzx'),
  }),
  buildScenario('search-error', { isOffline: true, run: enterSearchQuery('fort') }),
];
