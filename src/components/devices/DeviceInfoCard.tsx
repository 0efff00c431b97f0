import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tracker } from '../../db/schema';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { isBatteryLow } from '../../services/alerts/batteryLevel';
import { spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Card from '../Card';
import Separator from '../Separator';

export default function DeviceInfoCard({ tracker }: { tracker: Tracker }): ReactElement {
  const { t } = useTranslation();
  const isRow = !useCompactLayout().hasLargeText;
  const { batteryPct, firmware, serial } = tracker;
  const fields = [
    {
      label: t('devices.detail.battery'),
      value: batteryPct === null ? null : `${batteryPct}%`,
      isCritical: batteryPct !== null && isBatteryLow(batteryPct),
    },
    { label: t('devices.detail.firmware'), value: firmware },
    { label: t('devices.detail.serial'), value: serial },
  ];
  return (
    <Card style={[styles.card, isRow && styles.row]}>
      {fields.map(({ label, value, isCritical }, index) => (
        <Fragment key={label}>
          {index > 0 && <Separator isVertical={isRow} />}
          <View accessible style={isRow && styles.column}>
            <AppText variant="caption" tone="secondary" isCentered>
              {label}
            </AppText>
            {value === null ? (
              <AppText variant="small" tone="secondary" isCentered>
                {t('devices.detail.notReported')}
              </AppText>
            ) : (
              <AppText
                weight="extrabold"
                tone={isCritical ? 'danger' : 'text'}
                isCentered
                selectable
              >
                {value}
              </AppText>
            )}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md, paddingHorizontal: 2 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
