// Runs random sequences of actions and faults on two devices and two accounts, under the real rules.
// TEST_SEED and MODEL_RUN_COUNT select other and more sequences.
import fc from 'fast-check';

import { buildMarkerSummary } from '../support/markerFactories.js';
import { advanceClocks } from '../support/sync/clock.js';
import { createDevice } from '../support/sync/device.js';
import {
  delayResponse,
  deliverHeldRequests,
  dropRequest,
  dropResponse,
  holdRequest,
} from '../support/sync/faults.js';
import { LOCAL_ACTIONS, NETWORK_ACTIONS } from '../support/sync/modelActions.js';
import {
  createOwnerModel,
  expectOnlyOwnData,
  expectSyncedState,
  recordClear,
} from '../support/sync/ownerModel.js';
import { createUser, readDocuments } from '../support/sync/server.js';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 4);
const RUN_TIMEOUT_MS = 120_000;
const STEP_COUNT = 60;
const STEP_INTERVAL_MS = 20_000;
const DAY_MS = 24 * 60 * 60_000;
const MARKERS = Array.from({ length: 4 }, () => buildMarkerSummary());
const ACTION_WEIGHTS = {
  passMarker: 8,
  deleteSession: 2,
  toggleSavedMarker: 8,
  toggleManualVisit: 8,
  signIn: 5,
  signOut: 2,
  restart: 3,
  disconnect: 1,
  reconnect: 4,
  syncHistory: 16,
  submitMarker: 3,
  clearTripHistory: 1,
  clearSavedMarkers: 1,
};

const actionFields = {
  name: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  deviceIndex: fc.nat(1),
  // The devices mostly share an account.
  userIndex: fc.constantFrom(0, 0, 0, 1),
  markerIndex: fc.nat(MARKERS.length - 1),
};
const faultArbitrary = fc.record({
  name: fc.constantFrom('dropRequest', 'dropResponse', 'delayResponse', 'holdRequest'),
  target: fc.oneof(
    fc.constant({}),
    fc.constant({ requestName: 'commitWrites' }),
    fc.record({ skipCount: fc.nat(6) }),
  ),
  concurrentStep: fc.record(actionFields),
});
const stepArbitrary = fc.record({
  ...actionFields,
  fault: fc.option(faultArbitrary, { freq: 3 }),
  areHeldRequestsDelivered: fc.nat(7).map((value) => value === 0),
});

async function createSimulation(clockOffsetMs) {
  const userIds = [await createUser(), await createUser()];
  const simulation = { userIds, heldRequests: [], stepNumber: 0 };
  function onFunctionCall({ userId, name, data }) {
    if (name === 'clearHistory')
      recordClear(simulation.models.get(userId), data.scope, simulation.stepNumber);
  }
  simulation.devices = [
    await createDevice({ userId: userIds[0], onFunctionCall }),
    await createDevice({ userId: userIds[0], onFunctionCall, clockOffsetMs }),
  ];
  // A device is the key of its visitor's model.
  simulation.models = new Map([...userIds, ...simulation.devices].map((key) => [key, createOwnerModel()]));
  return simulation;
}

function buildFault(simulation, { deviceIndex, fault: { name, concurrentStep } }) {
  // A device runs one sync at a time, so a concurrent network action belongs to the other device.
  const overrides = concurrentStep.name in NETWORK_ACTIONS ? { deviceIndex: 1 - deviceIndex } : {};
  const runConcurrentStep = () => runStep(simulation, { ...concurrentStep, ...overrides });
  return {
    dropRequest,
    dropResponse,
    delayResponse: delayResponse(runConcurrentStep),
    holdRequest: holdRequest(simulation.heldRequests, runConcurrentStep),
  }[name];
}

async function runStep(simulation, step) {
  const { devices, models, userIds, heldRequests } = simulation;
  const device = devices[step.deviceIndex];
  const getModel = () => models.get(device.userId ?? device);
  const hasFault = Boolean(step.fault) && step.name in NETWORK_ACTIONS;
  const runAction = NETWORK_ACTIONS[step.name] ?? LOCAL_ACTIONS[step.name];
  const stepNumber = ++simulation.stepNumber;
  const parameters = {
    marker: MARKERS[step.markerIndex],
    userId: userIds[step.userIndex],
    stepNumber,
    hasFault,
  };

  advanceClocks(STEP_INTERVAL_MS);
  if (hasFault) device.injectFault(buildFault(simulation, step), step.fault.target);
  await device.run(() => runAction({ device, models, model: getModel(), ...parameters }));
  device.injectFault(null);
  expectOnlyOwnData(getModel(), device.getState());
  advanceClocks(STEP_INTERVAL_MS);
  if (step.areHeldRequestsDelivered) await deliverHeldRequests(heldRequests);
}

async function expectConvergence({ devices: [firstDevice, secondDevice], models }, userId) {
  for (const device of [firstDevice, secondDevice]) {
    device.adapters.network.setOnline(true);
    await device.run(device.restart);
    await device.run(() => LOCAL_ACTIONS.signIn({ device, models, userId }));
    await device.uploads.processQueue();
    await device.sync();
  }
  await firstDevice.sync();

  const model = models.get(userId);
  const getContent = (device) =>
    ['sessions', 'visits', 'manualVisits', 'savedMarkers'].map((name) => new Set(device.getState()[name]));
  const submissions = await readDocuments('submissions', userId);
  expect(getContent(secondDevice)).toEqual(getContent(firstDevice));
  expectSyncedState(model, firstDevice.getState(), MARKERS);
  expect(submissions.map(({ id }) => id).sort()).toEqual(model.submissionIds.sort());
}

test(
  'loses nothing acknowledged, doubles nothing and keeps accounts apart',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(0, DAY_MS, -DAY_MS),
        fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
        async (clockOffsetMs, steps) => {
          const simulation = await createSimulation(clockOffsetMs);
          for (const step of steps) await runStep(simulation, step);
          await deliverHeldRequests(simulation.heldRequests);
          advanceClocks(STEP_INTERVAL_MS);
          for (const userId of simulation.userIds) await expectConvergence(simulation, userId);
        },
      ),
      // Shrinking would repeat a run of several seconds hundreds of times.
      { numRuns: RUN_COUNT, unbiased: true, endOnFailure: true, includeErrorInReport: true },
    ),
  RUN_COUNT * RUN_TIMEOUT_MS,
);
