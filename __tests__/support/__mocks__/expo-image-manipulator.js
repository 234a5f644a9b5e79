// Copies the file unchanged, and records the size that the real module would have saved.
import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

const DEFAULT_SIZE = { width: 3000, height: 4000 };
let sourceSize = DEFAULT_SIZE;
let savedSize = null;

export const SaveFormat = { JPEG: 'jpeg' };

function createImage(uri, size) {
  async function saveAsync() {
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    await new File(uri).copy(file);
    savedSize = size;
    return { ...size, uri: file.uri };
  }
  return { ...size, saveAsync, release() {} };
}

export const ImageManipulator = {
  manipulate(uri) {
    let size = sourceSize;
    const context = {
      resize({ width }) {
        size = { width, height: Math.round((size.height * width) / size.width) };
        return context;
      },
      renderAsync: async () => createImage(uri, size),
      release() {},
    };
    return context;
  },
};

export const mockControls = {
  setSourceSize(size) {
    sourceSize = size;
  },
  getSavedSize: () => savedSize,
  reset() {
    sourceSize = DEFAULT_SIZE;
    savedSize = null;
  },
};
