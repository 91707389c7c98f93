import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, Text } from '@/components';
import { ChartView } from '@/src/components/plot';
import { type OpenedFile, TaskPending, useTask } from '@/src/components/shared';
import { partialCaveats, stepChart } from '@/src/libs/plot';

import { sharedSource } from './usePlot';

/** The distance from each position of a line to the next. */
export function StepPlot({
  file: {
    inventory,
    analysis: { survey },
  },
  height,
}: {
  file: OpenedFile;
  height: number;
}) {
  const task = useTask(
    useCallback(async () => stepChart(await sharedSource(inventory, survey)), [inventory, survey]),
  );
  return (
    <View style={[styles.plot, { minHeight: height }]}>
      {task.result ? (
        <ChartView chart={task.result} height={height} />
      ) : (
        <TaskPending title="Drawing" task={task} />
      )}
      {partialCaveats(survey).map((caveat) => (
        <Text key={caveat} variant="captionStrong" color="warn">
          {caveat}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ plot: { padding: space.sm } });
