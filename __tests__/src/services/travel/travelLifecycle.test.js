import { mockControls as location } from 'expo-location';
import { mockControls as notifications } from 'expo-notifications';

import { AppError } from '../../../../domain/errors.js';
import { encodeSegment } from '../../../../domain/routeSegments.js';
import { driveThrough, setTime, startTestTrip } from '../../../support/travelDriver.js';
import { buildFix, buildFixes, buildRoadMarker, STARTED_AT } from '../../../support/travelFactories.js';

const NEXT_DAY_AT = STARTED_AT + 24 * 3_600_000;
const listSessions = (app) => app.history.store.getState().sessions;

describe('after the process was terminated', () => {
  it('resumes the trip with every fix', async () => {
    const previousApp = await startTestTrip([buildRoadMarker(9000)]);
    await driveThrough(buildFixes(0, 2700));

    const app = await previousApp.restart();

    expect(app.getSession()).toMatchObject({
      distanceM: 2700,
      routeSegments: [encodeSegment(buildFixes(0, 2700))],
    });
  });

  it('finds a marker between the last fix before and the first fix after', async () => {
    const previousApp = await startTestTrip([buildRoadMarker(550, { eastM: 40 })], {
      settings: { alertRadiusM: 50 },
    });
    await driveThrough(buildFixes(0, 500));
    const app = await previousApp.restart();

    await driveThrough([buildFix(600)]);

    expect(app.getVisits()).toHaveLength(1);
  });

  it('closes an idle trip at launch, dated to its last movement', async () => {
    const previousApp = await startTestTrip([]);
    await driveThrough(buildFixes(0, 500));

    setTime(NEXT_DAY_AT);
    const app = await previousApp.restart();

    expect(listSessions(app)).toMatchObject([{ endedAt: buildFix(500).timestampMs, distanceM: 500 }]);
  });

  it('resumes a trip whose file is corrupt, with its visits', async () => {
    const previousApp = await startTestTrip([buildRoadMarker(0), buildRoadMarker(1000)]);
    await driveThrough([buildFix(0)]);
    const { contents } = previousApp.files;
    contents.set(
      [...contents.keys()].find((path) => path.includes(previousApp.getSession().id)),
      '{"trunc',
    );
    const app = await previousApp.restart();

    await driveThrough([buildFix(1000)]);

    expect(app.getSession().passedMarkers).toHaveLength(2);
  });
});

it('stops the background task when a fix shows that the trip was idle', async () => {
  location.setBackgroundPermission('granted');
  const app = await startTestTrip([], { isPro: true });
  await driveThrough(buildFixes(0, 500));

  await driveThrough([buildFix(600, { timestampMs: NEXT_DAY_AT })]);

  expect([app.getSession(), location.getTask()]).toEqual([null, null]);
});

it('discards a trip that recorded nothing', async () => {
  const app = await startTestTrip([]);
  await driveThrough([buildFix(0)]);

  await app.travel.endTrip();

  expect(listSessions(app)).toEqual([]);
});

it('leaves no fix outside the session once the trip has ended', async () => {
  const app = await startTestTrip([]);
  await driveThrough(buildFixes(0, 500));

  await app.travel.endTrip();

  expect([...app.storage.values.values()].join()).not.toContain('"lat"');
});

it('keeps alerting when the disk is full', async () => {
  const app = await startTestTrip([buildRoadMarker(1000)]);
  await driveThrough([buildFix(0)]);
  const failWrite = () => Promise.reject(new AppError('storage-full', 'The disk is full'));
  app.files.writeText = failWrite;
  app.storage.setItem = failWrite;

  await driveThrough(buildFixes(100, 2500));

  expect(notifications.getDelivered()).toHaveLength(1);
});

describe('a change of account', () => {
  it('continues a visitor’s trip through sign-in', async () => {
    const app = await startTestTrip([buildRoadMarker(0), buildRoadMarker(1000)]);
    await driveThrough(buildFixes(0, 500));

    await app.setUser({ uid: 'ada' });
    await driveThrough(buildFixes(600, 1000));

    expect(app.history.store.getState()).toMatchObject({
      ownerId: 'ada',
      sessions: [{ endedAt: null, markerCount: 2 }],
    });
  });

  it('shows the next user nothing of a trip that was running at sign-out', async () => {
    const app = await startTestTrip([buildRoadMarker(0)], { user: { uid: 'ada' } });
    await driveThrough(buildFixes(0, 500));

    await app.setUser(null);

    expect([app.getSession(), listSessions(app), app.getVisits()]).toEqual([null, [], []]);
  });

  it('keeps the trip that sign-out ended in its account', async () => {
    const app = await startTestTrip([], { user: { uid: 'ada' } });
    await driveThrough(buildFixes(0, 500));

    await app.setUser(null);
    await app.setUser({ uid: 'ada' });

    expect(listSessions(app)).toMatchObject([{ endedAt: buildFix(500).timestampMs, distanceM: 500 }]);
  });
});
