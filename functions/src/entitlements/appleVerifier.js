// Verifies a StoreKit 2 signed transaction, then asks the App Store for the subscription's current state:
// a transaction keeps its valid signature after it expires or is refunded.
import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { assertProProduct, createInvalidReceiptError, createStoreError } from './receiptErrors.js';

const ACTIVE_STATUSES = [Status.ACTIVE, Status.BILLING_GRACE_PERIOD];

/** `enableOnlineChecks` also asks Apple whether a signing certificate has been revoked. */
export function createAppleVerifier({
  bundleId,
  appAppleId,
  issuerId,
  keyId,
  signingKey,
  rootCertificates,
  enableOnlineChecks,
}) {
  const createClients = (environment) => ({
    decoder: new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId),
    api: new AppStoreServerAPIClient(signingKey, keyId, issuerId, bundleId, environment),
  });
  // App Review and TestFlight buy in the sandbox. The library's other environments skip the signature check.
  const clientsByEnvironment = {
    [Environment.PRODUCTION]: createClients(Environment.PRODUCTION),
    [Environment.SANDBOX]: createClients(Environment.SANDBOX),
  };

  async function decodeTransaction(token, environment = Environment.PRODUCTION) {
    try {
      return await clientsByEnvironment[environment].decoder.verifyAndDecodeTransaction(token);
    } catch ({ status }) {
      if (status === VerificationStatus.INVALID_ENVIRONMENT && environment === Environment.PRODUCTION) {
        return decodeTransaction(token, Environment.SANDBOX);
      }
      if (status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw createStoreError('Apple OCSP');
      throw createInvalidReceiptError(`token failed verification with ${VerificationStatus[status]}`);
    }
  }

  async function fetchStatus(api, originalTransactionId) {
    const response = await api.getAllSubscriptionStatuses(originalTransactionId).catch((error) => {
      if (error.httpStatusCode !== 404) throw createStoreError('App Store', error.httpStatusCode);
    });
    const item = response?.data
      .flatMap((group) => group.lastTransactions)
      .find((candidate) => candidate.originalTransactionId === originalTransactionId);
    if (!item) throw createInvalidReceiptError('The App Store has no subscription for this transaction');
    return item;
  }

  /** `subscriptionId` is `<environment>:<originalTransactionId>`. */
  async function fetchSubscription({ subscriptionId }) {
    const [environment, originalTransactionId] = subscriptionId.split(':');
    const { api, decoder } = clientsByEnvironment[environment];
    const { status, signedTransactionInfo, signedRenewalInfo } = await fetchStatus(
      api,
      originalTransactionId,
    );
    const transaction = await decoder.verifyAndDecodeTransaction(signedTransactionInfo);
    const renewal = await decoder.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    const isPro = ACTIVE_STATUSES.includes(status) && !transaction.revocationDate;
    const periodEndAt =
      status === Status.BILLING_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
    return {
      platform: 'ios',
      subscriptionId,
      productId: transaction.productId,
      isPro,
      expiresAt: transaction.revocationDate ?? periodEndAt,
      willRenew: isPro && renewal.autoRenewStatus === AutoRenewStatus.ON,
    };
  }

  async function verifyReceipt(token) {
    const { environment, originalTransactionId, productId } = await decodeTransaction(token);
    assertProProduct(productId);
    return fetchSubscription({ subscriptionId: `${environment}:${originalTransactionId}` });
  }

  return { verifyReceipt, fetchSubscription };
}
