// A picker that returns the files a test sets, from the mocked cache directory and always named `.jpg`.
import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

let pickedContents = [];
let pendingContents = [];
let isCameraAllowed = true;

function buildResult(contents) {
  const assets = contents.map((content) => {
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    file.write(content);
    return { uri: file.uri, mimeType: 'image/jpeg' };
  });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const requestCameraPermissionsAsync = async () => ({ granted: isCameraAllowed });
export const launchCameraAsync = async () => buildResult(pickedContents.slice(0, 1));
export const launchImageLibraryAsync = async () => buildResult(pickedContents);
export const getPendingResultAsync = async () =>
  pendingContents.length > 0 ? buildResult(pendingContents.splice(0)) : null;

export const mockControls = {
  /** Buffers that the camera or library returns. An empty list cancels. */
  setPickedPhotos(contents) {
    pickedContents = contents;
  },
  setPendingPhotos(contents) {
    pendingContents = [...contents];
  },
  setCameraAllowed(value) {
    isCameraAllowed = value;
  },
  reset() {
    pickedContents = [];
    pendingContents = [];
    isCameraAllowed = true;
  },
};
