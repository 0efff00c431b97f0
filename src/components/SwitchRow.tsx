import type { ReactElement } from 'react';

import AppSwitch from './AppSwitch';
import RowContent, { type RowContentProps } from './RowContent';

interface Props extends Pick<RowContentProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export default function SwitchRow({ isOn, onChange, ...content }: Props): ReactElement {
  return (
    <RowContent
      {...content}
      trailing={<AppSwitch label={content.title} isOn={isOn} onChange={onChange} />}
    />
  );
}
