import { useEffect } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDebouncedCallback } from 'use-debounce';
import type { Viewport } from '@/src/libs/display';

const PAUSE_MS = 80;

/** Calls back when the viewport has stopped moving, and at least every `maxWait` ms if given. It never renders. */
export function useViewportPause(
  viewport: SharedValue<Viewport | null>,
  onPause: (view: Viewport) => void,
  maxWait?: number,
): void {
  const debounced = useDebouncedCallback(onPause, PAUSE_MS, maxWait ? { maxWait } : undefined);
  useEffect(() => () => debounced.cancel(), [debounced]);
  useAnimatedReaction(
    () => viewport.get(),
    (view) => {
      if (view) scheduleOnRN(debounced, view);
    },
  );
}
