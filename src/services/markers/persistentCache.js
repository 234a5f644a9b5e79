// A least-recently-used cache of JSON values that survives a restart.
// A cache must never fail its caller, so an unreadable value is a miss and a failed write is dropped.
import pLimit from 'p-limit';
import pMemoize from 'p-memoize';

const ORDER_KEY = 'order';

/** Stores each value as one file in `directoryPath`. */
export function createFileBackend(files, directoryPath) {
  return {
    listKeys: () => files.listNames(directoryPath),
    readText: (key) => files.readText(`${directoryPath}/${key}`),
    writeText: (key, text) => files.writeText(`${directoryPath}/${key}`, text),
    removeText: (key) => files.removeFile(`${directoryPath}/${key}`),
  };
}

export function createPersistentCache({ backend, maxCount }) {
  // In order of use, oldest first.
  let keys = new Set();
  const runExclusive = pLimit(1);

  async function readJson(key) {
    try {
      return JSON.parse(await backend.readText(key));
    } catch {
      return null;
    }
  }

  // The stored values decide which keys exist, so a lost order loses no value and leaks none.
  const loadKeys = pMemoize(async () => {
    const storedKeys = new Set(await backend.listKeys().catch(() => []));
    storedKeys.delete(ORDER_KEY);
    const order = await readJson(ORDER_KEY);
    const orderedKeys = Array.isArray(order) ? order.filter((key) => storedKeys.has(key)) : [];
    keys = new Set([...orderedKeys, ...storedKeys]);
  });

  function markUsed(key) {
    keys.delete(key);
    keys.add(key);
  }

  async function readValue(key) {
    await loadKeys();
    if (!keys.has(key)) return null;
    markUsed(key);
    return readJson(key);
  }

  async function removeValue(key) {
    await loadKeys();
    if (keys.delete(key)) await backend.removeText(key);
  }

  async function writeValue(key, value) {
    await loadKeys();
    await backend.writeText(key, JSON.stringify(value));
    markUsed(key);
    for (const oldKey of [...keys].slice(0, -maxCount)) await removeValue(oldKey);
    await backend.writeText(ORDER_KEY, JSON.stringify([...keys]));
  }

  return {
    loadKeys,
    /** Valid once `loadKeys` has resolved. */
    hasKey: (key) => keys.has(key),
    readValue,
    writeValue: (key, value) => runExclusive(writeValue, key, value).catch(() => {}),
    removeValue: (key) => runExclusive(removeValue, key).catch(() => {}),
  };
}
