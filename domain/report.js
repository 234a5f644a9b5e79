// The rules for a problem report, declared once for the form and the server. Messages are shown to users.
import { z } from 'zod';

import { idSchema } from './schemas.js';
import { createOptionalTextSchema } from './submission.js';

export const MAX_COMMENT_LENGTH = 1000;

export const REPORT_REASON_LABELS = {
  missing: { label: 'Missing', description: 'It’s no longer there' },
  moved: { label: 'Moved', description: 'It stands somewhere else' },
  wrong_text: { label: 'Wrong text', description: 'The title or text has a mistake' },
  duplicate: { label: 'Duplicate', description: 'It’s listed more than once' },
  other: { label: 'Other', description: 'Something else, or something offensive' },
};

export const reportFormSchema = z.object({
  reason: z.enum(Object.keys(REPORT_REASON_LABELS), 'Choose what’s wrong.'),
  comment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
});

export const reportSchema = reportFormSchema.extend({ id: idSchema, markerId: idSchema });
