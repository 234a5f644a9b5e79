import { OVERLAP_MS } from '../../../../../domain/history/cursor.js';
import { buildVisit, recordSession } from '../../../../support/historyFactories.js';
import { buildMarkerSummary } from '../../../../support/markerFactories.js';
import { advanceClocks } from '../../../../support/sync/clock.js';
import { createDevice } from '../../../../support/sync/device.js';
import {
  delayResponse,
  deliverHeldRequests,
  dropRequest,
  dropResponse,
  holdRequest,
} from '../../../../support/sync/faults.js';
import { createUser, readDocuments, setPro } from '../../../../support/sync/server.js';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;
const WRITE = { requestName: 'commitWrites' };
const marker = buildMarkerSummary();
let userId;
let phone;
let tablet;

async function syncDevices(...devices) {
  for (const device of devices) await device.sync();
}

beforeEach(async () => {
  userId = await createUser();
  phone = await createDevice({ userId });
  tablet = await createDevice({ userId });
});

describe('between devices', () => {
  test('carries trips, visits, finds and saves', async () => {
    await recordSession(phone.history, { markers: [marker] });
    await phone.history.addManualVisit({ marker, note: 'Behind the oak' });
    await phone.history.saveMarker(marker);
    await syncDevices(phone, tablet);
    expect(tablet.getState()).toEqual(phone.getState());
  });

  test('carries more records than fit one batch or page', async () => {
    await phone.history.addVisits(Array.from({ length: 105 }, buildVisit));
    await syncDevices(phone, tablet);
    expect(tablet.getState().visits).toHaveLength(105);
  });

  test('keeps a route only on the device that recorded it', async () => {
    const session = await recordSession(phone.history, { markers: [marker] });
    await syncDevices(phone, tablet, phone);
    expect(await phone.history.readSession(session.id)).toEqual(session);
    expect(await tablet.history.readSession(session.id)).toEqual({ ...session, routeSegments: [] });
  });

  test('does not upload an active session', async () => {
    await recordSession(phone.history, { endedAt: null });
    await phone.sync();
    expect(await readDocuments('sessions', userId)).toEqual([]);
  });

  test('carries the deletion of a trip', async () => {
    const session = await recordSession(phone.history);
    await syncDevices(phone, tablet);
    await tablet.history.deleteSession(session.id);
    await syncDevices(tablet, phone);
    expect(await phone.history.readSession(session.id)).toBeNull();
  });

  test('keeps the earliest pass when the later one is uploaded first', async () => {
    await phone.history.addVisits([buildVisit({ marker, passedAt: 2000 })]);
    await tablet.history.addVisits([buildVisit({ marker, passedAt: 1000 })]);
    await syncDevices(phone, tablet, phone);
    expect(phone.history.getVisitedAt(marker.id)).toBe(1000);
  });

  test('keeps the note when another device finds the same marker', async () => {
    await phone.history.addManualVisit({ marker, visitedAt: 1000, note: 'Behind the oak' });
    await tablet.history.addManualVisit({ marker, visitedAt: 2000 });
    await syncDevices(phone, tablet, phone);
    expect(phone.getState().manualVisits).toEqual([{ marker, visitedAt: 1000, note: 'Behind the oak' }]);
  });

  test('applies a removal from a device whose clock is a year behind', async () => {
    const slowDevice = await createDevice({ userId, clockOffsetMs: -YEAR_MS });
    await phone.history.saveMarker(marker);
    await syncDevices(phone, slowDevice);
    await slowDevice.run(() => slowDevice.history.removeSavedMarker(marker.id));
    await syncDevices(slowDevice, phone);
    expect(phone.getState().savedMarkers).toEqual([]);
  });

  test('reads no history document once nothing has changed', async () => {
    await recordSession(phone.history, { markers: [marker] });
    await syncDevices(phone, tablet);
    advanceClocks(OVERLAP_MS);
    await tablet.sync();
    await tablet.restart();
    tablet.responses.length = 0;

    await tablet.sync();

    expect(tablet.responses).toHaveLength(5);
    expect(tablet.responses.flatMap(({ response }) => response.documents ?? [])).toEqual([]);
  });
});

