import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import TintedIcon from './TintedIcon';
import { useCompactLayout } from '../hooks/useCompactLayout';

/** The icon of a settings row. It gives its space to the text on a narrow screen. */
export default function RowIcon({ name }: { name: IconName }): ReactElement | null {
  return useCompactLayout().isNarrow ? null : <TintedIcon name={name} size={34} isSquare />;
}
