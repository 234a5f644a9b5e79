// The last entitlement that the server reported for the signed-in user, and whether it grants Pro now.
import { z } from 'zod';

import { isCachedEntitlementActive } from '../../../domain/entitlement.js';
import { createPersistedStore } from '../../store/createPersistedStore.js';

const EMPTY_STATE = { userId: null, entitlement: null, verifiedAt: 0, lastObservedAt: 0, isPro: false };

const entitlementSchema = z.object({
  isPro: z.boolean(),
  expiresAt: z.number().nullable(),
  willRenew: z.boolean(),
  productId: z.string().nullable(),
  platform: z.string().nullable(),
});

export function createEntitlementCache({ account, storage, storageMonitor }) {
  const store = createPersistedStore({
    storage,
    storageMonitor,
    key: 'account/entitlement',
    version: 1,
    schema: z.object({
      userId: z.string().nullable(),
      entitlement: entitlementSchema.nullable(),
      verifiedAt: z.number(),
      lastObservedAt: z.number(),
    }),
    initialState: EMPTY_STATE,
  });
  const getUserId = () => account.store.getState().user?.uid ?? null;

  function isProNow() {
    const state = store.getState();
    return state.userId === getUserId() && isCachedEntitlementActive(state, Date.now());
  }

  /** Brings `isPro` up to date with the clock and the signed-in user. */
  function evaluateEntitlement() {
    const { userId, lastObservedAt } = store.getState();
    if (userId === null) return;
    if (userId !== getUserId()) store.setState(EMPTY_STATE);
    else store.setState({ isPro: isProNow(), lastObservedAt: Math.max(lastObservedAt, Date.now()) });
  }

  /** Ignores a response that arrives after `userId` signed out. */
  function saveEntitlement(userId, entitlement) {
    if (userId !== getUserId()) return;
    const nowMs = Date.now();
    const state = { userId, entitlement, verifiedAt: nowMs, lastObservedAt: nowMs };
    store.setState({ ...state, isPro: isCachedEntitlementActive(state, nowMs) });
  }

  async function load() {
    await store.load();
    evaluateEntitlement();
    account.store.subscribe(evaluateEntitlement);
  }

  return { store, load, getUserId, isProNow, evaluateEntitlement, saveEntitlement };
}
