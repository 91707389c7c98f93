import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ColorName } from './theme';

export type Tone = 'pass' | 'warn' | 'fail' | 'info' | 'neutral';

export const tones: Record<Tone, { icon: LucideIcon; color: ColorName; tint: ColorName }> = {
  pass: { icon: Check, color: 'pass', tint: 'passTint' },
  warn: { icon: TriangleAlert, color: 'warn', tint: 'warnTint' },
  fail: { icon: X, color: 'fail', tint: 'failTint' },
  info: { icon: Info, color: 'accent', tint: 'accentTint' },
  neutral: { icon: Minus, color: 'inkMuted', tint: 'sunken' },
};
