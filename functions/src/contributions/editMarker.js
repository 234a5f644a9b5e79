// A moderator's edit of a published marker, including its status. The log keeps the replaced values.
import pick from 'lodash/pick.js';

import { AppError } from '../../../domain/errors.js';
import { getMarkerReference, toMarker } from '../collection/markerDocument.js';
import { writeMarker } from '../collection/writeMarker.js';
import { logModeratorAction } from './documents.js';
import { findLocality } from './findLocality.js';
import { deletePhotos } from './photos.js';

async function applyEdit(marker, { changes, removedPhotoUrls }) {
  const editedMarker = { ...marker, ...changes };
  const hasMoved = editedMarker.lat !== marker.lat || editedMarker.lng !== marker.lng;
  const isKept = (_value, index) => !removedPhotoUrls.includes(marker.photoUrls[index]);
  return {
    ...editedMarker,
    ...(hasMoved && (await findLocality(editedMarker))),
    photoUrls: marker.photoUrls.filter(isKept),
    photoCredits: marker.photoCredits.filter(isKept),
  };
}

export function editMarker(dependencies, { moderatorId, markerId, changes, removedPhotoUrls }) {
  const { firestore } = dependencies;
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getMarkerReference(firestore, markerId));
    if (!snapshot.exists) throw new AppError('not-found', `Marker ${markerId} does not exist`);
    const marker = toMarker(snapshot);
    await writeMarker({
      firestore,
      transaction,
      marker: await applyEdit(marker, { changes, removedPhotoUrls }),
    });

    const context = { ...dependencies, transaction };
    const deletedPhotoUrls = marker.photoUrls.filter((url) => removedPhotoUrls.includes(url));
    deletePhotos(context, deletedPhotoUrls);
    const details = {
      previousValues: pick(marker, Object.keys(changes)),
      removedPhotoUrls: deletedPhotoUrls,
    };
    logModeratorAction(context, { moderatorId, action: 'edit_marker', targetId: markerId, details });
  });
}
