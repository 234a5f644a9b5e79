import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';

import { PRODUCT_IDS } from '../../../domain/entitlement.js';
import { createAppleVerifier } from '../../../functions/src/entitlements/appleVerifier.js';
import { createKeyPair, createSigningChain, encodeJson } from '../../support/appStore.js';

const DAY_MS = 24 * 60 * 60_000;
const INVALID_RECEIPT = { code: 'invalid-argument', reason: 'invalid-receipt' };
const TRANSACTION = {
  bundleId: 'app.wayside.test',
  environment: 'Production',
  originalTransactionId: '2000001',
  productId: PRODUCT_IDS.monthly,
  expiresDate: Date.now() + 30 * DAY_MS,
};

const { rootCertificate, signPayload } = createSigningChain();
const verifier = createAppleVerifier({
  bundleId: TRANSACTION.bundleId,
  appAppleId: 1,
  issuerId: 'issuer',
  keyId: 'key',
  signingKey: createKeyPair().privateKey,
  rootCertificates: [rootCertificate],
  enableOnlineChecks: false,
});
// The client's only network call. Its request signing and response validation still run.
const sendRequest = jest.spyOn(AppStoreServerAPIClient.prototype, 'makeFetchRequest');

const signTransaction = (changes) => signPayload({ ...TRANSACTION, ...changes });

function mockSubscriptionStatus({
  status = Status.ACTIVE,
  environment = 'Production',
  transaction,
  renewal,
} = {}) {
  const lastTransaction = {
    status,
    originalTransactionId: TRANSACTION.originalTransactionId,
    signedTransactionInfo: signTransaction({ environment, ...transaction }),
    signedRenewalInfo: signPayload({ environment, autoRenewStatus: 1, ...renewal }),
  };
  sendRequest.mockResolvedValue(Response.json({ data: [{ lastTransactions: [lastTransaction] }] }));
}

beforeEach(() => mockSubscriptionStatus());

it('accepts a signed transaction whose subscription is active', async () => {
  expect(await verifier.verifyReceipt(signTransaction())).toEqual({
    platform: 'ios',
    subscriptionId: 'Production:2000001',
    productId: PRODUCT_IDS.monthly,
    isPro: true,
    expiresAt: TRANSACTION.expiresDate,
    willRenew: true,
  });
});

it('asks the sandbox about a sandbox transaction', async () => {
  mockSubscriptionStatus({ environment: 'Sandbox' });
  await verifier.verifyReceipt(signTransaction({ environment: 'Sandbox' }));
  expect(sendRequest.mock.contexts.at(-1).urlBase).toContain('sandbox');
});

it('finds a renewal from the subscription id alone', async () => {
  const expiresDate = TRANSACTION.expiresDate + 30 * DAY_MS;
  mockSubscriptionStatus({ transaction: { expiresDate } });
  const subscription = await verifier.fetchSubscription({ subscriptionId: 'Production:2000001' });
  expect(subscription).toMatchObject({ isPro: true, expiresAt: expiresDate });
});

it('keeps Pro until the end of a billing grace period', async () => {
  const gracePeriodExpiresDate = Date.now() + 6 * DAY_MS;
  mockSubscriptionStatus({
    status: Status.BILLING_GRACE_PERIOD,
    transaction: { expiresDate: Date.now() - DAY_MS },
    renewal: { gracePeriodExpiresDate },
  });
  expect(await verifier.verifyReceipt(signTransaction())).toMatchObject({
    isPro: true,
    expiresAt: gracePeriodExpiresDate,
  });
});

it('reports that a cancelled subscription will not renew', async () => {
  mockSubscriptionStatus({ renewal: { autoRenewStatus: 0 } });
  expect(await verifier.verifyReceipt(signTransaction())).toMatchObject({ isPro: true, willRenew: false });
});

it.each([
  ['expired', { status: Status.EXPIRED }],
  ['in billing retry', { status: Status.BILLING_RETRY }],
  ['refunded', { status: Status.REVOKED, transaction: { revocationDate: Date.now() } }],
])('grants nothing for a valid signature when the subscription is now %s', async (_state, status) => {
  mockSubscriptionStatus(status);
  expect(await verifier.verifyReceipt(signTransaction())).toMatchObject({ isPro: false, willRenew: false });
});

it.each([
  ['of another app', { bundleId: 'com.example.other' }],
  ['of another product', { productId: 'tip_jar' }],
  ['of the unsigned Xcode environment', { environment: 'Xcode' }],
  ['that the App Store does not list', { originalTransactionId: '9' }],
])('refuses a transaction %s', async (_description, changes) => {
  await expect(verifier.verifyReceipt(signTransaction(changes))).rejects.toMatchObject(INVALID_RECEIPT);
});

it('refuses a transaction signed under another root certificate', async () => {
  const token = createSigningChain().signPayload(TRANSACTION);
  await expect(verifier.verifyReceipt(token)).rejects.toMatchObject(INVALID_RECEIPT);
});

it('refuses a transaction that was edited after signing', async () => {
  const [header, , signature] = signTransaction({ originalTransactionId: '9' }).split('.');
  const token = [header, encodeJson(TRANSACTION), signature].join('.');
  await expect(verifier.verifyReceipt(token)).rejects.toMatchObject(INVALID_RECEIPT);
});

it('refuses a token that is not a signed transaction', async () => {
  await expect(verifier.verifyReceipt('{"isPro":true}')).rejects.toMatchObject(INVALID_RECEIPT);
});

it('reports an App Store outage as unavailable', async () => {
  sendRequest.mockResolvedValue(Response.json({}, { status: 500 }));
  await expect(verifier.verifyReceipt(signTransaction())).rejects.toMatchObject({ code: 'unavailable' });
});
