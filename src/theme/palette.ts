/** The colours that text and icons take. Each has a contrast of at least 4.5:1 on every surface. */
export type Tone = 'text' | 'secondary' | 'accent' | 'success' | 'info' | 'danger';

export interface Palette extends Record<Tone, string> {
  background: string;
  surface: string;
  inset: string;
  border: string;
  /** Inactive parts of switches, sliders and charts. */
  track: string;
  /** Replaces the tones that lack contrast on their own tint. */
  onTint: Partial<Record<Tone, string>>;
}

/** The colours that are the same in both themes. */
export const brandColors = {
  amber: '#F59E0B',
  amberLight: '#FCD34D',
  amberDark: '#D97706',
  onAmber: '#1C1917',
  blue: '#3B82F6',
  green: '#22C55E',
  red: '#DC2626',
  slate: '#94A3B8',
  navy: '#1A2744',
  white: '#FFFFFF',
  scrim: 'rgba(3, 7, 18, 0.7)',
} as const;

export const palettes: Record<'dark' | 'light', Palette> = {
  dark: {
    background: '#0D1527',
    surface: '#1A2744',
    inset: '#162035',
    border: '#2D3F63',
    track: '#3B5080',
    text: '#E2E8F0',
    secondary: '#94A3B8',
    accent: '#F59E0B',
    onTint: { secondary: '#A9B6C9', danger: '#FA8585' },
    success: '#4ADE80',
    info: '#60A5FA',
    danger: '#F87171',
  },
  light: {
    background: '#F4F4F5',
    surface: '#FFFFFF',
    inset: '#F4F4F5',
    border: '#E5E7EB',
    track: '#CBD0D8',
    text: '#111827',
    secondary: '#5B6472',
    accent: '#B45309',
    onTint: { accent: '#92400E', secondary: '#4B5563' },
    success: '#166534',
    info: '#1D4ED8',
    danger: '#B91C1C',
  },
};

const TINT_OPACITY = 0.13;

/** Appends `opacity` (0…1) to a `#RRGGBB` colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

interface Tint {
  base: string;
  fill: string;
  outline: string;
  content: string;
}

/** Returns a translucent fill in `tone`, and the colour for content that stands on it. */
export function getTint(palette: Palette, tone: Tone): Tint {
  const baseColor = tone === 'accent' ? brandColors.amber : palette[tone];
  return {
    base: baseColor,
    fill: applyOpacity(baseColor, TINT_OPACITY),
    outline: applyOpacity(baseColor, 3 * TINT_OPACITY),
    content: palette.onTint[tone] ?? palette[tone],
  };
}
