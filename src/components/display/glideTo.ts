import { Easing, type SharedValue, withTiming } from 'react-native-reanimated';
import type { Viewport } from '@/src/libs/display';

export function glideTo(viewport: SharedValue<Viewport | null>, view: Viewport): void {
  'worklet';
  viewport.set(withTiming({ ...view }, { duration: 360, easing: Easing.out(Easing.cubic) }));
}
