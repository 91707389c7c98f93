import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import { type OpenedFile, TaskPending } from '@/src/components/shared';
import { areaOf, fitView, heightFor } from '@/src/libs/geometry/plot';

import { PlotLegend } from './PlotLegend';
import { PlotPicture } from './PlotPicture';
import { Shapes } from './Shapes';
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
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: 8,
    onActivate: ({ x, y }) => void pick(view, [x - area.x, y - area.y]).then((isHit) => isHit || onOpen()),
  });

  return (
    <>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} style={size}>
          {scene && (
            <PlotPicture plot={plot} area={area} furniture={<Shapes shapes={scene.furniture} {...size} />}>
              <Shapes shapes={scene.data} width={area.width} height={area.height} />
            </PlotPicture>
          )}
        </View>
      </GestureDetector>
      <PlotLegend plot={plot} />
      {sheet}
    </>
  );
}

/** A plot that holds still, so that the page around it scrolls freely. */
export function PlotPreview({ kind, marked, ...props }: Props & Omit<PlotChoice, 'layers'>) {
  const task = usePlot(props.file, { kind, marked });
  const [width, setWidth] = useState(0);
  return (
    <View
      style={styles.clip}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
    >
      {task.result && width > 0 ? (
        <StillPlot {...props} prepared={task.result} width={width} />
      ) : (
        <View style={{ minHeight: props.mostHeight }}>
          <TaskPending title="Drawing" task={task} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
