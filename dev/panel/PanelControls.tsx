import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from '../../src/components/AppText';
import { brandColors, palettes } from '../../src/theme/palette';
import { radii, spacing } from '../../src/theme/tokens';

interface ChipProps {
  label: string;
  /** Makes the chip a switch. */
  isOn?: boolean;
  onPress(): void;
}

export function Chip({ label, isOn, onPress }: ChipProps): ReactElement {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        isOn && styles.activeChip,
        pressed && styles.pressedChip,
      ]}
    >
      <AppText variant="caption" weight="bold" color={isOn ? brandColors.onAmber : undefined}>
        {label}
      </AppText>
    </Pressable>
  );
}

export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="caption" tone="secondary" style={styles.rowLabel}>
        {label}
      </AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="small" weight="extrabold">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingVertical: 5,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.xs,
    backgroundColor: palettes.dark.border,
  },
  activeChip: { backgroundColor: brandColors.amber },
  pressedChip: { opacity: 0.6 },
  row: { flexDirection: 'row' },
  rowLabel: { width: 60, paddingTop: 5 },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  section: {
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: palettes.dark.inset,
  },
});
