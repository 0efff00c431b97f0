import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';
import ScreenBody from './ScreenBody';

interface Props {
  kind: 'load' | 'start' | 'crash';
  onRetry(): void;
}

export default function ErrorState({ kind, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <EmptyState
        icon="triangle-exclamation"
        tone="danger"
        title={t(`common.errors.${kind}Title`)}
        message={t(`common.errors.${kind}Message`)}
        action={{ label: t('common.retry'), icon: 'rotate-right', onPress: onRetry }}
      />
    </ScreenBody>
  );
}
