import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import type { Viewport } from '@/src/libs/display';
import { drawSection } from './drawing/drawSection';
import { record } from './drawing/record';
import type { SectionScene } from './drawing/SectionScene';
import { useFrames } from './useFrames';

interface Props {
  scene: SharedValue<SectionScene | null>;
  viewport: SharedValue<Viewport | null>;
}

/** Redraws on the UI thread whenever the scene or the viewport changes. React renders it once. */
export const SceneCanvas = memo(function SceneCanvas({ scene, viewport }: Props) {
  const { frame, show } = useFrames();
  useAnimatedReaction(
    () => ({ shown: scene.get(), view: viewport.get() }),
    ({ shown, view }) =>
      show(
        record((canvas) => {
          if (shown && view) drawSection(canvas, shown, view);
        }),
      ),
  );

  // In Display P3, the default, Skia would convert the textures' colours and so wreck the samples packed in them.
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={frame} />
    </Canvas>
  );
});

const styles = StyleSheet.create({ canvas: { flex: 1, pointerEvents: 'none' } });
