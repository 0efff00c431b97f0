import Color from 'color';

import { gradients } from '../gradients';
import { brandColors, getTint, palettes } from '../palette';

const TONES = ['text', 'secondary', 'accent', 'success', 'info', 'danger'] as const;

describe.each([
  ['dark', 'background'],
  ['dark', 'surface'],
  ['light', 'background'],
  ['light', 'surface'],
] as const)('on the %s %s', (mode, surfaceName) => {
  const palette = palettes[mode];
  const surface = Color(palette[surfaceName]);

  it.each(TONES)('gives the %s tone a contrast of at least 4.5', (tone) => {
    expect(Color(palette[tone]).contrast(surface)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TONES)('gives the %s tone a contrast of at least 4.5 on its tint', (tone) => {
    const { base, fill, content } = getTint(palette, tone);
    const tintedSurface = surface.mix(Color(base), Color(fill).alpha());

    expect(Color(content).contrast(tintedSurface)).toBeGreaterThanOrEqual(4.5);
  });
});

it.each([
  [brandColors.onAmber, brandColors.amber],
  [brandColors.white, brandColors.red],
  ...gradients.hero.colors.map((color) => [gradients.hero.contentColor, color]),
])('gives %s a contrast of at least 4.5 on the fill %s', (content, fill) => {
  expect(Color(content).contrast(Color(fill))).toBeGreaterThanOrEqual(4.5);
});
