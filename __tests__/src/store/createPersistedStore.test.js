import { z } from 'zod';

import { AppError } from '../../../domain/errors.js';
import { createPersistedStore } from '../../../src/store/createPersistedStore.js';
import { createMemoryAdapters } from '../../support/memoryAdapters.js';

async function loadStore(adapters) {
  const store = createPersistedStore({
    ...adapters,
    key: 'counter',
    version: 1,
    schema: z.object({ count: z.number() }),
    initialState: { count: 0, isBusy: false },
  });
  await store.load();
  return store;
}

test('restores only the fields of its schema after a restart', async () => {
  const adapters = createMemoryAdapters();
  await (await loadStore(adapters)).setState({ count: 3, isBusy: true });
  expect((await loadStore(adapters)).getState()).toEqual({ count: 3, isBusy: false });
});

describe.each([
  ['a truncated value', '{"state":{"cou'],
  ['a value of the wrong type', '{"state":{"count":"three"},"version":1}'],
  ['a value of an unknown version', '{"state":{"count":3},"version":2}'],
])('with %s', (_description, storedText) => {
  let adapters;
  beforeEach(() => {
    adapters = createMemoryAdapters();
    adapters.storage.values.set('counter', storedText);
  });

  test('reports the damage', async () => {
    await loadStore(adapters);
    expect(adapters.storageMonitor.store.getState().fault).toBe('corrupt-data');
  });

  test('keeps a copy when it writes a new value', async () => {
    await (await loadStore(adapters)).setState({ count: 1 });
    expect([...adapters.storage.values.values()]).toContain(storedText);
  });

  test('keeps the copy when two writes overlap', async () => {
    const store = await loadStore(adapters);
    await Promise.all([store.setState({ count: 1 }), store.setState({ count: 2 })]);
    expect([...adapters.storage.values.values()]).toContain(storedText);
  });
});

test('reports a write that finds the storage full', async () => {
  const adapters = createMemoryAdapters();
  adapters.storage.setItem = () => Promise.reject(new AppError('storage-full', 'No space left'));
  await Promise.allSettled([(await loadStore(adapters)).setState({ count: 1 })]);
  expect(adapters.storageMonitor.store.getState().fault).toBe('storage-full');
});
