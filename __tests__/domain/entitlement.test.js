import {
  isCachedEntitlementActive,
  isEntitlementActive,
  selectEntitlement,
} from '../../domain/entitlement.js';

const DAY_MS = 24 * 60 * 60_000;
const NOW_MS = Date.UTC(2026, 9, 12);

describe('isEntitlementActive', () => {
  it.each([
    ['before its expiry', { isPro: true, expiresAt: NOW_MS + 1 }, true],
    ['with no expiry', { isPro: true, expiresAt: null }, true],
    ['at its expiry', { isPro: true, expiresAt: NOW_MS }, false],
    ['after a refund', { isPro: false, expiresAt: NOW_MS + DAY_MS }, false],
    ['that is missing', null, false],
  ])('evaluates an entitlement %s', (_description, entitlement, expected) => {
    expect(isEntitlementActive(entitlement, NOW_MS)).toBe(expected);
  });
});

describe('selectEntitlement', () => {
  const active = { isPro: true, expiresAt: NOW_MS + DAY_MS };

  it('prefers the one with no expiry', () => {
    const indefinite = { isPro: true, expiresAt: null };
    expect(selectEntitlement([active, indefinite], NOW_MS)).toBe(indefinite);
  });

  it('prefers an active one to a refunded one with a later expiry', () => {
    expect(selectEntitlement([{ isPro: false, expiresAt: NOW_MS + 9 * DAY_MS }, active], NOW_MS)).toBe(
      active,
    );
  });
});

describe('isCachedEntitlementActive', () => {
  function buildCache({ lastObservedAt = NOW_MS, ...changes } = {}) {
    const entitlement = { isPro: true, expiresAt: NOW_MS + 30 * DAY_MS, willRenew: true, ...changes };
    return { entitlement, verifiedAt: NOW_MS, lastObservedAt };
  }

  it('holds until 7 days after verification', () => {
    expect(isCachedEntitlementActive(buildCache(), NOW_MS + 7 * DAY_MS - 1)).toBe(true);
  });

  it('ends 7 days after verification', () => {
    expect(isCachedEntitlementActive(buildCache(), NOW_MS + 7 * DAY_MS)).toBe(false);
  });

  it('holds across a renewal date', () => {
    expect(isCachedEntitlementActive(buildCache({ expiresAt: NOW_MS + DAY_MS }), NOW_MS + 2 * DAY_MS)).toBe(
      true,
    );
  });

  it('ends at the expiry of a subscription that does not renew', () => {
    const cache = buildCache({ expiresAt: NOW_MS + DAY_MS, willRenew: false });
    expect(isCachedEntitlementActive(cache, NOW_MS + 2 * DAY_MS)).toBe(false);
  });

  it('does not hold on a clock set before the verification', () => {
    expect(isCachedEntitlementActive(buildCache(), NOW_MS - DAY_MS)).toBe(false);
  });

  it('tolerates a clock correction of a minute', () => {
    expect(isCachedEntitlementActive(buildCache(), NOW_MS - 60_000)).toBe(true);
  });

  it('does not return when the clock is set back into the 7 days', () => {
    expect(
      isCachedEntitlementActive(buildCache({ lastObservedAt: NOW_MS + 8 * DAY_MS }), NOW_MS + DAY_MS),
    ).toBe(false);
  });
});
