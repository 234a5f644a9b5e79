// The user's latest position and the location permission.
import { useStore } from 'zustand';

import { useServices } from './useServices.js';

/** Returns `{ lat, lng }`, or null without permission or before the first fix. */
export function usePosition() {
  return useStore(useServices().position.store, (state) => state.position);
}

/** Returns `{ permission, isApproximate, position, isLocating }`. */
export function usePositionState() {
  return useStore(useServices().position.store);
}
