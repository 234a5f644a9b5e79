// The failures that both stores' verifiers report.
import { PRODUCT_IDS } from '../../../domain/entitlement.js';
import { AppError } from '../../../domain/errors.js';

export function createInvalidReceiptError(message) {
  return new AppError('invalid-argument', message, {
    reason: 'invalid-receipt',
    userMessage: 'The store didn’t recognize this purchase. If you were charged, contact support.',
  });
}

export function createStoreError(storeName, httpStatus) {
  return new AppError('unavailable', `${storeName} request failed with status ${httpStatus ?? 'none'}`, {
    userMessage: 'The store isn’t answering. Try again in a few minutes.',
  });
}

export function assertProProduct(productId) {
  if (!Object.values(PRODUCT_IDS).includes(productId)) {
    throw createInvalidReceiptError(`productId must be one of PRODUCT_IDS, received ${productId}`);
  }
}
