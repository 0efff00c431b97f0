import { useTheme } from '@rneui/themed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppButton from './AppButton';
import AppText from './AppText';
import Icon from './Icon';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { getTint } from '../theme/palette';
import { radii, spacing } from '../theme/tokens';

const ICONS = {
  accent: 'triangle-exclamation',
  danger: 'circle-exclamation',
  info: 'circle-info',
} as const;

interface Props {
  message: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress(): void };
}

export default function Banner({ message, tone = 'accent', action }: Props): ReactElement {
  const { mode, palette } = useTheme().theme;
  const tint = getTint(palette, tone);
  const backgroundColor = mode === 'light' ? palette.surface : palette.background;
  const { hasLargeText } = useCompactLayout();
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      style={[
        styles.banner,
        !hasLargeText && styles.row,
        { backgroundColor, borderColor: tint.outline },
      ]}
    >
      <View style={[StyleSheet.absoluteFill, { backgroundColor: tint.fill }]} />
      <View style={[styles.row, styles.content, !hasLargeText && styles.fill]}>
        <Icon name={ICONS[tone]} size={16} color={tint.content} />
        <AppText variant="small" style={styles.fill}>
          {message}
        </AppText>
      </View>
      {action && <AppButton variant="link" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', borderRadius: radii.sm, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { gap: spacing.md, padding: spacing.md },
  fill: { flex: 1 },
});
