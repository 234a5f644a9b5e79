import { mockControls as keepAwake } from 'expo-keep-awake';
import { Accuracy, mockControls as location } from 'expo-location';
import { mockControls as notifications } from 'expo-notifications';
import { mockControls as taskManager } from 'expo-task-manager';

import { setForeground } from '../../../support/device.js';
import {
  driveThrough,
  flushPromises,
  startTestTrip,
  switchForeground,
} from '../../../support/travelDriver.js';
import { buildFix, buildFixes, buildRoadMarker } from '../../../support/travelFactories.js';

describe('a free trip', () => {
  it('keeps the screen awake until it ends', async () => {
    const app = await startTestTrip([]);
    expect(keepAwake.isActive()).toBe(true);

    await app.travel.endTrip();

    expect(keepAwake.isActive()).toBe(false);
  });

  it('starts no background updates, even with the "always" permission', async () => {
    location.setBackgroundPermission('granted');

    await startTestTrip([]);

    expect(location.getTask()).toBeNull();
  });

  it('stops watching when the app is left', async () => {
    await startTestTrip([]);

    await switchForeground(false);

    expect(location.getWatcherCount()).toBe(0);
  });

  it('offers background tracking on return', async () => {
    const app = await startTestTrip([]);
    expect(app.getNotice()).toBeNull();

    await switchForeground(false);
    await switchForeground(true);

    expect(app.getNotice()).toBe('paused');
  });

  it('has one session and one watcher after two simultaneous starts', async () => {
    const app = await startTestTrip([]);
    await app.travel.endTrip();

    await Promise.all([app.travel.startTrip(), app.travel.startTrip()]);

    expect(app.history.store.getState().sessions).toHaveLength(1);
    expect(location.getWatcherCount()).toBe(1);
  });

  it.each([
    ['notificationsDenied', () => notifications.setPermission('blocked')],
    ['approximateLocation', () => location.setPermission('granted', { isApproximate: true })],
    ['locationUnavailable', () => location.setPermission('blocked')],
    ['locationUnavailable', () => location.setServiceEnabled(false)],
  ])(
    'shows the notice %s after a change in the system settings (%#)',
    async (expectedNotice, changeSettings) => {
      const app = await startTestTrip([]);

      changeSettings();
      await app.travel.updateTracking();

      expect(app.getNotice()).toBe(expectedNotice);
    },
  );
});

describe('a Pro trip', () => {
  const startProTrip = (markers = [], settings = {}) => startTestTrip(markers, { isPro: true, settings });
  beforeEach(() => location.setBackgroundPermission('granted'));

  it('requests accurate background updates every 100 m that never pause', async () => {
    await startProTrip();

    expect(location.getTask().options).toMatchObject({
      accuracy: Accuracy.High,
      distanceInterval: 100,
      pausesUpdatesAutomatically: false,
    });
  });

  it('tracks in the foreground, with an explanation, given only "while in use"', async () => {
    location.setBackgroundPermission('denied');

    const app = await startProTrip();

    expect([location.getTask(), location.getWatcherCount()]).toEqual([null, 1]);
    expect(app.getNotice()).toBe('backgroundPermissionMissing');
  });

  it('records a marker once when executions with overlapping batches run together', async () => {
    const app = await startProTrip([buildRoadMarker(500)]);
    await driveThrough([buildFix(0)]);

    await Promise.all([
      location.emitFixes(buildFixes(100, 600).reverse()),
      location.emitFixes(buildFixes(400, 900)),
    ]);

    expect(app.getSession()).toMatchObject({ distanceM: 900, passedMarkers: [{ isNew: true }] });
  });

  it('finds a marker between two batches that arrive in the wrong order', async () => {
    const app = await startProTrip([buildRoadMarker(550, { eastM: 40 })], { alertRadiusM: 50 });

    await location.emitFixes(buildFixes(600, 900));
    await location.emitFixes(buildFixes(0, 500));

    expect(app.getVisits()).toHaveLength(1);
  });

  it('keeps recording when the app is left again before its updates have restarted', async () => {
    const app = await startProTrip([buildRoadMarker(500)]);
    await switchForeground(false);

    setForeground(true);
    await switchForeground(false);
    await driveThrough(buildFixes(0, 600));

    expect(app.getVisits()).toHaveLength(1);
  });

  it('keeps recording when the system refuses to restart its updates', async () => {
    const app = await startProTrip([buildRoadMarker(500)]);
    await switchForeground(false);
    jest.spyOn(app.location, 'startBackgroundUpdates').mockImplementationOnce(async () => {
      setForeground(false);
      throw new Error('A foreground service cannot start while the app is in the background');
    });

    await switchForeground(true);
    await driveThrough(buildFixes(0, 600));

    expect(app.getVisits()).toHaveLength(1);
  });

  it('falls back to the foreground and keeps the trip when Pro lapses', async () => {
    const app = await startProTrip();
    await driveThrough(buildFixes(0, 200));

    app.entitlement.store.setState({ isPro: false });
    await flushPromises();
    await driveThrough([buildFix(300)]);

    expect(location.getTask()).toBeNull();
    expect([app.getSession().distanceM, app.getNotice()]).toEqual([300, 'proLapsed']);
  });

  it('records nothing in a background launch after Pro has lapsed', async () => {
    const app = await (await startProTrip([buildRoadMarker(0)])).restart({ isHeadless: true, isPro: false });

    await driveThrough([buildFix(0)]);

    expect(app.getSession().passedMarkers).toEqual([]);
    expect(location.getTask()).toBeNull();
  });

  it('keeps the trip and stops the task when an error event follows a revoked permission', async () => {
    const app = await (await startProTrip()).restart({ isHeadless: true });

    location.setBackgroundPermission('blocked');
    await taskManager.executeTask(location.getTask().name, { error: { code: 1, message: 'Denied' } });

    expect(app.getSession()).not.toBeNull();
    expect(location.getTask()).toBeNull();
  });

  it('stops the task when the trip ends', async () => {
    const app = await startProTrip();

    await app.travel.endTrip();

    expect(location.getTask()).toBeNull();
  });
});
