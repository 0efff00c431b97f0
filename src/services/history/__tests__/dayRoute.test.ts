import { buildRecord } from '../../../../test/support/buildRecord';
import { computeRouteLengthM } from '../dayRoute';

it('adds up the distances between consecutive records', () => {
  const records = [
    buildRecord(),
    buildRecord({ minute: 5, northM: 300 }),
    buildRecord({ minute: 10, northM: 100 }),
  ];

  expect(computeRouteLengthM(records)).toBeCloseTo(500);
});

it('does not count the stretch after a disconnect', () => {
  const records = [buildRecord({ source: 'disconnect' }), buildRecord({ minute: 2, northM: 300 })];

  expect(computeRouteLengthM(records)).toBe(0);
});

it('does not count a stretch of 6 h without a periodic check', () => {
  expect(computeRouteLengthM([buildRecord(), buildRecord({ minute: 360, northM: 300 })])).toBe(0);
});

it('counts the departure after a 6 h stay that periodic checks confirmed', () => {
  const stay = buildRecord({ confirmedAt: buildRecord({ minute: 355 }).recordedAt });

  expect(computeRouteLengthM([stay, buildRecord({ minute: 360, northM: 300 })])).toBeCloseTo(300);
});
