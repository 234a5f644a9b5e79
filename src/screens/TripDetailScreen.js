// One trip: its route on a map, its figures and its markers, with Share and Delete.
import { StyleSheet } from 'react-native';

import { buildSessionShareMessage, formatSessionTitle } from '../../domain/travel/sessionText.js';
import { FloatingHeader } from '../components/common/FloatingHeader.js';
import { IconButton } from '../components/common/IconButton.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { useConfirmation } from '../components/feedback/ConfirmDialog.js';
import { ErrorState } from '../components/feedback/ErrorState.js';
import { ListSkeleton, SkeletonBlock } from '../components/feedback/Skeleton.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { useShowError, useShowToast } from '../components/feedback/Toast.js';
import { useRouteMapHeight } from '../components/map/RouteMap.js';
import { PassedMarkerList } from '../components/travel/PassedMarkerList.js';
import { TripMap } from '../components/travel/TripMap.js';
import { useOpenTab } from '../hooks/useOpenTab.js';
import { useServices } from '../hooks/useServices.js';
import { useSetting } from '../hooks/useSettings.js';
import { useTravelSession } from '../hooks/useTravel.js';
import { SPACING } from '../theme/layout.js';

function TripSkeleton() {
  return (
    <Screen isFullBleed>
      <FloatingHeader />
      <SkeletonBlock height={useRouteMapHeight()} borderRadius={0} />
      <ScreenBody contentStyle={styles.skeleton}>
        <SkeletonBlock width="70%" height={30} />
        <SkeletonBlock height={64} />
        <ListSkeleton rowCount={3} />
      </ScreenBody>
    </Screen>
  );
}

function TripUnavailable({ error, onRetry }) {
  const openTab = useOpenTab();
  return (
    <Screen title="Trip">
      <ScreenBody>
        {error ? (
          <ErrorState error={error} onRetry={onRetry} />
        ) : (
          <StateMessage
            icon="car-outline"
            caption="Not found"
            title="This trip isn’t"
            emphasis="here."
            message="It was deleted, or it belongs to an account that isn’t signed in."
            action={{ label: 'See your trips', onPress: () => openTab('Trips') }}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

export function TripDetailScreen({ navigation, route }) {
  const { history, sharing } = useServices();
  const { session, isPending, error, refetch } = useTravelSession(route.params.sessionId);
  const units = useSetting('units');
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  const showError = useShowError();

  function shareTrip() {
    const content = { title: formatSessionTitle(session), message: buildSessionShareMessage(session, units) };
    sharing.shareText(content).catch(showError);
  }

  async function deleteTrip() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this trip?',
      message: 'Its route and figures are removed for good. The markers you passed stay visited.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    navigation.goBack();
    history.deleteSession(session.id).then(() => showToast({ message: 'Trip deleted.' }), showError);
  }

  if (!session && isPending) return <TripSkeleton />;
  if (!session) return <TripUnavailable error={error} onRetry={refetch} />;
  return (
    <Screen key={session.id} isFullBleed>
      <FloatingHeader>
        {session.endedAt !== null && (
          <IconButton icon="trash-outline" label="Delete trip" variant="overlay" onPress={deleteTrip} />
        )}
        <IconButton icon="share-outline" label="Share trip" variant="overlay" onPress={shareTrip} />
      </FloatingHeader>
      <TripMap session={session} />
      <PassedMarkerList session={session} />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.lg } });
