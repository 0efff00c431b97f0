import { useTheme } from '@rneui/themed';

import type { Palette } from './palette';

export function usePalette(): Palette {
  return useTheme().theme.palette;
}
