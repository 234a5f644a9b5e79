import {
  createFileBackend,
  createPersistentCache,
} from '../../../../src/services/markers/persistentCache.js';
import { createMemoryFiles } from '../../../support/memoryAdapters.js';

const openCache = (files) =>
  createPersistentCache({ backend: createFileBackend(files, 'cache'), maxCount: 2 });

async function writeValues(cache, keys) {
  for (const key of keys) await cache.writeValue(key, key.toUpperCase());
}

const readValues = (cache) => Promise.all(['a', 'b', 'c'].map(cache.readValue));

test('evicts the value that was used least recently', async () => {
  const cache = openCache(createMemoryFiles());
  await writeValues(cache, ['a', 'b']);
  await cache.readValue('a');

  await writeValues(cache, ['c']);

  expect(await readValues(cache)).toEqual(['A', null, 'C']);
});

test('keeps the order of use across a restart', async () => {
  const files = createMemoryFiles();
  await writeValues(openCache(files), ['a', 'b', 'a']);

  await writeValues(openCache(files), ['c']);

  expect(await readValues(openCache(files))).toEqual(['A', null, 'C']);
});

test('a corrupt order file neither loses the values nor lifts the limit', async () => {
  const files = createMemoryFiles();
  await writeValues(openCache(files), ['a', 'b']);
  files.contents.set('cache/order', '["a');

  await writeValues(openCache(files), ['c']);

  expect(await readValues(openCache(files))).toEqual([null, 'B', 'C']);
});

test('a file that the system deleted is a miss', async () => {
  const files = createMemoryFiles();
  const cache = openCache(files);
  await writeValues(cache, ['a']);

  await files.removeDirectory('');

  expect(await cache.readValue('a')).toBeNull();
});
