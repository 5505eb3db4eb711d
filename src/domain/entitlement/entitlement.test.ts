import { millisecondsInDay as DAY_MS } from 'date-fns/constants';
import { buildSubscription } from '../../../test/support/subscription';
import { TEST_START_MS as NOW_MS } from '../../../test/support/testTime';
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
    ['just inside 3 days after expiry', 3 * DAY_MS - 1, 'subscription'],
    ['3 days after expiry', 3 * DAY_MS, null],
  ])('evaluates an active subscription %s', (_, sinceExpiryMs, expectedSource) => {
    const subscription = buildSubscription(NOW_MS, { expiresAtMs: NOW_MS - sinceExpiryMs });

    expect(getAccessSource(buildEntitlements({ subscription }), NOW_MS)).toBe(expectedSource);
  });

  test('gives no access for an inactive subscription that has not expired', () => {
    const subscription = buildSubscription(NOW_MS, { active: false });

    expect(getAccessSource(buildEntitlements({ subscription }), NOW_MS)).toBeNull();
  });

  test('uses the grant when the subscription has ended', () => {
    const subscription = buildSubscription(NOW_MS, { active: false });
    const grant = { active: true, expiresAtMs: NOW_MS + DAY_MS };

    expect(getAccessSource({ subscription, grant }, NOW_MS)).toBe('grant');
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
    const expiresAtMs = NOW_MS + remainingDays * DAY_MS;
    const subscription = buildSubscription(NOW_MS, { expiresAtMs, ...overrides });

    expect(describeAccess(buildEntitlements({ subscription }), NOW_MS)).toBe(expectedText);
  });

  test.each([
    ['Access granted until 9 January 2028', { active: true, expiresAtMs: NOW_MS + 365 * DAY_MS }],
    ['Your access has ended', { active: false, expiresAtMs: NOW_MS - DAY_MS }],
  ])('describes a grant as "%s"', (expectedText, grant) => {
    expect(describeAccess(buildEntitlements({ grant }), NOW_MS)).toBe(expectedText);
  });

  test('returns null without any entitlement', () => {
    expect(describeAccess(buildEntitlements({}), NOW_MS)).toBeNull();
  });
});
