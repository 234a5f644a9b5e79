// The production photo picker, with what a browser lacks replaced: the camera and the file system.
import { PHOTO_HEADER_BYTES } from '../../../domain/photos.js';
import { createPhotoPicker } from '../../../src/adapters/photoPicker.js';

const TEST_PHOTO_URI = '/generated/test-photo.jpg';

async function inspectPhoto(uri) {
  const content = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return { header: content.subarray(0, PHOTO_HEADER_BYTES), byteCount: content.length };
}

/** @param options.libraryUris What the library returns. Without it, the browser's file dialog opens. */
export function createPhotoPickerStandIn({ libraryUris } = {}) {
  const photoPicker = createPhotoPicker();
  return {
    ...photoPicker,
    takePhoto: async () => [TEST_PHOTO_URI],
    choosePhotos: async (maxCount) => libraryUris ?? photoPicker.choosePhotos(maxCount),
    inspectPhoto,
  };
}
