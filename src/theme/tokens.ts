export const spacing = { xs: 4, sm: 8, md: 12, lg: 16 } as const;

export const radii = { xs: 6, sm: 10, md: 14, lg: 18, xl: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** The strip at the screen's left edge that belongs to swipe-back, and to no other gesture. */
export const SWIPE_BACK_EDGE_WIDTH = 20;

export const MOTION_DURATION_MS = 350;

export const fontFamilies = {
  regular: 'Nunito_400Regular',
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extrabold: 'Nunito_800ExtraBold',
} as const;

export const textVariants = {
  caption: { fontSize: 12, lineHeight: 17, fontFamily: fontFamilies.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  heading: { fontSize: 18, lineHeight: 25, fontFamily: fontFamilies.extrabold },
  title: { fontSize: 22, lineHeight: 30, fontFamily: fontFamilies.extrabold },
  headline: { fontSize: 28, lineHeight: 36, fontFamily: fontFamilies.extrabold },
  display: { fontSize: 56, lineHeight: 72, fontFamily: fontFamilies.extrabold },
} as const;

export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.25)';
