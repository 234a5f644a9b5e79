// The signed-in user as `{ uid, email, role }`, or null for a visitor.
import { useStore } from 'zustand';

import { useServices } from './useServices.js';

export function useUser() {
  return useStore(useServices().account.store, (state) => state.user);
}
