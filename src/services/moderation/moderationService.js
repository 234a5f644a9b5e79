// The moderation queues, and the actions on them. Every write goes through a function that checks the role.
import { MAX_REPORT_GROUP_SIZE } from '../../../domain/moderation.js';

const PAGE_SIZE = 20;
const QUEUE_CONDITIONS = { submissions: ['state', '==', 'pending'], reports: ['state', '==', 'open'] };
// A cold start of a function that writes a marker includes loading the city table.
const ACTION_TIMEOUT_MS = 45_000;

export function createModerationService({ database, callFunction, markers }) {
  function runAction(name, input) {
    return callFunction(name, input, { timeoutMs: ACTION_TIMEOUT_MS });
  }

  async function runMarkerAction(name, input) {
    const result = await runAction(name, input);
    markers.refreshManifest();
    return result;
  }

  /**
   * @param options.collection `submissions` or `reports`.
   * @returns `{ documents, nextCursor }`, oldest first.
   */
  function getQueuePage({ collection, cursor }) {
    return database.queryDocuments(collection, {
      where: [QUEUE_CONDITIONS[collection]],
      orderBy: [['createdAt', 'asc']],
      limit: PAGE_SIZE,
      cursor,
    });
  }

  async function getQueueCounts() {
    const countItems = (collection) =>
      database.countDocuments(collection, { where: [QUEUE_CONDITIONS[collection]] });
    const [submissions, reports] = await Promise.all([countItems('submissions'), countItems('reports')]);
    return { submissions, reports };
  }

  /** Includes the marker's reports that are on later pages of the queue. */
  async function getOpenReports(markerId) {
    const { documents } = await database.queryDocuments('reports', {
      where: [['markerId', '==', markerId], QUEUE_CONDITIONS.reports],
      limit: MAX_REPORT_GROUP_SIZE,
    });
    return documents.sort((first, second) => first.createdAt - second.createdAt);
  }

  async function isContributorBlocked(contributorId) {
    return Boolean((await database.getDocument(`contributors/${contributorId}`))?.isBlocked);
  }

  return {
    getQueuePage,
    getQueueCounts,
    getOpenReports,
    isContributorBlocked,
    getMarker: async (markerId) => (await markers.getMarker(markerId, { isServerRequired: true })).marker,
    approveSubmission: (input) => runMarkerAction('approveSubmission', input),
    editMarker: (input) => runMarkerAction('editMarker', input),
    rejectSubmission: (input) => runAction('rejectSubmission', input),
    editSubmission: (input) => runAction('editSubmission', input),
    closeReports: (input) => runAction('closeReports', input),
    setContributorBlocked: (input) => runAction('setContributorBlocked', input),
  };
}
