import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';

/** Returns the side margins of a screen, and the bottom padding that clears the home bar. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  return { paddingHorizontal: spacing.lg, paddingBottom: useSafeAreaInsets().bottom + spacing.lg };
}
