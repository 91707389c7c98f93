import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme, type ColorName } from './theme';
import { wigglePaths } from './wigglePaths';

const width = 220;
const height = 120;
const middle = 5;

// Eleven traces over a gentle dome, fading to each side.
const traces = Array.from({ length: 2 * middle + 1 }, (_, index) => {
  const away = (index - middle) / middle;
  const dome = 1 - Math.exp(-2.2 * away * away);
  const paths = wigglePaths(
    [
      [0.17, 0.6, 0.04],
      [0.41 + 0.17 * dome, 1, 0.055],
      [0.7 + 0.12 * dome, 0.65, 0.055],
    ],
    { x: 17 + index * 18, top: 1, height: height - 2, swing: 15 },
  );
  return { ...paths, opacity: 1 - 0.8 * Math.abs(away) ** 1.5 };
});

/** The app's picture. With `broken`, its middle trace is dead and marked. */
export function Motif({ broken }: { broken?: boolean }) {
  const { colors } = useTheme();
  const color: ColorName = broken ? 'inkMuted' : 'accent';
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {traces.map(({ line, fill, opacity }, index) =>
          broken && index === middle ? (
            <Path
              key={index}
              d={`M${17 + middle * 18 + 2} 1V${height - 1}`}
              stroke={colors.fail}
              strokeWidth={2.5}
            />
          ) : (
            <G key={index} opacity={opacity}>
              <Path d={fill} fill={colors[color]} />
              <Path d={line} fill="none" stroke={colors[color]} strokeWidth={1.25} strokeLinejoin="round" />
            </G>
          ),
        )}
      </Svg>
    </View>
  );
}
