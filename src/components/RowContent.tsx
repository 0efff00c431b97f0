import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { spacing } from '../theme/tokens';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  isEmphasized?: boolean;
  hasChevron?: boolean;
  leading?: ReactNode;
  /** Moves below the title at large text sizes. */
  trailing?: ReactNode;
}

/** The layout of a list row, without any interaction. */
export default function RowContent({
  title,
  subtitle,
  isEmphasized,
  hasChevron,
  leading,
  trailing,
}: RowContentProps): ReactElement {
  const { hasLargeText } = useCompactLayout();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText weight={isEmphasized ? 'extrabold' : 'semibold'}>{title}</AppText>
        {subtitle ? (
          <AppText variant="small" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {hasLargeText && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!hasLargeText && trailing}
      {hasChevron && <Icon name="chevron-right" size={13} tone="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  stackedTrailing: { alignItems: 'flex-start' },
});
