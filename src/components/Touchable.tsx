import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every custom control: a role, a label, a minimum size and pressed feedback. */
export default function Touchable({
  label,
  style,
  onPress,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
