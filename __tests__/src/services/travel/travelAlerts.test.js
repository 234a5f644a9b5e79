import { mockControls as location } from 'expo-location';
import { mockControls as notifications } from 'expo-notifications';
import { mockControls as speechEngine } from 'expo-speech';

import { listUnplayedMarkers } from '../../../../domain/travel/passes.js';
import {
  driveThrough,
  flushPromises,
  setTime,
  startTestTrip,
  switchForeground,
} from '../../../support/travelDriver.js';
import { buildFix, buildFixes, buildRoadMarker, STARTED_AT } from '../../../support/travelFactories.js';

const getAlertTitles = () => notifications.getDelivered().map(({ title }) => title);
const buildTown = () => [0, 300, 500].map((northM) => buildRoadMarker(northM));
const buildSquare = () =>
  Array.from({ length: 23 }, (_, index) => buildRoadMarker(400 + index * 8, { eastM: 30 }));

describe('alerts', () => {
  it('delivers the grouped alert with no further fix', async () => {
    await startTestTrip(buildTown());
    await driveThrough(buildFixes(0, 400));

    setTime(STARTED_AT + 30_000);

    expect(getAlertTitles()).toEqual(['Marker at 0 m', '2 new markers']);
  });

  it('keeps one group across a restart', async () => {
    const app = await startTestTrip(buildTown());
    await driveThrough(buildFixes(0, 200));
    await app.restart();

    await driveThrough(buildFixes(300, 1000));

    expect(getAlertTitles()).toEqual(['Marker at 0 m', '2 new markers']);
  });

  it('shows a grouped alert that the system holds back at the next fix, once', async () => {
    notifications.setScheduleLagMs(600_000);
    await startTestTrip(buildTown());

    await driveThrough(buildFixes(0, 800));
    setTime(STARTED_AT + 3_600_000);

    expect(notifications.getDelivered().slice(1)).toMatchObject([
      { title: '2 new markers', deliveredAt: buildFix(800).timestampMs },
    ]);
  });

  it('does not alert again after leaving the app and returning inside the radius', async () => {
    await startTestTrip([buildRoadMarker(0)]);
    await driveThrough([buildFix(0)]);
    await switchForeground(false);
    await switchForeground(true);

    await driveThrough([buildFix(0, { timestampMs: STARTED_AT + 120_000 })]);

    expect(getAlertTitles()).toEqual(['Marker at 0 m']);
  });

  it('records a pass as not notified when notifications are denied', async () => {
    notifications.setPermission('blocked');
    const app = await startTestTrip([buildRoadMarker(0)]);

    await driveThrough([buildFix(0)]);

    expect(app.getVisits()).toMatchObject([{ notified: false }]);
  });

  it('records a listing without an alert when alerts are limited to narratives', async () => {
    const app = await startTestTrip([buildRoadMarker(0, { textType: 'listing' })], {
      settings: { isNarrativeOnlyEnabled: true },
    });

    await driveThrough([buildFix(0)]);

    expect(app.getVisits()).toHaveLength(1);
    expect(getAlertTitles()).toEqual([]);
  });

  it('cancels the grouped alert of an account that signs out', async () => {
    const app = await startTestTrip(buildTown(), { user: { uid: 'ada' } });
    await driveThrough(buildFixes(0, 400));

    await app.setUser(null);
    setTime(STARTED_AT + 60_000);

    expect(getAlertTitles()).toEqual(['Marker at 0 m']);
  });
});

describe('hands-free', () => {
  const READING_DURATION_M = 1200;
  const options = { isPro: true, settings: { isHandsFreeEnabled: true } };
  const getReadTitles = () => speechEngine.getSpokenTexts().filter((text) => text.startsWith('Marker at'));

  /** Each reading lasts 48 s, about as long as a typical inscription. */
  async function driveThroughSquare() {
    const app = await startTestTrip(buildSquare(), options);
    await driveThrough(buildFixes(0, 300));
    for (let northM = 300; northM < 8000; northM += READING_DURATION_M) {
      await driveThrough(buildFixes(northM + 100, northM + READING_DURATION_M));
      speechEngine.finishAllUtterances();
      await flushPromises();
    }
    return app;
  }

  it('hands the text to the speech engine before a background task ends', async () => {
    location.setBackgroundPermission('granted');
    const app = await startTestTrip([buildRoadMarker(0)], options);
    await app.restart({ isHeadless: true });

    await driveThrough([buildFix(0)]);

    expect(speechEngine.getSpokenTexts()).toContain('Coaches forded the creek here.');
  });

  it('gives two alerts for a square with 23 markers', async () => {
    await driveThroughSquare();

    expect(getAlertTitles()).toHaveLength(2);
  });

  it('gives at most three readings for a square with 23 markers', async () => {
    await driveThroughSquare();

    expect([2, 3]).toContain(getReadTitles().length);
  });

  it('leaves every marker that was not read as unplayed', async () => {
    const app = await driveThroughSquare();

    expect(app.getSession().unplayedMarkerIds).toHaveLength(23 - getReadTitles().length);
  });

  it('removes a marker from a past trip’s unplayed markers once it is read', async () => {
    const previousApp = await startTestTrip([buildRoadMarker(0)], options);
    await driveThrough([buildFix(0)]);
    const session = await previousApp.travel.endTrip();
    speechEngine.reset();
    const app = await previousApp.restart();

    await app.travel.playUnplayedMarkers(session.id, listUnplayedMarkers(session));
    speechEngine.finishAllUtterances();
    await flushPromises();

    expect(session.unplayedMarkerIds).toHaveLength(1);
    expect((await app.history.readSession(session.id)).unplayedMarkerIds).toEqual([]);
  });

  it('does not read a marker that was found minutes after it was passed', async () => {
    const marker = buildRoadMarker(0);
    const app = await startTestTrip([marker], { ...options, isOnline: false });
    await driveThrough(buildFixes(0, 4000));

    await app.setOnline(true);

    expect(getReadTitles()).toEqual([]);
    expect(app.getSession().unplayedMarkerIds).toEqual([marker.id]);
  });
});
