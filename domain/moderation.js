// The rules for a moderator's input, declared once for the forms and the server.
import { z } from 'zod';

import { statusSchema } from './schemas.js';
import { createTextSchema, markerFieldsSchema, markerFormSchema } from './submission.js';

const MIN_REJECT_REASON_LENGTH = 3;
export const MAX_REJECT_REASON_LENGTH = 300;
/** The most reports on one marker that are shown, and closed, together. */
export const MAX_REPORT_GROUP_SIZE = 100;

export const rejectionFormSchema = z.object({
  reason: createTextSchema({ minLength: MIN_REJECT_REASON_LENGTH, maxLength: MAX_REJECT_REASON_LENGTH }),
});

/** A pending submission has no status. */
export const editFormSchema = markerFormSchema.extend({ status: statusSchema.optional() });

/** An edit carries only the changed fields, so that it does not undo another moderator's edit. */
export const submissionEditSchema = z.object({
  changes: markerFieldsSchema.partial(),
  removedPhotoUrls: z.array(z.string()).default([]),
});

export const markerEditSchema = submissionEditSchema.extend({
  changes: markerFieldsSchema.extend({ status: statusSchema }).partial(),
});
