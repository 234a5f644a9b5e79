// Verifies a receipt with its store and records the subscription for the caller.
import { readEntitlement, saveSubscription } from './entitlementStore.js';

/** Google Play refunds an unacknowledged purchase, so acknowledgement waits until Pro has been granted. */
export async function applySubscription({ firestore, receiptVerifiers }, { userId, subscription }) {
  await saveSubscription(firestore, { userId, subscription });
  if (subscription.needsAcknowledgement) {
    await receiptVerifiers[subscription.platform].acknowledgeSubscription(subscription);
  }
}

export async function verifyReceipt(dependencies, { userId, platform, token }) {
  const subscription = await dependencies.receiptVerifiers[platform].verifyReceipt(token);
  await applySubscription(dependencies, { userId, subscription });
  return readEntitlement(dependencies.firestore, userId);
}
