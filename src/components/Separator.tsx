import { Divider } from '@rneui/themed';
import type { ReactElement } from 'react';

import { usePalette } from '../theme/usePalette';

export default function Separator({ isVertical }: { isVertical?: boolean }): ReactElement {
  return (
    <Divider
      orientation={isVertical ? 'vertical' : 'horizontal'}
      width={1}
      color={usePalette().border}
    />
  );
}
