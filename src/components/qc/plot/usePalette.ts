import { useTheme } from '@/components';
import { type Palette, PALETTES } from '@/src/libs/geometry/plot';

export function usePalette(): Palette {
  return useTheme().dark ? PALETTES.dark : PALETTES.light;
}
