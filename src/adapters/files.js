// Files addressed by a path relative to one root, because the absolute root changes with each iOS update.
import { Directory, File, Paths } from 'expo-file-system';
import pLimit from 'p-limit';

import { toWriteError } from './storageErrors.js';

const TEMPORARY_SUFFIX = '.tmp';

/** @param rootName `document` for data that must last, `cache` for data that the system may delete. */
export function createFiles(rootName) {
  const getFile = (path) => new File(Paths[rootName], 'wayside', path);
  const getDirectory = (path) => new Directory(Paths[rootName], 'wayside', path);
  // One operation at a time, so that a read never sees a replacement in progress.
  const runExclusive = pLimit(1);

  function deleteIfPresent(entry) {
    if (entry.exists) entry.delete();
  }

  /** Writes beside the target and then moves, so that a failed write leaves the previous content whole. */
  async function replaceFile(path, writeContent) {
    const temporaryFile = getFile(path + TEMPORARY_SUFFIX);
    try {
      temporaryFile.parentDirectory.create({ intermediates: true, idempotent: true });
      await writeContent(temporaryFile);
    } catch (error) {
      deleteIfPresent(temporaryFile);
      throw toWriteError(error, path);
    }
    await temporaryFile.move(getFile(path), { overwrite: true });
  }

  /** An overwriting move deletes its target first. This completes a move that was interrupted there. */
  async function findFile(path) {
    if (getFile(path).exists) return getFile(path);
    const temporaryFile = getFile(path + TEMPORARY_SUFFIX);
    if (!temporaryFile.exists) return null;
    await temporaryFile.move(getFile(path));
    return getFile(path);
  }

  function listNames(directoryPath) {
    const directory = getDirectory(directoryPath);
    const entries = directory.exists ? directory.list() : [];
    const names = entries.map(({ name }) =>
      name.endsWith(TEMPORARY_SUFFIX) ? name.slice(0, -TEMPORARY_SUFFIX.length) : name,
    );
    return [...new Set(names)];
  }

  return {
    getUri: (path) => getFile(path).uri,
    readText: (path) => runExclusive(async () => (await findFile(path))?.text() ?? null),
    readBase64: (path) => runExclusive(async () => (await findFile(path))?.base64() ?? null),
    writeText: (path, text) => runExclusive(replaceFile, path, (file) => file.write(text)),
    importFile: (path, sourceUri) =>
      runExclusive(replaceFile, path, (file) => new File(sourceUri).copy(file, { overwrite: true })),
    listNames: (directoryPath) => runExclusive(listNames, directoryPath),
    removeFile: (path) =>
      runExclusive(() => [path + TEMPORARY_SUFFIX, path].map(getFile).forEach(deleteIfPresent)),
    removeDirectory: (path) => runExclusive(() => deleteIfPresent(getDirectory(path))),
  };
}
