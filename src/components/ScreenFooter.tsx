import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContentPadding } from '../hooks/useContentPadding';
import { spacing } from '../theme/tokens';

export default function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.footer, useContentPadding()]}>{children}</View>;
}

const styles = StyleSheet.create({ footer: { gap: spacing.sm, paddingTop: spacing.sm } });
