import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDiscovery } from './useDiscovery';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import DiscoveryList from '../../components/devices/DiscoveryList';
import ScanRadar from '../../components/devices/ScanRadar';
import EmptyState from '../../components/EmptyState';
import PhoneProblemBanner from '../../components/PhoneProblemBanner';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenFooter from '../../components/ScreenFooter';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { BLUETOOTH_PROBLEMS } from '../../services/phone/phoneProblems';
import { spacing } from '../../theme/tokens';

export default function AddDeviceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('devices.add.title')} subtitle={t('devices.add.step', { step: 1 })}>
      <DiscoveryContent />
    </Screen>
  );
}

function DiscoveryContent(): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useCompactLayout();
  const { tags, remainingSeconds, hasScanFailed, isBlocked, restartScan, lockOrder } =
    useDiscovery();
  const isScanning = remainingSeconds > 0;
  const retryAction = {
    label: t('common.retry'),
    icon: 'rotate-right',
    onPress: restartScan,
  } as const;

  if (isBlocked) {
    return (
      <ScreenBody>
        <PhoneProblemBanner problems={BLUETOOTH_PROBLEMS} />
        <EmptyState
          icon="bluetooth-b"
          tone="info"
          title={t('devices.add.blocked')}
          message={t('devices.add.blockedHint')}
        />
      </ScreenBody>
    );
  }

  if (!isScanning && tags.length === 0) {
    const outcome = hasScanFailed ? 'scanFailed' : 'nothingFound';
    return (
      <ScreenBody>
        {/* Android 11 and earlier deliver no scan results while Location is off. */}
        <PhoneProblemBanner problems={['location_off']} />
        <EmptyState
          icon="magnifying-glass"
          tone={hasScanFailed ? 'danger' : 'info'}
          title={t(`devices.add.${outcome}`)}
          message={t(`devices.add.${outcome}Hint`)}
          action={retryAction}
        />
      </ScreenBody>
    );
  }

  return (
    <>
      <DiscoveryList
        tags={tags}
        onTouchStart={lockOrder}
        header={
          <View style={styles.header}>
            <ScanRadar size={isShort ? 128 : 224} isScanning={isScanning} />
            <AppText role="heading" variant="title" isCentered style={styles.title}>
              {t(isScanning ? 'devices.add.scanning' : 'devices.add.finished')}
            </AppText>
            <AppText variant="small" tone="secondary" isCentered>
              {isScanning
                ? t('devices.add.scanningHint', { seconds: remainingSeconds })
                : t('devices.add.finishedHint')}
            </AppText>
          </View>
        }
      />
      {!isScanning && (
        <ScreenFooter>
          <AppButton variant="secondary" {...retryAction} />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingBottom: spacing.sm },
  title: { marginTop: spacing.lg },
});
