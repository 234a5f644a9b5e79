// The markers closest to this one. The section is left out while they are unknown.
import { View } from 'react-native';

import { useNearestMarkers } from '../../hooks/useMarkerQueries.js';
import { useOpenMarker } from '../../hooks/useOpenMarker.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { MarkerRows } from '../marker/MarkerRows.js';

const NEARBY_MARKER_COUNT = 4;

export function NearbyMarkers({ marker }) {
  const openMarker = useOpenMarker();
  const { data } = useNearestMarkers(marker, NEARBY_MARKER_COUNT + 1);
  const markers = data?.markers.filter(({ id }) => id !== marker.id).slice(0, NEARBY_MARKER_COUNT) ?? [];
  if (markers.length === 0) return null;
  return (
    <View>
      <SectionHeader title="Near this marker" />
      <MarkerRows markers={markers} origin={marker} onMarkerPress={openMarker} />
    </View>
  );
}
