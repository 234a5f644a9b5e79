// Takes a new fix on request. The position service can answer with an old one, which would misplace a marker.
import { useMutation } from '@tanstack/react-query';

import { AppError } from '../../domain/errors.js';
import { useServices } from './useServices.js';

export function useCurrentFix() {
  const { position, location } = useServices();

  async function getCurrentFix() {
    const permission = await position.requestPermission();
    if (permission !== 'granted') {
      throw new AppError(
        'permission-denied',
        `The location permission must be granted, received ${permission}`,
        {
          userMessage: 'Location is off for Wayside. Tap the map or type the coordinates instead.',
        },
      );
    }
    const fix = await location.getCurrentFix();
    if (fix) return fix;
    throw new AppError('unavailable', 'The location provider returned no fix', {
      userMessage: 'Your phone can’t find its position yet. Try again under open sky, or tap the map.',
    });
  }

  return useMutation({ mutationFn: getCurrentFix });
}
