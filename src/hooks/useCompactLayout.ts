import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.3;

interface CompactLayout {
  /** The screen is narrow for its text size. */
  isNarrow: boolean;
  /** The screen is short for its text size. */
  isShort: boolean;
  /** Rows of text no longer fit side by side. */
  hasLargeText: boolean;
}

export function useCompactLayout(): CompactLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
