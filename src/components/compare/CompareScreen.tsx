import { router } from 'expo-router';
import { useState } from 'react';

import { Button, EmptyState, Panel, Screen } from '@/components';
import { failureIn, TaskPending, useFilesQuery } from '@/src/components/shared';

import { FilePicker } from './FilePicker';
import { openComparison } from './openComparison';
import { SavedComparisons } from './SavedComparisons';

export function CompareScreen() {
  const { data: files, error, refetch } = useFilesQuery();
  const [[leftId, rightId], setIds] = useState<(string | undefined)[]>([]);

  if (!files || files.length < 2) {
    return (
      <Screen>
        {files ? (
          <EmptyState
            title="Compare needs two different files"
            message="Add them to the Library first. The bundled 3D stack and its reprocessed copy make a good pair."
          >
            <Button label="Go to Library" onPress={() => router.navigate('/')} />
          </EmptyState>
        ) : (
          <TaskPending
            title="Opening the Library"
            task={{ failure: failureIn(error), progress: 0, retry: refetch }}
          />
        )}
      </Screen>
    );
  }

  const [left, right] = [leftId, rightId].map((id) => files.find((file) => file.id === id));
  return (
    <Screen
      footer={
        <Button
          label="Compare"
          disabled={!left || !right}
          onPress={() => openComparison(left!.id, right!.id)}
        />
      }
    >
      <Panel label="Files">
        <FilePicker
          label="File A"
          files={files}
          chosen={left}
          other={right}
          onChoose={(id) => setIds([id, id === rightId ? leftId : rightId])}
        />
        <FilePicker
          label="File B"
          files={files}
          chosen={right}
          other={left}
          onChoose={(id) => setIds([id === leftId ? rightId : leftId, id])}
        />
      </Panel>
      <SavedComparisons />
    </Screen>
  );
}
