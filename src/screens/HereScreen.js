// The nearest city, the native land the user is on and the closest markers.
import { useScrollToTop } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { AppRefreshControl } from '../components/common/AppRefreshControl.js';
import { ListRow } from '../components/common/ListRow.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { SectionHeader } from '../components/common/SectionHeader.js';
import { Banner } from '../components/feedback/Banner.js';
import { ClosestMarkers } from '../components/here/ClosestMarkers.js';
import { HereSkeleton } from '../components/here/HereSkeleton.js';
import { LocationPrompt } from '../components/here/LocationPrompt.js';
import { NativeLandCard } from '../components/here/NativeLandCard.js';
import { NearestCityHeader } from '../components/here/NearestCityHeader.js';
import { VisitedFilterSwitch } from '../components/marker/MarkerFilterSwitches.js';
import { useNearestCity } from '../hooks/useGeography.js';
import { useVisitedIds } from '../hooks/useHistory.js';
import { useNearestMarkers } from '../hooks/useMarkerQueries.js';
import { useOpenTab } from '../hooks/useOpenTab.js';
import { usePositionState } from '../hooks/usePosition.js';
import { useServices } from '../hooks/useServices.js';
import { useStartSubmission } from '../hooks/useStartSubmission.js';
import { SPACING } from '../theme/layout.js';

const CLOSEST_MARKER_COUNT = 20;

function Surroundings({ position, isApproximate }) {
  const services = useServices();
  const openTab = useOpenTab();
  const startSubmission = useStartSubmission();
  const hasVisits = useVisitedIds().size > 0;
  const cityQuery = useNearestCity(position);
  const markersQuery = useNearestMarkers(position, CLOSEST_MARKER_COUNT);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  const refresh = useMutation({
    async mutationFn() {
      await Promise.allSettled([services.position.refreshPosition(), services.markers.refreshManifest()]);
      await Promise.all([cityQuery.refetch(), markersQuery.refetch()]);
    },
  });

  return (
    <ScreenBody
      ref={scrollViewRef}
      testID="here-content"
      refreshControl={<AppRefreshControl refreshing={refresh.isPending} onRefresh={refresh.mutate} />}
    >
      <NearestCityHeader position={position} cityQuery={cityQuery} />
      <NativeLandCard position={position} />
      {isApproximate && (
        <Banner
          icon="locate-outline"
          message="Wayside has only your approximate location, so distances can be off by a few miles."
          action={{ label: 'Turn on precise location', onPress: services.linking.openSettings }}
          style={styles.banner}
        />
      )}
      <SectionHeader
        title="Closest markers"
        action={{ label: 'See on map', onPress: () => openTab('Map', 'Map', { center: { ...position } }) }}
      />
      {hasVisits && <VisitedFilterSwitch />}
      <ClosestMarkers position={position} markersQuery={markersQuery} />
      <ListRow
        icon="add"
        title="Submit a marker"
        subtitle="Found one that isn’t here?"
        hasDivider={false}
        onPress={startSubmission}
      />
    </ScreenBody>
  );
}

export function HereScreen() {
  const { permission, position, isApproximate, isLocating } = usePositionState();
  const isLoading = permission === 'unknown' || (permission === 'granted' && isLocating);
  return (
    <Screen>
      {permission === 'granted' && position ? (
        <Surroundings position={position} isApproximate={isApproximate} />
      ) : (
        <ScreenBody>{isLoading ? <HereSkeleton /> : <LocationPrompt permission={permission} />}</ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: SPACING.md } });
