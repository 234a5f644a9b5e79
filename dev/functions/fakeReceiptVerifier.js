// Accepts the unsigned receipts of dev/fakes/billing.js, whose token is the subscription as JSON.
import { z } from 'zod';

import { AppError } from '../../domain/errors.js';

const tokenSchema = z.object({ subscriptionId: z.string(), productId: z.string(), expiresAt: z.number() });

function parseToken(token) {
  try {
    return tokenSchema.parse(JSON.parse(token));
  } catch (cause) {
    throw new AppError('invalid-argument', 'token must be a receipt of the fake store', { cause });
  }
}

function createFakeReceiptVerifier(platform) {
  function toSubscription({ subscriptionId, productId, expiresAt }) {
    const isPro = expiresAt > Date.now();
    return { platform, subscriptionId, productId, expiresAt, isPro, willRenew: isPro };
  }
  return {
    verifyReceipt: async (token) => toSubscription(parseToken(token)),
    fetchSubscription: async (subscription) => toSubscription(subscription),
  };
}

export function createFakeReceiptVerifiers() {
  return { ios: createFakeReceiptVerifier('ios'), android: createFakeReceiptVerifier('android') };
}
