// Offline data: finds, downloads, updates and deletes regions.
import sumBy from 'lodash/sumBy.js';
import { useEffect, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { FEATURES } from '../../domain/access.js';
import { formatMegabytes } from '../../domain/format.js';
import { groupRegionItems } from '../../domain/regionChunks/regionSections.js';
import { FeatureGuard } from '../components/account/FeatureGuard.js';
import { Screen } from '../components/common/Screen.js';
import { SectionHeader } from '../components/common/SectionHeader.js';
import { Banner } from '../components/feedback/Banner.js';
import { ErrorState } from '../components/feedback/ErrorState.js';
import { ListSkeleton } from '../components/feedback/Skeleton.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { SearchField } from '../components/form/SearchField.js';
import { RegionRow } from '../components/offline/RegionRow.js';
import { useRegionActions } from '../components/offline/useRegionActions.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { usePosition } from '../hooks/usePosition.js';
import { useRegionItems } from '../hooks/useRegions.js';
import { useServices } from '../hooks/useServices.js';
import { SPACING } from '../theme/layout.js';

const SECTION_TITLES = { device: 'On this phone', nearby: 'Near you', other: 'Other countries' };

function getSectionTitle({ key, items }) {
  const byteCount = sumBy(items, (item) => (item.isDownloaded ? item.byteCount : 0));
  const title = SECTION_TITLES[key] ?? key;
  return byteCount > 0 ? `${title} · ${formatMegabytes(byteCount)}` : title;
}

function ListNotice({ items, isOnline }) {
  if (items.length === 0) return null;
  if (!isOnline) {
    const message = 'You’re offline. Regions on this phone still work; downloads need a signal.';
    return <Banner icon="cloud-offline-outline" message={message} style={styles.notice} />;
  }
  if (items.some(({ status }) => status !== 'available')) return null;
  return (
    <Banner
      icon="cloud-download-outline"
      title="Nothing downloaded yet"
      message="Download where you’ll drive. Stories, search and alerts then work with no signal."
      style={styles.notice}
    />
  );
}

function ListState({ listQuery, isEmpty, query, onClearQuery }) {
  const { markers } = useServices();
  if (listQuery.isPending) return <ListSkeleton rowCount={8} hasThumbnail={false} />;
  if (listQuery.isError)
    return <ErrorState error={listQuery.error} onRetry={listQuery.refetch} isCompact={!isEmpty} />;
  if (!isEmpty) return null;
  return query.trim() === '' ? (
    <StateMessage
      icon="map-outline"
      title="No regions yet"
      message="Regions appear here once markers are published."
      action={{ label: 'Check again', onPress: markers.refreshManifest }}
      isCompact
    />
  ) : (
    <StateMessage
      icon="search-outline"
      title="No region found"
      message={`No state or province with markers matches “${query.trim()}”.`}
      action={{ label: 'Show all regions', onPress: onClearQuery }}
      isCompact
    />
  );
}

function OfflineData() {
  const { markers } = useServices();
  const [query, setQuery] = useState('');
  const { items, listQuery } = useRegionItems();
  const isOnline = useIsOnline();
  const actions = useRegionActions();
  const sections = groupRegionItems(items, { query, position: usePosition() });

  useEffect(() => {
    markers.refreshManifest();
  }, [markers]);

  return (
    <Screen title="Offline data">
      <SearchField
        label="Find a state or province"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <SectionList
        sections={sections.map((section) => ({ ...section, data: section.items }))}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <RegionRow item={item} isOnline={isOnline} {...actions} />}
        renderSectionHeader={({ section }) => <SectionHeader title={getSectionTitle(section)} isMinor />}
        ListHeaderComponent={query === '' ? <ListNotice items={items} isOnline={isOnline} /> : null}
        ListFooterComponent={
          <ListState
            listQuery={listQuery}
            isEmpty={sections.length === 0}
            query={query}
            onClearQuery={() => setQuery('')}
          />
        }
        ListFooterComponentStyle={styles.state}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

export function OfflineDataScreen() {
  return (
    <FeatureGuard feature={FEATURES.offlineRegions}>
      <OfflineData />
    </FeatureGuard>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.screen, marginTop: SPACING.lg, marginBottom: SPACING.xs },
  state: { flexGrow: 1, marginTop: SPACING.md },
  list: { flexGrow: 1, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.lg },
  notice: { marginTop: SPACING.md },
});
