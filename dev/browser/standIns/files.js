// A files adapter on IndexedDB. An imported file is held as a data URI, which an image can show.
import { createStore, delMany, entries, set } from 'idb-keyval';

const isDataUri = (content) => content.startsWith('data:');
const toPrefix = (directoryPath) => (directoryPath === '' ? '' : `${directoryPath}/`);

async function readAsDataUri(uri) {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createFilesStandIn(rootName) {
  const database = createStore(`wayside-${rootName}`, 'files');
  // `getUri` is synchronous, so every file is also in memory.
  const contents = new Map();
  const loadPromise = entries(database).then((files) => files.forEach((file) => contents.set(...file)));

  function getUri(path) {
    const content = contents.get(path) ?? '';
    // The fragment gives two files with the same content different URIs.
    return isDataUri(content) ? `${content}#${path}` : `data:text/plain,${encodeURIComponent(content)}`;
  }

  async function readText(path) {
    await loadPromise;
    return contents.get(path) ?? null;
  }

  async function writeText(path, text) {
    await loadPromise;
    contents.set(path, text);
    await set(path, text, database);
  }

  async function listPaths(directoryPath) {
    await loadPromise;
    return [...contents.keys()].filter((path) => path.startsWith(toPrefix(directoryPath)));
  }

  async function removePaths(paths) {
    await loadPromise;
    paths.forEach((path) => contents.delete(path));
    await delMany(paths, database);
  }

  return {
    getUri,
    readText,
    writeText,
    async readBase64(path) {
      if ((await readText(path)) === null) return null;
      return (await readAsDataUri(getUri(path))).split(',')[1];
    },
    importFile: async (path, sourceUri) => writeText(path, await readAsDataUri(sourceUri)),
    async listNames(directoryPath) {
      const getName = (path) => path.slice(toPrefix(directoryPath).length).split('/')[0];
      return [...new Set((await listPaths(directoryPath)).map(getName))];
    },
    removeFile: (path) => removePaths([path]),
    removeDirectory: async (path) => removePaths(await listPaths(path)),
  };
}
