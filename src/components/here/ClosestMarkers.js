// Here's list of the closest markers, in each state of its query.
import { StyleSheet } from 'react-native';

import { useOpenMarker } from '../../hooks/useOpenMarker.js';
import { SPACING } from '../../theme/layout.js';
import { Banner } from '../feedback/Banner.js';
import { ErrorState } from '../feedback/ErrorState.js';
import { ListSkeleton } from '../feedback/Skeleton.js';
import { StateMessage } from '../feedback/StateMessage.js';
import { MarkerRows } from '../marker/MarkerRows.js';

export function ClosestMarkers({ position, markersQuery: { data, error, refetch } }) {
  const openMarker = useOpenMarker();
  if (error && !data) return <ErrorState isCompact error={error} onRetry={refetch} />;
  if (!data) return <ListSkeleton />;
  return (
    <>
      {data.isOffline && (
        <Banner
          icon="cloud-offline-outline"
          message="No connection. These are the closest markers stored on this phone."
          style={styles.banner}
        />
      )}
      {data.markers.length === 0 && (
        <StateMessage
          isCompact
          icon="flag-outline"
          title="No markers to show"
          message="Found one that Wayside doesn’t have? Submit it below."
        />
      )}
      <MarkerRows markers={data.markers} origin={position} onMarkerPress={openMarker} />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginVertical: SPACING.xs } });
