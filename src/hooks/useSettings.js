// Reads one of the user's settings.
import { useStore } from 'zustand';

import { useServices } from './useServices.js';

export function useSetting(name) {
  return useStore(useServices().settings.store, (settings) => settings[name]);
}
