// One route plan: its markers in driving order, on a map and as a list.
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { formatDistance } from '../../domain/format.js';
import { Button } from '../components/common/Button.js';
import { FloatingHeader } from '../components/common/FloatingHeader.js';
import { IconButton } from '../components/common/IconButton.js';
import { Screen, ScreenFooter } from '../components/common/Screen.js';
import { Banner } from '../components/feedback/Banner.js';
import { useConfirmation } from '../components/feedback/ConfirmDialog.js';
import { ErrorState } from '../components/feedback/ErrorState.js';
import { ListSkeleton, SkeletonBlock } from '../components/feedback/Skeleton.js';
import { useShowError } from '../components/feedback/Toast.js';
import { useRouteMapHeight } from '../components/map/RouteMap.js';
import { MarkerRow } from '../components/marker/MarkerRow.js';
import { SequenceNumber } from '../components/marker/SequenceNumber.js';
import { RoutePlanHeading } from '../components/routePlan/RoutePlanHeading.js';
import { RoutePlanMap } from '../components/routePlan/RoutePlanMap.js';
import { useVisitedIds } from '../hooks/useHistory.js';
import { useOpenMarker } from '../hooks/useOpenMarker.js';
import { useRoutePlan } from '../hooks/useRoutePlan.js';
import { useServices } from '../hooks/useServices.js';
import { useSetting } from '../hooks/useSettings.js';
import { useStartTrip } from '../hooks/useStartTrip.js';
import { useIsDrivingPlan } from '../hooks/useTravel.js';
import { SPACING } from '../theme/layout.js';
import { NotFoundScreen } from './NotFoundScreen.js';

function EmptyList({ result, searchQuery: { error, refetch } }) {
  if (error) return <ErrorState isCompact error={error} onRetry={refetch} />;
  if (!result) return <ListSkeleton rowCount={3} />;
  if (!result.isComplete) return null;
  return (
    <Banner
      icon="flag-outline"
      title="No markers this close"
      message="Look farther off the route to find some."
      style={styles.emptyNotice}
    />
  );
}

export function RoutePlanDetailScreen({ navigation, route }) {
  const { planId } = route.params;
  const { history, routePlans } = useServices();
  const { summary, searchQuery, progress } = useRoutePlan(planId);
  const units = useSetting('units');
  const visitedIds = useVisitedIds();
  const mapHeight = useRouteMapHeight();
  const openMarker = useOpenMarker();
  const tripStart = useMutation({ mutationFn: useStartTrip() });
  const isDrivingPlan = useIsDrivingPlan(planId);
  const requestConfirmation = useConfirmation();
  const showError = useShowError();
  const { data } = searchQuery;
  const result = searchQuery.isPlaceholderData ? undefined : data;

  function openDrivingView() {
    // The second press of a double tap on "Start this drive" arrives after the view has opened.
    if (navigation.isFocused()) navigation.navigate('Driving');
  }

  async function deletePlan() {
    const question = {
      title: 'Delete this plan?',
      message: 'Trips you drove with it are kept.',
      confirmLabel: 'Delete',
    };
    if (!(await requestConfirmation(question))) return;
    navigation.goBack();
    history.deleteRoutePlan(planId).catch(showError);
  }

  const renderRouteMarker = ({ item: { marker, alongM, offsetM }, index }) => (
    <MarkerRow
      marker={marker}
      caption={`At ${alongM === 0 ? 'start' : formatDistance(alongM, units)} · ${formatDistance(offsetM, units)} off`}
      isVisited={visitedIds.has(marker.id)}
      leading={<SequenceNumber index={index} count={data.routeMarkers.length} />}
      hasDivider={false}
      onPress={openMarker}
    />
  );

  if (!summary) return <NotFoundScreen />;
  return (
    <Screen isFullBleed>
      <FloatingHeader>
        <IconButton icon="trash-outline" label="Delete plan" variant="overlay" onPress={deletePlan} />
      </FloatingHeader>
      {data ? (
        <RoutePlanMap routeMarkers={data.routeMarkers} outlines={data.outlines} />
      ) : (
        <SkeletonBlock height={mapHeight} borderRadius={0} />
      )}
      <FlashList
        data={result?.routeMarkers ?? []}
        keyExtractor={({ marker }) => marker.id}
        renderItem={renderRouteMarker}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <RoutePlanHeading
            summary={summary}
            result={result}
            progress={progress}
            onCorridorChange={(corridorM) => routePlans.setPlanCorridor(planId, corridorM).catch(showError)}
            onRetry={searchQuery.refetch}
          />
        }
        ListEmptyComponent={<EmptyList result={result} searchQuery={searchQuery} />}
        contentContainerStyle={styles.content}
      />
      <ScreenFooter>
        {isDrivingPlan ? (
          <Button label="Back to the drive" icon="navigate" onPress={openDrivingView} />
        ) : (
          <Button
            label="Start this drive"
            icon="car-outline"
            isLoading={tripStart.isPending}

            onPress={() => tripStart.mutate({ routePlan: summary })}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xl },
  emptyNotice: { marginTop: SPACING.sm },
});
