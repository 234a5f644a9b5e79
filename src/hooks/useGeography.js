// Queries for the nearest city and for native lands.
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from './useServices.js';

export function useNearestCity(position) {
  const { cities } = useServices();
  return useQuery({
    // Two decimals are about 1 km, so a moving car does not call the server at every fix.
    queryKey: ['nearestCity', position.lat.toFixed(2), position.lng.toFixed(2)],
    queryFn: () => cities.getNearestCity(position),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

export function useNativeLandsAt(position) {
  const { nativeLands } = useServices();
  return useQuery({
    queryKey: ['nativeLandsAt', position.lat, position.lng],
    queryFn: () => nativeLands.findNativeLands(position),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

export function useNativeLand(nativeLandId) {
  const { nativeLands } = useServices();
  return useQuery({
    queryKey: ['nativeLand', nativeLandId],
    queryFn: () => nativeLands.getNativeLand(nativeLandId),
    staleTime: Infinity,
  });
}
