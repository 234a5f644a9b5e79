// Every marker in one endless list, by name, distance or age. Without Pro it is the Paywall.
import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FEATURES } from '../../domain/access.js';
import { getUserMessage } from '../../domain/errors.js';
import { formatLocality, formatShortDate } from '../../domain/format.js';
import { FeatureGuard } from '../components/account/FeatureGuard.js';
import { CatalogEmptyState } from '../components/catalog/CatalogEmptyState.js';
import { CatalogHeader } from '../components/catalog/CatalogHeader.js';
import { PagedList } from '../components/common/PagedList.js';
import { Screen } from '../components/common/Screen.js';
import { Banner } from '../components/feedback/Banner.js';
import { MarkerRow } from '../components/marker/MarkerRow.js';
import { useCatalog } from '../hooks/useCatalog.js';
import { useVisitedIds } from '../hooks/useHistory.js';
import { useOpenMarker } from '../hooks/useOpenMarker.js';
import { usePosition } from '../hooks/usePosition.js';
import { SPACING } from '../theme/layout.js';

const OFFLINE_MESSAGE = 'No connection. Showing only the regions you downloaded.';

function formatCaption(marker, sort) {
  return sort === 'newest' ? `Added ${formatShortDate(marker.createdAt)}` : formatLocality(marker);
}

function Catalog() {
  const [sort, setSort] = useState(usePosition() ? 'distance' : 'name');
  const { query, markers, totalCount, isOffline, origin, refreshCatalog } = useCatalog(sort);
  const visitedIds = useVisitedIds();
  const openMarker = useOpenMarker();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <Screen>
      <PagedList
        ref={listRef}
        testID="catalog-list"
        query={query}
        onRefresh={refreshCatalog}
        data={markers}
        renderItem={({ item: marker }) => (
          <MarkerRow
            marker={marker}
            origin={origin}
            caption={formatCaption(marker, sort)}
            isVisited={visitedIds.has(marker.id)}
            onPress={openMarker}
          />
        )}
        ListHeaderComponent={
          <>
            <CatalogHeader totalCount={totalCount} sort={sort} onSortChange={setSort} />
            {(isOffline || query.isRefetchError) && (
              <Banner
                icon="cloud-offline-outline"
                message={isOffline ? OFFLINE_MESSAGE : getUserMessage(query.error)}
                action={{ label: 'Retry', onPress: query.refetch }}
                style={styles.banner}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <CatalogEmptyState query={query} isPositionMissing={sort === 'distance' && !origin} />
        }
      />
    </Screen>
  );
}

export function CatalogScreen() {
  return (
    <FeatureGuard feature={FEATURES.catalog}>
      <Catalog />
    </FeatureGuard>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: SPACING.md } });
