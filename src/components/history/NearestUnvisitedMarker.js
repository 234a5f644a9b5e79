// The closest marker that the user has not visited, or the reason that it cannot be shown.
import { getUserMessage } from '../../../domain/errors.js';
import { useOpenMarker } from '../../hooks/useOpenMarker.js';
import { usePositionState } from '../../hooks/usePosition.js';
import { useNearestUnvisitedMarker } from '../../hooks/useRegionProgress.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner } from '../feedback/Banner.js';
import { ListSkeleton } from '../feedback/Skeleton.js';
import { MarkerRow } from '../marker/MarkerRow.js';

function NearestMarkerRow({ origin }) {
  const openMarker = useOpenMarker();
  const { data: marker, error, isPending, refetch } = useNearestUnvisitedMarker(origin);
  if (marker) return <MarkerRow marker={marker} origin={origin} hasDivider={false} onPress={openMarker} />;
  if (isPending) return <ListSkeleton rowCount={1} />;
  if (error) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message={getUserMessage(error)}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  return <Banner icon="checkmark-circle-outline" message="You’ve visited every marker around here." />;
}

export function NearestUnvisitedMarker() {
  const { position: positionService, linking } = useServices();
  const { position, permission, isLocating } = usePositionState();
  if (position) return <NearestMarkerRow origin={position} />;
  if (isLocating || permission === 'unknown') return <ListSkeleton rowCount={1} />;

  const actionsByPermission = {
    granted: { label: 'Try again', onPress: positionService.refreshPosition },
    blocked: { label: 'Open Settings', onPress: linking.openSettings },
  };
  return (
    <Banner
      icon="location-outline"
      message="Wayside needs your location to find the nearest marker you haven’t visited."
      action={
        actionsByPermission[permission] ?? {
          label: 'Allow location',
          onPress: positionService.requestPermission,
        }
      }
    />
  );
}
