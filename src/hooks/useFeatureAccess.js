// Whether the user may use a feature, and the detour through the Paywall or sign-in when not.
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { canUseFeature, isPaidFeature } from '../../domain/access.js';
import { useOpenModal } from './useOpenModal.js';
import { useServices } from './useServices.js';
import { useUser } from './useUser.js';

export function useIsPro() {
  return useStore(useServices().entitlement.store, (state) => state.isPro);
}

export function useCanUse(feature) {
  const hasHadPro = useStore(useServices().entitlement.store, (state) => state.entitlement !== null);
  return canUseFeature(feature, { user: useUser(), isPro: useIsPro(), hasHadPro });
}

/**
 * Returns `runWithFeature(feature, action)`. Without access it opens the Paywall or SignIn, and runs
 * `action` only if the user comes back with access.
 */
export function useFeatureGate() {
  const { entitlement } = useServices();
  const openModal = useOpenModal();
  return useCallback(
    async (feature, action) => {
      if (!entitlement.canUse(feature)) {
        // Pro may have expired, or been bought on another device, since the last check.
        entitlement.refreshEntitlement();
        await openModal(isPaidFeature(feature) ? 'Paywall' : 'SignIn', { feature });
      }
      return entitlement.canUse(feature) ? action() : undefined;
    },
    [entitlement, openModal],
  );
}
