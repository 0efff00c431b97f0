import { getCompassPoint, unwrapHeading } from '../heading';

it.each([
  [22, 'N'],
  [23, 'NE'],
  [180, 'S'],
  [359, 'N'],
])('names a heading of %i° %s', (headingDegrees, expectedPoint) => {
  expect(getCompassPoint(headingDegrees)).toBe(expectedPoint);
});

it.each([
  [350, 10, 370],
  [10, 350, -10],
  [370, 20, 380],
])('turns the short way from %i° to %i°', (previousDegrees, headingDegrees, expectedDegrees) => {
  expect(unwrapHeading(previousDegrees, headingDegrees)).toBe(expectedDegrees);
});
