import { createViewport, fitCamera, projectPosition } from '../mapCamera';

const SIZE = { width: 300, height: 200 };
const PADDING = { top: 60, bottom: 20, horizontal: 20 };

it('fits the focus between the top and bottom padding', () => {
  const focus = [
    { lat: 52.2, lon: 1.1 },
    { lat: 52.1, lon: 1.1 },
  ];

  const viewport = createViewport(fitCamera(focus, SIZE, PADDING), SIZE);

  expect(focus.map((position) => Math.round(projectPosition(viewport, position).y))).toEqual([
    60, 180,
  ]);
});

it('limits the zoom for a single position', () => {
  expect(fitCamera([{ lat: 52.1, lon: 1.1 }], SIZE, PADDING).zoom).toBe(16.5);
});

it('fits a map that is lower than its padding', () => {
  const camera = fitCamera(
    [{ lat: 52.1, lon: 1.1, radiusM: 150 }],
    { width: 300, height: 40 },
    PADDING,
  );

  expect(camera.center.lon).toBeCloseTo(1.1);
});
