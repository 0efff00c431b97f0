import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { spacing } from '../theme/tokens';

export default function Footnote({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="circle-info" size={12} tone="secondary" />
      <AppText variant="caption" tone="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
  },
  text: { flexShrink: 1 },
});
