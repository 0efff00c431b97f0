import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import { spacing } from '../theme/tokens';

export default function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="caption" weight="bold" tone="secondary" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
