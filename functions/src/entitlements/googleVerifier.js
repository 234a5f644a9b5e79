// Looks up a purchase token with the Google Play Developer API, which knows only this package's tokens.
import { androidpublisher, auth } from '@googleapis/androidpublisher';

import { assertProProduct, createInvalidReceiptError, createStoreError } from './receiptErrors.js';

const REQUEST_TIMEOUT_MS = 10_000;
const UNKNOWN_TOKEN_STATUSES = [400, 404];
// Google Play forgets a subscription 60 days after it expires.
const EXPIRED_TOKEN_STATUS = 410;
// A cancelled subscription lasts until the end of the period that was paid for.
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** The credentials of the function's own service account. */
export function createServiceAccountAuth() {
  return new auth.GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
}

function toSubscription(token, { subscriptionState, acknowledgementState, lineItems, linkedPurchaseToken }) {
  // After a deferred plan change there are two items, and the one that has not begun has no expiry.
  const [item] = lineItems
    .filter(({ expiryTime }) => expiryTime)
    .toSorted((first, second) => Date.parse(second.expiryTime) - Date.parse(first.expiryTime));
  if (!item)
    throw createInvalidReceiptError(`The purchase has no paid period; its state is ${subscriptionState}`);
  assertProProduct(item.productId);
  const expiresAt = Date.parse(item.expiryTime);
  const isPro = ACTIVE_STATES.includes(subscriptionState) && expiresAt > Date.now();
  return {
    platform: 'android',
    subscriptionId: token,
    replacedSubscriptionId: linkedPurchaseToken,
    productId: item.productId,
    isPro,
    expiresAt,
    willRenew: isPro && item.autoRenewingPlan?.autoRenewEnabled === true,
    needsAcknowledgement: isPro && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/** `clientOptions` are those of the API client, such as `auth`. */
export function createGoogleVerifier({ packageName, clientOptions }) {
  const { purchases } = androidpublisher({
    version: 'v3',
    timeout: REQUEST_TIMEOUT_MS,
    retry: false,
    ...clientOptions,
  });

  /** Resolves to null for a subscription that expired long ago. */
  async function fetchPurchase(token) {
    try {
      return (await purchases.subscriptionsv2.get({ packageName, token })).data;
    } catch ({ status }) {
      if (status === EXPIRED_TOKEN_STATUS) return null;
      if (!UNKNOWN_TOKEN_STATUSES.includes(status)) throw createStoreError('Google Play', status);
      throw createInvalidReceiptError(`token is not a purchase of ${packageName}`);
    }
  }

  async function verifyReceipt(token) {
    const purchase = await fetchPurchase(token);
    if (!purchase) throw createInvalidReceiptError('token expired more than 60 days ago');
    return toSubscription(token, purchase);
  }

  async function fetchSubscription(subscription) {
    const purchase = await fetchPurchase(subscription.subscriptionId);
    if (!purchase) return { ...subscription, isPro: false, willRenew: false };
    return toSubscription(subscription.subscriptionId, purchase);
  }

  // Acknowledgement exists only in the first version of the API, where `subscriptionId` names the product.
  async function acknowledgeSubscription({ subscriptionId: token, productId }) {
    try {
      await purchases.subscriptions.acknowledge({ packageName, subscriptionId: productId, token });
    } catch ({ status }) {
      throw createStoreError('Google Play', status);
    }
  }

  return { verifyReceipt, fetchSubscription, acknowledgeSubscription };
}
