// Problem reports: a member opens one, and a moderator resolves or dismisses them.
import { AppError } from '../../../domain/errors.js';
import { getMarkerReference } from '../collection/markerDocument.js';
import { consumeQuota } from './contributors.js';
import { buildDocument, logModeratorAction } from './documents.js';
import { isRepeatedRequest } from './idempotency.js';

export function createReport({ firestore }, { userId, id, markerId, reason, comment }) {
  const reference = firestore.doc(`reports/${id}`);
  return firestore.runTransaction(async (transaction) => {
    const [report, marker] = await transaction.getAll(reference, getMarkerReference(firestore, markerId));
    if (isRepeatedRequest(report, userId)) return;
    if (!marker.exists) {
      throw new AppError('not-found', `Marker ${markerId} does not exist`, {
        userMessage: 'This marker is no longer in Wayside.',
      });
    }
    await consumeQuota({ firestore, transaction }, { userId, resource: 'reports' });
    const markerTitle = marker.get('title');
    transaction.create(
      reference,
      buildDocument({ userId, markerId, markerTitle, reason, comment, state: 'open' }),
    );
  });
}

/**
 * Skips a report that is already closed or deleted. It takes ids, not a marker, so that a report that
 * arrives meanwhile stays open.
 *
 * @param input.state `resolved` or `dismissed`.
 */
export function closeReports({ firestore }, { moderatorId, reportIds, state }) {
  const references = [...new Set(reportIds)].map((id) => firestore.doc(`reports/${id}`));
  const action = state === 'resolved' ? 'resolve_report' : 'dismiss_report';
  return firestore.runTransaction(async (transaction) => {
    const reports = await transaction.getAll(...references);
    for (const report of reports.filter((snapshot) => snapshot.get('state') === 'open')) {
      transaction.update(report.ref, { state });
      logModeratorAction({ firestore, transaction }, { moderatorId, action, targetId: report.id });
    }
  });
}
