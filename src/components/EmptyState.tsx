import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppButton from './AppButton';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconPattern from './IconPattern';
import Rings from './Rings';
import TintedIcon from './TintedIcon';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { getTint, type Tone } from '../theme/palette';
import { spacing } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

export default function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
}: Props): ReactElement {
  const { isShort } = useCompactLayout();
  const tint = getTint(usePalette(), tone);
  return (
    <View style={styles.container}>
      <IconPattern>
        <Rings size={isShort ? 120 : 154} color={tint.base}>
          <TintedIcon name={icon} tone={tone} size={isShort ? 56 : 72} />
        </Rings>
      </IconPattern>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="small" tone="secondary" isCentered>
          {message}
        </AppText>
      </View>
      {action && <AppButton {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  text: { maxWidth: 300, gap: spacing.xs },
  button: { width: 280, maxWidth: '100%' },
});
