// The production services and file adapter on a disk with no free space.
import { mockControls as fileSystem } from 'expo-file-system';

import { buildVisit, recordSession } from '../support/historyFactories.js';
import { buildMarkerSummary } from '../support/markerFactories.js';
import { createTestServices } from '../support/testServices.js';

const STORAGE_FULL_ERROR = { code: 'storage-full' };

test('empties the caches to store a trip', async () => {
  const { cacheFiles, history } = await createTestServices();
  await cacheFiles.writeText('tiles/0.json', 'x'.repeat(100_000));
  fileSystem.setFreeBytes(0);

  const session = await recordSession(history, { markers: [buildMarkerSummary()] });

  const restarted = await createTestServices();
  expect(await restarted.history.readSession(session.id)).toEqual(session);
});

describe('with no cache to empty', () => {
  const [storedVisit, failedVisit] = [buildVisit(), buildVisit()];
  let services;

  beforeEach(async () => {
    services = await createTestServices();
    await services.history.addVisits([storedVisit]);
    fileSystem.setFreeBytes(100);
    await expect(services.history.addVisits([failedVisit])).rejects.toMatchObject(STORAGE_FULL_ERROR);
  });

  test('reports that storage is full', () => {
    expect(services.storageMonitor.store.getState().fault).toBe('storage-full');
  });

  test('still counts the marker as visited, so it does not alert again', () => {
    expect(services.history.hasVisited(failedVisit.marker.id)).toBe(true);
  });

  test('leaves the earlier file whole', async () => {
    const { history } = await createTestServices();
    expect(history.store.getState().visits).toEqual([storedVisit]);
  });

  test('stores the failed write with the next change once there is space', async () => {
    fileSystem.setFreeBytes(Infinity);
    await services.history.addManualVisit({ marker: buildMarkerSummary() });
    const { history } = await createTestServices();
    expect(history.store.getState().visits).toEqual([storedVisit, failedVisit]);
  });
});
