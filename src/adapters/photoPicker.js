// The camera and the photo library. Every URI that it returns is in a cache that the system may empty.
import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { AppError } from '../../domain/errors.js';
import { MAX_PHOTO_SIDE_PX, PHOTO_HEADER_BYTES } from '../../domain/photos.js';

const JPEG_QUALITY = 0.8;
// Below quality 1 the picker re-encodes the file, which would hide its real format and size.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

function getUris(result) {
  return result?.assets?.map(({ uri }) => uri) ?? [];
}

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    throw new AppError('permission-denied', 'The camera permission is not granted', {
      reason: 'camera-permission',
      userMessage: 'Wayside can’t use the camera. Allow it in Settings, or choose a photo from your library.',
    });
  }
  return getUris(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
}

async function choosePhotos(maxCount) {
  const options = { ...PICKER_OPTIONS, allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
  return getUris(await ImagePicker.launchImageLibraryAsync(options));
}

async function inspectPhoto(uri) {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { header: handle.readBytes(PHOTO_HEADER_BYTES), byteCount: file.size };
  } finally {
    handle.close();
  }
}

/** The result is upright and has none of the original's metadata. */
async function convertToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded photo holds about 50 MB of native memory until it is released.
    [context, original, resized].forEach((sharedObject) => sharedObject.release());
  }
}

export function createPhotoPicker() {
  return {
    takePhoto,
    choosePhotos,
    /** Android can destroy the app's activity while the camera is open, and keeps the result for this. */
    recoverPhotos: async () => getUris(await ImagePicker.getPendingResultAsync()),
    inspectPhoto,
    convertToJpeg,
  };
}
