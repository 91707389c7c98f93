import { memo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import { fonts } from '@/components';
import { FONT_SIZE, type Shape, type Size } from '@/src/libs/plot';

import { usePalette } from './usePalette';

interface Props extends Size {
  shapes: Shape[];
  /** How far the picture reaches beyond its size on every side. */
  overscan?: number;
}

export const Shapes = memo(function Shapes({ shapes, width, height, overscan = 0 }: Props) {
  const palette = usePalette();
  const size = { width: width + 2 * overscan, height: height + 2 * overscan };
  return (
    <Svg
      {...size}
      viewBox={`${-overscan} ${-overscan} ${size.width} ${size.height}`}
      style={{ margin: -overscan, flexShrink: 0 }}
    >
      {shapes.map((shape, index) =>
        'text' in shape ? (
          <Text
            key={index}
            x={shape.x}
            y={shape.y}
            textAnchor={shape.anchor}
            fill={palette[shape.fill]}
            fontFamily={fonts.mono}
            fontSize={FONT_SIZE}
          >
            {shape.text}
          </Text>
        ) : (
          <Path
            key={index}
            {...shape}
            fill={shape.fill ? palette[shape.fill] : 'none'}
            stroke={shape.stroke && palette[shape.stroke]}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ),
      )}
    </Svg>
  );
});
