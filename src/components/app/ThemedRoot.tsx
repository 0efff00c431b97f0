import { ThemeProvider, type ThemeMode } from '@rneui/themed';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { palettes } from '../../theme/palette';
import { themes } from '../../theme/themes';

/** Applies `mode` to the components, the background and the status bar. */
export default function ThemedRoot({
  mode,
  children,
}: {
  mode: ThemeMode;
  children: ReactNode;
}): ReactElement {
  return (
    <ThemeProvider theme={themes[mode]}>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: palettes[mode].background }}>{children}</View>
    </ThemeProvider>
  );
}
