import type { ReactElement } from 'react';

import AppText from './AppText';

export default function Wordmark(): ReactElement {
  return (
    <AppText role="heading" variant="title" allowFontScaling={false}>
      Tag
      <AppText variant="title" tone="accent" allowFontScaling={false}>
        finch
      </AppText>
    </AppText>
  );
}
