// The server side of MediaStore: one document per photo, under a random id that is also its only secret.
import { AppError } from '../../../domain/errors.js';
import { isValidId } from '../../../domain/schemas.js';
import { consumeQuota } from './contributors.js';
import { buildDocument } from './documents.js';
import { encodePhoto } from './encodePhoto.js';
import { isRepeatedRequest } from './idempotency.js';

// A TTL policy on `expiresAt` deletes a photo that no submission claims.
const UNCLAIMED_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const WITHOUT_CONTENT = { fieldMask: ['userId', 'submissionId'] };

function buildUnclaimedFields() {
  return { submissionId: null, expiresAt: new Date(Date.now() + UNCLAIMED_LIFETIME_MS) };
}

function getUrlPrefix(functionsBaseUrl) {
  return `${functionsBaseUrl}/getPhoto?id=`;
}

/** Returns null for a URL that this server did not issue. */
function getPhotoReference({ firestore, functionsBaseUrl }, url) {
  const prefix = getUrlPrefix(functionsBaseUrl);
  const id = url.slice(prefix.length);
  return url.startsWith(prefix) && isValidId(id) ? firestore.doc(`photos/${id}`) : null;
}

/** Resolves to null unless the photo is the user's own and belongs to no submission yet. */
async function findUnclaimedPhoto(context, { userId, url }) {
  const reference = getPhotoReference(context, url);
  if (!reference) return null;
  const [photo] = await context.transaction.getAll(reference, WITHOUT_CONTENT);
  return photo.get('userId') === userId && photo.get('submissionId') === null ? reference : null;
}

export async function uploadPhoto({ firestore, functionsBaseUrl }, { userId, id, base64 }) {
  const content = await encodePhoto(Buffer.from(base64, 'base64'));
  const reference = firestore.doc(`photos/${id}`);
  await firestore.runTransaction(async (transaction) => {
    const [photo] = await transaction.getAll(reference, WITHOUT_CONTENT);
    if (isRepeatedRequest(photo, userId)) return;
    await consumeQuota({ firestore, transaction }, { userId, resource: 'photos' });
    transaction.create(reference, buildDocument({ userId, content, ...buildUnclaimedFields() }));
  });
  return { url: getUrlPrefix(functionsBaseUrl) + id };
}

/** Leaves a photo alone once a submission has claimed it. */
export function removePhoto(dependencies, { userId, url }) {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const reference = await findUnclaimedPhoto({ ...dependencies, transaction }, { userId, url });
    if (reference) transaction.delete(reference);
  });
}

/** Resolves to the references of `photoUrls`. Throws unless the user may attach every one. */
export async function readUnclaimedPhotos(context, { userId, photoUrls }) {
  const references = await Promise.all(photoUrls.map((url) => findUnclaimedPhoto(context, { userId, url })));
  if (references.includes(null)) {
    throw new AppError(
      'invalid-argument',
      `photoUrls.${references.indexOf(null)} is not an unused photo of the caller`,
      {
        reason: 'photo-not-found',
        userMessage: 'A photo is no longer on the server. Retry to send the photos that are on this phone.',
      },
    );
  }
  return references;
}

/** Skips the URLs of imported markers, which point at other servers. */
function listPhotoReferences(context, photoUrls) {
  return photoUrls.map((url) => getPhotoReference(context, url)).filter(Boolean);
}

export function deletePhotos(context, photoUrls) {
  for (const reference of listPhotoReferences(context, photoUrls)) context.transaction.delete(reference);
}

/** Lets the owner attach the photos to a revised submission until they expire. */
export function unclaimPhotos(context, photoUrls) {
  for (const reference of listPhotoReferences(context, photoUrls)) {
    context.transaction.update(reference, buildUnclaimedFields());
  }
}

/** A published photo belongs to its marker, and stays when the contributor deletes their account. */
export function releasePhotoOwnership(context, photoUrls) {
  for (const reference of listPhotoReferences(context, photoUrls)) {
    context.transaction.update(reference, { userId: null });
  }
}
