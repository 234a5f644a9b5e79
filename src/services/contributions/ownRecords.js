// Pages of the signed-in user's submissions or reports. The first page is kept for reading offline.
import { z } from 'zod';

import { isUnavailableError } from '../../../domain/errors.js';
import { createAccountStore } from '../../store/createAccountStore.js';

const PAGE_SIZE = 25;
const recordsSchema = z
  .array(z.looseObject({ id: z.string(), state: z.string(), createdAt: z.number() }))
  .nullable();

export function createOwnRecords({ account, storage, storageMonitor, database }) {
  const cache = createAccountStore({
    account,
    storage,
    storageMonitor,
    name: 'contributionRecords',
    version: 1,
    schema: z.object({ submissions: recordsSchema, reports: recordsSchema }),
    initialState: { submissions: null, reports: null },
  });

  /**
   * @param options.collection `submissions` or `reports`.
   * @returns `{ records, nextCursor, isOffline }`, newest first.
   */
  async function getOwnPage({ collection, cursor }) {
    const ownerId = cache.getUserId();
    try {
      const { documents: records, nextCursor } = await database.queryDocuments(collection, {
        where: [['userId', '==', ownerId]],
        orderBy: [['createdAt', 'desc']],
        limit: PAGE_SIZE,
        cursor,
      });

      if (!cursor)
        await cache
          .updateState(ownerId, () => ({ [collection]: records }))
          .catch(storageMonitor.reportWriteError);
      return { records, nextCursor, isOffline: false };
    } catch (error) {
      const records = (await cache.readState(ownerId))[collection];
      if (cursor || !records || !isUnavailableError(error)) throw error;
      return { records, nextCursor: null, isOffline: true };
    }
  }

  return { getOwnPage, getSubmission: (id) => database.getDocument(`submissions/${id}`) };
}
