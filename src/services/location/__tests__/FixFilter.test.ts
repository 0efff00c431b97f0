import { getPositionNorth, HOME, START_TIME_MS } from '../../../../test/support/testPhone';
import type { Fix } from '../../../adapters/LocationProvider';
import { FixFilter } from '../FixFilter';

function buildFix(overrides: Partial<Fix> = {}) {
  return { ...HOME, accuracyM: 10, timestampMs: START_TIME_MS, ...overrides };
}

/** Returns the accepted ones among fixes that are 15 s apart, in metres north of `HOME`. */
function filterTrack(trackM: number[]) {
  const filter = new FixFilter();
  return trackM.filter((northM, index) => {
    const fix = buildFix({ ...getPositionNorth(northM), timestampMs: index * 15_000 });
    return filter.evaluateFix(fix, fix.timestampMs) === 'accepted';
  });
}

it.each([
  [-1, 'inaccurate'],
  [0, 'inaccurate'],
  [0.1, 'accepted'],
  [200, 'accepted'],
  [200.1, 'inaccurate'],
  [NaN, 'inaccurate'],
])('rates an accuracy of %f m as %s', (accuracyM, expectedVerdict) => {
  expect(new FixFilter().evaluateFix(buildFix({ accuracyM }), START_TIME_MS)).toBe(expectedVerdict);
});

it.each([
  [120_000, 'accepted'],
  [120_001, 'stale'],
  [-120_001, 'stale'],
])('rates an age of %i ms as %s', (ageMs, expectedVerdict) => {
  expect(new FixFilter().evaluateFix(buildFix(), START_TIME_MS + ageMs)).toBe(expectedVerdict);
});

it.each([0, 1000])('rejects a fix from %i ms before the previous one', (offsetMs) => {
  const filter = new FixFilter();
  filter.evaluateFix(buildFix(), START_TIME_MS);

  const verdict = filter.evaluateFix(
    buildFix({ timestampMs: START_TIME_MS - offsetMs }),
    START_TIME_MS,
  );

  expect(verdict).toBe('out_of_order');
});

it.each([
  { behaviour: 'drops an outlier', trackM: [0, 900, 5], expectedM: [0, 5] },
  {
    behaviour: 'drops each of two separate outliers',
    trackM: [0, 900, 5, 900, 0],
    expectedM: [0, 5, 0],
  },
  { behaviour: 'accepts a confirmed jump', trackM: [0, 900, 905], expectedM: [0, 905] },
  {
    behaviour: 'follows a car',
    trackM: [0, 450, 900, 1350, 1800],
    expectedM: [0, 900, 1350, 1800],
  },
])('$behaviour', ({ trackM, expectedM }) => {
  expect(filterTrack(trackM)).toEqual(expectedM);
});
