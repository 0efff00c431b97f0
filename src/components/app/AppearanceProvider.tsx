import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import ThemedRoot from './ThemedRoot';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

/** Applies the user's Appearance setting. */
export default function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemUi } = useServices().adapters;
  const { appearance } = useSettings();
  const systemMode = useColorScheme() === 'light' ? 'light' : 'dark';
  useEffect(() => systemUi.setAppearance(appearance), [systemUi, appearance]);
  return (
    <ThemedRoot mode={appearance === 'system' ? systemMode : appearance}>{children}</ThemedRoot>
  );
}
