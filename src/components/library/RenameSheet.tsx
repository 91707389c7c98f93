import { useState } from 'react';

import { Button, Sheet, TextField } from '@/components';
import { FailureNotice, storedApi, useFilesQuery } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';

const { useRenameFileMutation } = storedApi.injectEndpoints({
  endpoints: (build) => ({
    renameFile: build.mutation<null, { id: string; name: string }>({
      query: ({ id, name }) => ({
        run: ({ library }) => library.rename(id, name),
        failure: 'The name was not saved',
      }),
      invalidatesTags: ['Files'],
    }),
  }),
});

const LONGEST_NAME = 255;
const DISCARD = { title: 'Discard the new name?', message: 'The file keeps the name that it has now.' };

export function RenameSheet({ file, onClose }: { file: FileRecord; onClose(): void }) {
  const [text, setText] = useState(file.name);
  const [rename, { error, isLoading }] = useRenameFileMutation();
  const name = text.trim();
  const { data: files = [] } = useFilesQuery();
  const isTaken = name !== file.name && files.some((other) => other.id !== file.id && other.name === name);
  const problem = !name
    ? 'Enter a name.'
    : isTaken
      ? 'Another file in the Library has this name.'
      : undefined;
  const save = async (): Promise<void> => {
    if (!problem && !(await rename({ id: file.id, name })).error) onClose();
  };

  return (
    <Sheet
      open
      title="Rename"
      onClose={onClose}
      unsaved={name && name !== file.name ? DISCARD : undefined}
      footer={<Button label="Save" disabled={!!problem} busy={isLoading} onPress={save} />}
    >
      <TextField
        autoFocus
        label="Name"
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        maxLength={LONGEST_NAME}
        autoCapitalize="none"
        autoCorrect={false}
        error={problem}
        hint="Only the name in the Library changes."
      />
      <FailureNotice error={error} />
    </Sheet>
  );
}
