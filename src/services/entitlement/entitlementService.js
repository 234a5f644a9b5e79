// Buys, restores and checks Pro. Only the server's answer changes the entitlement; a receipt alone never does.
import pLimit from 'p-limit';

import { canUseFeature } from '../../../domain/access.js';
import { isEntitlementActive } from '../../../domain/entitlement.js';
import { isUnavailableError } from '../../../domain/errors.js';
import { createEntitlementCache } from './entitlementCache.js';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

export function createEntitlementService({
  account,
  billing,
  callFunction,
  storage,
  storageMonitor,
  appState,
  network,
}) {
  const cache = createEntitlementCache({ account, storage, storageMonitor });
  const { store } = cache;
  // One request at a time, so that an older answer cannot overwrite a purchase.
  const runExclusively = pLimit(1);

  function canUse(feature) {
    const { user } = account.store.getState();
    const hasHadPro = store.getState().entitlement !== null;
    return canUseFeature(feature, { user, isPro: cache.isProNow(), hasHadPro });
  }

  function requestEntitlement(userId, functionName, data) {
    return runExclusively(async () => {
      if (userId !== cache.getUserId()) return;
      const { entitlement } = await callFunction(functionName, data);
      cache.saveEntitlement(userId, entitlement);
    });
  }

  /** Never rejects: when the check fails, the cached entitlement applies until it is too old. */
  async function refreshEntitlement() {
    cache.evaluateEntitlement();
    const userId = cache.getUserId();
    if (!userId) return;
    try {
      await requestEntitlement(userId, 'getEntitlement');
      // The store may hold a purchase that the server has not seen, such as one approved later.
      const receipt = cache.isProNow() ? null : await billing.currentEntitlement();
      if (receipt) await requestEntitlement(userId, 'verifyReceipt', receipt);
    } catch {
      cache.evaluateEntitlement();
    }
  }

  /** Resolves to `active`, `inactive`, `pending`, `cancelled` or `unverified` (paid, server unreachable). */
  async function purchasePlan(planId) {
    const userId = cache.getUserId();
    // Nobody is charged while the server is unreachable, or for Pro that they already have.
    await requestEntitlement(userId, 'getEntitlement');
    if (cache.isProNow()) return 'active';
    const { status, receipt } = await billing.purchase(planId);
    if (status !== 'purchased') return status;
    try {
      await requestEntitlement(userId, 'verifyReceipt', receipt);
    } catch (error) {
      if (isUnavailableError(error)) return 'unverified';
      throw error;
    }
    return cache.isProNow() ? 'active' : 'inactive';
  }

  /** Resolves to `active` or `inactive`. */
  async function restorePurchases() {
    const userId = cache.getUserId();
    const receipt = await billing.restore();
    if (receipt) await requestEntitlement(userId, 'verifyReceipt', receipt);
    else await requestEntitlement(userId, 'getEntitlement');
    return cache.isProNow() ? 'active' : 'inactive';
  }

  /** Notices an expiry or a renewal while the app stays open, and retries a first check that failed. */
  function refreshIfDue() {
    const { userId, entitlement } = store.getState();
    const isCurrent = cache.isProNow() && isEntitlementActive(entitlement, Date.now());
    if (userId === null || (entitlement?.isPro && !isCurrent)) refreshEntitlement();
  }

  function start() {
    const timer = setInterval(refreshIfDue, EXPIRY_CHECK_INTERVAL_MS);
    const stopFunctions = [
      () => clearInterval(timer),
      account.store.subscribe(() => refreshEntitlement()),
      appState.subscribe((isForeground) => isForeground && refreshEntitlement()),
      network.subscribe((isOnline) => isOnline && refreshEntitlement()),
    ];
    refreshEntitlement();
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    store,
    load: cache.load,
    start,
    canUse,
    refreshEntitlement,
    getPlans: () => billing.getPlans(),
    purchasePlan,
    restorePurchases,
  };
}
