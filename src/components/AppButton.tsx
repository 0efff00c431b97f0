import { Button } from '@rneui/themed';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { brandColors, getTint, type Palette } from '../theme/palette';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

type ButtonVariant = 'primary' | 'active' | 'secondary' | 'danger' | 'link' | 'quiet';

interface Props {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

interface ButtonColors {
  content: string;
  fill?: string;
  outline?: string;
}

function getColors(palette: Palette, variant: ButtonVariant | 'disabled'): ButtonColors {
  return {
    primary: { content: brandColors.onAmber, fill: brandColors.amber },
    active: { ...getTint(palette, 'accent'), outline: brandColors.amber },
    secondary: { content: palette.text, fill: palette.surface, outline: palette.border },
    danger: { content: palette.danger, outline: palette.danger },
    link: { content: getTint(palette, 'accent').content },
    quiet: { content: palette.secondary },
    disabled: { ...getTint(palette, 'secondary'), outline: undefined },
  }[variant];
}

export default function AppButton({
  label,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
  onPress,
}: Props): ReactElement {
  const colors = getColors(usePalette(), isDisabled ? 'disabled' : variant);
  const { content, fill = 'transparent', outline = 'transparent' } = colors;
  const colorStyle = { backgroundColor: fill, borderColor: outline };
  const isLink = variant === 'link';
  return (
    <Button
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      radius={radii.md}
      containerStyle={style}
      buttonStyle={[styles.button, isLink && styles.link, colorStyle]}
      disabledStyle={colorStyle}
    >
      {isBusy ? (
        <ActivityIndicator color={content} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <AppText
        variant={isLink ? 'small' : 'body'}
        weight="bold"
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
  },
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
