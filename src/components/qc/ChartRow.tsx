import { StyleSheet, View } from 'react-native';

import { space } from '@/components';
import { ChartView } from '@/src/components/plot';
import type { Chart } from '@/src/libs/plot';

/** A small chart among the rows of a panel. */
export function ChartRow({ chart }: { chart: Chart }) {
  return (
    <View style={styles.row}>
      <ChartView chart={chart} height={150} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
