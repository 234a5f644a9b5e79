// One marker. Its heading and "Open in maps" come from the list's summary, so they work before the text loads.
import { useEffect } from 'react';

import { FEATURES } from '../../domain/access.js';
import { isUnavailableError } from '../../domain/errors.js';
import { IconButton } from '../components/common/IconButton.js';
import { HeroBody } from '../components/common/HeroBody.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { ErrorState } from '../components/feedback/ErrorState.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { ManualVisitCard } from '../components/history/ManualVisitCard.js';
import { MarkerActions } from '../components/markerDetail/MarkerActions.js';
import { MarkerFacts } from '../components/markerDetail/MarkerFacts.js';
import { MarkerFooter } from '../components/markerDetail/MarkerFooter.js';
import { MarkerHeading } from '../components/markerDetail/MarkerHeading.js';
import { MarkerHero } from '../components/markerDetail/MarkerHero.js';
import { MarkerNotices } from '../components/markerDetail/MarkerNotices.js';
import { MarkerSkeleton } from '../components/markerDetail/MarkerSkeleton.js';
import { MarkerText } from '../components/markerDetail/MarkerText.js';
import { NearbyMarkers } from '../components/markerDetail/NearbyMarkers.js';
import { useCanUse } from '../hooks/useFeatureAccess.js';
import { useVisitedAt } from '../hooks/useHistory.js';
import { useMarker } from '../hooks/useMarkerQueries.js';
import { useOpenTab } from '../hooks/useOpenTab.js';

const MAX_HERO_HEIGHT = 250;
const REFUSAL_CODES = ['not-found', 'permission-denied'];
const OFFLINE_MESSAGE = 'This marker’s text isn’t on your phone yet. It will load when you have signal.';

function UnavailableMarker() {
  const openTab = useOpenTab();
  return (
    <StateMessage
      icon="eye-off-outline"
      caption="Marker"
      title="This marker is"
      emphasis="not available."
      message="It may be missing or removed. Wayside Pro shows those markers too."
      action={{ label: 'Browse the map', onPress: () => openTab('Map') }}
    />
  );
}

function PendingContent({ markerQuery: { error, isFetching, refetch }, hasSummary }) {
  if (!error || isFetching) return <MarkerSkeleton hasHeading={!hasSummary} />;
  return (
    <ErrorState
      isCompact={hasSummary}
      error={error}
      message={isUnavailableError(error) ? OFFLINE_MESSAGE : undefined}
      onRetry={refetch}
    />
  );
}

export function MarkerDetailScreen({ route, navigation }) {
  const { markerId, summary, autoplay } = route.params;
  const markerQuery = useMarker(markerId, summary);
  const visitedAt = useVisitedAt(markerId);
  const canModerate = useCanUse(FEATURES.moderate);
  const marker = markerQuery.data?.marker;
  const nativeLandId = marker?.nativeLandId;
  const isRefused = REFUSAL_CODES.includes(markerQuery.error?.code);
  const markerOrSummary = marker ?? summary;

  // A link can name a territory's marker, which has no position to visit.
  useEffect(() => {
    if (nativeLandId) navigation.replace('NativeLand', { nativeLandId });
  }, [nativeLandId, navigation]);

  if (!markerOrSummary || isRefused || nativeLandId) {
    return (
      <Screen title="Marker">
        <ScreenBody>
          {isRefused ? <UnavailableMarker /> : <PendingContent markerQuery={markerQuery} />}
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <Screen isFullBleed>
      <HeroBody
        title={markerOrSummary.title}
        maxHeroHeight={MAX_HERO_HEIGHT}
        hero={<MarkerHero marker={markerOrSummary} visitedAt={visitedAt} />}
        headerActions={
          canModerate && (
            <IconButton
              icon="create-outline"
              label="Edit marker"
              variant="overlay"
              onPress={() => navigation.navigate('EditMarker', { markerId })}
            />
          )
        }
      >
        <MarkerHeading marker={markerOrSummary} visitedAt={visitedAt} />
        {marker ? (
          <>
            <MarkerActions marker={marker} autoplay={autoplay} />
            <MarkerNotices marker={marker} isOffline={markerQuery.data.isOffline} />
            <MarkerText marker={marker} />
            <ManualVisitCard marker={marker} />
            <MarkerFacts marker={marker} isVisited={Boolean(visitedAt)} />
            <NearbyMarkers marker={marker} />
          </>
        ) : (
          <PendingContent markerQuery={markerQuery} hasSummary />
        )}
      </HeroBody>
      <MarkerFooter marker={markerOrSummary} />
    </Screen>
  );
}
