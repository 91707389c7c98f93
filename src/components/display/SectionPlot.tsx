import type { SkImage } from '@shopify/react-native-skia';
import { type ComponentRef, useCallback, useEffect, useMemo, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useTheme, useWheel } from '@/components';
import {
  describeSection,
  type SectionFile,
  type SectionPicture,
  type Shading,
  type StripChoice,
  type Touch,
  visibleAreaOf,
  type ViewLimits,
  type Viewport,
  zoom,
} from '@/src/libs/display';
import {
  type DrawingTools,
  hasRoomForStrip,
  type Mark,
  plotIn,
  type SectionScene,
  sceneOf,
  type Size,
  stripScene,
} from './drawing/SectionScene';
import { SceneCanvas } from './SceneCanvas';
import { useSectionGestures } from './useSectionGestures';
import { useStrip } from './useStrip';
import { useViewportPause } from './useViewportPause';

interface Props {
  file: SectionFile;
  stripChoice: StripChoice;
  picture: SectionPicture<SkImage>;
  tools: DrawingTools;
  shading: Shading;
  viewport: SharedValue<Viewport | null>;
  limits: ViewLimits;
  size: Size;
  labelRows: number;
  mark?: Mark;
  onTap(touch: Touch): void;
  onRefined(): void;
  onError(error: Error): void;
}

/** During a long drag, detail is asked for this often. */
const REFINE_EVERY_MS = 300;

/** One section with its axes, following the fingers. */
export function SectionPlot(props: Props) {
  const { picture, tools, shading, viewport, limits, size, labelRows, mark, onTap, onRefined, onError } =
    props;
  const { colors } = useTheme();
  const pixelRatio = PixelRatio.get();
  const hasStrip = props.stripChoice !== null && hasRoomForStrip(size);
  const bars = useStrip(props.file, picture.section, hasStrip ? props.stripChoice : null);
  const strip = useMemo(() => stripScene(hasStrip ? bars : null), [hasStrip, bars]);
  const plot = useMemo(() => plotIn(size, labelRows, hasStrip), [size, labelRows, hasStrip]);
  const scene = useSharedValue<SectionScene | null>(null);

  const show = useCallback(() => {
    scene.set(
      sceneOf(picture, { ...tools, plot, bounds: limits.bounds, pixelRatio, colors, shading, mark, strip }),
    );
    onRefined();
  }, [picture, tools, plot, limits, pixelRatio, colors, shading, mark, strip, scene, onRefined]);
  const refine = useCallback(
    (view: Viewport) =>
      void picture
        .refine(visibleAreaOf(picture.section, view, plot.height * pixelRatio), show)
        .catch(onError),
    [picture, plot, pixelRatio, show, onError],
  );
  useEffect(() => {
    refine(viewport.get() ?? limits.bounds);
    show();
  }, [refine, show, viewport, limits]);
  useEffect(() => picture.rest, [picture]);
  useViewportPause(viewport, refine, REFINE_EVERY_MS);

  const frame = useRef<ComponentRef<typeof View>>(null);
  useWheel(frame, (factor, at) => {
    const view = viewport.get();
    const about = { x: (at.x - plot.x) / plot.width, y: (at.y - plot.y) / plot.height };
    if (view) viewport.set(zoom(view, limits, factor, about));
  });

  return (
    <GestureDetector gesture={useSectionGestures(viewport, limits, plot, onTap)}>
      <View
        ref={frame}
        collapsable={false}
        accessible
        role="img"
        aria-label={`Seismic section. ${describeSection(picture.section)}`}
        accessibilityHint={bars && `${bars.name} ${bars.span}`}
        style={StyleSheet.absoluteFill}
      >
        <SceneCanvas scene={scene} viewport={viewport} />
      </View>
    </GestureDetector>
  );
}
