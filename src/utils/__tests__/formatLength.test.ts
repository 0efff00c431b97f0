import { formatLength } from '../formatLength';

it.each([
  [12.4, 'm', '12 m'],
  [999.6, 'm', '1 km'],
  [2140, 'm', '2.1 km'],
  [500, 'ft', '1,640 ft'],
  [5000, 'ft', '3.1 mi'],
] as const)('formats %d m in %s as "%s"', (lengthM, units, expectedText) => {
  expect(formatLength(lengthM, units)).toBe(expectedText);
});
