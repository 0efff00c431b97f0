import { computeDistanceM, offsetPosition } from '../geo';

it.each([
  { route: 'no movement', from: { lat: 52, lon: 1 }, to: { lat: 52, lon: 1 }, expectedM: 0 },
  { route: '1° north', from: { lat: 0, lon: 0 }, to: { lat: 1, lon: 0 }, expectedM: 111_195 },
  {
    route: '1° east at 60° N',
    from: { lat: 60, lon: 0 },
    to: { lat: 60, lon: 1 },
    expectedM: 55_597,
  },
  {
    route: '1° across the antimeridian',
    from: { lat: 0, lon: 179.5 },
    to: { lat: 0, lon: -179.5 },
    expectedM: 111_195,
  },
  {
    route: 'antipodes',
    from: { lat: 30, lon: 10 },
    to: { lat: -30, lon: -170 },
    expectedM: 20_015_087,
  },
])('measures $route as $expectedM m', ({ from, to, expectedM }) => {
  expect(computeDistanceM(from, to)).toBeCloseTo(expectedM, 0);
});

it('offsets a position by metres north and east', () => {
  const origin = { lat: 60, lon: 10 };

  const position = offsetPosition(origin, { northM: 300, eastM: 400 });

  expect(computeDistanceM(origin, position)).toBeCloseTo(500, 1);
});
