import { max } from 'd3-array';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { makeStyles, radius, space, Text, useTheme } from '@/components';
import { formatTraceCount } from '@/src/libs/analysis';
import { formatAmplitude } from '@/src/libs/display';
import { sampleFormatName } from '@/src/libs/segy';
import { countOf } from '@/src/utils/formatNumber';

import type { PreviewState } from './usePreview';

const WIDTH = 340;
const HEIGHT = 100;

const peakOf = (trace: Float64Array): number =>
  max(trace, (sample) => (Number.isFinite(sample) ? Math.abs(sample) : 0)) ?? 0;

/** Each trace swings to its own peak, since a wrong format can put them many powers of ten apart. */
function wiggles(traces: Float64Array[]): string {
  const spacing = WIDTH / traces.length;
  const paths = traces.map((trace, column) => {
    const peak = peakOf(trace) || 1;
    return Array.from(trace, (sample, row) => {
      const x = (column + 0.5 + (Number.isFinite(sample) ? 0.45 * (sample / peak) : 0)) * spacing;
      return `${row ? 'L' : 'M'}${x.toFixed(1)} ${(((row + 0.5) * HEIGHT) / trace.length).toFixed(1)}`;
    }).join('');
  });
  return paths.join('');
}

export function PreviewPicture({ result, failure, isCurrent }: PreviewState) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { traces = [], layout } = result ?? {};
  const format = layout?.decodedAs;
  const peak = formatAmplitude(max(traces, peakOf) ?? 0);
  return (
    <View style={[styles.frame, !isCurrent && styles.stale]}>
      {format && traces.length > 0 ? (
        <>
          <View accessible role="img" aria-label="Preview of a few traces" style={styles.picture}>
            <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
              <Path d={wiggles(traces)} fill="none" stroke={colors.ink} strokeLinejoin="round" />
            </Svg>
          </View>
          <Text variant="caption" color="inkMuted" align="center">
            {`The middle of ${countOf(traces.length, 'trace')} as ${sampleFormatName(format)}, peak ${peak}`}
          </Text>
        </>
      ) : (
        <Text variant="caption" color="inkMuted" align="center">
          {(result ?? failure) ? 'Traces show here once the values below can decode them.' : 'Reading…'}
        </Text>
      )}
    </View>
  );
}

/** The trace count, or why the file does not open. It stays in view above the keyboard. */
export function PreviewOutcome({ result, failure }: PreviewState) {
  if (!result) {
    return (
      <Text aria-live="polite" variant="caption" color={failure ? 'fail' : 'inkMuted'}>
        {failure ? `It does not open this way. ${failure.reason}` : 'Counting the traces…'}
      </Text>
    );
  }
  const { traceCount, trailingBytes } = result.layout;
  const traces = `${formatTraceCount(result.layout)} ${traceCount === 1 ? 'trace' : 'traces'}`;
  return (
    <Text aria-live="polite" variant="captionStrong" color={trailingBytes > 0 ? 'warn' : 'ink'}>
      {`Finds ${traces}, with ${trailingBytes > 0 ? countOf(trailingBytes, 'byte') : 'nothing'} left over.`}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    minHeight: HEIGHT + 42,
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius,
  },
  picture: { height: HEIGHT },
  stale: { opacity: 0.6 },
}));
