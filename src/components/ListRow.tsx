import type { ReactElement } from 'react';

import RowContent, { type RowContentProps } from './RowContent';
import Touchable from './Touchable';

interface Props extends RowContentProps {
  /** What `trailing` shows, for screen readers. */
  trailingLabel?: string;
  onPress(): void;
}

export default function ListRow({ trailingLabel, onPress, ...content }: Props): ReactElement {
  const label = [content.title, content.subtitle, trailingLabel].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress}>
      <RowContent hasChevron {...content} />
    </Touchable>
  );
}
