import { View } from 'react-native';

import { makeStyles, Row, space, Text } from '@/components';
import type { FoldStatistics } from '@/src/libs/geometry';
import { foldBars } from '@/src/libs/plot';
import { countOf, formatCount } from '@/src/utils/formatNumber';

import { usePalette } from './plot/usePalette';

const HEIGHT = 64;
// One crowded bin among thousands must still show.
const LEAST_BAR = 3;

export function FoldHistogram({ fold }: { fold: FoldStatistics }) {
  const styles = useStyles();
  const palette = usePalette();
  const bars = foldBars(fold);
  const tallest = Math.max(...bars.map(({ bins }) => bins));
  const spoken = bars
    .filter(({ bins }) => bins > 0)
    .map(
      ({ least, most, bins }) =>
        `${countOf(bins, 'bin')} of fold ${least}${most > least ? ` to ${most}` : ''}`,
    );

  return (
    <View accessible role="img" aria-label={`Fold histogram: ${spoken.join(', ')}`} style={styles.figure}>
      <Row style={styles.ends}>
        <Text color="inkMuted">Bins by fold</Text>
        <Text variant="caption" color="inkMuted">{`tallest ${countOf(tallest, 'bin')}`}</Text>
      </Row>
      <View style={styles.bars}>
        {bars.map(({ least, bins, paint }) => (
          <View
            key={least}
            style={{
              flex: 1,
              height: bins && Math.max(LEAST_BAR, (HEIGHT * bins) / tallest),
              backgroundColor: palette[paint],
            }}
          />
        ))}
      </View>
      <Row style={styles.ends}>
        <Text variant="monoSmall">{formatCount(fold.min)}</Text>
        <Text variant="monoSmall">{formatCount(fold.max)}</Text>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  figure: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    borderBottomWidth: 1,
    borderColor: colors.inkMuted,
  },
  ends: { justifyContent: 'space-between' },
}));
