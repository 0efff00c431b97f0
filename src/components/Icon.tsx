import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6';
import type { ReactElement } from 'react';

import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

export type IconName = FontAwesome6SolidIconName | 'bluetooth-b';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`, for an icon on a fill. */
  color?: string;
}

/** A decorative icon. The control around it carries the label. */
export default function Icon({ name, size = 18, tone = 'text', color }: Props): ReactElement {
  const palette = usePalette();
  const glyphProps = { size, color: color ?? palette[tone], 'aria-hidden': true };
  return name === 'bluetooth-b' ? (
    <FontAwesome6 iconStyle="brand" name={name} {...glyphProps} />
  ) : (
    <FontAwesome6 iconStyle="solid" name={name} {...glyphProps} />
  );
}
