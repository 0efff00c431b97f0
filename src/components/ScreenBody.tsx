import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import ScreenFooter from './ScreenFooter';
import { useContentPadding } from '../hooks/useContentPadding';
import { spacing } from '../theme/tokens';

interface Props {
  children: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
}

export default function ScreenBody({ children, footer }: Props): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          contentPadding,
          !!footer && styles.contentAboveFooter,
        ]}
      >
        {children}
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.sm },
});
