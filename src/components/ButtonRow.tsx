import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../hooks/useCompactLayout';
import { spacing } from '../theme/tokens';

/** Buttons of equal width, which stack at large text sizes. */
export default function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { hasLargeText } = useCompactLayout();
  if (hasLargeText) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button, index) => (
        <View key={index} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
