// Travel Mode. Foreground and background fixes take the same path, through `processFixes`.
import { reduceSession } from '../../../domain/travel/travelSession.js';
import { createLocationTracking } from './locationTracking.js';
import { createTravelModules } from './travelModules.js';

/** While the car stands still no fix arrives, so a timer retries downloads and notices changed settings. */
const CHECK_INTERVAL_MS = 10_000;

export function createTravelService(dependencies) {
  const { account, entitlement, history, position, speech, appState, network } = dependencies;
  const { store, sessions, alerts, passRecorder, fixRecorder, lookups, lifecycle, runNetworkJobs } =
    createTravelModules(dependencies);
  const { getActiveSession, runExclusive } = sessions;
  const tracking = createLocationTracking({ ...dependencies, store, onFix: (fix) => processFixes([fix]) });
  // The sessions that a reading can belong to, since one can outlast its trip.
  const playbackSessionIds = new Set();

  async function updateTracking(options) {
    await tracking.updateTracking(options);
    const { session, mode } = store.getState();
    if (mode === 'background' && session && !session.background) {
      await sessions.dispatchEvent(session.id, { type: 'backgroundTrackingStarted' });
    }
  }

  async function recordFixes(fixes) {
    if (!getActiveSession()) return;
    const session = await fixRecorder.recordFixes(fixes);
    playbackSessionIds.add(session.id);
    if (session.endedAt !== null) await lifecycle.closeSession(session);
    const latestFix = session.tracking.recentFixes.at(-1);
    if (latestFix && appState.isForeground()) position.setPosition(latestFix);
  }

  /** The passes are recorded and alerted first. The promise also covers the downloads that follow. */
  async function processFixes(fixes) {
    await runExclusive(recordFixes, fixes);
    await alerts.showOverdueAlert();
    if (!getActiveSession()) await updateTracking();
    await runNetworkJobs();
    await passRecorder.waitForReading();
  }

  /** Rechecks the tier and the permissions first, because no screen does so in the background. */
  async function processBackgroundFixes(fixes) {
    await updateTracking();
    const isTracking = ['background', 'foreground'].includes(store.getState().mode);
    await processFixes(isTracking ? fixes : []);
  }

  /** Continues the trip if one runs. The caller asks for the permissions; `routePlan.id` names a saved plan. */
  async function startTrip({ routePlan } = {}) {
    const { id } = await runExclusive(() => getActiveSession() ?? lifecycle.openSession());
    if (routePlan) await sessions.dispatchEvent(id, { type: 'routePlanSelected', routePlanId: routePlan.id });
    await updateTracking();
    runNetworkJobs();
  }

  /** Resolves to the ended session, or to null when there is none or it recorded nothing. */
  async function endTrip() {
    const endedSession = await runExclusive(() => {
      const session = getActiveSession();
      return (
        session &&
        lifecycle.closeSession(reduceSession(session, { type: 'endRequested', timestampMs: Date.now() }))
      );
    });
    await updateTracking();
    runNetworkJobs();
    return endedSession;
  }

  async function checkTrip(trackingOptions) {
    await runExclusive(lifecycle.closeIfIdle);
    await updateTracking(trackingOptions);
    await alerts.showOverdueAlert();
    await runNetworkJobs();
  }

  /** A visitor's trip continues through sign-in. An account's trip ends with its sign-out. */
  async function handleUserChange({ user }, { user: previousUser }) {
    if (!previousUser || user?.uid === previousUser.uid) return;
    await endTrip();
    await Promise.all([alerts.cancelScheduledAlert(), speech.stopPlayback()]);
  }

  async function handleHistoryChange({ isLoading }, { isLoading: wasLoading }) {
    if (isLoading || !wasLoading) return;
    await runExclusive(lifecycle.restoreSessions);
    await updateTracking();
  }

  async function load() {
    await Promise.all([alerts.load(), fixRecorder.load(), lookups.load()]);
    await runExclusive(lifecycle.restoreSessions);
    account.store.subscribe(handleUserChange);
    history.store.subscribe(handleHistoryChange);
    speech.subscribeToPlayed((markerId) =>
      playbackSessionIds.forEach((id) => sessions.dispatchEvent(id, { type: 'markerPlayed', markerId })),
    );
  }

  function start() {
    checkTrip({ isRestart: appState.isForeground() });
    const timer = setInterval(() => appState.isForeground() && checkTrip(), CHECK_INTERVAL_MS);
    const stopFunctions = [
      () => clearInterval(timer),
      appState.subscribe((isForeground) => checkTrip({ isRestart: isForeground })),
      network.subscribe(runNetworkJobs),
      entitlement.store.subscribe(() => updateTracking()),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    store,
    load,
    start,
    startTrip,
    endTrip,
    processFixes,
    processBackgroundFixes,
    updateTracking,
    playUnplayedMarkers(sessionId, markers) {
      playbackSessionIds.add(sessionId);
      return speech.playMarkers(markers);
    },
    dismissNotice: (name) =>
      store.setState(({ dismissedNotices }) => ({ dismissedNotices: [...dismissedNotices, name] })),
  };
}
