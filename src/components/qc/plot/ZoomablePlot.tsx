import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { type ComponentRef, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';

import { IconButton, space, touchTarget, useWheel } from '@/components';
import { useScene } from '@/src/components/plot';
import type { OpenedFile } from '@/src/components/shared';
import type { Point } from '@/src/libs/geometry';
import { areaOf, fitView, moveView, type PlotView, type Size, viewLimits, zoomTarget } from '@/src/libs/plot';
import { createJob } from '@/src/utils/job';

import { TextButton } from '../TextButton';
import { MovingScene } from './MovingScene';
import { usePick } from './usePick';
import type { PreparedPlot } from './usePlot';
import { usePlotGestures } from './usePlotGestures';

interface Props {
  file: OpenedFile;
  prepared: PreparedPlot;
  /** For the plot and its tools, which stand along the shorter side. */
  room: Size;
}

const TOOLS_WIDTH = 72;
const OVERSCAN = 120;
const WHEEL_PAUSE_MS = 120;

/** Fitted to its room until it is moved. After that it keeps its view, whatever becomes of its layers or its room. */
export function ZoomablePlot({ file, prepared, room: { width, height } }: Props) {
  const { plot } = prepared;
  const isWide = width > 1.5 * height;
  const size = useMemo(
    () => (isWide ? { width: width - TOOLS_WIDTH, height } : { width, height: height - touchTarget }),
    [isWide, width, height],
  );
  const area = useMemo(() => areaOf(plot, size), [plot, size]);
  const limits = useMemo(() => viewLimits(plot, area), [plot, area]);
  const fitted = useMemo(() => fitView(plot, area, 'bulk'), [plot, area]);
  const [moved, setMoved] = useState<PlotView | null>(null);
  const settled = moved ?? fitted;
  const live = useSharedValue(settled);
  useEffect(() => {
    if (!moved) live.set(fitted);
  }, [live, moved, fitted]);
  const scene = useScene(plot, settled, area, OVERSCAN);
  const { pick, sheet } = usePick(file);

  const settle = (): void => setMoved(live.get());
  const show = (view: PlotView): void => {
    live.set(view);
    setMoved(view);
  };
  const fit = (): void => {
    live.set(fitted);
    setMoved(null);
  };
  const middle: Point = [area.width / 2, area.height / 2];
  const zoomed = (zoom: number, about = middle): PlotView => moveView(live.get(), limits, zoom, about, about);
  const zoomIn = async (): Promise<void> => {
    const view = live.get();
    show(moveView(view, limits, 2, await zoomTarget(plot, view, area, createJob()), middle));
  };

  const gesture = usePlotGestures(live, limits, area, {
    onSettle: settle,
    onDoubleTap: fit,
    onTap: (at) => void pick(prepared, live.get(), at),
  });
  const surface = useRef<ComponentRef<typeof View>>(null);
  const settleSoon = useDebouncedCallback(settle, WHEEL_PAUSE_MS);
  useWheel(surface, (factor, { x, y }) => {
    live.set(zoomed(factor.x, [x - area.x, y - area.y]));
    settleSoon();
  });

  return (
    <View style={isWide && styles.wide}>
      <View ref={surface} style={size}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={size}>
            {scene && (
              // A new scene is mounted afresh, so that it never shows under the last one's transform.
              <MovingScene
                key={JSON.stringify(scene.view)}
                {...{ plot, scene, live, size, area }}
                overscan={OVERSCAN}
              />
            )}
          </View>
        </GestureDetector>
      </View>
      <View style={isWide ? styles.toolColumn : styles.toolRow}>
        <IconButton icon={Minus} label="Zoom out" onPress={() => show(zoomed(0.5))} />
        <IconButton icon={Plus} label="Zoom in" onPress={zoomIn} />
        <IconButton icon={Scan} label="Fit" onPress={fit} />
        {plot.frame.farCount > 0 && (
          <TextButton label="Show all" onPress={() => show(fitView(plot, area, 'all'))} />
        )}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row' },
  toolRow: { flexDirection: 'row-reverse', gap: space.xs, paddingHorizontal: space.xs },
  toolColumn: {
    width: TOOLS_WIDTH,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    paddingBottom: space.xs,
  },
});
