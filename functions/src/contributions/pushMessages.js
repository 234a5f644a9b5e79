// The server side of PushChannel. A message has its submission's id, so each decision sends exactly one.
import { buildMarkerLink, SUBMISSIONS_LINK } from '../../../domain/links.js';
import { buildDocument } from './documents.js';

function sendPush({ firestore, transaction }, { id, userId }, message) {
  transaction.create(firestore.doc(`pushMessages/${id}`), buildDocument({ userId, ...message }));
}

export function sendApprovalPush(context, submission, markerId) {
  sendPush(context, submission, {
    title: 'Your marker is on the map',
    body: `“${submission.title}” was approved. Thank you for adding it.`,
    url: buildMarkerLink(markerId),
  });
}

export function sendRejectionPush(context, submission, reason) {
  sendPush(context, submission, {
    title: `“${submission.title}” wasn’t published`,
    body: reason,
    url: `${SUBMISSIONS_LINK}/${submission.id}`,
  });
}
