import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { spacing } from '../theme/tokens';

interface Props {
  label: string;
  valueText?: string;
  children: ReactNode;
}

export default function FormField({ label, valueText, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="small" tone="secondary" style={styles.label}>
          {label}
        </AppText>
        {valueText ? <AppText weight="extrabold">{valueText}</AppText> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'baseline' },
  label: { flex: 1 },
});
