import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Tone } from '../theme/palette';
import { fontFamilies, textVariants } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

/** Text scales to 200%, but no variant grows past this size unless it starts there. */
const MAX_SCALED_FONT_SIZE = 40;

interface Props extends TextProps {
  variant?: keyof typeof textVariants;
  weight?: keyof typeof fontFamilies;
  tone?: Tone;
  /** Overrides `tone`, for text on a fill. */
  color?: string;
  isCentered?: boolean;
}

export default function AppText({
  variant = 'body',
  weight,
  tone = 'text',
  color,
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  const variantStyle = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(2, Math.max(1, MAX_SCALED_FONT_SIZE / variantStyle.fontSize))}
      {...textProps}
      style={[
        variantStyle,
        { color: color ?? palette[tone] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
