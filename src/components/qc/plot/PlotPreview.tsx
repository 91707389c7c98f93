import { useMemo, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Shapes, useMeasuredSize } from '@/src/components/plot';
import { type OpenedFile, TaskPending } from '@/src/components/shared';
import type { Point } from '@/src/libs/geometry';
import { areaOf, fitView, heightFor } from '@/src/libs/plot';

import { PlotLegend } from './PlotLegend';
import { PlotPicture } from './PlotPicture';
import { usePick } from './usePick';
import { type PlotChoice, type PreparedPlot, usePlot } from './usePlot';
import { useScene } from './useScene';

interface Props {
  file: OpenedFile;
  mostHeight: number;
  /** A tap that hits no trace. */
  onOpen(): void;
}

function StillPlot({
  file,
  prepared,
  width,
  mostHeight,
  onOpen,
}: Props & { prepared: PreparedPlot; width: number }) {
  const { plot } = prepared;
  const size = useMemo(
    () => ({ width, height: heightFor(plot, width, mostHeight) }),
    [plot, width, mostHeight],
  );
  const area = useMemo(() => areaOf(plot, size), [plot, size]);
  const view = useMemo(() => fitView(plot, area, 'bulk'), [plot, area]);
  const scene = useScene(plot, view, area);
  const { pick, sheet } = usePick(file, prepared);
  // In a browser only the start of a press says where it is.
  const pressedAt = useRef<Point>([0, 0]);

  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={size}
        onPressIn={({ nativeEvent }) =>
          (pressedAt.current = [nativeEvent.locationX - area.x, nativeEvent.locationY - area.y])
        }
        onPress={async () => (await pick(view, pressedAt.current)) || onOpen()}
      >
        {scene && (
          <PlotPicture plot={plot} area={area} furniture={<Shapes shapes={scene.furniture} {...size} />}>
            <Shapes shapes={scene.data} width={area.width} height={area.height} />
          </PlotPicture>
        )}
      </Pressable>
      <PlotLegend plot={plot} />
      {sheet}
    </>
  );
}

/** A plot that holds still, so that the page around it scrolls freely. */
export function PlotPreview({ kind, marked, ...props }: Props & Omit<PlotChoice, 'layers'>) {
  const task = usePlot(props.file, { kind, marked });
  const [size, measure] = useMeasuredSize();
  return (
    <View style={styles.clip} onLayout={measure}>
      {task.result && size ? (
        <StillPlot {...props} prepared={task.result} width={size.width} />
      ) : (
        <View style={{ minHeight: props.mostHeight }}>
          <TaskPending title="Drawing" task={task} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
