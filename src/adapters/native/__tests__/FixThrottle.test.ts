import { FixThrottle } from '../location/FixThrottle';

const FIRST_FIX = { timestampMs: 100_000, accuracyM: 20 };

it.each([
  ['an early fix', { timestampMs: 103_000, accuracyM: 20 }, false],
  ['an early fix with invalid accuracy', { timestampMs: 103_000, accuracyM: -1 }, false],
  ['an early, more accurate fix', { timestampMs: 103_000, accuracyM: 10 }, true],
  ['a fix just short of the interval', { timestampMs: 114_500, accuracyM: 65 }, true],
  ['a fix after the clock was set back', { timestampMs: 0, accuracyM: 20 }, true],
])('acceptFix of %s', (_, fix, expected) => {
  const throttle = new FixThrottle('balanced');
  throttle.acceptFix(FIRST_FIX);

  expect(throttle.acceptFix(fix)).toBe(expected);
});
