// A client generates the id of each document that it sends, so that it can repeat a request safely.
import { AppError } from '../../../domain/errors.js';

/** True when `userId` already created the document. Throws when the id belongs to someone else. */
export function isRepeatedRequest(snapshot, userId) {
  if (snapshot.exists && snapshot.get('userId') !== userId) {
    throw new AppError('already-exists', `${snapshot.ref.path} belongs to another user`);
  }
  return snapshot.exists;
}
