import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isBatteryLow } from '../../services/alerts/batteryLevel';
import { spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Icon, { type IconName } from '../Icon';

function getBatteryIcon(batteryPct: number): IconName {
  if (batteryPct >= 88) return 'battery-full';
  if (batteryPct >= 63) return 'battery-three-quarters';
  return batteryPct >= 38 ? 'battery-half' : 'battery-quarter';
}

export default function BatteryLevel({ batteryPct }: { batteryPct: number }): ReactElement {
  const isLow = isBatteryLow(batteryPct);
  const tone = isLow ? 'danger' : 'secondary';
  return (
    <View style={styles.row}>
      <Icon name={isLow ? 'battery-empty' : getBatteryIcon(batteryPct)} size={13} tone={tone} />
      <AppText variant="caption" tone={tone}>
        {batteryPct}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
