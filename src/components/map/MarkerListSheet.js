// Lists markers from the map: those in view, or those that share one position.
import { formatCount } from '../../../domain/format.js';
import { useOpenMarker } from '../../hooks/useOpenMarker.js';
import { AppText } from '../common/AppText.js';
import { Sheet } from '../common/Sheet.js';
import { MarkerRows } from '../marker/MarkerRows.js';

/** @param list `{ title, markers, totalCount }` */
export function MarkerListSheet({ list: { title, markers, totalCount }, origin, isVisible, onClose }) {
  const openMarker = useOpenMarker();
  const countText = formatCount(totalCount, 'marker');
  const summary =
    markers.length < totalCount
      ? `The ${markers.length} closest to the center, of ${countText}. Zoom in for the rest.`
      : countText;
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <AppText variant="bodySmall" color="textMuted">
        {totalCount === 0 ? 'No markers in view. Zoom out or move the map.' : summary}
      </AppText>
      <MarkerRows markers={markers} origin={origin} onMarkerPress={openMarker} />
    </Sheet>
  );
}
