// The catalog in each of its states.
const catalog = { screen: 'catalog', login: 'pro', route: 'Catalog' };

async function goOfflineWithRegion(app, regionName) {
  await app.waitForText('The whole collection');
  await app.callServices(({ regions }, name) => regions.downloadRegions([name]), regionName);
  await app.setOffline(true);
}

export const scenarios = [
  {
    ...catalog,
    state: 'distance',
    hasNarrowVariant: true,
    settings: { includeInactive: true },
    position: { lat: 30.284, lng: -97.739 },
    run: (app) => app.waitForText('Jefferson Davis Statue'),
  },
  {
    ...catalog,
    state: 'name',
    settings: { categories: ['park_site'] },
    run: (app) => app.tap('radio', 'Name'),
  },
  { ...catalog, state: 'no-location', permission: 'denied', run: (app) => app.tap('radio', 'Distance') },
  {
    ...catalog,
    state: 'offline',
    async run(app) {
      await goOfflineWithRegion(app, 'Texas');
      await app.tap('radio', 'Newest');
    },
  },
  {
    ...catalog,
    state: 'empty',
    async run(app) {
      await goOfflineWithRegion(app, 'New York');
      await app.page.getByLabel('Hot springs').click();
    },
  },
  { ...catalog, state: 'loading', serverFault: ['hanging', 'getCatalogPage'] },
  { ...catalog, state: 'error', serverFault: ['failing', 'getCatalogPage'] },
  { ...catalog, state: 'locked', login: 'member' },
];
