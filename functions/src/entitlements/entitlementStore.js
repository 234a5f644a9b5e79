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

/** Writes one source and the entitlement that follows from it. It writes nothing for a deleted account. */
async function writeSource(
  firestore,
  transaction,
  { userId, reference, source, extraFields, replacedReference },
) {
  const user = await transaction.get(firestore.doc(`users/${userId}`));
  if (!user.exists) return;
  const sources = await readSources(firestore, transaction, userId);
  if (replacedReference) {
    sources.delete(replacedReference.path);
    transaction.delete(replacedReference);
  }
  sources.set(reference.path, source);
  const entitlement = selectEntitlement([...sources.values()], Date.now());
  transaction.set(reference, { userId, ...toFields(source), ...extraFields });
  transaction.set(firestore.doc(`entitlements/${userId}`), { userId, ...toFields(entitlement) });
}

async function assertNoOtherOwner(transaction, reference, userId) {
  const snapshot = await transaction.get(reference);
  if (snapshot.exists && snapshot.get('userId') !== userId) {
    throw new AppError('already-exists', 'The subscription belongs to another account', {
      reason: 'receipt-in-use',
      userMessage:
        'This subscription belongs to another Wayside account. Sign in with that account to use it.',
    });
  }
}

/**
 * Records what a store reported. The first account to present a subscription owns it.
 * @param subscription An entitlement plus `subscriptionId` and, after a plan change, `replacedSubscriptionId`.
 */
export function saveSubscription(firestore, { userId, subscription }) {
  const { platform, subscriptionId, replacedSubscriptionId } = subscription;
  const reference = getSubscriptionReference(firestore, platform, subscriptionId);
  const replacedReference =
    replacedSubscriptionId && getSubscriptionReference(firestore, platform, replacedSubscriptionId);
  return firestore.runTransaction(async (transaction) => {
    await assertNoOtherOwner(transaction, reference, userId);
    if (replacedReference) await assertNoOtherOwner(transaction, replacedReference, userId);
    await writeSource(firestore, transaction, {
      userId,
      reference,
      source: subscription,
      extraFields: { subscriptionId, checkedAt: new Date() },
      replacedReference,
    });
  });
}

/** Grants Pro with no purchase, until `expiresAt` or, when that is null, indefinitely. */
export function saveProGrant(firestore, { userId, expiresAt }) {
  const reference = firestore.doc(`proGrants/${userId}`);
  return firestore.runTransaction((transaction) =>
    writeSource(firestore, transaction, { userId, reference, source: { isPro: true, expiresAt } }),
  );
}
