// Answers `GET ?id=<photo id>` with the stored JPEG.
import { isValidId } from '../../../domain/schemas.js';

// A photo never changes, but one that is deleted must leave shared caches.
const CACHE_MAX_AGE_SECONDS = 24 * 60 * 60;

export async function servePhoto({ firestore }, request, response) {
  if (!['GET', 'HEAD'].includes(request.method)) {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const { id } = request.query;
  const photo = isValidId(id) ? await firestore.doc(`photos/${id}`).get() : null;
  if (!photo?.exists) {
    response.sendStatus(404);
    return;
  }
  response
    .set({
      'Content-Type': 'image/jpeg',
      'Cache-Control': `public, max-age=${CACHE_MAX_AGE_SECONDS}`,
      'X-Content-Type-Options': 'nosniff',
    })
    .send(photo.get('content'));
}
