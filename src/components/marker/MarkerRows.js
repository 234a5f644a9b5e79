// A short list of markers inside a scrolling screen or a sheet.
import { View } from 'react-native';

import { useVisitedIds } from '../../hooks/useHistory.js';
import { MarkerRow } from './MarkerRow.js';

export function MarkerRows({ markers, origin, onMarkerPress }) {
  const visitedIds = useVisitedIds();
  return (
    <View>
      {markers.map((marker) => (
        <MarkerRow
          key={marker.id}
          marker={marker}
          origin={origin}
          isVisited={visitedIds.has(marker.id)}
          onPress={onMarkerPress}
        />
      ))}
    </View>
  );
}
