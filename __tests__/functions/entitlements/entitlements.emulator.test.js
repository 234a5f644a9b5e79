import { randomUUID } from 'node:crypto';

import { PRODUCT_IDS } from '../../../domain/entitlement.js';
import {
  readEntitlement,
  revokeProGrant,
  saveProGrant,
} from '../../../functions/src/entitlements/entitlementStore.js';
import {
  getCurrentEntitlement,
  recheckStaleSubscriptions,
} from '../../../functions/src/entitlements/recheckSubscriptions.js';
import { verifyReceipt } from '../../../functions/src/entitlements/verifyReceipt.js';
import { createTestFirestore } from '../../support/testFirestore.js';

jest.mock('firebase-functions/logger');

const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;
const EXPIRES_AT = Date.now() + 30 * DAY_MS;

const firestore = createTestFirestore();
const subscriptionsByToken = new Map();
const verifier = {
  verifyReceipt: async (token) => subscriptionsByToken.get(token),
  fetchSubscription: jest.fn(async ({ subscriptionId }) => subscriptionsByToken.get(subscriptionId)),
  acknowledgeSubscription: jest.fn(),
};
const dependencies = { firestore, receiptVerifiers: { android: verifier } };

async function createUser() {
  return (await firestore.collection('users').add({ role: 'member' })).id;
}

function setStoreSubscription(token, changes) {
  const subscription = {
    platform: 'android',
    subscriptionId: token,
    productId: PRODUCT_IDS.monthly,
    isPro: true,
    expiresAt: EXPIRES_AT,
    willRenew: true,
  };
  subscriptionsByToken.set(token, { ...subscription, ...changes });
}

function sendReceipt(userId, token) {
  return verifyReceipt(dependencies, { userId, platform: 'android', token });
}

async function createSubscriber(changes) {
  const userId = await createUser();
  const token = randomUUID();
  setStoreSubscription(token, changes);
  await sendReceipt(userId, token);
  return { userId, token };
}

async function setCheckAge(token, ageMs) {
  const { docs } = await firestore.collection('subscriptions').where('subscriptionId', '==', token).get();
  await docs[0].ref.update({ checkedAt: new Date(Date.now() - ageMs) });
}

beforeEach(() => jest.clearAllMocks());
afterAll(() => firestore.terminate());

describe('verifyReceipt', () => {
  it('writes the entitlement of a verified subscription', async () => {
    const { userId } = await createSubscriber();
    expect(await readEntitlement(firestore, userId)).toEqual({
      isPro: true,
      expiresAt: EXPIRES_AT,
      willRenew: true,
      productId: PRODUCT_IDS.monthly,
      platform: 'android',
    });
  });

  it('refuses a receipt that another account holds', async () => {
    const { token } = await createSubscriber();
    const otherUserId = await createUser();
    await expect(sendReceipt(otherUserId, token)).rejects.toMatchObject({ reason: 'receipt-in-use' });
    expect(await readEntitlement(firestore, otherUserId)).toBeNull();
  });

  it('gives a receipt that two accounts send at once to one of them', async () => {
    const token = randomUUID();
    setStoreSubscription(token);
    const userIds = [await createUser(), await createUser()];
    await Promise.allSettled(userIds.map((userId) => sendReceipt(userId, token)));
    const entitlements = await Promise.all(userIds.map((userId) => readEntitlement(firestore, userId)));
    expect(entitlements.filter(Boolean)).toHaveLength(1);
  });

  it('keeps an active subscription when an older receipt arrives', async () => {
    const { userId } = await createSubscriber();
    setStoreSubscription('expired', { isPro: false, expiresAt: Date.now() - DAY_MS });
    expect(await sendReceipt(userId, 'expired')).toMatchObject({ isPro: true });
  });

  it('grants nothing for a token that a plan change replaced', async () => {
    const { userId, token } = await createSubscriber();
    setStoreSubscription('refunded-upgrade', { isPro: false, replacedSubscriptionId: token });
    await sendReceipt(userId, 'refunded-upgrade');
    expect(await sendReceipt(userId, token)).toMatchObject({ isPro: false });
  });

  it('acknowledges a purchase that it granted', async () => {
    const { token } = await createSubscriber({ needsAcknowledgement: true });
    expect(verifier.acknowledgeSubscription).toHaveBeenCalledWith(subscriptionsByToken.get(token));
  });

  it('writes nothing for an account that was deleted meanwhile', async () => {
    setStoreSubscription('late');
    expect(await sendReceipt('deleted-user', 'late')).toBeNull();
  });
});

describe('getCurrentEntitlement', () => {
  it('notices a renewal as soon as the recorded period has ended', async () => {
    const { userId, token } = await createSubscriber({ expiresAt: Date.now() - 1 });
    setStoreSubscription(token);
    expect(await getCurrentEntitlement(dependencies, userId)).toMatchObject({
      isPro: true,
      expiresAt: EXPIRES_AT,
    });
  });

  it('notices a refund once the last check is an hour old', async () => {
    const { userId, token } = await createSubscriber();
    setStoreSubscription(token, { isPro: false });
    await setCheckAge(token, HOUR_MS);
    expect(await getCurrentEntitlement(dependencies, userId)).toMatchObject({ isPro: false });
  });

  it('does not ask the store again within the hour', async () => {
    const { userId } = await createSubscriber();
    await getCurrentEntitlement(dependencies, userId);
    expect(verifier.fetchSubscription).not.toHaveBeenCalled();
  });

  it('keeps Pro while the store cannot answer', async () => {
    const { userId, token } = await createSubscriber();
    await setCheckAge(token, HOUR_MS);
    verifier.fetchSubscription.mockRejectedValueOnce(new Error('Store outage'));
    expect(await getCurrentEntitlement(dependencies, userId)).toMatchObject({ isPro: true });
  });
});

describe('recheckStaleSubscriptions', () => {
  it('ends a refunded subscription with no call from its owner', async () => {
    const { userId, token } = await createSubscriber();
    setStoreSubscription(token, { isPro: false });
    await setCheckAge(token, 2 * DAY_MS);
    await recheckStaleSubscriptions(dependencies);
    expect(await readEntitlement(firestore, userId)).toMatchObject({ isPro: false });
  });
});

describe('an operator grant', () => {
  it('survives a store check that ends the subscription', async () => {
    const { userId, token } = await createSubscriber();
    const expiresAt = Date.now() + DAY_MS;
    await saveProGrant(firestore, { userId, expiresAt });
    setStoreSubscription(token, { isPro: false });
    expect(await sendReceipt(userId, token)).toMatchObject({ isPro: true, expiresAt, platform: null });
  });

  it('ends when it is revoked', async () => {
    const userId = await createUser();
    await saveProGrant(firestore, { userId, expiresAt: null });
    await revokeProGrant(firestore, userId);
    expect(await readEntitlement(firestore, userId)).toMatchObject({ isPro: false });
  });

  it('leaves a subscription active when it is revoked', async () => {
    const { userId } = await createSubscriber();
    await saveProGrant(firestore, { userId, expiresAt: null });
    await revokeProGrant(firestore, userId);
    expect(await readEntitlement(firestore, userId)).toMatchObject({ isPro: true, platform: 'android' });
  });
});
