// The map of markers, with search, filters and the Travel Mode switch.
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactText } from '../components/common/AppText.js';
import { IconButton } from '../components/common/IconButton.js';
import { Screen } from '../components/common/Screen.js';
import { Sheet } from '../components/common/Sheet.js';
import { SearchField } from '../components/form/SearchField.js';
import { AppMap } from '../components/map/AppMap.js';
import { MarkerListSheet } from '../components/map/MarkerListSheet.js';
import { SearchResults } from '../components/map/SearchResults.js';
import { ViewportStatus } from '../components/map/ViewportStatus.js';
import { CategoryChips } from '../components/marker/CategoryChips.js';
import { MarkerFilterSwitches } from '../components/marker/MarkerFilterSwitches.js';
import { TravelModeCard } from '../components/travel/TravelModeCard.js';
import { useBackPress } from '../hooks/useBackPress.js';
import { useMapCamera } from '../hooks/useMapCamera.js';
import { useMapPins } from '../hooks/useMapPins.js';
import { useMapSearch } from '../hooks/useMapSearch.js';
import { usePosition } from '../hooks/usePosition.js';
import { useStartSubmission } from '../hooks/useStartSubmission.js';
import { SPACING, TOUCH_TARGET } from '../theme/layout.js';
import { useStyles } from '../theme/ThemeProvider.js';

// The heights of the search field with the chips, and of the Travel Mode card.
const CONTROL_HEIGHTS = { top: 108, bottom: 92 };

export function MapScreen({ route }) {
  const requestedCenter = route.params?.center;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const userPosition = usePosition();
  const startSubmission = useStartSubmission();
  const { mapRef, initialBounds, bounds, setBounds, locateUser, handleDrag } = useMapCamera({
    userPosition,
    requestedCenter,
  });
  const {
    pins,
    viewportQuery,
    list,
    closeList,
    handlePinPress,
    handleClusterPress,
    listMarkersInView,
    showClosestMarkers,
  } = useMapPins({ mapRef, bounds });
  const search = useMapSearch({ userPosition, bounds });
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const isSearchOpen = search.text !== '';
  useBackPress(isSearchOpen, () => search.setText(''));

  // Search results would cover the position that another screen asked to show.
  const closeSearch = useEffectEvent(() => search.setText(''));
  useEffect(() => {
    if (requestedCenter) closeSearch();
  }, [requestedCenter]);

  return (
    <Screen isFullBleed>
      <View aria-hidden={isSearchOpen} style={StyleSheet.absoluteFill}>
        <AppMap
          ref={mapRef}
          label="Map of markers"
          initialBounds={initialBounds}
          pins={pins}
          userPosition={userPosition}
          padding={{ top: insets.top + CONTROL_HEIGHTS.top, bottom: CONTROL_HEIGHTS.bottom }}
          isClustered
          onBoundsChange={setBounds}
          onPinPress={handlePinPress}
          onClusterPress={handleClusterPress}
          onDrag={handleDrag}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View
        style={[
          styles.overlay,
          { paddingTop: insets.top + SPACING.md },
          isSearchOpen && styles.opaqueOverlay,
        ]}
      >
        <SearchField
          label="Search markers by title"
          value={search.text}
          isLoading={search.isSearching}
          onChangeText={search.setText}
          style={styles.searchField}
        />
        <CategoryChips inset={SPACING.lg} />
        {isSearchOpen ? (
          <SearchResults search={search} />
        ) : (
          <>
            <ViewportStatus viewportQuery={viewportQuery} onShowClosest={showClosestMarkers} />
            <View style={styles.footer}>
              <View style={styles.buttons}>
                <IconButton
                  icon="create-outline"
                  label="Submit a marker"
                  variant="surface"
                  onPress={startSubmission}
                />
                <IconButton
                  icon="options-outline"
                  label="Filters"
                  variant="surface"
                  onPress={() => setIsFilterSheetVisible(true)}
                />
                <IconButton
                  icon="list-outline"
                  label="List markers in view"
                  variant="surface"
                  isDisabled={!viewportQuery.data}
                  onPress={listMarkersInView}
                />
                <IconButton
                  icon="locate-outline"
                  label="Show my location"
                  variant="surface"
                  onPress={locateUser}
                />
              </View>
              <CompactText>
                <TravelModeCard />
              </CompactText>
            </View>
          </>
        )}
      </View>
      <MarkerListSheet list={list} origin={userPosition} isVisible={list.isVisible} onClose={closeList} />
      <Sheet isVisible={isFilterSheetVisible} title="Filters" onClose={() => setIsFilterSheetVisible(false)}>
        <MarkerFilterSwitches />
      </Sheet>
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    overlay: { flex: 1, pointerEvents: 'box-none' },
    opaqueOverlay: { backgroundColor: colors.background, pointerEvents: 'auto' },
    searchField: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
    footer: {
      flex: 1,
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.md,
      pointerEvents: 'box-none',
    },
    // On a short map they wrap into more columns, which keeps the Travel Mode card in view.
    buttons: {
      flex: 1,
      minHeight: TOUCH_TARGET.standard,
      flexWrap: 'wrap',
      alignContent: 'flex-end',
      justifyContent: 'flex-end',
      gap: SPACING.sm,
      pointerEvents: 'box-none',
    },
  });
