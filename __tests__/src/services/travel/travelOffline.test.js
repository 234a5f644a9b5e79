import { mockControls as location } from 'expo-location';
import { mockControls as notifications } from 'expo-notifications';

import { encodeSegment } from '../../../../domain/routeSegments.js';
import { buildStoredRoutePlan } from '../../../support/historyFactories.js';
import { driveThrough, flushPromises, startTestTrip } from '../../../support/travelDriver.js';
import {
  buildFix,
  buildFixes,
  buildRoadMarker,
  offsetPosition,
  ROAD_ORIGIN,
} from '../../../support/travelFactories.js';

const FAR_NORTH_M = 300_000;

/** Enough markers beside the road to split the collection into tiles, so that one read does not cover it all. */
function buildDistantTown() {
  return Array.from({ length: 320 }, (_, index) =>
    buildRoadMarker(FAR_NORTH_M + index * 20, { eastM: 2000 }),
  );
}

describe('prefetching', () => {
  it('alerts offline 50 km from the last fix with signal', async () => {
    const app = await startTestTrip([buildRoadMarker(FAR_NORTH_M), ...buildDistantTown()]);
    await driveThrough([buildFix(FAR_NORTH_M - 50_000)]);
    await app.setOnline(false);

    await driveThrough([buildFix(FAR_NORTH_M)]);

    expect(notifications.getDelivered()).toHaveLength(1);
  });

  it('gives a free user the text of a marker ahead after the signal is gone', async () => {
    const marker = buildRoadMarker(40_000);
    const app = await startTestTrip([marker]);
    await driveThrough(buildFixes(0, 200));
    await app.setOnline(false);

    expect((await app.markers.getMarker(marker.id)).marker.text).toBe(marker.text);
  });

  async function followPlan({ history, travel }, distanceM) {
    const routeSegments = [encodeSegment([ROAD_ORIGIN, offsetPosition(distanceM)])];
    const routePlan = buildStoredRoutePlan({ distanceM, routeSegments });
    await history.saveRoutePlan(routePlan);
    await travel.startTrip({ routePlan });
  }

  it('downloads the texts along a plan that replaces the trip’s first one', async () => {
    const marker = buildRoadMarker(FAR_NORTH_M);
    const app = await startTestTrip([marker, ...buildDistantTown()]);
    await followPlan(app, 1000);
    await driveThrough([buildFix(0)]);

    await followPlan(app, FAR_NORTH_M + 1000);
    await driveThrough([buildFix(100)]);
    await app.setOnline(false);

    expect((await app.markers.getMarker(marker.id)).marker.text).toBe(marker.text);
  });

  it('downloads the texts along the whole of a route plan', async () => {
    const marker = buildRoadMarker(FAR_NORTH_M);
    const app = await startTestTrip([marker, ...buildDistantTown()]);

    await followPlan(app, FAR_NORTH_M + 1000);
    await driveThrough([buildFix(0)]);
    await app.setOnline(false);

    expect((await app.markers.getMarker(marker.id)).marker.text).toBe(marker.text);
  });
});

it('alerts while a request to a silent server is pending', async () => {
  const app = await startTestTrip([buildRoadMarker(3000), buildRoadMarker(51_000)]);
  await driveThrough([buildFix(0)]);
  app.backend.setFault('silent');
  const onSettled = jest.fn();
  location.emitFixes([buildFix(2100)]).then(onSettled);
  await flushPromises();

  location.emitFixes([buildFix(3000)]);
  await flushPromises();

  expect(onSettled).not.toHaveBeenCalled();
  expect(notifications.getDelivered()).toHaveLength(1);
});

describe('a stretch with no tiles', () => {
  async function driveOffline() {
    const app = await startTestTrip([buildRoadMarker(1000)], { isOnline: false });
    await driveThrough(buildFixes(0, 3000));
    return app;
  }

  it('shows a notice until the signal returns', async () => {
    const app = await driveOffline();
    expect(app.getNotice()).toBe('noCoverage');

    await app.setOnline(true);

    expect(app.getNotice()).toBeNull();
  });

  it('is checked when the signal returns, with the time of the pass', async () => {
    const app = await driveOffline();

    await app.setOnline(true);

    expect(app.getVisits()).toMatchObject([{ passedAt: buildFix(900).timestampMs }]);
  });

  it('is checked, with no alert, after the trip has ended and the app has restarted', async () => {
    const previousApp = await driveOffline();
    const { id } = await previousApp.travel.endTrip();
    const app = await previousApp.restart();

    await app.setOnline(true);

    expect((await app.history.readSession(id)).passedMarkers).toHaveLength(1);
    expect(notifications.getDelivered()).toEqual([]);
  });

  it('is retried when the server was unreachable although the phone had a connection', async () => {
    const app = await startTestTrip([buildRoadMarker(0)]);
    app.backend.setFault('unreachable');
    await driveThrough([buildFix(0)]);
    app.backend.setFault(null);

    await driveThrough([buildFix(1000)]);

    expect(app.getVisits()).toHaveLength(1);
  });
});

describe('localities', () => {
  async function endTripOffline() {
    const app = await startTestTrip([buildRoadMarker(11_000, { eastM: 900, locality: 'Hye' })]);
    await driveThrough([buildFix(0)]);
    await app.setOnline(false);
    await driveThrough(buildFixes(9900, 10_000));
    return { app, session: await app.travel.endTrip() };
  }

  it('names an end without signal after the closest marker’s locality', async () => {
    const { session } = await endTripOffline();

    expect(session).toMatchObject({ startLocality: 'City 31.00', endLocality: 'Hye' });
  });

  it('replaces that estimate with the nearest city once online', async () => {
    const { app, session } = await endTripOffline();

    await app.setOnline(true);

    expect((await app.history.readSession(session.id)).endLocality).toBe('City 31.09');
  });
});
