// A store that charges nothing. Each user has one subscription, whose id is the user id.
import { PRODUCT_IDS } from '../../domain/entitlement.js';
import { AppError } from '../../domain/errors.js';
import { createBilling } from '../../src/adapters/billing.js';

const DAY_MS = 24 * 60 * 60_000;
const PERIOD_DAYS = { month: 30, year: 365 };
const PLANS = [
  { id: PRODUCT_IDS.yearly, period: 'year', priceText: '$29.99', monthlyPriceText: '$2.50' },
  { id: PRODUCT_IDS.monthly, period: 'month', priceText: '$4.99', monthlyPriceText: '$4.99' },
];

export function createFakeReceipt({ userId, planId = PRODUCT_IDS.yearly, isActive = true }) {
  const { period } = PLANS.find((plan) => plan.id === planId);
  const expiresAt = Date.now() + (isActive ? PERIOD_DAYS[period] : -1) * DAY_MS;
  return { platform: 'ios', token: JSON.stringify({ subscriptionId: userId, productId: planId, expiresAt }) };
}

/** @param auth The auth adapter. */
export function createFakeBilling({ auth }) {
  const unavailableBilling = createBilling();
  const receiptsByUserId = new Map();
  let outcome = 'purchased';

  const getReceipt = async () => receiptsByUserId.get(auth.getUserId()) ?? null;

  function issueReceipt(options) {
    const userId = auth.getUserId();
    receiptsByUserId.set(userId, createFakeReceipt({ userId, ...options }));
    return receiptsByUserId.get(userId);
  }

  async function purchase(planId) {
    if (outcome === 'unavailable') return unavailableBilling.purchase(planId);
    if (outcome === 'failed') {
      throw new AppError('failed-precondition', `The fake store declined planId ${planId}`, {
        userMessage: 'The store declined the payment. You haven’t been charged.',
      });
    }
    return outcome === 'purchased'
      ? { status: outcome, receipt: issueReceipt({ planId }) }
      : { status: outcome };
  }

  return {
    getPlans: async () => (outcome === 'unavailable' ? unavailableBilling.getPlans() : PLANS),
    purchase,
    restore: () => (outcome === 'unavailable' ? unavailableBilling.restore() : getReceipt()),
    currentEntitlement: getReceipt,
    /** @param nextOutcome `purchased`, `pending`, `cancelled`, `failed` or `unavailable`. */
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    setSubscriptionActive: (isActive) => void issueReceipt({ isActive }),
  };
}

/** Starts or ends the signed-in user's Pro, through the same server path as a real receipt. */
export function setFakePro({ billing, entitlement }, isPro) {
  billing.setSubscriptionActive(isPro);
  return entitlement.restorePurchases();
}
