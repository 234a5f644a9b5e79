// A list over an infinite query, with pull to refresh and a footer for the next page.
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getUserMessage } from '../../../domain/errors.js';
import { SPACING } from '../../theme/layout.js';
import { Banner } from '../feedback/Banner.js';
import { ListSkeleton } from '../feedback/Skeleton.js';
import { AppRefreshControl } from './AppRefreshControl.js';

function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) return <ListSkeleton rowCount={2} hasThumbnail={false} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      message={getUserMessage(query.error)}
      action={{ label: 'Load more', onPress: query.fetchNextPage }}
      style={styles.footer}
    />
  );
}

/** Items need an `id`. Other props go to FlashList. */
export function PagedList({ query, onRefresh, ...listProps }) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      keyExtractor={(item) => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />}
      onEndReached={() => query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()}
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xxl },
  footer: { marginTop: SPACING.lg },
});
