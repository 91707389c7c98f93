import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme, type ColorName } from './theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ icon: Glyph, color = 'inkMuted', size = 20 }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={size < 18 ? 2.5 : 1.8} />
    </View>
  );
}
