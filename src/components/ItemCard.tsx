import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import Touchable from './Touchable';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { spacing } from '../theme/tokens';

interface Props {
  title: string;
  /** The whole card, for screen readers. */
  label: string;
  leading: ReactNode;
  badge: ReactNode;
  /** A second control, beside the card's own touch target. */
  control: ReactNode;
  children: ReactNode;
  onPress(): void;
}

/** The card of a tracker or an area. */
export default function ItemCard({
  title,
  label,
  leading,
  badge,
  control,
  children,
  onPress,
}: Props): ReactElement {
  const { hasLargeText } = useCompactLayout();
  return (
    <Card style={styles.card}>
      <Touchable label={label} onPress={onPress} style={styles.summary}>
        {!hasLargeText && leading}
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="heading" style={styles.title}>
              {title}
            </AppText>
            {badge}
          </View>
          {children}
        </View>
      </Touchable>
      {control}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
});
