// What the catalog shows in place of rows: why there are none, and what to do next.
import { isUnavailableError } from '../../../domain/errors.js';
import { useMarkerFilter } from '../../hooks/useMarkerFilter.js';
import { usePositionState } from '../../hooks/usePosition.js';
import { useServices } from '../../hooks/useServices.js';
import { useStartSubmission } from '../../hooks/useStartSubmission.js';
import { ErrorState } from '../feedback/ErrorState.js';
import { ListSkeleton } from '../feedback/Skeleton.js';
import { StateMessage } from '../feedback/StateMessage.js';

const UNAVAILABLE_MESSAGE =
  'The catalog needs a connection. Next time you have one, download a region in Profile to browse it anywhere.';

function PositionRequired() {
  const { position, linking } = useServices();
  const { permission, isLocating } = usePositionState();
  if (permission === 'unknown' || isLocating) return <ListSkeleton />;
  const actionsByPermission = {
    blocked: { label: 'Allow location in Settings', onPress: linking.openSettings },
    granted: { label: 'Try again', onPress: position.refreshPosition },
  };
  return (
    <StateMessage
      isCompact
      icon="location-outline"
      title={permission === 'granted' ? 'We can’t find you yet' : 'Location is off'}
      message="Sorting by distance needs your location. Name and Newest work without it."
      action={
        actionsByPermission[permission] ?? { label: 'Allow location', onPress: position.requestPermission }
      }
    />
  );
}

function NoMarkers() {
  const { settings } = useServices();
  const { categories, excludedIds } = useMarkerFilter();
  const startSubmission = useStartSubmission();
  const clearFilters = () => settings.updateSettings({ categories: [], isVisitedHidden: false });
  return categories.length > 0 || excludedIds ? (
    <StateMessage
      isCompact
      icon="funnel-outline"
      title="No markers match"
      message="Your filters leave out every marker."
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  ) : (
    <StateMessage
      isCompact
      icon="flag-outline"
      title="No markers yet"
      message="Know of one? Send it in and we’ll review it."
      action={{ label: 'Submit a marker', onPress: startSubmission }}
    />
  );
}

export function CatalogEmptyState({ query, isPositionMissing }) {
  if (isPositionMissing) return <PositionRequired />;
  if (query.data) return <NoMarkers />;
  if (!query.error) return <ListSkeleton />;
  const message = isUnavailableError(query.error) ? UNAVAILABLE_MESSAGE : undefined;
  return <ErrorState isCompact error={query.error} message={message} onRetry={query.refetch} />;
}
