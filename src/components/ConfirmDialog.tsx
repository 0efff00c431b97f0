import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppButton from './AppButton';
import AppModal from './AppModal';
import AppText from './AppText';
import type { IconName } from './Icon';
import TintedIcon from './TintedIcon';
import { radii, spacing } from '../theme/tokens';

interface Props {
  isVisible: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Further buttons, between confirm and cancel. */
  children?: ReactNode;
  onConfirm(): void;
  onCancel(): void;
}

export default function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  children,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <AppModal isVisible={isVisible} onClose={onCancel} style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <TintedIcon name={icon} tone={isDestructive ? 'danger' : 'accent'} size={52} />
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          <AppText variant="small" tone="secondary" isCentered>
            {message}
          </AppText>
        </View>
        <AppButton
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
        />
        {children}
        <AppButton variant="quiet" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      </ScrollView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 340, borderRadius: radii.lg },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
