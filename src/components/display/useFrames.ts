import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { record } from './drawing/record';

const BLANK = record(() => {});

/** The picture that a canvas draws, and the worklet that replaces it. */
export function useFrames() {
  const frame = useSharedValue(BLANK);
  // A frame keeps its textures alive, so it is freed by hand: once the one after it has been shown.
  const recent = useSharedValue<SkPicture[]>([]);

  const show = useCallback(
    (picture: SkPicture) => {
      'worklet';
      const [previous, stale] = recent.get();
      frame.set(picture);
      recent.set(previous ? [picture, previous] : [picture]);
      stale?.dispose();
    },
    [frame, recent],
  );
  useEffect(
    () => () =>
      scheduleOnUI(() => {
        'worklet';
        frame.set(BLANK);
        for (const picture of recent.get()) picture.dispose();
        recent.set([]);
      }),
    [frame, recent],
  );
  return { frame, show };
}
