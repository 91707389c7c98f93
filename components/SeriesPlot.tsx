import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';

import { extentOf } from '@/src/utils/extentOf';
import { formatCount, formatValue } from '@/src/utils/formatNumber';

import { fonts, monoAdvance, useTheme } from './theme';

interface Props {
  /** What a screen reader says. */
  label: string;
  /** The least and greatest value in each of equal stretches of the items, which are numbered from 1. */
  lows: Float64Array;
  highs: Float64Array;
  itemCount: number;
}

const HEIGHT = 240;
const FONT_SIZE = 11;
const MARGIN = { top: 10, right: 24, bottom: 24 };

/** Values against item number. Each stretch is a bar from least to greatest, so a single odd value shows. */
export function SeriesPlot({ label, lows, highs, itemCount }: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [min, max] = [extentOf(lows).min, extentOf(highs).max];
  const y = scaleLinear(min === max ? [min - 1, max + 1] : [min, max], [
    HEIGHT - MARGIN.bottom,
    MARGIN.top,
  ]).nice(5);
  const yTicks = y.ticks(5).filter((tick) => (max - min < 1 && min !== max ? true : Number.isInteger(tick)));
  const left = Math.max(...yTicks.map((tick) => formatValue(tick).length)) * FONT_SIZE * monoAdvance + 10;
  const x = scaleLinear([0.5, itemCount + 0.5], [left, width - MARGIN.right]);
  const bars = Array.from(lows, (low, at) => {
    const centre = x(0.5 + ((at + 0.5) * itemCount) / lows.length).toFixed(1);
    return `M${centre} ${y(low).toFixed(1)}V${(y(highs[at]) - 0.1).toFixed(1)}`;
  });
  const text = { fill: colors.inkMuted, fontFamily: fonts.mono, fontSize: FONT_SIZE };

  return (
    <View
      role="img"
      accessible
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {yTicks.map((tick) => (
            <G key={tick} transform={`translate(0 ${y(tick)})`}>
              <Line x1={left} x2={width - MARGIN.right} stroke={colors.rule} />
              <SvgText {...text} x={left - 6} y={4} textAnchor="end">
                {formatValue(tick)}
              </SvgText>
            </G>
          ))}
          {x
            .ticks(4)
            .filter(Number.isInteger)
            .map((tick) => (
              <G key={tick} transform={`translate(${x(tick)} 0)`}>
                <Line y1={MARGIN.top} y2={HEIGHT - MARGIN.bottom + 4} stroke={colors.rule} />
                <SvgText {...text} y={HEIGHT - 6} textAnchor="middle">
                  {formatCount(tick)}
                </SvgText>
              </G>
            ))}
          <Path
            d={bars.join('')}
            stroke={colors.accent}
            strokeWidth={lows.length < 100 ? 5 : 2}
            strokeLinecap="round"
          />
        </Svg>
      )}
    </View>
  );
}
