// Returns a function that opens a marker's detail screen or, for a territory, its native land entry.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { isTerritoryMarker, toMarkerSummary } from '../../domain/marker.js';

export function useOpenMarker() {
  const navigation = useNavigation();
  return useCallback(
    (marker) => {
      // The first press of a double tap has already pushed the screen.
      if (!navigation.isFocused()) return;
      navigation.dispatch(
        isTerritoryMarker(marker)
          ? StackActions.push('NativeLand', { nativeLandId: marker.nativeLandId })
          : StackActions.push('MarkerDetail', { markerId: marker.id, summary: toMarkerSummary(marker) }),
      );
    },
    [navigation],
  );
}
