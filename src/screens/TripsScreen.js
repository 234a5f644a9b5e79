// The running trip, the ways to begin one, and every past trip.
import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '../../domain/format.js';
import { getDistanceStatistic } from '../../domain/travel/sessionText.js';
import { Button } from '../components/common/Button.js';
import { Headline } from '../components/common/Headline.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { SectionHeader } from '../components/common/SectionHeader.js';
import { StatisticsRow } from '../components/common/StatisticsRow.js';
import { ListSkeleton } from '../components/feedback/Skeleton.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { SyncStatusBanner } from '../components/history/SyncStatusBanner.js';
import { ActiveTripCard } from '../components/travel/ActiveTripCard.js';
import { TripRow } from '../components/travel/TripRow.js';
import { useHistory, useSessions } from '../hooks/useHistory.js';
import { useSetting } from '../hooks/useSettings.js';
import { useStartTrip } from '../hooks/useStartTrip.js';
import { useIsTraveling } from '../hooks/useTravel.js';
import { useUser } from '../hooks/useUser.js';
import { SPACING } from '../theme/layout.js';

const HEADLINE = <Headline caption="On the road" text="Trips" />;
const renderTrip = ({ item }) => <TripRow summary={item} />;

function TripTotals({ summaries }) {
  const sumField = (field) => summaries.reduce((total, summary) => total + summary[field], 0);
  const markerCount = sumField('newMarkerCount');
  const statistics = [
    { value: formatInteger(summaries.length), label: summaries.length === 1 ? 'trip' : 'trips' },
    getDistanceStatistic(sumField('distanceM'), useSetting('units')),
    { value: formatInteger(markerCount), label: markerCount === 1 ? 'marker' : 'markers' },
  ];
  return <StatisticsRow statistics={statistics} />;
}

export function TripsScreen({ navigation }) {
  const user = useUser();
  const sessions = useSessions();
  const isLoading = useHistory((state) => state.isLoading);
  const isTraveling = useIsTraveling();
  const tripStart = useMutation({ mutationFn: useStartTrip() });
  const pastSessions = useMemo(() => sessions.filter(({ endedAt }) => endedAt !== null), [sessions]);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const startAction = {
    label: 'Start a trip',
    icon: 'navigate',
    isLoading: tripStart.isPending,
    onPress: tripStart.mutate,
  };
  const planAction = {
    label: 'Plan a drive',
    icon: 'map-outline',
    onPress: () => navigation.navigate('RoutePlans'),
  };

  if (!isTraveling && pastSessions.length === 0) {
    return (
      <Screen>
        <ScreenBody>
          {HEADLINE}
          {isLoading ? (
            <ListSkeleton />
          ) : (
            <StateMessage
              icon="car-outline"
              caption="No trips yet"
              title="Every road has"
              emphasis="a story."
              message="Start a trip and Wayside tells you about each marker as you pass it, then keeps them here with your route."
              action={startAction}
              secondaryAction={planAction}
            />
          )}
        </ScreenBody>
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      {HEADLINE}
      {user && <SyncStatusBanner />}
      {isTraveling ? <ActiveTripCard /> : <TripTotals summaries={pastSessions} />}
      <View style={styles.actions}>
        {!isTraveling && <Button {...startAction} style={styles.action} />}
        <Button {...planAction} variant="outline" style={styles.action} />
      </View>
      {pastSessions.length > 0 && <SectionHeader title="Past trips" style={styles.sectionHeader} />}
    </View>
  );
  return (
    <Screen>
      <FlashList
        ref={listRef}
        data={pastSessions}
        keyExtractor={({ id }) => id}
        renderItem={renderTrip}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xl },
  header: { gap: SPACING.lg, paddingTop: SPACING.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1 },
  sectionHeader: { marginTop: 0 },
});
