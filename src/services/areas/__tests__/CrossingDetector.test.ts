import { getPositionNorth, HOME } from '../../../../test/support/testPhone';
import type { Area } from '../../../db/schema';
import { CrossingDetector } from '../CrossingDetector';

const AREA: Area = {
  ...HOME,
  id: 'area',
  trackerId: 'tracker',
  name: 'Home',
  radiusM: 100,
  trigger: 'both',
  enabled: true,
  isSafe: false,
  lastState: 'inside',
};

/** Returns the progress at the last position of `trackM`. */
function evaluateTrack(area: Area, { trackM = [140, 200], intervalMs = 30_000, accuracyM = 10 }) {
  const detector = new CrossingDetector();
  return trackM
    .map((northM, index) =>
      detector.evaluateFix([area], {
        ...getPositionNorth(northM),
        accuracyM,
        timestampMs: index * intervalMs,
      }),
    )
    .at(-1);
}

it.each([
  [{ trackM: [129] }, 'none'],
  [{ trackM: [131] }, 'suspected'],
  [{ trackM: [140, 164.9] }, 'none'],
  [{ trackM: [140, 165.1] }, 'confirmed'],
  [{ intervalMs: 29_999 }, 'none'],
  [{ accuracyM: 30 }, 'confirmed'],
  [{ accuracyM: 31 }, 'none'],
  [{ trackM: [140, 90, 200] }, 'suspected'],
])('rates a departure with %j as %s', (track, expectedProgress) => {
  expect(evaluateTrack(AREA, track)).toBe(expectedProgress);
});

it.each([
  [{ trackM: [95, 75.1] }, 'none'],
  [{ trackM: [95, 74.9] }, 'confirmed'],
  [{ trackM: [10, 10] }, 'confirmed'],
  [{ trackM: [10, 10], intervalMs: 29_999 }, 'none'],
])('rates an arrival with %j as %s', (track, expectedProgress) => {
  expect(evaluateTrack({ ...AREA, lastState: 'outside' }, track)).toBe(expectedProgress);
});

it.each([{ enabled: false }, { lastState: 'unknown' }] as const)(
  'ignores an area with %j',
  (changes) => {
    expect(evaluateTrack({ ...AREA, ...changes }, {})).toBe('none');
  },
);
