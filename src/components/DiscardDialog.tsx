import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from './ConfirmDialog';
import type { DiscardPrompt } from '../hooks/useForm';

export default function DiscardDialog(prompt: DiscardPrompt): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...prompt}
      isDestructive
      icon="pen"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}
