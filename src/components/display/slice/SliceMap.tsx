import { Canvas, Picture, type SkFont } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { useTheme } from '@/components';
import { describeSlice, pixelAt } from '@/src/libs/slice';
import { record } from '../drawing/record';
import type { Size } from '../drawing/SectionScene';
import { useFrames } from '../useFrames';
import { drawSlice, frameIn, type SliceScene } from './drawSlice';

interface Props {
  scene: SliceScene;
  font: SkFont;
  size: Size;
  /** Null outside the survey. */
  onTap(pixel: number | null): void;
}

export function SliceMap({ scene, font, size, onTap }: Props) {
  const { colors } = useTheme();
  const { volume, slice } = scene;
  const { frame, show } = useFrames();
  useEffect(() => {
    const surface = { ...size, font, colors, pixelRatio: PixelRatio.get() };
    scheduleOnUI(
      show,
      record((canvas) => drawSlice(canvas, scene, surface)),
    );
  }, [show, scene, size, font, colors]);

  const tap = useTapGesture({
    runOnJS: true,
    onActivate: ({ x, y }) => onTap(pixelAt(volume, frameIn(volume, size), [x, y])),
  });
  return (
    <GestureDetector gesture={tap}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label={describeSlice(volume, slice.level)}
        style={StyleSheet.absoluteFill}
      >
        <Canvas colorSpace="srgb" style={styles.canvas}>
          <Picture picture={frame} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, pointerEvents: 'none' } });
