import {
  buildStoredRoutePlan,
  buildTravelSession,
  buildVisit,
  recordSession,
} from '../../../support/historyFactories.js';
import { launchLocalHistory } from '../../../support/localHistory.js';
import { buildMarkerSummary } from '../../../support/markerFactories.js';

const marker = buildMarkerSummary();

test('keeps every kind of history across a restart', async () => {
  const { adapters, history, getState } = await launchLocalHistory();
  await recordSession(history, { markers: [marker] });
  await history.saveMarker(marker);
  await history.addManualVisit({ marker, note: 'Behind the oak' });
  await history.saveRoutePlan(buildStoredRoutePlan());

  const restarted = await launchLocalHistory({ adapters });

  expect(restarted.getState()).toEqual(getState());
});

describe('visits', () => {
  test('records a marker once', async () => {
    const { history, getState } = await launchLocalHistory();
    const firstVisit = buildVisit({ marker });
    await Promise.all([history.addVisits([firstVisit]), history.addVisits([buildVisit({ marker })])]);
    expect(getState().visits).toEqual([firstVisit]);
  });

  test('writes one small file for a pass when 10,000 visits are stored', async () => {
    const { adapters, history } = await launchLocalHistory();
    await history.addVisits(Array.from({ length: 10_099 }, buildVisit));
    const writeText = jest.spyOn(adapters.files, 'writeText');

    await history.addVisits([buildVisit()]);

    expect(writeText).toHaveBeenCalledTimes(1);
    expect(writeText.mock.calls[0][1].length).toBeLessThan(60_000);
  });

  test('counts a manual visit as visited', async () => {
    const { history } = await launchLocalHistory();
    await history.addManualVisit({ marker });
    expect(history.hasVisited(marker.id)).toBe(true);
  });

  test('keeps the pass when the manual visit of the same marker is removed', async () => {
    const { history } = await launchLocalHistory();
    await history.addVisits([buildVisit({ marker, passedAt: 2000 })]);
    await history.addManualVisit({ marker, visitedAt: 1000 });
    await history.removeManualVisit(marker.id);
    expect(history.getVisitedAt(marker.id)).toBe(2000);
  });
});

describe('sessions', () => {
  test('lists the newest first', async () => {
    const { history, getState } = await launchLocalHistory();
    for (const startedAt of [2000, 3000, 1000]) await recordSession(history, { startedAt });
    expect(getState().sessions.map(({ startedAt }) => startedAt)).toEqual([3000, 2000, 1000]);
  });

  test('leaves the list unchanged when an active session only gains distance', async () => {
    const { history, getState } = await launchLocalHistory();
    const session = await recordSession(history, { endedAt: null });
    const { sessions } = getState();
    await history.saveSession({ ...session, distanceM: session.distanceM + 100 });
    expect(getState().sessions).toBe(sessions);
  });

  test('keeps the visits of a deleted session', async () => {
    const { history } = await launchLocalHistory();
    const session = await recordSession(history, { markers: [marker] });
    await history.deleteSession(session.id);
    expect(history.hasVisited(marker.id)).toBe(true);
  });

  test('removes the route of a deleted session from the disk', async () => {
    const { adapters, history } = await launchLocalHistory();
    const session = await recordSession(history);
    await history.deleteSession(session.id);
    expect([...adapters.files.contents.values()].join()).not.toContain('routeSegments');
  });

  test('does not restore a deleted session that is saved again', async () => {
    const { history } = await launchLocalHistory();
    const session = await recordSession(history);
    await history.deleteSession(session.id);
    await history.saveSession(session);
    expect(await history.readSession(session.id)).toBeNull();
  });
});

