// Asks the stores about recorded subscriptions, so that a renewal or a refund needs no new receipt.
import * as logger from 'firebase-functions/logger';

import { isEntitlementActive } from '../../../domain/entitlement.js';
import { querySubscriptions, readEntitlement, toSubscription } from './entitlementStore.js';
import { applySubscription } from './verifyReceipt.js';

const RECHECK_INTERVAL_MS = 60 * 60_000;
const SCHEDULED_RECHECK_INTERVAL_MS = 24 * RECHECK_INTERVAL_MS;
const SCHEDULED_PAGE_SIZE = 10;

/** When the store cannot answer, the recorded state stays until its own expiry. */
async function recheckSubscription(dependencies, snapshot) {
  const recorded = toSubscription(snapshot);
  try {
    const subscription = await dependencies.receiptVerifiers[recorded.platform].fetchSubscription(recorded);
    await applySubscription(dependencies, { userId: snapshot.get('userId'), subscription });
  } catch (error) {
    logger.warn(`Recheck of ${snapshot.ref.path} failed: ${error.message}`);
  }
}

function isRecheckDue(snapshot) {
  if (snapshot.get('isReplaced')) return false;
  const subscription = toSubscription(snapshot);
  const isRenewalDue = subscription.isPro && !isEntitlementActive(subscription, Date.now());
  return isRenewalDue || Date.now() - snapshot.get('checkedAt').toMillis() >= RECHECK_INTERVAL_MS;
}

export async function getCurrentEntitlement(dependencies, userId) {
  const { docs } = await querySubscriptions(dependencies.firestore, userId).get();
  await Promise.all(docs.filter(isRecheckDue).map((snapshot) => recheckSubscription(dependencies, snapshot)));
  return readEntitlement(dependencies.firestore, userId);
}

/** Ends a refunded subscription even when its owner's app never asks. */
export async function recheckStaleSubscriptions(dependencies) {
  const query = dependencies.firestore
    .collection('subscriptions')
    .where('isPro', '==', true)
    .where('checkedAt', '<', new Date(Date.now() - SCHEDULED_RECHECK_INTERVAL_MS))
    .orderBy('checkedAt')
    .limit(SCHEDULED_PAGE_SIZE);
  let page = await query.get();
  while (!page.empty) {
    await Promise.all(page.docs.map((snapshot) => recheckSubscription(dependencies, snapshot)));
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}
