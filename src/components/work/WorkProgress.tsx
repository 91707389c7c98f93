import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Panel, ProgressBar, Row, space, Text } from '@/components';
import { useServices } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';

import { describeStep, describeTimeLeft } from './describeWork';
import { useWorkLeft } from './useWorkLeft';

export function WorkProgress({ record }: { record: FileRecord }) {
  const { library } = useServices();
  const work = useWorkLeft(record);
  if (!work) return null;
  const resume = (): Promise<void> => library.setPaused(record.id, false);
  if (work.step === 'failed') {
    const { title, reason } = work.failure;
    return (
      <Notice tone="fail" title={title} message={reason} action={{ label: 'Try again', onPress: resume }} />
    );
  }

  const isPaused = work.step === 'paused';
  const seconds = work.step === 'running' ? work.secondsLeft : null;
  const hint = isPaused ? 'What was checked is kept.' : 'You can use the file meanwhile.';
  return (
    <Panel padded>
      {work.fraction !== null && <ProgressBar label={describeStep(work)} fraction={work.fraction} />}
      <Row>
        <View style={styles.words}>
          {work.fraction === null && <Text>{describeStep(work)}</Text>}
          <Text variant="caption" color="inkMuted">
            {seconds === null ? hint : describeTimeLeft(seconds)}
          </Text>
        </View>
        <Button
          variant="secondary"
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? Play : Pause}
          onPress={isPaused ? resume : () => library.setPaused(record.id, true)}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: space.xs } });
