// The files of one owner. Each is a header line and one JSON value per line, so that damage costs only
// the lines that it touches.

const FORMAT_VERSION = 1;

function parseLine(line) {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

function parseFile(text, isValid) {
  const [header, ...lines] = text.split('\n').map(parseLine);
  const isOtherVersion = header !== null && header.version !== FORMAT_VERSION;
  const values = isOtherVersion ? [] : lines.filter(isValid);
  return { values, status: header?.lineCount === values.length ? 'intact' : 'damaged' };
}

function formatFile(values) {
  const header = { version: FORMAT_VERSION, lineCount: values.length };
  return [header, ...values].map((line) => JSON.stringify(line)).join('\n');
}

export function createOwnerDirectory({ files, storageMonitor, ownerId }) {
  const rootPath = `history/${ownerId}`;
  const damagedPaths = new Set();
  let isErased = false;

  /**
   * Returns `{ values, status }`, where `values` are the lines that pass `isValid` and `status` is `intact`,
   * `damaged` or `unreadable`. A missing file is intact and empty. Never rejects.
   */
  async function readValues(path, isValid) {
    const result = await files.readText(`${rootPath}/${path}`).then(
      (text) => (text === null ? { values: [], status: 'intact' } : parseFile(text, isValid)),
      () => ({ values: [], status: 'unreadable' }),
    );
    if (result.status !== 'intact') {
      damagedPaths.add(path);
      storageMonitor.reportFault('corrupt-data');
    }
    return result;
  }

  async function backUpDamagedFile(path) {
    const text = await files.readText(`${rootPath}/${path}`);
    if (text !== null) await files.writeText(`${rootPath}/corrupt/${path}.${Date.now()}`, text);
    damagedPaths.delete(path);
  }

  async function writeValues(path, values) {
    // A sync or a trip can still be running when its account is deleted.
    if (isErased) return;
    try {
      if (damagedPaths.has(path)) await backUpDamagedFile(path);
      if (values.length === 0) await files.removeFile(`${rootPath}/${path}`);
      else await files.writeText(`${rootPath}/${path}`, formatFile(values));
    } catch (error) {
      storageMonitor.reportWriteError(error);
      throw error;
    }
  }

  return {
    readValues,
    writeValues,
    listNames: (path) => files.listNames(`${rootPath}/${path}`),
    removeFile: (path) => files.removeFile(`${rootPath}/${path}`),
    removeBackups: (path) => files.removeDirectory(`${rootPath}/corrupt/${path}`),
    erase() {
      isErased = true;
      return files.removeDirectory(rootPath);
    },
  };
}
