import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { Button, ErrorState, Screen } from '@/components';
import { type AnalysedFile } from '@/src/libs/analysis';
import type { FileRecord } from '@/src/libs/db';
import { FILE_GONE } from '@/src/libs/library';

import { useServices } from './services';
import { failureIn, useFilesQuery } from './storedApi';
import { TaskPending } from './TaskPending';
import { useTask } from './useTask';

export interface OpenedFile extends AnalysedFile {
  record: FileRecord;
}

interface Props<Value> {
  /** The route's `id` when left out. */
  id?: string;
  children(value: Value): ReactNode;
}

/** Finds a file's Library entry, and shows why if it cannot. */
export function WithRecord({ id, children }: Props<FileRecord>) {
  const params = useLocalSearchParams<{ id: string }>();
  const { data: files, error, refetch } = useFilesQuery();
  const record = files?.find((file) => file.id === (id ?? params.id));
  if (record) return children(record);
  return (
    <Screen>
      {files ? (
        <ErrorState title={FILE_GONE.title} message={FILE_GONE.reason}>
          <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
        </ErrorState>
      ) : (
        <TaskPending
          title="Opening the file"
          task={{ failure: failureIn(error), progress: 0, retry: refetch }}
        />
      )}
    </Screen>
  );
}

function WithContents({ record, children }: { record: FileRecord; children(file: OpenedFile): ReactNode }) {
  const { library } = useServices();
  const { id } = record;
  // New options, a new load sheet and newly checked traces replace the contents, so they are part of what is opened.
  const version = JSON.stringify([record.options, record.summary, record.loadSheet]);
  const task = useTask(
    useCallback(async () => ({ contents: await library.openFile(id), version }), [library, id, version]),
  );
  // The last contents stay until the next are open, so that a screen keeps its filter and its place.
  const [contents, setContents] = useState<AnalysedFile>();
  if (task.result && task.result.contents !== contents) setContents(task.result.contents);
  const file = useMemo(() => contents && { ...contents, record }, [contents, record]);
  if (file && !task.failure) return children(file);
  return (
    <Screen>
      <TaskPending title="Opening the file" task={task}>
        <Button
          variant="secondary"
          label="Open its notes"
          onPress={() => router.navigate(`/file/${id}/notes`)}
        />
      </TaskPending>
    </Screen>
  );
}

/** Opens a file for a screen, with the loading and error states that every such screen needs. */
export function WithFile({ id, children }: Props<OpenedFile>) {
  return (
    <WithRecord id={id}>
      {(record) => (
        <WithContents key={record.id} record={record}>
          {children}
        </WithContents>
      )}
    </WithRecord>
  );
}
