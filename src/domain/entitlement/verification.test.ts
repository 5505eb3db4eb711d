import { millisecondsInDay } from 'date-fns/constants';
import { buildSubscription } from '../../../test/support/fixtures/subscriptions';
import { TEST_START_MS } from '../../../test/support/testTime';
import { isVerificationDue, selectSubscription, type VerificationResult } from './verification';

describe('isVerificationDue', () => {
  test.each([
    ['verified under a day ago', { lastVerifiedMs: TEST_START_MS - millisecondsInDay + 1 }, false],
    ['verified a day ago', { lastVerifiedMs: TEST_START_MS - millisecondsInDay }, true],
    ['verified before the clock was set back', { lastVerifiedMs: TEST_START_MS + millisecondsInDay }, true],
    ['at its expiry', { expiresAtMs: TEST_START_MS }, true],
    ['that is inactive', { active: false }, true],
  ])('evaluates a subscription %s', (_, overrides, expected) => {
    expect(isVerificationDue(buildSubscription(TEST_START_MS, overrides), TEST_START_MS)).toBe(expected);
  });
});

describe('selectSubscription', () => {
  const stored = buildSubscription(TEST_START_MS);
  const ended = { ...stored, active: false };
  const later = buildSubscription(TEST_START_MS + millisecondsInDay);
  const laterEnded = { ...later, active: false };

  test.each<[string, VerificationResult, VerificationResult, VerificationResult]>([
    ['keeps the stored one when the server is unreachable', 'unreachable', 'unreachable', stored],
    ['keeps the stored one when another receipt is refused', stored, 'refused', stored],
    ['keeps an unverified stored one when another receipt is refused', 'unreachable', 'refused', stored],
    ['prefers an active one to an inactive one that expires later', stored, laterEnded, stored],
    ['prefers the active one that expires last', stored, later, later],
    ['replaces a refused stored one with a valid one', 'refused', later, later],
    ['ends the stored one when its own receipt is refused', 'refused', 'unreachable', ended],
    ['ends the stored one when it verifies as inactive', ended, 'refused', ended],
  ])('%s', (_, storedResult, otherResult, expected) => {
    const resultsByToken = new Map([
      [stored.receipt.token, storedResult],
      [later.receipt.token, otherResult],
    ]);

    expect(selectSubscription(stored, resultsByToken)).toEqual(expected);
  });
});
