import { computeSignalStrength, countSignalBars, isValidRssi } from '../signal';

it.each([
  [-127, false],
  [-126, true],
  [-1, true],
  [0, false],
  [127, false],
  [null, false],
])('isValidRssi(%s) is %s', (rssiDbm, expected) => {
  expect(isValidRssi(rssiDbm)).toBe(expected);
});

it.each([
  [-126, 1],
  [-89, 1],
  [-88, 2],
  [-78, 3],
  [-68, 4],
])('shows %i dBm with a bar count of %i', (rssiDbm, expectedCount) => {
  expect(countSignalBars(rssiDbm)).toBe(expectedCount);
});

it.each([
  [-120, 0],
  [-77.5, 0.5],
  [-30, 1],
])('maps %f dBm to a strength of %f', (rssiDbm, expectedStrength) => {
  expect(computeSignalStrength(rssiDbm)).toBe(expectedStrength);
});
