import { StyleSheet, View } from 'react-native';

import { Row, space, Text } from '@/components';
import { Shapes } from '@/src/components/plot';
import { describeFar, type Plot, SWATCH } from '@/src/libs/plot';

/** The key to a plot, and what it leaves out. */
export function PlotLegend({ plot }: { plot: Plot }) {
  const far = describeFar(plot);
  return (
    <View style={styles.legend}>
      <View style={styles.entries}>
        {plot.legend.map(({ label, swatch }) => (
          <Row key={label} gap="xs">
            <Shapes shapes={swatch} width={SWATCH} height={SWATCH} />
            <Text variant="caption">{label}</Text>
          </Row>
        ))}
      </View>
      {far && (
        <Text variant="captionStrong" color="warn">
          {far}
        </Text>
      )}
      {plot.notes.map((note) => (
        <Text key={note} variant="caption" color="inkMuted">
          {note}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.sm },
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
});
