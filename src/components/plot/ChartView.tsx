import { useMemo } from 'react';
import { View } from 'react-native';

import { type Chart, drawChart } from '@/src/libs/plot';

import { Shapes } from './Shapes';
import { useMeasuredSize } from './useMeasuredSize';

interface Props {
  chart: Chart;
  /** Without the legend, which adds its lines beneath. */
  height?: number;
}

/** A chart as wide as its parent. */
export function ChartView({ chart, height = 260 }: Props) {
  const [size, measure] = useMeasuredSize();
  const width = size?.width;
  const picture = useMemo(() => (width ? drawChart(chart, { width, height }) : null), [chart, width, height]);
  return (
    <View
      accessible
      role="img"
      aria-label={chart.description}
      style={{ minHeight: height }}
      onLayout={measure}
    >
      {picture && <Shapes {...picture} />}
    </View>
  );
}
