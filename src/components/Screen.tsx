import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import BackButton from './BackButton';
import { spacing } from '../theme/tokens';

interface Props {
  title?: string;
  subtitle?: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A screen with a back button and a title, below the status bar. */
export default function Screen({ title, subtitle, headerAction, children }: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      onAccessibilityEscape={navigation.goBack}
      style={[styles.fill, { paddingTop: insets.top }]}
    >
      <View style={styles.header}>
        <BackButton />
        <View style={styles.fill}>
          {title ? (
            <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText
              variant="caption"
              tone="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {headerAction}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
});
