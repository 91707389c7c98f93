import { useCallback } from 'react';

import { Screen } from '@/components';
import { TaskPending, useServices, useTask, WithRecord } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';

import { NoteEditor } from './NoteEditor';

function Note({ record: { id, name } }: { record: FileRecord }) {
  const { notes } = useServices().library;
  const task = useTask(useCallback(() => notes.load(id), [notes, id]));
  if (task.result !== undefined) return <NoteEditor fileId={id} fileName={name} initialText={task.result} />;
  return (
    <Screen>
      <TaskPending title="Opening the note" task={task} />
    </Screen>
  );
}

/** Needs only the Library entry, so a note can still be read when the stored copy is damaged. */
export function NotesScreen() {
  return <WithRecord>{(record) => <Note record={record} />}</WithRecord>;
}
