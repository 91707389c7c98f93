import { StyleSheet, View } from 'react-native';

import { Row, space, Text } from '@/components';
import { type Plot, SWATCH } from '@/src/libs/plot';

import { Shapes } from './Shapes';

/** The key to a plot, and what it leaves out. */
export function PlotLegend({ plot: { ramp, legend, caveats, notes } }: { plot: Plot }) {
  return (
    <View style={styles.legend}>
      {ramp && <Shapes shapes={ramp.shapes} width={ramp.width} height={ramp.height} />}
      <View style={styles.entries}>
        {legend.map(({ label, swatch }, index) => (
          <Row key={index} gap="xs">
            <Shapes shapes={swatch} width={SWATCH} height={SWATCH} />
            <Text variant="caption">{label}</Text>
          </Row>
        ))}
      </View>
      {caveats.map((caveat, index) => (
        <Text key={index} variant="captionStrong" color="warn">
          {caveat}
        </Text>
      ))}
      {notes.map((note) => (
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
