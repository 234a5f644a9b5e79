import { buildStoredRoutePlan, recordSession } from '../../../support/historyFactories.js';
import { launchLocalHistory } from '../../../support/localHistory.js';
import { buildMarkerSummary } from '../../../support/markerFactories.js';

const marker = buildMarkerSummary();

test('exports trips, visits, finds, notes, saves and plans as JSON', async () => {
  const { adapters, history } = await launchLocalHistory({ userId: 'ada' });
  const plan = buildStoredRoutePlan();
  const session = await recordSession(history, { markers: [marker] });
  await history.addManualVisit({ marker, note: 'Behind the oak' });
  await history.saveMarker(marker);
  await history.saveMarker(buildMarkerSummary(), 1000);
  await history.saveRoutePlan(plan);

  await history.exportHistory('json');

  const [text] = adapters.cacheFiles.contents.values();
  expect(JSON.parse(text)).toMatchObject({
    formatVersion: 1,
    sessions: [{ id: session.id, routeSegments: session.routeSegments }],
    visits: [{ marker: { id: marker.id }, passedAt: '2026-10-12T15:00:00.000Z' }],
    manualVisits: [{ note: 'Behind the oak' }],
    savedMarkers: [{ marker: { id: marker.id } }, { savedAt: '1970-01-01T00:00:01.000Z' }],
    routePlans: [{ name: plan.name, routeSegments: plan.routeSegments }],
  });
});

test.each([
  ['json', 'application/json'],
  ['sessionsGpx', 'application/gpx+xml'],
  ['savedMarkersGpx', 'application/gpx+xml'],
  ['visitsCsv', 'text/csv'],
])('shares the %s file as %s', async (formatName, mimeType) => {
  const { adapters, history, sharing } = await launchLocalHistory({ userId: 'ada' });
  await history.exportHistory(formatName);
  const [path] = adapters.cacheFiles.contents.keys();
  expect(sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ uri: `file:///${path}`, mimeType }),
  );
});

test('removes the export at sign-out', async () => {
  const { adapters, history, signOut } = await launchLocalHistory({ userId: 'ada' });
  await history.exportHistory('json');
  await signOut();
  expect(adapters.cacheFiles.contents.size).toBe(0);
});

test('removes the export at the next launch', async () => {
  const { adapters, history } = await launchLocalHistory({ userId: 'ada' });
  await history.exportHistory('json');
  await launchLocalHistory({ adapters, userId: 'ada' });
  expect(adapters.cacheFiles.contents.size).toBe(0);
});

test('leaves no file when the user signs out during the export', async () => {
  const { adapters, history, signOut } = await launchLocalHistory({ userId: 'ada' });
  await recordSession(history);
  const exportPromise = history.exportHistory('json');
  signOut();
  await expect(exportPromise).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(adapters.cacheFiles.contents.size).toBe(0);
});
