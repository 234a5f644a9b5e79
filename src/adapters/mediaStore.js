// MediaStore: photos go through callables, and the server keeps each as one Firestore document.
import { AppError } from '../../domain/errors.js';

// About 600 KB of base64 at 16 kbit/s.
const UPLOAD_TIMEOUT_MS = 300_000;

export function createMediaStore({ files, callFunction }) {
  /** Resolves to the photo's URL. Uploading the same `id` again returns the same URL. */
  async function upload({ id, path, ownerId }) {
    const base64 = await files.readBase64(path);
    if (base64 === null) {
      throw new AppError('not-found', `Photo file ${path} does not exist`, {
        userMessage: 'A photo is no longer on this phone. Edit the submission to remove or replace it.',
      });
    }
    const { url } = await callFunction(
      'uploadPhoto',
      { id, ownerId, base64 },
      { timeoutMs: UPLOAD_TIMEOUT_MS },
    );
    return url;
  }

  return { upload, remove: (url) => callFunction('removePhoto', { url }) };
}
