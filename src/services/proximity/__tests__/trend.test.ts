import { classifySignalTrend } from '../trend';

/** Classifies readings that are 1 s apart, at the time of the last one. */
function classifySeries(rssiValuesDbm: number[]) {
  const readings = rssiValuesDbm.map((rssiDbm, index) => ({ atMs: (index + 1) * 1000, rssiDbm }));
  return classifySignalTrend(readings, rssiValuesDbm.length * 1000);
}

it.each([
  [3, 'warmer'],
  [2.9, 'steady'],
  [-2.9, 'steady'],
  [-3, 'colder'],
])('classifies a change of %f dB as %s', (changeDb, expectedTrend) => {
  expect(classifySeries([-70, -70, -70, ...Array(3).fill(-70 + changeDb)])).toBe(expectedTrend);
});

it('classifies exactly 3 dB between fractional means as warmer', () => {
  expect(classifySeries([-65, -65, -66, -62, -62, -63])).toBe('warmer');
});

it('is steady until there are readings in both 3 s windows', () => {
  expect(classifySeries([-90, -70, -50])).toBe('steady');
});

it('ignores readings that are older than 6 s', () => {
  expect(classifySeries([-120, -70, -70, -70, -70, -70, -70])).toBe('steady');
});
