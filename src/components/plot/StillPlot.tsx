import { useMemo, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Point } from '@/src/libs/geometry';
import { areaOf, fitView, heightFor, type Plot, type PlotView } from '@/src/libs/plot';

import { PlotLegend } from './PlotLegend';
import { PlotPicture } from './PlotPicture';
import { Shapes } from './Shapes';
import { useMeasuredSize } from './useMeasuredSize';
import { useScene } from './useScene';

interface Props {
  plot: Plot;
  mostHeight: number;
  /** `at` is measured from the corner of the plot's area. */
  onTap?(view: PlotView, at: Point): void;
}

function Fitted({ plot, width, mostHeight, onTap }: Props & { width: number }) {
  const size = useMemo(
    () => ({ width, height: heightFor(plot, width, mostHeight) }),
    [plot, width, mostHeight],
  );
  const area = useMemo(() => areaOf(plot, size), [plot, size]);
  const view = useMemo(() => fitView(plot, area, 'bulk'), [plot, area]);
  const scene = useScene(plot, view, area);
  // In a browser only the start of a press says where it is.
  const pressedAt = useRef<Point>([0, 0]);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={size}
      onPressIn={({ nativeEvent }) =>
        (pressedAt.current = [nativeEvent.locationX - area.x, nativeEvent.locationY - area.y])
      }
      onPress={() => onTap?.(view, pressedAt.current)}
    >
      {scene && (
        <PlotPicture plot={plot} area={area} furniture={<Shapes shapes={scene.furniture} {...size} />}>
          <Shapes shapes={scene.data} width={area.width} height={area.height} />
        </PlotPicture>
      )}
    </Pressable>
  );
}

/** Any plot with its legend, as wide as its parent. It holds still, so that the page around it scrolls freely. */
export function StillPlot(props: Props) {
  const [size, measure] = useMeasuredSize();
  return (
    <View style={styles.clip} onLayout={measure}>
      {size ? <Fitted {...props} width={size.width} /> : <View style={{ height: props.mostHeight }} />}
      <PlotLegend plot={props.plot} />
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
