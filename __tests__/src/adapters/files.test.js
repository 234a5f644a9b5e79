import { mockControls as fileSystem } from 'expo-file-system';

import { createFiles } from '../../../src/adapters/files.js';

const files = createFiles('document');

test('creates the directories of a file that it writes', async () => {
  await files.writeText('trips/2026/first.json', 'content');
  expect(await files.readText('trips/2026/first.json')).toBe('content');
});

test('reads a missing file as null', async () => {
  expect(await files.readText('missing.json')).toBeNull();
});

test('rejects with storage-full when the disk is full', async () => {
  fileSystem.setFreeBytes(2);
  await expect(files.writeText('trip.json', 'content')).rejects.toMatchObject({ code: 'storage-full' });
});

test('keeps the previous content when a write fails', async () => {
  await files.writeText('trip.json', 'previous');
  fileSystem.setFreeBytes(2);
  await Promise.allSettled([files.writeText('trip.json', 'replacement')]);
  expect(await files.readText('trip.json')).toBe('previous');
});

describe('after the process ended between deleting a file and moving its replacement', () => {
  beforeEach(async () => {
    await files.writeText('trips/trip.json', 'content');
    const uri = files.getUri('trips/trip.json');
    fileSystem.fileContents.set(`${uri}.tmp`, fileSystem.fileContents.get(uri));
    fileSystem.fileContents.delete(uri);
  });

  test('lists the file under its own name', async () => {
    expect(await files.listNames('trips')).toEqual(['trip.json']);
  });

  test('reads the replacement', async () => {
    expect(await files.readText('trips/trip.json')).toBe('content');
  });
});
