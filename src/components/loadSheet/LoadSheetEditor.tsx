import { useState } from 'react';

import { Button, ConfirmDialog, Sheet, Text, TextField } from '@/components';
import { FailureNotice, useFilesQuery, useServices } from '@/src/components/shared';
import { draftOf, type Entry, FORMS, type LoadSheet, readDraft } from '@/src/libs/loadSheet';
import { countOf } from '@/src/utils/formatNumber';
import { uniqueName } from '@/src/utils/uniqueName';

import { FillControls } from './FillControls';
import { useDeleteLoadSheetMutation, useLoadSheetsQuery, useSaveLoadSheetMutation } from './loadSheetsApi';
import { ValueFields } from './ValueFields';

interface Props {
  /** Left out for a new one, which is attached to the files when it is saved. */
  sheet?: LoadSheet;
  /** The files at hand. The first offers its text header. */
  fileIds: string[];
  onClose(): void;
  /** `onClose` when left out. */
  onSaved?(): void;
}

const LONGEST_NAME = 100;
const DISCARD = { title: 'Discard the changes?', message: 'What you entered has not been saved.' };

export function LoadSheetEditor({ sheet, fileIds, onClose, onSaved = onClose }: Props) {
  const { platform } = useServices();
  const { data: files = [] } = useFilesQuery();
  const { data: sheets = [] } = useLoadSheetsQuery();
  const [saveSheet, saving] = useSaveLoadSheetMutation();
  const [deleteSheet, deleting] = useDeleteLoadSheetMutation();
  const [id] = useState(() => sheet?.id ?? platform.newId());
  const taken = sheets.filter((other) => other.id !== id).map((other) => other.name);
  const [start] = useState(() => ({
    name: sheet?.name ?? uniqueName('Untitled sheet', taken),
    draft: draftOf(sheet?.expected ?? {}),
  }));
  const [name, setName] = useState(start.name);
  const [draft, setDraft] = useState(start.draft);
  const [wasRefused, setWasRefused] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  const { expected, problems } = readDraft(draft);
  const nameProblem = !name.trim()
    ? 'Enter a name.'
    : taken.includes(name.trim())
      ? 'Another load sheet has this name.'
      : undefined;
  const faulty = [
    ...(nameProblem ? ['Name'] : []),
    ...(Object.keys(problems) as Entry[]).flatMap((entry) =>
      FORMS[entry].labels.filter((_, at) => problems[entry]![at]),
    ),
  ];
  const users = files.filter(({ loadSheet }) => loadSheet?.id === id).length;

  async function save(): Promise<void> {
    if (faulty.length > 0) return setWasRefused(true);
    const change = { sheet: { id, name: name.trim(), expected }, fileIds: sheet ? [] : fileIds };
    if (!(await saveSheet(change)).error) onSaved();
  }

  async function remove(): Promise<void> {
    if ((await deleteSheet(id)).error) setIsDeleting(false);
    else onClose();
  }

  // In the sheet's place, since modals never nest.
  if (isDeleting) {
    return (
      <ConfirmDialog
        open
        title={`Delete “${start.name}”?`}
        message={`${users > 0 ? `${countOf(users, 'file')} will no longer be held against it. ` : ''}This cannot be undone.`}
        confirmLabel="Delete"
        busy={deleting.isLoading}
        onConfirm={remove}
        onCancel={() => setIsDeleting(false)}
      />
    );
  }

  const footer = (
    <>
      <FailureNotice error={saving.error ?? deleting.error} />
      {wasRefused && faulty.length > 0 && (
        <Text role="alert" variant="caption" color="fail" numberOfLines={2}>
          {`Correct before saving: ${faulty.join(', ')}.`}
        </Text>
      )}
      <Button label={sheet ? 'Save' : 'Save and attach'} busy={saving.isLoading} onPress={save} />
    </>
  );
  return (
    <Sheet
      open
      title={sheet ? 'Edit load sheet' : 'New load sheet'}
      onClose={onClose}
      unsaved={JSON.stringify({ name, draft }) === JSON.stringify(start) ? undefined : DISCARD}
      footer={footer}
    >
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        selectTextOnFocus={!sheet}
        maxLength={LONGEST_NAME}
        error={nameProblem}
        hint={users > 1 ? `Changes apply to all ${countOf(users, 'file')} that have this sheet.` : undefined}
      />
      <FillControls files={files} fileId={fileIds[0]} draft={draft} onFill={setDraft} />
      {/* Half a pair is no mistake while the other half is still being typed. */}
      <ValueFields draft={draft} problems={wasRefused ? problems : {}} onChange={setDraft} />
      {sheet && (
        <Button variant="secondary" label="Delete this load sheet" onPress={() => setIsDeleting(true)} />
      )}
    </Sheet>
  );
}
