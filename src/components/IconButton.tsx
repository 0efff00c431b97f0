import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';
import { FLOATING_SHADOW, radii } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

interface Props {
  icon: IconName;
  label: string;
  /** Adds a surface and a shadow, for a button above a map. */
  isFloating?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress(): void;
}

export default function IconButton({
  icon,
  label,
  isFloating,
  isDisabled,
  isBusy,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, isFloating && styles.floating, isDisabled && styles.disabled]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette.accent} aria-hidden />
      ) : (
        <Icon name={icon} size={isFloating ? 17 : 20} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  button: { alignItems: 'center', borderRadius: radii.full },
  floating: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  disabled: { opacity: 0.3 },
}));
