import { createStore } from 'zustand/vanilla';

import { VISITOR_ID } from '../../../../../src/services/history/historyOwners.js';
import {
  CHANGE_DELAY_MS,
  createSyncScheduler,
  MIN_RETRY_DELAY_MS,
} from '../../../../../src/services/history/sync/syncScheduler.js';
import { createMemoryAdapters } from '../../../../support/memoryAdapters.js';

function startScheduler({ user = { uid: 'ada' } } = {}) {
  const account = { store: createStore(() => ({ user })) };
  const dependencies = {
    ...createMemoryAdapters(),
    account,
    entitlement: { store: createStore(() => ({ isPro: false })) },
    owners: { getOwnerId: () => account.store.getState().user?.uid ?? VISITOR_ID },
    sync: { syncAll: jest.fn(), syncChanges: jest.fn() },
  };
  const scheduler = createSyncScheduler(dependencies);
  const stop = scheduler.start();
  dependencies.sync.syncAll.mockClear();
  return { ...dependencies, scheduler, stop };
}

beforeEach(() => jest.useFakeTimers());

test('syncs at sign-in', () => {
  const { account, sync } = startScheduler({ user: null });
  account.store.setState({ user: { uid: 'ada' } });
  expect(sync.syncAll).toHaveBeenCalledTimes(1);
});

test('syncs on reconnection', () => {
  const { network, sync } = startScheduler();
  network.setOnline(false);
  network.setOnline(true);
  expect(sync.syncAll).toHaveBeenCalledTimes(1);
});

test('uploads a burst of changes once', () => {
  const { scheduler, sync } = startScheduler();
  scheduler.scheduleUpload();
  scheduler.scheduleUpload();
  jest.advanceTimersByTime(CHANGE_DELAY_MS);
  expect(sync.syncChanges).toHaveBeenCalledTimes(1);
});

test('uploads deferred saves when Pro returns', () => {
  const { entitlement, sync } = startScheduler();
  entitlement.store.setState({ isPro: true });
  jest.advanceTimersByTime(CHANGE_DELAY_MS);
  expect(sync.syncChanges).toHaveBeenCalledTimes(1);
});

test('uploads nothing for a visitor', () => {
  const { scheduler, sync } = startScheduler({ user: null });
  scheduler.scheduleUpload();
  jest.advanceTimersByTime(CHANGE_DELAY_MS);
  expect(sync.syncChanges).not.toHaveBeenCalled();
});

test('doubles the delay between retries of a failing sync', async () => {
  const { appState, sync } = startScheduler();
  sync.syncAll.mockRejectedValue(new Error('Timed out'));
  appState.setForeground(false);
  appState.setForeground(true);
  await jest.advanceTimersByTimeAsync((1 + 2 + 4) * MIN_RETRY_DELAY_MS);
  expect(sync.syncAll).toHaveBeenCalledTimes(4);
});

test('cancels a scheduled upload when it stops', () => {
  const { scheduler, stop, sync } = startScheduler();
  scheduler.scheduleUpload();
  stop();
  jest.advanceTimersByTime(CHANGE_DELAY_MS);
  expect(sync.syncChanges).not.toHaveBeenCalled();
});
