// The process can end between any two file operations of the merge at sign-in.
import { buildStoredRoutePlan, recordSession } from '../support/historyFactories.js';
import { launchLocalHistory } from '../support/localHistory.js';
import { buildMarkerSummary } from '../support/markerFactories.js';

const MERGE_OPERATION_COUNT = 12;

/** Resolves when the sign-in attempts the operation after `operationCount`, which never completes. */
async function interruptSignIn(adapters, operationCount) {
  const files = { ...adapters.files };
  const { signIn } = await launchLocalHistory({ adapters: { ...adapters, files } });
  let remainingCount = operationCount;
  return new Promise((resolve) => {
    for (const name of ['writeText', 'removeFile']) {
      files[name] = (...parameters) =>
        remainingCount-- > 0 ? adapters.files[name](...parameters) : new Promise(() => resolve());
    }
    signIn('ada');
  });
}

test.each([...Array(MERGE_OPERATION_COUNT).keys()])(
  'completes a merge that ended after %d file operations',
  async (operationCount) => {
    const { adapters, history, getState } = await launchLocalHistory();
    const marker = buildMarkerSummary();
    const session = await recordSession(history, { markers: [marker] });
    await history.addManualVisit({ marker, note: 'Behind the oak' });
    await history.saveRoutePlan(buildStoredRoutePlan());
    await interruptSignIn(adapters, operationCount);

    const restarted = await launchLocalHistory({ adapters, userId: 'ada' });

    expect(restarted.getState()).toEqual({ ...getState(), ownerId: 'ada' });
    expect(await restarted.history.readSession(session.id)).toEqual(session);
  },
);
