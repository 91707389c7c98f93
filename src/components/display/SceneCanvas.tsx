import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { Viewport } from '@/src/libs/display';
import { drawSection } from './drawing/drawSection';
import { record } from './drawing/record';
import type { SectionScene } from './drawing/SectionScene';

interface Props {
  scene: SharedValue<SectionScene | null>;
  viewport: SharedValue<Viewport | null>;
}

const BLANK = record(() => {});

/** Redraws on the UI thread whenever the scene or the viewport changes. React renders it once. */
export const SceneCanvas = memo(function SceneCanvas({ scene, viewport }: Props) {
  const frame = useSharedValue(BLANK);
  // A frame keeps its textures alive, so it is freed by hand: once the one after it has been shown.
  const recent = useSharedValue<SkPicture[]>([]);

  useAnimatedReaction(
    () => ({ shown: scene.get(), view: viewport.get() }),
    ({ shown, view }) => {
      const picture = record((canvas) => {
        if (shown && view) drawSection(canvas, shown, view);
      });
      const [previous, stale] = recent.get();
      frame.set(picture);
      recent.set(previous ? [picture, previous] : [picture]);
      stale?.dispose();
    },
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

  // In Display P3, the default, Skia would convert the textures' colours and so wreck the samples packed in them.
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={frame} />
    </Canvas>
  );
});

const styles = StyleSheet.create({ canvas: { flex: 1, pointerEvents: 'none' } });
