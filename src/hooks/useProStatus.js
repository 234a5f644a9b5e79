// The user's standing with Pro, for screens that describe it.
import { useStore } from 'zustand';

import { isEntitlementPresumedActive } from '../../domain/entitlement.js';
import { useServices } from './useServices.js';

function selectStatus({ isPro, entitlement, lastObservedAt }) {
  if (isPro) return 'active';
  if (!entitlement) return 'free';
  return isEntitlementPresumedActive(entitlement, lastObservedAt) ? 'unverified' : 'lapsed';
}

/** `status` is `free`, `active`, `lapsed`, or `unverified` when the last check is too old to honour. */
export function useProStatus() {
  const { store } = useServices().entitlement;
  return {
    status: useStore(store, selectStatus),
    entitlement: useStore(store, (state) => state.entitlement),
  };
}
