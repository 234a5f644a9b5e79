// The submission's position, and the markers that are already close to it.
import { useQuery } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy.js';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { isSimilarTitle } from '../../../domain/duplicates.js';
import { getDistanceM } from '../../../domain/geo.js';
import { useCollectionRevision } from '../../hooks/useMarkerQueries.js';
import { useOpenMarker } from '../../hooks/useOpenMarker.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Banner } from '../feedback/Banner.js';
import { ListSkeleton } from '../feedback/Skeleton.js';
import { MarkerRows } from '../marker/MarkerRows.js';
import { PositionFields, useFormPosition } from './PositionFields.js';

const NEARBY_RADIUS_M = 200;
const MAX_NEARBY_COUNT = 5;
const TYPING_DELAY_MS = 400;

/** The data is `{ markers, isComplete }`, nearest first. */
function useMarkersNear(origin) {
  const { markers } = useServices();
  return useQuery({
    queryKey: ['markersNearSubmission', useCollectionRevision(), origin],
    async queryFn() {
      const result = await markers.getMarkersWithin({ origin, radiusM: NEARBY_RADIUS_M });
      return { ...result, markers: sortBy(result.markers, (marker) => getDistanceM(origin, marker)) };
    },
    enabled: origin !== null,
  });
}

function ExistingMarkers({ query, origin, title }) {
  const openMarker = useOpenMarker();
  if (query.isPending) return <ListSkeleton rowCount={1} />;
  if (!query.data?.markers.length) {
    return (
      <AppText color="textSecondary">
        {query.data?.isComplete
          ? 'Nothing yet. Yours would be the first here.'
          : 'Wayside can’t check this area without a signal. You can still send yours.'}
      </AppText>
    );
  }
  const similarMarkers = query.data.markers.filter((marker) => isSimilarTitle(marker.title, title));
  const listedMarkers = [...new Set([...similarMarkers, ...query.data.markers])].slice(0, MAX_NEARBY_COUNT);
  return (
    <>
      {similarMarkers.length > 0 && (
        <Banner
          icon="copy-outline"
          color="warning"
          message={`“${similarMarkers[0].title}” may be the same marker. If it is, open it and report what needs fixing.`}
        />
      )}
      <MarkerRows markers={listedMarkers} origin={origin} onMarkerPress={openMarker} />
    </>
  );
}

export function LocationStep({ form }) {
  const [origin] = useDebounce(useFormPosition(form), TYPING_DELAY_MS);
  const query = useMarkersNear(origin);
  return (
    <>
      <PositionFields form={form} nearbyMarkers={query.data?.markers} />
      {origin && (
        <View style={styles.section}>
          <AppText variant="caption" color="textMuted" role="heading">
            Already close by
          </AppText>
          <ExistingMarkers query={query} origin={origin} title={form.getValues('title')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
