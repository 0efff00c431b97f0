import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from './ConfirmDialog';
import type { DiscardGuard } from '../hooks/useDiscardGuard';

export default function DiscardDialog({ guard }: { guard: DiscardGuard }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      isDestructive
      icon="pen"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}
