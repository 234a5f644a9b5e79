// The Map's camera. It starts on the continent and moves to the user once, unless they have moved it themselves.
import { useEffect, useRef, useState } from 'react';

import { getBoundsAround } from '../../domain/geo.js';
import { useShowToast } from '../components/feedback/Toast.js';
import { useServices } from './useServices.js';

export const CONTINENT_BOUNDS = { north: 55, south: 20, east: -65, west: -127 };
const NEIGHBORHOOD_RADIUS_M = 1200;

const getNeighborhoodBounds = (center) => getBoundsAround(center, NEIGHBORHOOD_RADIUS_M);

/** @param requestedCenter A position that another screen asked to show. */
export function useMapCamera({ userPosition, requestedCenter }) {
  const { position, linking } = useServices();
  const showToast = useShowToast();
  const mapRef = useRef(null);
  const initialCenter = requestedCenter ?? userPosition;
  const [initialBounds] = useState(initialCenter ? getNeighborhoodBounds(initialCenter) : CONTINENT_BOUNDS);
  const [bounds, setBounds] = useState(initialBounds);
  const isAwaitingPositionRef = useRef(!initialCenter);

  useEffect(() => {
    if (!requestedCenter) return;
    isAwaitingPositionRef.current = false;
    mapRef.current.showBounds(getNeighborhoodBounds(requestedCenter));
  }, [requestedCenter]);

  useEffect(() => {
    if (!userPosition || !isAwaitingPositionRef.current) return;
    isAwaitingPositionRef.current = false;
    mapRef.current.showBounds(getNeighborhoodBounds(userPosition));
  }, [userPosition]);

  async function locateUser() {
    if (userPosition) mapRef.current.showBounds(getNeighborhoodBounds(userPosition));
    isAwaitingPositionRef.current = true;
    if (position.store.getState().permission !== 'granted') await position.requestPermission();
    await position.refreshPosition();
    const { permission, position: foundPosition } = position.store.getState();
    if (permission !== 'granted') {
      showToast({
        message: 'Location is off for Wayside.',
        action: { label: 'Settings', onPress: linking.openSettings },
      });
    } else if (!foundPosition) {
      showToast({ message: 'Your position isn’t available yet. Try again in a moment.' });
    }
  }

  function handleDrag() {
    isAwaitingPositionRef.current = false;
  }

  return { mapRef, initialBounds, bounds, setBounds, locateUser, handleDrag };
}
