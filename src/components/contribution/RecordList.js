// The body of My submissions and My reports. What is on the phone shows even when the server does not answer.
import { StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/layout.js';
import { PagedList } from '../common/PagedList.js';
import { ScreenBody } from '../common/Screen.js';
import { Banner } from '../feedback/Banner.js';
import { ErrorState } from '../feedback/ErrorState.js';
import { ListSkeleton } from '../feedback/Skeleton.js';

export function RecordList({ query, records, renderRecord, emptyState }) {
  const { uploads, push } = useServices();

  function refreshRecords() {
    uploads.processQueue();
    push.checkMessages();
    return query.refetch();
  }

  if (records.length === 0) {
    return (
      <ScreenBody>
        {query.isPending && <ListSkeleton />}
        {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
        {query.isSuccess && emptyState}
      </ScreenBody>
    );
  }
  const isStale = (query.isError && !query.isFetchNextPageError) || query.data?.pages[0].isOffline;
  const staleBanner = (
    <Banner
      icon="cloud-offline-outline"
      message="Wayside can’t reach its server, so this is what’s on your phone. Anything queued sends by itself."
      style={styles.banner}
    />
  );
  return (
    <PagedList
      query={query}
      data={records}
      renderItem={({ item }) => renderRecord(item)}
      ListHeaderComponent={isStale ? staleBanner : null}
      onRefresh={refreshRecords}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: SPACING.lg } });
