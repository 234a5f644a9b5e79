// When an entitlement grants Pro, on the server and on a device that cannot reach it.
// An entitlement is `{ isPro, expiresAt, willRenew, productId, platform }`; a null `expiresAt` never expires.

export const PRODUCT_IDS = { monthly: 'wayside_pro_monthly', yearly: 'wayside_pro_yearly' };
export const OFFLINE_VALIDITY_DAYS = 7;

const OFFLINE_VALIDITY_MS = OFFLINE_VALIDITY_DAYS * 24 * 60 * 60_000;
// Network time synchronization can move a correct clock back slightly.
const CLOCK_TOLERANCE_MS = 5 * 60_000;

/** `isPro()` in firestore.rules is the same rule. */
export function isEntitlementActive(entitlement, nowMs) {
  return Boolean(entitlement?.isPro) && (entitlement.expiresAt ?? Infinity) > nowMs;
}

/** Of a user's subscriptions and operator grant, the one that lasts longest, preferring the active ones. */
export function selectEntitlement(candidates, nowMs) {
  const activeCandidates = candidates.filter((candidate) => isEntitlementActive(candidate, nowMs));
  const getExpiryMs = (candidate) => candidate.expiresAt ?? Number.MAX_SAFE_INTEGER;
  return [...(activeCandidates.length > 0 ? activeCandidates : candidates)].sort(
    (first, second) => getExpiryMs(second) - getExpiryMs(first),
  )[0];
}

/** The store renews a subscription whether or not the device is online to see it. */
export function isEntitlementPresumedActive(entitlement, nowMs) {
  return entitlement.willRenew ? entitlement.isPro : isEntitlementActive(entitlement, nowMs);
}

/**
 * Whether the device honours the entitlement that the server reported at `verifiedAt`.
 * @param lastObservedAt The latest clock reading since then, so that a rollback regains no time.
 */
export function isCachedEntitlementActive({ entitlement, verifiedAt, lastObservedAt }, nowMs) {
  if (!entitlement || nowMs < verifiedAt - CLOCK_TOLERANCE_MS) return false;
  const monotonicNowMs = Math.max(nowMs, lastObservedAt);
  if (monotonicNowMs - verifiedAt >= OFFLINE_VALIDITY_MS) return false;
  return isEntitlementPresumedActive(entitlement, monotonicNowMs);
}
