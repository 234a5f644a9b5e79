// The stores' in-app billing. No store is connected yet, so nothing can be bought; docs/accounts.md
// describes how to connect one. A receipt is `{ platform: 'ios' | 'android', token }`.
import { AppError } from '../../domain/errors.js';

async function rejectAsUnavailable() {
  throw new AppError('failed-precondition', 'No store billing module is connected', {
    reason: 'store-unavailable',
    userMessage: 'The store isn’t available on this phone right now. You haven’t been charged.',
  });
}

export function createBilling() {
  return {
    /** Resolves to `[{ id, period: 'month' | 'year', priceText, monthlyPriceText }]`, in the store's currency. */
    getPlans: rejectAsUnavailable,
    /** `purchase(planId)` resolves to `{ status: 'purchased', receipt }` or `{ status: 'pending' | 'cancelled' }`. */
    purchase: rejectAsUnavailable,
    /** Resolves to the store account's latest receipt, or null. It may prompt for the store's password. */
    restore: rejectAsUnavailable,
    /** Resolves to the receipt of the active subscription, or null. It never prompts. */
    currentEntitlement: async () => null,
  };
}
