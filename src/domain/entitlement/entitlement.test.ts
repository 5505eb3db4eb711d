import { millisecondsInDay } from 'date-fns/constants';
import { buildSubscription } from '../../../test/support/fixtures/subscriptions';
import { TEST_START_MS } from '../../../test/support/testTime';
import { describeAccess } from './describeAccess';
import { type Entitlements, getAccessSource } from './entitlement';

const buildEntitlements = (overrides: Partial<Entitlements>): Entitlements => ({
  subscription: null,
  grant: null,
  ...overrides,
});

describe('getAccessSource', () => {
  test.each([
    ['before expiry', -1, 'subscription'],
    ['just inside 3 days after expiry', 3 * millisecondsInDay - 1, 'subscription'],
    ['3 days after expiry', 3 * millisecondsInDay, null],
  ])('evaluates an active subscription %s', (_, sinceExpiryMs, expectedSource) => {
    const subscription = buildSubscription(TEST_START_MS, { expiresAtMs: TEST_START_MS - sinceExpiryMs });

    expect(getAccessSource(buildEntitlements({ subscription }), TEST_START_MS)).toBe(expectedSource);
  });

  test('gives no access for an inactive subscription that has not expired', () => {
    const subscription = buildSubscription(TEST_START_MS, { active: false });

    expect(getAccessSource(buildEntitlements({ subscription }), TEST_START_MS)).toBeNull();
  });

  test('uses the grant when the subscription has ended', () => {
    const subscription = buildSubscription(TEST_START_MS, { active: false });
    const grant = { active: true, expiresAtMs: TEST_START_MS + millisecondsInDay };

    expect(getAccessSource({ subscription, grant }, TEST_START_MS)).toBe('grant');
  });
});

describe('describeAccess on 9 January 2027', () => {
  test.each([
    ['Free trial until 8 February', 30, { trial: true }],
    ['Quarterly, until 8 February', 30, {}],
    ['Go online by 11 January to confirm your access', -1, {}],
    ['Go online to confirm your access', -4, {}],
    ['Your subscription has ended', -1, { active: false }],
  ])('describes a subscription as "%s"', (expectedText, remainingDays, overrides) => {
    const expiresAtMs = TEST_START_MS + remainingDays * millisecondsInDay;
    const subscription = buildSubscription(TEST_START_MS, { expiresAtMs, ...overrides });

    expect(describeAccess(buildEntitlements({ subscription }), TEST_START_MS)).toBe(expectedText);
  });

  test.each([
    [
      'Access granted until 9 January 2028',
      { active: true, expiresAtMs: TEST_START_MS + 365 * millisecondsInDay },
    ],
    ['Your access has ended', { active: false, expiresAtMs: TEST_START_MS - millisecondsInDay }],
  ])('describes a grant as "%s"', (expectedText, grant) => {
    expect(describeAccess(buildEntitlements({ grant }), TEST_START_MS)).toBe(expectedText);
  });

  test('returns null without any entitlement', () => {
    expect(describeAccess(buildEntitlements({}), TEST_START_MS)).toBeNull();
  });
});
