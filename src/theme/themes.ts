import { createTheme, type CreateThemeOptions, type ThemeMode } from '@rneui/themed';

import { brandColors, palettes, type Palette } from './palette';

declare module '@rneui/themed' {
  export interface Theme {
    palette: Palette;
  }
}

function createAppTheme(mode: ThemeMode): CreateThemeOptions {
  const colors = { primary: brandColors.amber };
  return createTheme({ mode, palette: palettes[mode], darkColors: colors, lightColors: colors });
}

export const themes = { dark: createAppTheme('dark'), light: createAppTheme('light') };
