// Reads the read-aloud state.
import { useStore } from 'zustand';

import { useServices } from './useServices.js';

export function useSpeechState(selector) {
  return useStore(useServices().speech.store, selector);
}

export function useIsReading() {
  return useSpeechState((state) => state.current !== null);
}

/** The current reading if it is of this marker, else null. */
export function useMarkerReading(markerId) {
  return useSpeechState(({ current }) => (current?.marker.id === markerId ? current : null));
}
