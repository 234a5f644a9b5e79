// Writes `entitlements/{uid}`, which is derived from the user's store subscriptions and operator grant.
// Those are separate documents, so that an update of one never undoes another.
import { createHash } from 'node:crypto';

import { isEntitlementActive, selectEntitlement } from '../../../domain/entitlement.js';
import { AppError } from '../../../domain/errors.js';

function fromFields({ isPro, expiresAt, willRenew = false, productId = null, platform = null }) {
  return { isPro, expiresAt: expiresAt?.toMillis() ?? null, willRenew, productId, platform };
}

function toFields({ isPro, expiresAt, willRenew = false, productId = null, platform = null }) {
  return {
    isPro,
    expiresAt: expiresAt === null ? null : new Date(expiresAt),
    willRenew,
    productId,
    platform,
  };
}

export function toSubscription(snapshot) {
  return { ...fromFields(snapshot.data()), subscriptionId: snapshot.get('subscriptionId') };
}

/** Resolves to null for a user who never had Pro. `isPro` is evaluated on the server's clock. */
export async function readEntitlement(firestore, userId) {
  const snapshot = await firestore.doc(`entitlements/${userId}`).get();
  if (!snapshot.exists) return null;
  const entitlement = fromFields(snapshot.data());
  return { ...entitlement, isPro: isEntitlementActive(entitlement, Date.now()) };
}

export function querySubscriptions(firestore, userId) {
  return firestore.collection('subscriptions').where('userId', '==', userId);
}

/** The id is a hash because a store's identifier need not be a valid document id. */
function getSubscriptionReference(firestore, platform, subscriptionId) {
  return firestore.doc(
    `subscriptions/${platform}_${createHash('sha256').update(subscriptionId).digest('hex')}`,
  );
}

/** The user's subscriptions and grant, as a Map from document path to entitlement. */
async function readSources(firestore, transaction, userId) {
  const subscriptions = await transaction.get(querySubscriptions(firestore, userId));
  const grant = await transaction.get(firestore.doc(`proGrants/${userId}`));
  const snapshots = [...subscriptions.docs, grant].filter((snapshot) => snapshot.exists);
  return new Map(snapshots.map((snapshot) => [snapshot.ref.path, fromFields(snapshot.data())]));
}

/**
 * Writes `sources` (`[{ reference, entitlement, extraFields }]`) and the entitlement that follows.
 * It writes nothing for a deleted account.
 */
async function writeSources(firestore, transaction, { userId, sources }) {
  if (!(await transaction.get(firestore.doc(`users/${userId}`))).exists) return;
  const entitlementsByPath = await readSources(firestore, transaction, userId);
  for (const { reference, entitlement, extraFields } of sources) {
    entitlementsByPath.set(reference.path, entitlement);
    transaction.set(reference, { userId, ...toFields(entitlement), ...extraFields });
  }
  const entitlement = selectEntitlement([...entitlementsByPath.values()], Date.now());
  transaction.set(firestore.doc(`entitlements/${userId}`), { userId, ...toFields(entitlement) });
}

function assertNoOtherOwner(snapshots, userId) {
  if (snapshots.some((snapshot) => snapshot.exists && snapshot.get('userId') !== userId)) {
    throw new AppError('already-exists', 'The subscription belongs to another account', {
      reason: 'receipt-in-use',
      userMessage:
        'This subscription belongs to another Wayside account. Sign in with that account to use it.',
    });
  }
}

function toSubscriptionSource(firestore, { subscriptionId, isReplaced = false, ...entitlement }) {
  return {
    reference: getSubscriptionReference(firestore, entitlement.platform, subscriptionId),
    entitlement,
    extraFields: { subscriptionId, isReplaced, checkedAt: new Date() },
  };
}

/**
 * Records what a store reported. The first account to present a subscription owns it.
 * @param subscription An entitlement plus `subscriptionId` and, after a plan change, `replacedSubscriptionId`.
 *   Google Play can still report the replaced one as active, so it is recorded as ended for good.
 */
export function saveSubscription(firestore, { userId, subscription }) {
  const { platform, replacedSubscriptionId } = subscription;
  const sources = [toSubscriptionSource(firestore, subscription)];
  if (replacedSubscriptionId) {
    const replaced = { platform, subscriptionId: replacedSubscriptionId, isReplaced: true };
    sources.push(toSubscriptionSource(firestore, { ...replaced, isPro: false, expiresAt: 0 }));
  }
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...sources.map((source) => source.reference));
    assertNoOtherOwner(snapshots, userId);
    if (!snapshots[0].get('isReplaced')) await writeSources(firestore, transaction, { userId, sources });
  });
}

/** Grants Pro with no purchase, until `expiresAt` or, when that is null, indefinitely. */
export function saveProGrant(firestore, { userId, expiresAt }) {
  const source = { reference: firestore.doc(`proGrants/${userId}`), entitlement: { isPro: true, expiresAt } };
  return firestore.runTransaction((transaction) =>
    writeSources(firestore, transaction, { userId, sources: [source] }),
  );
}

export async function revokeProGrant(firestore, userId) {
  const grant = await firestore.doc(`proGrants/${userId}`).get();
  if (grant.exists) await saveProGrant(firestore, { userId, expiresAt: Date.now() });
}
