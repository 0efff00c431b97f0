import { computeDisplayDistance, estimateDistanceM, isWithinReach } from '../distance';

function computeRssiDbm(distanceM: number) {
  return -59 - 20 * Math.log10(distanceM);
}

it.each([
  [-39, 0.1],
  [-59, 1],
  [-69, 3.162],
  [-79, 10],
])('estimates %i dBm as %f m', (rssiDbm, expectedM) => {
  expect(estimateDistanceM(rssiDbm)).toBeCloseTo(expectedM, 3);
});

it.each([
  [0.49, 0],
  [0.51, 1],
  [8.2, 8],
  [9.49, 9],
  [9.51, 10],
  [10.6, 10],
  [12.49, 10],
  [12.51, 15],
])('shows %f m as %i m', (distanceM, expectedM) => {
  expect(computeDisplayDistance(computeRssiDbm(distanceM), 'm')).toBe(expectedM);
});

it.each([
  [3.28, 3],
  [29.4, 29],
  [29.6, 30],
  [30.6, 30],
  [34.9, 30],
  [35.1, 40],
])('shows %f ft as %i ft', (distanceFt, expectedFt) => {
  expect(computeDisplayDistance(computeRssiDbm(distanceFt * 0.3048), 'ft')).toBe(expectedFt);
});

it.each([
  [-95, 65],
  [-95.2, 'weak'],
])('shows %f dBm as %s', (rssiDbm, expectedDistance) => {
  expect(computeDisplayDistance(rssiDbm, 'm')).toBe(expectedDistance);
});

it.each([
  [1, 'm', true],
  [2, 'm', false],
  [3, 'ft', true],
  [4, 'ft', false],
  ['weak', 'm', false],
  [null, 'm', false],
] as const)('isWithinReach(%s, %s) is %s', (distance, units, expected) => {
  expect(isWithinReach(distance, units)).toBe(expected);
});
