// One item under review above the rest of the queue. A decision opens the item after it.
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRefreshModeration } from '../../hooks/useModeration.js';
import { RADII, SPACING } from '../../theme/layout.js';
import { ListRow } from '../common/ListRow.js';
import { PagedList } from '../common/PagedList.js';
import { ScreenBody } from '../common/Screen.js';
import { Banner } from '../feedback/Banner.js';
import { ErrorState } from '../feedback/ErrorState.js';
import { ListSkeleton, Skeleton, SkeletonBlock } from '../feedback/Skeleton.js';
import { StateMessage } from '../feedback/StateMessage.js';

// Decisions shorten the list with no scrolling, so the next page also loads when this few items are left.
const MIN_LOADED_ITEM_COUNT = 5;

function EmptyQueue({ query, emptyMessage }) {
  const refreshModeration = useRefreshModeration();
  if (query.isError && !query.isFetching)
    return <ErrorState error={query.error} onRetry={refreshModeration} />;
  if (query.isFetching || query.hasNextPage) {
    return (
      <>
        <Skeleton>
          <SkeletonBlock height={380} borderRadius={RADII.card} />
        </Skeleton>
        <ListSkeleton rowCount={3} hasThumbnail={false} />
      </>
    );
  }
  return (
    <StateMessage
      icon="checkmark-done-outline"
      caption="Queue empty"
      title="All caught"
      emphasis="up."
      message={emptyMessage}
      action={{ label: 'Check again', onPress: refreshModeration }}
    />
  );
}

/**
 * @param props.queue The result of `useModerationQueue`.
 * @param props.ItemCard A component with the props `item` and `onDecided(documentIds)`.
 * @param props.getRowProps `(item)` returns the props of its ListRow.
 */
export function ReviewQueue({
  queue: { query, removeDocuments },
  items,
  ItemCard,
  getRowProps,
  emptyMessage,
}) {
  const refreshModeration = useRefreshModeration();
  const listRef = useRef(null);
  const [selectedId, setSelectedId] = useState(null);
  const selectedItem = items.find(({ id }) => id === selectedId) ?? items[0];
  const otherItems = items.filter((item) => item !== selectedItem);
  const { fetchNextPage } = query;
  const isPageNeeded =
    items.length < MIN_LOADED_ITEM_COUNT && query.hasNextPage && !query.isFetching && !query.isError;

  useEffect(() => {
    if (isPageNeeded) fetchNextPage();
  }, [isPageNeeded, fetchNextPage]);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [selectedItem?.id]);

  function handleDecided(documentIds) {
    const nextItem = items[items.indexOf(selectedItem) + 1];
    // The moderator may have opened another item while the decision was being sent.
    setSelectedId((currentId) => (otherItems.some(({ id }) => id === currentId) ? currentId : nextItem?.id));
    removeDocuments(documentIds);
  }

  if (!selectedItem) {
    return (
      <ScreenBody contentStyle={styles.empty}>
        <EmptyQueue query={query} emptyMessage={emptyMessage} />
      </ScreenBody>
    );
  }
  return (
    <PagedList
      ref={listRef}
      query={query}
      data={otherItems}
      renderItem={({ item }) => <ListRow {...getRowProps(item)} onPress={() => setSelectedId(item.id)} />}
      onRefresh={refreshModeration}
      ListHeaderComponent={
        <View key={selectedItem.id} style={styles.header}>
          {query.isRefetchError && (
            <Banner
              icon="cloud-offline-outline"
              message="The queue couldn’t be refreshed and may be out of date. Decisions need a signal."
            />
          )}
          <ItemCard item={selectedItem} onDecided={handleDecided} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ empty: { paddingTop: 0 }, header: { gap: SPACING.md } });
