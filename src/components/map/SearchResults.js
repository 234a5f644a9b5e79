// The results that cover the map while the search field has text.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { isUnavailableError } from '../../../domain/errors.js';
import { formatCount, formatLocality } from '../../../domain/format.js';
import { MAX_SEARCH_RESULT_COUNT } from '../../../domain/search.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useVisitedIds } from '../../hooks/useHistory.js';
import { useOpenMarker } from '../../hooks/useOpenMarker.js';
import { useStartSubmission } from '../../hooks/useStartSubmission.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { ScreenBody } from '../common/Screen.js';
import { Banner } from '../feedback/Banner.js';
import { ErrorState } from '../feedback/ErrorState.js';
import { ListSkeleton } from '../feedback/Skeleton.js';
import { StateMessage } from '../feedback/StateMessage.js';
import { MarkerRow } from '../marker/MarkerRow.js';

const OFFLINE_MESSAGE =
  'Searching the whole collection needs a connection. With Pro, a downloaded state can be searched anywhere.';

function SearchStatus({ search: { isQueryTooShort, isSearching, result, error, retrySearch } }) {
  const startSubmission = useStartSubmission();
  if (isQueryTooShort) {
    return (
      <AppText color="textMuted" align="center">
        Type at least two characters.
      </AppText>
    );
  }
  if (isSearching) return <ListSkeleton />;
  if (error)
    return (
      <ErrorState
        isCompact
        error={error}
        message={isUnavailableError(error) ? OFFLINE_MESSAGE : undefined}
        onRetry={retrySearch}
      />
    );
  return result?.isOffline ? (
    <StateMessage
      isCompact
      icon="cloud-offline-outline"
      title="No match on this phone"
      message={OFFLINE_MESSAGE}
      action={{ label: 'Retry', onPress: retrySearch }}
    />
  ) : (
    <StateMessage
      isCompact
      icon="search-outline"
      title="No titles match"
      message="Check the spelling and your filters, or try fewer words."
      action={{ label: 'Submit a marker', onPress: startSubmission }}
    />
  );
}

/** @param search The result of `useMapSearch`. */
export function SearchResults({ search }) {
  const openMarker = useOpenMarker();
  const visitedIds = useVisitedIds();
  const { result, origin, isOriginUserPosition } = search;
  const markers = result?.markers ?? [];
  const countText =
    markers.length === MAX_SEARCH_RESULT_COUNT
      ? `Nearest ${markers.length} results`
      : formatCount(markers.length, 'result');
  useAnnouncement(result && countText);

  if (markers.length === 0) {
    return (
      <ScreenBody contentStyle={styles.status}>
        <SearchStatus search={search} />
      </ScreenBody>
    );
  }
  return (
    <FlashList
      key={markers[0].id}
      data={markers}
      keyExtractor={(marker) => marker.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          {result.isOffline && (
            <Banner
              icon="cloud-offline-outline"
              message="No connection. Showing markers stored on this phone."
            />
          )}
          <AppText variant="caption" color="textMuted" style={styles.count}>
            {isOriginUserPosition ? countText : `${countText} · from map center`}
          </AppText>
        </>
      }
      renderItem={({ item }) => (
        <MarkerRow
          marker={item}
          origin={origin}
          caption={formatLocality(item)}
          isVisited={visitedIds.has(item.id)}
          onPress={openMarker}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // At the top, where the keyboard does not cover it.
  status: { flexGrow: 0 },
  list: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
  count: { marginTop: SPACING.md },
});
