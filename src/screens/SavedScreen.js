// The user's saved markers, newest first.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { FEATURES } from '../../domain/access.js';
import { formatCount, formatLocality } from '../../domain/format.js';
import { FeatureGuard } from '../components/account/FeatureGuard.js';
import { AppRefreshControl } from '../components/common/AppRefreshControl.js';
import { IconButton } from '../components/common/IconButton.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { SectionHeader } from '../components/common/SectionHeader.js';
import { ListSkeleton } from '../components/feedback/Skeleton.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { SyncStatusBanner } from '../components/history/SyncStatusBanner.js';
import { MarkerRow } from '../components/marker/MarkerRow.js';
import { useIsHistoryLoading, useSavedMarkers, useVisitedIds } from '../hooks/useHistory.js';
import { useHistoryActions } from '../hooks/useHistoryActions.js';
import { useHistorySync } from '../hooks/useHistoryMutations.js';
import { useOpenMarker } from '../hooks/useOpenMarker.js';
import { useOpenTab } from '../hooks/useOpenTab.js';
import { SPACING } from '../theme/layout.js';

function EmptyState() {
  const openTab = useOpenTab();
  const isLoading = useIsHistoryLoading();
  return (
    <ScreenBody>
      <SyncStatusBanner />
      {isLoading ? (
        <ListSkeleton />
      ) : (
        <StateMessage
          icon="bookmark-outline"
          caption="Nothing saved yet"
          title="Keep a place"
          emphasis="for later."
          message="Tap Save on any marker and it will be waiting here, on all your devices."
          action={{ label: 'Browse the map', onPress: () => openTab('Map') }}
        />
      )}
    </ScreenBody>
  );
}

function SavedMarkerList({ savedMarkers }) {
  const visitedIds = useVisitedIds();
  const openMarker = useOpenMarker();
  const sync = useHistorySync();
  const { removeSavedMarker } = useHistoryActions();

  const renderItem = ({ item: { marker } }) => (
    <MarkerRow
      marker={marker}
      caption={formatLocality(marker)}
      isVisited={visitedIds.has(marker.id)}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Remove ${marker.title}`}
          onPress={() => removeSavedMarker(marker)}
        />
      }
      onPress={openMarker}
    />
  );

  return (
    <FlashList
      data={savedMarkers}
      keyExtractor={({ marker }) => marker.id}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          <SyncStatusBanner style={styles.banner} />
          <SectionHeader title={`${formatCount(savedMarkers.length, 'marker')} · Newest first`} isMinor />
        </>
      }
      // Undo can restore the first row, which would otherwise appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<AppRefreshControl refreshing={sync.isPending} onRefresh={sync.mutate} />}
      contentContainerStyle={styles.list}
    />
  );
}

export function SavedScreen() {
  const savedMarkers = useSavedMarkers();
  return (
    <FeatureGuard feature={FEATURES.savedMarkers}>
      <Screen title="Saved">
        {savedMarkers.length > 0 ? <SavedMarkerList savedMarkers={savedMarkers} /> : <EmptyState />}
      </Screen>
    </FeatureGuard>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xxl },
  banner: { marginTop: SPACING.lg },
});