describe('signing in', () => {
  test('moves the visitor’s sessions and plans into the account with their routes', async () => {
    const { history, signIn } = await launchLocalHistory();
    const plan = buildStoredRoutePlan();
    const session = await recordSession(history, { markers: [marker] });
    await history.saveRoutePlan(plan);

    await signIn('ada');

    expect(await history.readSession(session.id)).toEqual(session);
    expect(await history.readRoutePlan(plan.id)).toEqual(plan);
  });

  test.each([
    [1000, 2000],
    [2000, 1000],
  ])(
    'keeps the earlier of the account’s pass at %d and the visitor’s at %d',
    async (accountTime, visitorTime) => {
      const { history, signIn, signOut } = await launchLocalHistory({ userId: 'ada' });
      await history.addVisits([buildVisit({ marker, passedAt: accountTime })]);
      await signOut();
      await history.addVisits([buildVisit({ marker, passedAt: visitorTime })]);
      await signIn('ada');
      expect(history.getVisitedAt(marker.id)).toBe(1000);
    },
  );

  test('keeps both notes of a marker that the account and the visitor found', async () => {
    const { history, getState, signIn, signOut } = await launchLocalHistory({ userId: 'ada' });
    await history.addManualVisit({ marker, visitedAt: 1000, note: 'Behind the oak' });
    await signOut();
    await history.addManualVisit({ marker, visitedAt: 2000, note: 'Repainted' });
    await signIn('ada');
    expect(getState().manualVisits).toEqual([
      { marker, visitedAt: 1000, note: 'Behind the oak\n\nRepainted' },
    ]);
  });

  test('reports the visitor’s markers as visited while the merge runs', async () => {
    const { history, signIn } = await launchLocalHistory();
    await history.addVisits([buildVisit({ marker })]);
    const observedValues = new Set();
    history.store.subscribe(() => observedValues.add(history.hasVisited(marker.id)));
    await signIn('ada');
    expect([...observedValues]).toEqual([true]);
  });

  test('continues an active session under the account', async () => {
    const { history, getState, signIn } = await launchLocalHistory();
    const session = buildTravelSession({ endedAt: null });
    await history.saveSession(session);

    signIn('ada');
    await history.saveSession({ ...session, endedAt: 5000 });

    expect(getState()).toMatchObject({ ownerId: 'ada', sessions: [{ id: session.id, endedAt: 5000 }] });
  });
});

describe('signing out', () => {
  test('hides the account’s history before any file is read', async () => {
    const { history, getState, signOut } = await launchLocalHistory({ userId: 'ada' });
    await recordSession(history, { markers: [marker] });
    signOut();
    expect(getState()).toMatchObject({ sessions: [], visits: [] });
  });

  test('gives the next account nothing that the visitor merged into the first', async () => {
    const { history, getState, signIn, signOut } = await launchLocalHistory();
    await recordSession(history, { markers: [marker] });
    await signIn('ada');
    await signOut();
    await signIn('ben');
    expect(getState()).toMatchObject({ ownerId: 'ben', sessions: [], visits: [] });
  });

  test('keeps a write that was still queued with the account that made it', async () => {
    const { history, getState, signIn, signOut } = await launchLocalHistory({ userId: 'ada' });
    history.saveMarker(marker);
    await signOut();
    expect(getState().savedMarkers).toEqual([]);
    await signIn('ada');
    expect(getState().savedMarkers).toMatchObject([{ marker }]);
  });

  test('stores the end of a running trip with the account that started it', async () => {
    const { history, getState, signIn, signOut } = await launchLocalHistory({ userId: 'ada' });
    const session = await recordSession(history, { endedAt: null });
    await signOut();

    await history.addVisits([buildVisit({ marker, sessionId: session.id })]);
    await history.saveSession({ ...session, endedAt: 5000 });

    expect(getState()).toMatchObject({ sessions: [], visits: [] });
    await signIn('ada');
    expect(getState()).toMatchObject({ sessions: [{ endedAt: 5000 }], visits: [{ marker }] });
  });
});

describe('account deletion', () => {
  test('removes every file of the account', async () => {
    const { adapters, history, deleteAccount } = await launchLocalHistory({ userId: 'ada' });
    await recordSession(history, { markers: [marker] });
    await history.addManualVisit({ marker, note: 'Behind the oak' });
    await history.saveRoutePlan(buildStoredRoutePlan());
    await deleteAccount('ada');
    expect([...adapters.files.contents.keys()]).toEqual([]);
  });

  test('discards the end of a trip that was running', async () => {
    const { adapters, history, deleteAccount } = await launchLocalHistory({ userId: 'ada' });
    const session = await recordSession(history, { endedAt: null });
    await deleteAccount('ada');
    await history.saveSession({ ...session, endedAt: 5000 });
    expect([...adapters.files.contents.keys()]).toEqual([]);
  });
});
