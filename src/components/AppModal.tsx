import { useIsFocused } from '@react-navigation/native';
import { makeStyles, Overlay } from '@rneui/themed';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { brandColors } from '../theme/palette';

interface Props {
  isVisible: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
  /** Called for a tap on the scrim and for Android's back button. */
  onClose(): void;
}

/** A themed surface on a dark scrim, for dialogs and sheets. */
export default function AppModal({ isVisible, style, children, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // A modal would otherwise cover the screen that a notification opens.
  const isScreenFocused = useIsFocused();
  return (
    <Overlay
      isVisible={isVisible && isScreenFocused}
      onBackdropPress={onClose}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      pressableProps={{ role: 'button', 'aria-label': t('common.close') }}
      backdropStyle={styles.scrim}
      overlayStyle={[styles.surface, style]}
    >
      <View onAccessibilityEscape={onClose} style={styles.content}>
        {children}
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  content: { flexShrink: 1 },
  scrim: { backgroundColor: brandColors.scrim },
  surface: {
    maxHeight: '88%',
    padding: 0,
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
  },
}));
