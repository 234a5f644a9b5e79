// The Passport: a badge for each region, counts by category, and the nearest unvisited marker.
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../domain/format.js';
import { getCategoryProgress } from '../../domain/history/regionProgress.js';
import { Headline } from '../components/common/Headline.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { SectionHeader } from '../components/common/SectionHeader.js';
import { Sheet } from '../components/common/Sheet.js';
import { Banner } from '../components/feedback/Banner.js';
import { Skeleton, SkeletonBlock } from '../components/feedback/Skeleton.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { CategoryProgressList } from '../components/history/CategoryProgressList.js';
import { NearestUnvisitedMarker } from '../components/history/NearestUnvisitedMarker.js';
import { BADGE_COLUMN_COUNT, RegionBadgeGrid } from '../components/history/RegionBadgeGrid.js';
import { RegionProgressDetails } from '../components/history/RegionProgressDetails.js';
import { useIsHistoryLoading } from '../hooks/useHistory.js';
import { useOpenTab } from '../hooks/useOpenTab.js';
import { useRegionProgress, useRegionTotals } from '../hooks/useRegionProgress.js';
import { RADII, SPACING } from '../theme/layout.js';

function BadgeRowSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: BADGE_COLUMN_COUNT }, (_, index) => (
        <SkeletonBlock key={index} width={88} height={88} borderRadius={RADII.full} />
      ))}
    </Skeleton>
  );
}

function EmptyState() {
  const openTab = useOpenTab();
  const isLoading = useIsHistoryLoading();
  if (isLoading) return <BadgeRowSkeleton />;
  return (
    <StateMessage
      icon="flag-outline"
      caption="No stamps yet"
      title="Collect"
      emphasis="every state."
      message="Drive past a marker in Travel Mode, or find one on foot, to earn its state’s stamp."
      action={{ label: 'Open the map', onPress: () => openTab('Map') }}
    />
  );
}

export function RegionProgressScreen({ route }) {
  const totalsQuery = useRegionTotals();
  const { visitedMarkers, regions } = useRegionProgress(totalsQuery.data);
  // The region outlasts `isVisible`, so that the sheet keeps its content while it closes.
  const [selection, setSelection] = useState({ region: route.params?.region, isVisible: true });
  const selectedIndex = regions.findIndex(({ region }) => region === selection.region);
  const selectRegion = (region) => setSelection({ region, isVisible: true });
  const visitedRegions = regions.filter(({ visitedCount }) => visitedCount > 0);
  const unvisitedRegions = regions.slice(visitedRegions.length);

  return (
    <Screen title="Passport">
      <ScreenBody>
        {visitedRegions.length > 0 ? (
          <>
            <Headline
              caption={`${formatCount(visitedMarkers.length, 'marker')} visited`}
              text={formatCount(visitedRegions.length, 'stamp')}
              emphasis="so far."
              style={styles.headline}
            />
            <RegionBadgeGrid regions={visitedRegions} hasCaptions onSelect={selectRegion} />
          </>
        ) : (
          <EmptyState />
        )}
        <SectionHeader title="Nearest unvisited" />
        <NearestUnvisitedMarker />
        {visitedMarkers.length > 0 && (
          <>
            <SectionHeader title="By category" />
            <CategoryProgressList categories={getCategoryProgress(visitedMarkers)} />
          </>
        )}
        {(unvisitedRegions.length > 0 || !totalsQuery.data) && <SectionHeader title="Still to collect" />}
        {totalsQuery.isPending && <BadgeRowSkeleton />}
        {totalsQuery.isLoadingError && (
          <Banner
            icon="cloud-offline-outline"
            message="The other states and their totals will appear when Wayside can reach its server."
            action={{ label: 'Retry', onPress: totalsQuery.refetch }}
          />
        )}
        <RegionBadgeGrid regions={unvisitedRegions} hasCaptions onSelect={selectRegion} />
      </ScreenBody>
      {selectedIndex >= 0 && (
        <Sheet
          isVisible={selection.isVisible}
          onClose={() => setSelection({ ...selection, isVisible: false })}
        >
          <RegionProgressDetails progress={regions[selectedIndex]} index={selectedIndex} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { marginTop: SPACING.sm, marginBottom: SPACING.xl },
  skeleton: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: SPACING.lg },
});
