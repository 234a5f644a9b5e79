// Queries and actions of the moderation screens. Every key starts with `['moderation', uid]`.
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { useShowError } from '../components/feedback/Toast.js';
import { useServices } from './useServices.js';
import { useUser } from './useUser.js';

// The item changed on the server, usually through another moderator.
const CONFLICT_ERROR_CODES = ['failed-precondition', 'not-found'];

function useModerationKey(...parts) {
  return ['moderation', useUser()?.uid, ...parts];
}

function useModerationQuery(keyParts, queryFn, options) {
  return useQuery({ queryKey: useModerationKey(...keyParts), queryFn, staleTime: 0, ...options });
}

export function useQueueCounts() {
  return useModerationQuery(['counts'], useServices().moderation.getQueueCounts);
}

/** Dropped once no screen shows it, so that an edit form does not start from an old copy. */
export function useModeratedMarker(markerId) {
  const { moderation } = useServices();
  return useModerationQuery(['marker', markerId], () => moderation.getMarker(markerId), {
    enabled: Boolean(markerId),
    gcTime: 0,
  });
}

export function useOpenReports(markerId) {
  const { moderation } = useServices();
  return useModerationQuery(['openReports', markerId], () => moderation.getOpenReports(markerId), {
    gcTime: 0,
  });
}

export function useIsContributorBlocked(contributorId) {
  const { moderation } = useServices();
  return (
    useModerationQuery(['isBlocked', contributorId], () => moderation.isContributorBlocked(contributorId))
      .data ?? false
  );
}

/** Returns a function that fetches again everything that the moderation screens show. */
export function useRefreshModeration() {
  const queryClient = useQueryClient();
  const queryKey = useModerationKey();
  return () => queryClient.invalidateQueries({ queryKey });
}

/** @param collection `submissions` or `reports`. */
export function useModerationQueue(collection) {
  const { moderation } = useServices();
  const queryClient = useQueryClient();
  const queryKey = useModerationKey('queue', collection);
  const countsKey = useModerationKey('counts');
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => moderation.getQueuePage({ collection, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });

  /** Takes decided documents out of the loaded pages, so that the next item shows with no request. */
  function removeDocuments(ids) {
    queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(
      queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            documents: page.documents.filter(({ id }) => !ids.includes(id)),
          })),
        },
    );
    queryClient.invalidateQueries({ queryKey: countsKey });
  }

  return { query, documents: query.data?.pages.flatMap((page) => page.documents) ?? [], removeDocuments };
}

/** A mutation that shows its failure in a toast, and reloads the queue after a conflict. */
export function useModerationAction(mutationFn, onSuccess) {
  const { haptics } = useServices();
  const showError = useShowError();
  const refreshModeration = useRefreshModeration();
  return useMutation({
    mutationFn,
    // The keyboard would cover the toast.
    onMutate: () => Keyboard.dismiss(),
    onSuccess(_result, input) {
      haptics.playSuccess();
      return onSuccess(input);
    },
    onError(error) {
      showError(error);
      if (CONFLICT_ERROR_CODES.includes(error.code)) refreshModeration();
    },
  });
}
