// The functions for contributions and moderation.
import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { AppError } from '../../../domain/errors.js';
import {
  markerEditSchema,
  MAX_REPORT_GROUP_SIZE,
  rejectionFormSchema,
  submissionEditSchema,
} from '../../../domain/moderation.js';
import { MAX_PHOTO_BYTES } from '../../../domain/photos.js';
import { reportSchema } from '../../../domain/report.js';
import { idSchema } from '../../../domain/schemas.js';
import { submissionSchema } from '../../../domain/submission.js';
import { DEFAULT_RUNTIME_OPTIONS, defineCallable } from '../defineCallable.js';
import { GEOGRAPHY_RUNTIME_OPTIONS } from '../geography/geography.js';
import { setContributorBlocked } from './contributors.js';
import { editMarker } from './editMarker.js';
import { removePhoto, uploadPhoto } from './photos.js';
import { closeReports, createReport } from './reports.js';
import { servePhoto } from './servePhoto.js';
import { approveSubmission, editSubmission, rejectSubmission } from './submissionReview.js';
import { createSubmission } from './submissions.js';

// Above base64's 4/3, so that a photo just over the limit gets the message about its size.
const MAX_PHOTO_REQUEST_BYTES = 2 * MAX_PHOTO_BYTES;
const PHOTO_RUNTIME_OPTIONS = { memory: '1GiB', concurrency: 4, timeoutSeconds: 300 };
const userIdSchema = z.string().regex(/^[\w-]{1,128}$/);

/** `ownerId` names the account that queued the request, which a sign-in may have replaced since. */
function defineMemberCallable(dependencies, runUseCase, schema, options) {
  return defineCallable({
    ...options,
    firestore: dependencies.firestore,
    access: 'member',
    schema: schema.extend({ ownerId: userIdSchema.optional() }),
    handler({ ownerId, ...input }, { caller }) {
      if (ownerId && ownerId !== caller.uid)
        throw new AppError('unauthenticated', 'ownerId must be the id of the caller');
      return runUseCase(dependencies, { ...input, userId: caller.uid });
    },
  });
}

function defineModeratorCallable(dependencies, runUseCase, schema, options) {
  return defineCallable({
    ...options,
    firestore: dependencies.firestore,
    access: 'moderator',
    schema,
    handler: (input, { caller }) => runUseCase(dependencies, { ...input, moderatorId: caller.uid }),
  });
}

export function createContributionFunctions(dependencies) {
  const defineForMember = defineMemberCallable.bind(null, dependencies);
  const defineForModerator = defineModeratorCallable.bind(null, dependencies);
  const withGeography = { runtimeOptions: GEOGRAPHY_RUNTIME_OPTIONS };
  return {
    uploadPhoto: defineForMember(uploadPhoto, z.object({ id: idSchema, base64: z.string() }), {
      maxRequestBytes: MAX_PHOTO_REQUEST_BYTES,
      runtimeOptions: PHOTO_RUNTIME_OPTIONS,
    }),
    removePhoto: defineForMember(removePhoto, z.object({ url: z.string() })),
    getPhoto: onRequest(DEFAULT_RUNTIME_OPTIONS, (request, response) =>
      servePhoto(dependencies, request, response),
    ),
    createSubmission: defineForMember(createSubmission, submissionSchema),
    createReport: defineForMember(createReport, reportSchema),

    approveSubmission: defineForModerator(
      approveSubmission,
      z.object({ submissionId: idSchema }),
      withGeography,
    ),
    rejectSubmission: defineForModerator(
      rejectSubmission,
      rejectionFormSchema.extend({ submissionId: idSchema }),
    ),
    editSubmission: defineForModerator(
      editSubmission,
      submissionEditSchema.extend({ submissionId: idSchema }),
    ),
    editMarker: defineForModerator(
      editMarker,
      markerEditSchema.extend({ markerId: idSchema }),
      withGeography,
    ),
    closeReports: defineForModerator(
      closeReports,
      z.object({
        reportIds: z.array(idSchema).min(1).max(MAX_REPORT_GROUP_SIZE),
        state: z.enum(['resolved', 'dismissed']),
      }),
    ),
    setContributorBlocked: defineForModerator(
      setContributorBlocked,
      z.object({ contributorId: userIdSchema, isBlocked: z.boolean() }),
    ),
  };
}
