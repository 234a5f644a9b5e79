// The signed-in member's drafts, queued items and the server's records of what they sent.
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from './useServices.js';
import { useUser } from './useUser.js';

const COLLECTIONS = { submission: 'submissions', report: 'reports' };

/** Least recently changed first; null until the account's drafts are loaded. */
export function useDrafts() {
  return useStore(useServices().contributions.store, ({ ownerId, drafts }) => (ownerId ? drafts : null));
}

/** Queued, failed and recently sent items. */
export function useUploadItems() {
  const { items, sentItems } = useStore(useServices().uploads.store);
  return [...items, ...sentItems];
}

/**
 * Returns `{ query, records }`, newest first. An item that the server has not listed yet appears as a
 * record with the item's state, and with the item itself as `uploadItem`.
 *
 * @param kind `submission` or `report`.
 */
export function useOwnRecords(kind) {
  const { contributions, push } = useServices();
  const uploadItems = useUploadItems().filter((item) => item.kind === kind);
  const lastSentId = uploadItems.findLast(({ state }) => state === 'sent')?.id;
  const lastPushId = useStore(push.store, ({ shownIds }) => shownIds.at(-1));
  const query = useInfiniteQuery({
    queryKey: ['ownRecords', useUser().uid, kind, lastSentId, lastPushId],
    queryFn: ({ pageParam }) =>
      contributions.getOwnPage({ collection: COLLECTIONS[kind], cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });

  const serverRecords = query.data?.pages.flatMap((page) => page.records) ?? [];
  const localRecords = uploadItems
    .filter((item) => !serverRecords.some(({ id }) => id === item.id))
    .map((item) => ({
      ...item.fields,
      id: item.id,
      state: item.state,
      createdAt: item.createdAt,
      uploadItem: item,
    }));
  const records = [...localRecords, ...serverRecords].sort(
    (first, second) => second.createdAt - first.createdAt,
  );
  return { query, records };
}

export function useOwnSubmission(submissionId) {
  const { contributions } = useServices();
  return useQuery({
    queryKey: ['ownSubmission', useUser().uid, submissionId],
    queryFn: () => contributions.getSubmission(submissionId),
    enabled: Boolean(submissionId),
  });
}
