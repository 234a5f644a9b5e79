import { once } from 'node:events';
import { createServer } from 'node:http';

import { PRODUCT_IDS } from '../../../domain/entitlement.js';
import { createGoogleVerifier } from '../../../functions/src/entitlements/googleVerifier.js';

const DAY_MS = 24 * 60 * 60_000;
const EXPIRES_AT = Date.now() + 30 * DAY_MS;
const INVALID_RECEIPT = { code: 'invalid-argument', reason: 'invalid-receipt' };
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.wayside.test/purchases';
const LOOKUP_REQUEST = `GET ${PURCHASES_PATH}/subscriptionsv2/tokens/token-1`;
const ACKNOWLEDGE_REQUEST = `POST ${PURCHASES_PATH}/subscriptions/${PRODUCT_IDS.monthly}/tokens/token-1:acknowledge`;

let responsesByRequest;
let receivedRequests;
const server = createServer((request, response) => {
  const requestLine = `${request.method} ${request.url}`;
  const { status = 200, body = {} } = responsesByRequest[requestLine] ?? { status: 400 };
  receivedRequests.push(requestLine);
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
});

function createVerifier(packageName = 'app.wayside.test') {
  const rootUrl = `http://127.0.0.1:${server.address().port}/`;
  // The client's default fetch is an ES module, which Jest cannot import.
  return createGoogleVerifier({
    packageName,
    clientOptions: { rootUrl, fetchImplementation: fetch, noProxy: [/127\.0\.0\.1/] },
  });
}

function mockPurchase({
  state = 'ACTIVE',
  expiresAt = EXPIRES_AT,
  productId = PRODUCT_IDS.monthly,
  ...fields
} = {}) {
  const lineItem = {
    productId,
    expiryTime: new Date(expiresAt).toISOString(),
    autoRenewingPlan: { autoRenewEnabled: state !== 'CANCELED' },
  };
  responsesByRequest[LOOKUP_REQUEST] = {
    body: {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [lineItem],
      ...fields,
    },
  };
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));
beforeEach(() => {
  responsesByRequest = { [ACKNOWLEDGE_REQUEST]: {} };
  receivedRequests = [];
  mockPurchase();
});

it('accepts an active subscription', async () => {
  expect(await createVerifier().verifyReceipt('token-1')).toEqual({
    platform: 'android',
    subscriptionId: 'token-1',
    productId: PRODUCT_IDS.monthly,
    isPro: true,
    expiresAt: EXPIRES_AT,
    willRenew: true,
    needsAcknowledgement: true,
  });
});

it('acknowledges a purchase under its product and token', async () => {
  const verifier = createVerifier();
  await verifier.acknowledgeSubscription(await verifier.verifyReceipt('token-1'));
  expect(receivedRequests).toEqual([LOOKUP_REQUEST, ACKNOWLEDGE_REQUEST]);
});

it('needs no second acknowledgement', async () => {
  mockPurchase({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });
  expect(await createVerifier().verifyReceipt('token-1')).toMatchObject({ needsAcknowledgement: false });
});

it('keeps Pro during a grace period', async () => {
  mockPurchase({ state: 'IN_GRACE_PERIOD' });
  expect(await createVerifier().verifyReceipt('token-1')).toMatchObject({ isPro: true });
});

it('keeps a cancelled subscription until its paid period ends', async () => {
  mockPurchase({ state: 'CANCELED' });
  expect(await createVerifier().verifyReceipt('token-1')).toMatchObject({ isPro: true, willRenew: false });
});

it.each([
  ['expired or refunded', { state: 'EXPIRED' }],
  ['on hold', { state: 'ON_HOLD' }],
  ['paused', { state: 'PAUSED' }],
  ['cancelled and past its period', { state: 'CANCELED', expiresAt: Date.now() - DAY_MS }],
])('grants nothing for a subscription that is %s', async (_state, purchase) => {
  mockPurchase(purchase);
  expect(await createVerifier().verifyReceipt('token-1')).toMatchObject({
    isPro: false,
    needsAcknowledgement: false,
  });
});

it('names the subscription that a plan change replaced', async () => {
  mockPurchase({ linkedPurchaseToken: 'token-0' });
  expect(await createVerifier().verifyReceipt('token-1')).toMatchObject({
    replacedSubscriptionId: 'token-0',
  });
});

it.each([
  ['another product', { productId: 'tip_jar' }],
  ['an unpaid purchase', { state: 'PENDING', lineItems: [{ productId: PRODUCT_IDS.monthly }] }],
])('refuses the token of %s', async (_description, purchase) => {
  mockPurchase(purchase);
  await expect(createVerifier().verifyReceipt('token-1')).rejects.toMatchObject(INVALID_RECEIPT);
});

it('refuses a forged token', async () => {
  await expect(createVerifier().verifyReceipt('forged')).rejects.toMatchObject(INVALID_RECEIPT);
});

it('does not read a token as a URL path', async () => {
  await expect(createVerifier().verifyReceipt('../tokens/token-1')).rejects.toMatchObject(INVALID_RECEIPT);
});

it('refuses the token of another app', async () => {
  await expect(createVerifier('com.example.other').verifyReceipt('token-1')).rejects.toMatchObject(
    INVALID_RECEIPT,
  );
});

it('ends a recorded subscription that Google Play no longer keeps', async () => {
  responsesByRequest[LOOKUP_REQUEST] = { status: 410 };
  const subscription = await createVerifier().fetchSubscription({ subscriptionId: 'token-1', isPro: true });
  expect(subscription.isPro).toBe(false);
});

it('reports a Google Play outage as unavailable', async () => {
  responsesByRequest[LOOKUP_REQUEST] = { status: 503 };
  await expect(createVerifier().verifyReceipt('token-1')).rejects.toMatchObject({ code: 'unavailable' });
});
