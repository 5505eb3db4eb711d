import { addFailedAttempt, getWallClockWaitMs, isValidPin } from './pinRules';

test.each(['0000', '12345', '007007'])('accepts the PIN %s', (pin) => {
  expect(isValidPin(pin)).toBe(true);
});

test.each(['', '123', '1234567', '12a4', '12 34'])('rejects the PIN "%s"', (pin) => {
  expect(isValidPin(pin)).toBe(false);
});

test('does not lock out on the fourth failure', () => {
  expect(addFailedAttempt({ failedPins: 3, lockUntilMs: null }, 1000)).toEqual({
    failedPins: 4,
    lockUntilMs: null,
  });
});

test('locks out for 60 s on the fifth failure', () => {
  expect(addFailedAttempt({ failedPins: 4, lockUntilMs: null }, 1000)).toEqual({
    failedPins: 0,
    lockUntilMs: 61_000,
  });
});

test('has no wait once the lockout has passed', () => {
  expect(getWallClockWaitMs({ failedPins: 0, lockUntilMs: 61_000 }, 70_000)).toBe(0);
});
