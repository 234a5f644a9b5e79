// Creates the travel store and the modules that travelService.js coordinates.
import { createStore } from 'zustand/vanilla';

import { createDeferredLookups } from './deferredLookups.js';
import { createFixRecorder } from './fixRecorder.js';
import { createNetworkJob } from './networkJob.js';
import { createPassAlerts } from './passAlerts.js';
import { createPassRecorder } from './passRecorder.js';
import { createSessionAccess } from './sessionAccess.js';
import { createTripLifecycle } from './tripLifecycle.js';
import { createTripPrefetch } from './tripPrefetch.js';

const INITIAL_STATE = {
  // The active TravelSession.
  session: null,
  // `off`, or a result of `selectTrackingMode`; null until it is first evaluated.
  mode: null,
  // The permissions and the tier, while a trip runs.
  conditions: null,
  wasPaused: false,
  hasFetchFailed: false,
  dismissedNotices: [],
  // Increases whenever a session that has ended is written.
  revision: 0,
};

export function createTravelModules(dependencies) {
  const store = createStore(() => INITIAL_STATE);
  const sessions = createSessionAccess({ ...dependencies, store });
  const alerts = createPassAlerts(dependencies);
  const passRecorder = createPassRecorder({ ...dependencies, alerts });
  const context = { ...dependencies, store, sessions, passRecorder };
  const fixRecorder = createFixRecorder(context);
  const lookups = createDeferredLookups(context);
  const prefetch = createTripPrefetch(context);
  const lifecycle = createTripLifecycle({ ...context, fixRecorder, lookups });

  // Separate jobs, so that a long download does not delay the check of the road just driven.
  const checkRanges = createNetworkJob(dependencies, lookups.rangesJob);
  const confirmLocalities = createNetworkJob(dependencies, lookups.localitiesJob);
  const prefetchSurroundings = createNetworkJob(dependencies, prefetch.surroundingsJob);
  const prefetchPlan = createNetworkJob(dependencies, prefetch.planJob);

  async function runLookups() {
    const hasFetchFailed = !(await checkRanges());
    if (hasFetchFailed !== store.getState().hasFetchFailed) store.setState({ hasFetchFailed });
    await confirmLocalities();
  }

  function runNetworkJobs() {
    return Promise.all([runLookups(), prefetchSurroundings(), prefetchPlan()]);
  }

  return { store, sessions, alerts, passRecorder, fixRecorder, lookups, lifecycle, runNetworkJobs };
}