describe('failures', () => {
  test('reports an unreachable server in syncStatus', async () => {
    phone.injectFault(dropRequest);
    await expect(phone.sync()).rejects.toMatchObject({ code: 'unavailable' });
    expect(phone.getState().syncStatus).toBe('failed');
  });

  test('does not repeat a save whose response was lost after another device removed it', async () => {
    await phone.history.saveMarker(marker);
    phone.injectFault(dropResponse, WRITE);
    await expect(phone.sync()).rejects.toThrow();
    await tablet.sync();
    await tablet.history.removeSavedMarker(marker.id);
    await syncDevices(tablet, phone);
    expect(phone.getState().savedMarkers).toEqual([]);
  });

  test('uploads a change that was made during the previous upload', async () => {
    await phone.history.saveMarker(marker);
    phone.injectFault(
      delayResponse(() => phone.history.removeSavedMarker(marker.id)),
      WRITE,
    );
    await syncDevices(phone, phone, tablet);
    expect(tablet.getState().savedMarkers).toEqual([]);
  });

  test('keeps a save that the server refuses after a lapse, and uploads it after a renewal', async () => {
    await phone.history.saveMarker(marker);
    await setPro(userId, false);
    await syncDevices(phone, tablet);
    expect(tablet.getState().savedMarkers).toEqual([]);
    await setPro(userId, true);
    await syncDevices(phone, tablet);
    expect(tablet.getState().savedMarkers).toMatchObject([{ marker }]);
  });

  test('uploads the rest of a batch that holds a refused save', async () => {
    await phone.history.saveMarker(marker);
    await phone.sync();
    await phone.history.removeSavedMarker(marker.id);
    await phone.history.saveMarker(buildMarkerSummary());
    await setPro(userId, false);
    await phone.sync();
    expect(await readDocuments('savedMarkers', userId)).toMatchObject([
      { markerId: marker.id, isDeleted: true },
    ]);
  });

  test('restores the records of a damaged file from the server', async () => {
    await phone.history.addVisits([buildVisit({ marker })]);
    await syncDevices(phone, phone);
    advanceClocks(OVERLAP_MS);
    await phone.sync();
    phone.adapters.files.contents.set(`history/${userId}/visits/0.ndjson`, 'garbage');
    await phone.restart();
    await phone.sync();
    expect(phone.history.hasVisited(marker.id)).toBe(true);
  });

  test('keeps the routes recorded since a clear when the sync state is damaged', async () => {
    await phone.history.clearTripHistory();
    const session = await recordSession(phone.history);
    await phone.sync();
    phone.adapters.files.contents.set(`history/${userId}/sync.ndjson`, 'garbage');
    await phone.restart();
    await phone.sync();
    expect(await phone.history.readSession(session.id)).toEqual(session);
  });
});

describe('clearing', () => {
  test('removes trips, visits and finds everywhere, and keeps saves', async () => {
    await recordSession(phone.history, { markers: [marker] });
    await phone.history.addManualVisit({ marker });
    await phone.history.saveMarker(marker);
    await syncDevices(phone, tablet);

    await phone.history.clearTripHistory();
    await tablet.sync();

    const expectedState = { sessions: [], visits: [], manualVisits: [], savedMarkers: [{ marker }] };
    expect([phone.getState(), tablet.getState()]).toMatchObject([expectedState, expectedState]);
  });

  test('keeps the trip that is running', async () => {
    const session = await recordSession(phone.history, { endedAt: null });
    await phone.history.clearTripHistory();
    expect(phone.getState().sessions).toMatchObject([{ id: session.id }]);
  });

  test.each([0, YEAR_MS, -YEAR_MS])(
    'keeps only the later save of an offline device whose clock is off by %d ms',
    async (clockOffsetMs) => {
      const device = await createDevice({ userId, clockOffsetMs });
      await device.run(() => device.history.saveMarker(buildMarkerSummary()));
      advanceClocks(MINUTE_MS);
      await phone.history.clearSavedMarkers();
      advanceClocks(MINUTE_MS);
      await device.run(() => device.history.saveMarker(marker));

      await syncDevices(device, phone);

      expect(phone.getState().savedMarkers).toMatchObject([{ marker }]);
    },
  );

  test('refuses a write that reaches the server after the clear', async () => {
    const heldRequests = [];
    await tablet.history.saveMarker(marker);
    tablet.injectFault(holdRequest(heldRequests), WRITE);
    await expect(tablet.sync()).rejects.toThrow();
    await phone.history.clearSavedMarkers();
    await deliverHeldRequests(heldRequests);
    expect(await readDocuments('savedMarkers', userId)).toEqual([]);
  });

  test('counts a marker that an offline device passed again after the clear', async () => {
    await recordSession(tablet.history, { markers: [marker] });
    await tablet.sync();
    await phone.history.clearTripHistory();
    advanceClocks(MINUTE_MS);
    const { startedAt } = await recordSession(tablet.history, { markers: [marker], startedAt: Date.now() });
    await syncDevices(tablet, phone);
    expect(phone.history.getVisitedAt(marker.id)).toBe(startedAt);
  });

  test('keeps a visitor’s older trip that joins the account after the clear', async () => {
    const device = await createDevice();
    const session = await recordSession(device.history);
    advanceClocks(MINUTE_MS);
    await phone.history.clearTripHistory();
    advanceClocks(MINUTE_MS);
    await device.signIn(userId);
    await syncDevices(device, phone);
    expect(phone.getState().sessions).toMatchObject([{ id: session.id }]);
  });
});
