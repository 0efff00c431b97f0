// The themed Input's type declares no usable `ref`.
import { Input } from '@rneui/base';
import { makeStyles, useTheme } from '@rneui/themed';
import { useState, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, type TextInput, type TextInputProps } from 'react-native';

import Icon, { type IconName } from './Icon';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { brandColors } from '../theme/palette';
import { fontFamilies, MIN_TOUCH_SIZE, radii, spacing, textVariants } from '../theme/tokens';

export type TextFieldHandle = TextInput & Input;

interface Props extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextFieldHandle>;
  label: string;
  errorMessage?: string;
  icon?: IconName;
  isBusy?: boolean;
}

export default function TextField({
  label,
  errorMessage,
  icon,
  isBusy,
  ...inputProps
}: Props): ReactElement {
  const styles = useStyles();
  const { palette, mode } = useTheme().theme;
  const [isFocused, setFocused] = useState(false);
  useAnnouncement(errorMessage);
  return (
    <Input
      {...inputProps}
      aria-label={label}
      errorMessage={errorMessage}
      renderErrorMessage={false}
      leftIcon={icon && <Icon name={icon} size={15} tone="secondary" />}
      rightIcon={isBusy ? <ActivityIndicator color={palette.accent} /> : undefined}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      keyboardAppearance={mode}
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.secondary}
      selectionColor={brandColors.amber}
      containerStyle={styles.container}
      inputContainerStyle={[
        styles.frame,
        isFocused && styles.focusedFrame,
        !!errorMessage && styles.invalidFrame,
      ]}
      leftIconContainerStyle={styles.icon}
      inputStyle={styles.input}
      errorStyle={errorMessage ? styles.error : undefined}
    />
  );
}

const useStyles = makeStyles(({ palette }) => ({
  container: { paddingHorizontal: 0 },
  frame: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderRadius: radii.sm,
    borderWidth: 1,
  },
  focusedFrame: { borderColor: palette.accent },
  invalidFrame: { borderColor: palette.danger },
  icon: { marginVertical: 0, paddingLeft: spacing.md, paddingRight: 0 },
  input: {
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    color: palette.text,
    fontFamily: fontFamilies.semibold,
    fontSize: textVariants.body.fontSize,
  },
  error: { ...textVariants.small, margin: 0, marginTop: spacing.xs, color: palette.danger },
}));
