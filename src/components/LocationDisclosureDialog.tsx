import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppButton from './AppButton';
import ConfirmDialog from './ConfirmDialog';
import type { LocationDisclosure } from '../hooks/useProblemResolution';

export default function LocationDisclosureDialog({
  onOpenSettings,
  ...dialogProps
}: LocationDisclosure): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      icon="location-dot"
      title={t('common.backgroundLocation.title')}
      message={t('common.backgroundLocation.disclosure')}
      confirmLabel={t('common.backgroundLocation.continue')}
      cancelLabel={t('common.later')}
    >
      {/* iOS may show no prompt for "Always", and does not say so beforehand. */}
      <AppButton
        variant="secondary"
        label={t('common.backgroundLocation.openSettings')}
        onPress={onOpenSettings}
      />
    </ConfirmDialog>
  );
}
