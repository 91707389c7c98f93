import { useTheme } from '@/components';
import { type Palette, PALETTES } from '@/src/libs/plot';

export function usePalette(): Palette {
  return useTheme().dark ? PALETTES.dark : PALETTES.light;
}
