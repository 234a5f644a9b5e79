// A trip's heading and figures, then its markers in the order they were passed.
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatTime } from '../../../domain/format.js';
import { getTitleParts } from '../../../domain/travel/sessionText.js';
import { useOpenMarker } from '../../hooks/useOpenMarker.js';
import { SPACING } from '../../theme/layout.js';
import { Headline } from '../common/Headline.js';
import { Banner } from '../feedback/Banner.js';
import { StateMessage } from '../feedback/StateMessage.js';
import { MarkerRow } from '../marker/MarkerRow.js';
import { SequenceNumber } from '../marker/SequenceNumber.js';
import { TripStatistics } from './TripStatistics.js';
import { UnplayedMarkersButton } from './UnplayedMarkersButton.js';

function TripHeading({ session }) {
  const isActive = session.endedAt === null;
  const caption = isActive ? 'In progress' : formatDate(session.startedAt, 'EEEE, MMMM d, yyyy');
  return (
    <View style={styles.heading}>
      <Headline caption={caption} {...getTitleParts(session)} isSmall />
      <TripStatistics session={session} />
      {!isActive && session.tracking?.uncheckedRanges.length > 0 && (
        <Banner
          icon="cloud-offline-outline"
          message="Part of this drive had no signal. The markers you passed there are added once you’re back online."
        />
      )}
      {session.distanceM > 0 && session.routeSegments.length === 0 && (
        <Banner
          icon="phone-portrait-outline"
          message="The route stays on the phone that recorded this trip."
        />
      )}
      <UnplayedMarkersButton session={session} />
    </View>
  );
}

function NoPassesMessage({ isIncomplete }) {
  const content = isIncomplete
    ? { title: 'No markers yet', message: 'Each marker you pass is added here.' }
    : {
        title: 'No markers on this drive',
        message: 'A wider alert radius in Settings picks up markers farther from the road.',
      };
  return <StateMessage icon="flag-outline" {...content} isCompact />;
}

export function PassedMarkerList({ session }) {
  const openMarker = useOpenMarker();
  const { passedMarkers } = session;

  function renderPass({ item: { marker, passedAt, isNew }, index }) {
    return (
      <MarkerRow
        marker={marker}
        caption={isNew ? formatTime(passedAt) : `${formatTime(passedAt)} · Seen before`}
        leading={<SequenceNumber index={index} count={passedMarkers.length} />}
        hasDivider={false}
        onPress={openMarker}
      />
    );
  }

  return (
    <FlashList
      data={passedMarkers}
      keyExtractor={({ marker }) => marker.id}
      renderItem={renderPass}
      ListHeaderComponent={<TripHeading session={session} />}
      ListEmptyComponent={
        <NoPassesMessage
          isIncomplete={session.endedAt === null || session.tracking?.uncheckedRanges.length > 0}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xl },
  heading: { gap: SPACING.md, paddingTop: 20, paddingBottom: SPACING.xs },
});
