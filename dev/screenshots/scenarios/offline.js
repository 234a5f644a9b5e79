// Offline data in each of its states.
const offlineData = { screen: 'offline-data', login: 'pro', route: 'OfflineData' };

function downloadRegions(app, regionNames) {
  return app.callServices(({ regions }, names) => regions.downloadRegions(names), regionNames);
}

/** A sample region is one chunk, so a download that is partly done has to be staged. */
function stageDownloads(app, downloads) {
  return app.callServices(({ regions }, state) => regions.store.setState(state), { downloads });
}

export const scenarios = [
  { ...offlineData, state: 'empty', run: (app) => app.waitForText('Nothing downloaded yet') },
  {
    ...offlineData,
    state: 'downloading',
    hasNarrowVariant: true,
    async run(app) {
      await downloadRegions(app, ['Texas']);
      await stageDownloads(app, { 'New Mexico': { loadedBytes: 1_100_000, totalBytes: 1_800_000 } });
    },
  },
  {
    ...offlineData,
    state: 'problems',
    hasNarrowVariant: true,
    async run(app) {
      await downloadRegions(app, ['Arizona', 'California']);
      await app.callServices(({ regions }) =>
        regions.store.setState(({ downloadedRegions: { Arizona, California } }) => ({
          downloadedRegions: {
            Arizona: { ...Arizona, checksum: 0 },
            California: { ...California, isDamaged: true },
          },
        })),
      );
      await stageDownloads(app, {
        'New Mexico': { loadedBytes: 400_000, totalBytes: 1_800_000, error: { code: 'unavailable' } },
        Texas: { loadedBytes: 0, totalBytes: 0, error: { code: 'storage-full' } },
      });
    },
  },
  {
    ...offlineData,
    state: 'delete',
    async run(app) {
      await downloadRegions(app, ['Texas']);
      await app.tap('button', 'Delete Texas');
    },
  },
  {
    ...offlineData,
    state: 'offline',
    async run(app) {
      await downloadRegions(app, ['Texas']);
      await app.setOffline(true);
    },
  },
  { ...offlineData, state: 'no-match', run: (app) => app.fill('Find a state or province', 'Atlantis') },
  { ...offlineData, state: 'loading', serverFault: ['hanging', 'manifests'] },
  { ...offlineData, state: 'error', isOffline: true, run: (app) => app.waitForText('Retry') },
  { ...offlineData, state: 'locked', login: 'lapsed' },
];
