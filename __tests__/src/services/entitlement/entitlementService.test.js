import { createStore } from 'zustand/vanilla';

import { createFakeBilling } from '../../../../dev/fakes/billing.js';
import { createFakeReceiptVerifiers } from '../../../../dev/functions/fakeReceiptVerifier.js';
import { FEATURES } from '../../../../domain/access.js';
import { PRODUCT_IDS } from '../../../../domain/entitlement.js';
import { AppError } from '../../../../domain/errors.js';
import { createEntitlementService } from '../../../../src/services/entitlement/entitlementService.js';
import { createMemoryAdapters } from '../../../support/memoryAdapters.js';

const DAY_MS = 24 * 60 * 60_000;
const START_MS = Date.UTC(2026, 9, 12);
const PRO = {
  isPro: true,
  expiresAt: START_MS + 30 * DAY_MS,
  willRenew: true,
  productId: PRODUCT_IDS.monthly,
  platform: 'ios',
};
const LAPSED = { ...PRO, isPro: false, willRenew: false };

let server;
let adapters;

async function callFunction(name, data) {
  if (!adapters.network.isOnline() || name === server.unreachableFunction)
    throw new AppError('unavailable', 'Offline');
  if (name === 'verifyReceipt')
    server.entitlement = await createFakeReceiptVerifiers().ios.verifyReceipt(data.token);
  return { entitlement: server.entitlement };
}

const setUserId = (uid) => adapters.account.store.setState({ user: uid && { uid, role: 'member' } });
const hasPro = (service) => service.canUse(FEATURES.catalog);
const flushRequests = () => jest.advanceTimersByTimeAsync(0);

async function launchService() {
  const service = createEntitlementService(adapters);
  await service.load();
  return service;
}

async function startService(entitlement) {
  server.entitlement = entitlement;
  const service = await launchService();
  service.start();
  await flushRequests();
  return service;
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  server = { entitlement: null };
  const account = { store: createStore(() => ({ user: { uid: 'first', role: 'member' } })) };
  const billing = createFakeBilling({ auth: { getUserId: () => account.store.getState().user.uid } });
  adapters = { ...createMemoryAdapters(), account, billing, callFunction: jest.fn(callFunction) };
});
afterEach(() => jest.useRealTimers());

describe('checks', () => {
  it('reads the entitlement at launch', async () => {
    expect(hasPro(await startService(PRO))).toBe(true);
  });

  it('notices a lapse when the app returns to the foreground', async () => {
    const service = await startService(PRO);
    adapters.appState.setForeground(false);
    server.entitlement = LAPSED;
    adapters.appState.setForeground(true);
    await flushRequests();
    expect(hasPro(service)).toBe(false);
  });

  it('notices an expiry while the app stays open', async () => {
    const service = await startService({ ...PRO, expiresAt: START_MS + 90_000 });
    server.entitlement = LAPSED;
    await jest.advanceTimersByTimeAsync(120_000);
    expect(service.store.getState().isPro).toBe(false);
  });

  it('does not pass Pro on to the next user', async () => {
    const service = await startService(PRO);
    adapters.network.setOnline(false);
    setUserId('second');
    expect(service.store.getState()).toMatchObject({ isPro: false, entitlement: null });
  });

  it('ignores an answer that arrives after its user signed out', async () => {
    const service = await launchService();
    adapters.callFunction.mockImplementationOnce(async () => {
      setUserId('second');
      return { entitlement: PRO };
    });
    await service.refreshEntitlement();
    expect(service.store.getState().isPro).toBe(false);
  });
});

describe('offline', () => {
  async function launchOfflineAt(nowMs) {
    adapters.network.setOnline(false);
    jest.setSystemTime(nowMs);
    const service = await launchService();
    await service.refreshEntitlement();
    return service;
  }

  beforeEach(async () => {
    server.entitlement = PRO;
    await (await launchService()).refreshEntitlement();
  });

  it('honours Pro on the seventh day', async () => {
    expect(hasPro(await launchOfflineAt(START_MS + 6.9 * DAY_MS))).toBe(true);
  });

  it('ends Pro after 7 days without a relaunch', async () => {
    const service = await launchOfflineAt(START_MS + DAY_MS);
    jest.setSystemTime(START_MS + 7 * DAY_MS);
    expect(hasPro(service)).toBe(false);
  });

  it('does not regain Pro when the clock is set back', async () => {
    await launchOfflineAt(START_MS + 8 * DAY_MS);
    expect(hasPro(await launchOfflineAt(START_MS + DAY_MS))).toBe(false);
  });

  it('regains Pro on reconnecting', async () => {
    const service = await launchOfflineAt(START_MS + 8 * DAY_MS);
    service.start();
    await flushRequests();
    adapters.network.setOnline(true);
    await flushRequests();
    expect(hasPro(service)).toBe(true);
  });
});

describe('purchases', () => {
  it('activates Pro once the server has verified the receipt', async () => {
    const service = await startService(null);
    expect(await service.purchasePlan(PRODUCT_IDS.yearly)).toBe('active');
  });

  it.each(['pending', 'cancelled'])('grants nothing for a %s purchase', async (outcome) => {
    const service = await startService(null);
    adapters.billing.setOutcome(outcome);
    expect(await service.purchasePlan(PRODUCT_IDS.yearly)).toBe(outcome);
    expect(hasPro(service)).toBe(false);
  });

  it('does not charge an account that already has Pro', async () => {
    const service = await startService(null);
    server.entitlement = PRO;
    await service.purchasePlan(PRODUCT_IDS.yearly);
    expect(await adapters.billing.currentEntitlement()).toBeNull();
  });

  it('does not charge while the server is unreachable', async () => {
    const service = await startService(null);
    adapters.network.setOnline(false);
    await expect(service.purchasePlan(PRODUCT_IDS.yearly)).rejects.toMatchObject({ code: 'unavailable' });
    expect(await adapters.billing.currentEntitlement()).toBeNull();
  });

  it('sends a paid receipt again at the next check when its verification failed', async () => {
    const service = await startService(null);
    server.unreachableFunction = 'verifyReceipt';
    expect(await service.purchasePlan(PRODUCT_IDS.yearly)).toBe('unverified');
    server.unreachableFunction = null;
    await service.refreshEntitlement();
    expect(hasPro(service)).toBe(true);
  });

  it('restores a subscription that the store holds', async () => {
    const service = await startService(null);
    adapters.billing.setSubscriptionActive(true);
    expect(await service.restorePurchases()).toBe('active');
  });

  it('reports that there is nothing to restore', async () => {
    expect(await (await startService(null)).restorePurchases()).toBe('inactive');
  });
});
