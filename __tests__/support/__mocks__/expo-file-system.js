// An in-memory expo-file-system. Like the real one, it refuses to write into a missing directory.
const fileContents = new Map();
const directoryUris = new Set();
const ROOT_URIS = ['file:///document', 'file:///cache'];
let capacityBytes = Infinity;

const getUsedBytes = () => [...fileContents.values()].reduce((sum, content) => sum + content.length, 0);
const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const hasDirectory = (uri) => ROOT_URIS.includes(uri) || directoryUris.has(uri);

function readContent(uri) {
  if (!fileContents.has(uri)) throw new Error(`ENOENT: ${uri}`);
  return fileContents.get(uri);
}

function writeContent(uri, content) {
  if (!hasDirectory(getParentUri(uri))) throw new Error(`ENOENT: ${getParentUri(uri)}`);
  fileContents.delete(uri);
  const freeBytes = Math.max(0, capacityBytes - getUsedBytes());
  fileContents.set(uri, content.subarray(0, freeBytes));
  if (content.length > freeBytes) throw new Error('write failed: ENOSPC (No space left on device)');
}

class Entry {
  constructor(...parts) {
    this.uri = parts
      .map((part) => part.uri ?? part)
      .filter(Boolean)
      .join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }
}

export class Directory extends Entry {
  get exists() {
    return hasDirectory(this.uri);
  }

  create() {
    for (let uri = this.uri; !hasDirectory(uri); uri = getParentUri(uri)) directoryUris.add(uri);
  }

  list() {
    const isChild = (uri) => getParentUri(uri) === this.uri;
    return [
      ...[...directoryUris].filter(isChild).map((uri) => new Directory(uri)),
      ...[...fileContents.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }

  delete() {
    this.list().forEach((entry) => entry.delete());
    directoryUris.delete(this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return fileContents.has(this.uri);
  }

  get size() {
    return fileContents.get(this.uri)?.length ?? 0;
  }

  async text() {
    return readContent(this.uri).toString('utf8');
  }

  async base64() {
    return readContent(this.uri).toString('base64');
  }

  async bytes() {
    return new Uint8Array(readContent(this.uri));
  }

  open() {
    const content = readContent(this.uri);
    return { readBytes: (length) => new Uint8Array(content.subarray(0, length)), close() {} };
  }

  write(content) {
    writeContent(this.uri, Buffer.from(content));
  }

  delete() {
    readContent(this.uri);
    fileContents.delete(this.uri);
  }

  async copy(destination) {
    writeContent(destination.uri, readContent(this.uri));
  }

  async move(destination) {
    fileContents.set(destination.uri, readContent(this.uri));
    fileContents.delete(this.uri);
    this.uri = destination.uri;
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  document: new Directory(ROOT_URIS[0]),
  cache: new Directory(ROOT_URIS[1]),
  get availableDiskSpace() {
    return capacityBytes - getUsedBytes();
  },
};

export const mockControls = {
  /** Buffers by file URI. */
  fileContents,
  setFreeBytes(freeBytes) {
    capacityBytes = getUsedBytes() + freeBytes;
  },
  reset() {
    fileContents.clear();
    directoryUris.clear();
    capacityBytes = Infinity;
  },
};
