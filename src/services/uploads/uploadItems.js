// The stored format of the upload queue, and where the photos of drafts and queued submissions are kept.
import { z } from 'zod';

export const UPLOAD_QUEUE_VERSION = 1;

/** `url` is null until the photo is uploaded. A photo of a rejected submission has no local file. */
export const photosSchema = z.array(
  z.object({ id: z.string(), url: z.string().nullable(), hasFile: z.boolean() }),
);

const itemSchema = z.object({
  id: z.string(),
  kind: z.enum(['submission', 'report']),
  state: z.enum(['queued', 'failed', 'sent']),
  createdAt: z.number(),
  fields: z.record(z.string(), z.unknown()),
  photos: photosSchema,
  errorMessage: z.string().nullable(),
});

export const uploadQueueSchema = z.object({ items: z.array(itemSchema), sentItems: z.array(itemSchema) });

export function getOwnerDirectory(ownerId) {
  return `contributions/${ownerId}`;
}

export function getPhotoDirectory(ownerId, submissionId) {
  return `${getOwnerDirectory(ownerId)}/${submissionId}`;
}

export function getPhotoPath(ownerId, submissionId, photoId) {
  return `${getPhotoDirectory(ownerId, submissionId)}/${photoId}.jpg`;
}
