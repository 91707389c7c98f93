import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button, Icon, IconButton, ListRow, Panel, Sheet, Text, useToast } from '@/components';
import { FailureNotice, useFilesQuery } from '@/src/components/shared';
import type { LoadSheet } from '@/src/libs/loadSheet';
import { countOf } from '@/src/utils/formatNumber';

import { LoadSheetEditor } from './LoadSheetEditor';
import { useAttachLoadSheetMutation, useLoadSheetsQuery } from './loadSheetsApi';

interface Props {
  fileIds: string[];
  onClose(): void;
}

/** Attaches a load sheet to all of the files, or detaches theirs. Sheets are made, edited and deleted from here. */
export function LoadSheetChooser({ fileIds, onClose }: Props) {
  const toast = useToast();
  const { data: files = [] } = useFilesQuery();
  const { data: sheets, error } = useLoadSheetsQuery();
  const [attach, attaching] = useAttachLoadSheetMutation();
  const [edited, setEdited] = useState<LoadSheet | 'new'>();
  const chosen = files.filter(({ id }) => fileIds.includes(id));
  const [these, them] = chosen.length === 1 ? ['the file', 'it'] : [countOf(chosen.length, 'file'), 'them'];

  function finish(isAttached: boolean): void {
    toast(isAttached ? `Load sheet attached to ${these}` : 'Load sheet detached');
    onClose();
  }

  async function choose(id: string | null): Promise<void> {
    if (!attaching.isLoading && !(await attach({ id, fileIds })).error) finish(id !== null);
  }

  if (edited) {
    const back = (): void => setEdited(undefined);
    return edited === 'new' ? (
      <LoadSheetEditor fileIds={fileIds} onSaved={() => finish(true)} onClose={back} />
    ) : (
      <LoadSheetEditor sheet={edited} fileIds={fileIds} onClose={back} />
    );
  }

  function rowOf(sheet: LoadSheet) {
    const users = files.filter(({ loadSheet }) => loadSheet?.id === sheet.id);
    const here = users.filter(({ id }) => fileIds.includes(id)).length;
    const ofThese = chosen.length === 1 ? 'this one' : `${here} of these`;
    const others = here > 0 && here < users.length ? `, including ${ofThese}` : '';
    return (
      <ListRow
        key={sheet.id}
        title={sheet.name}
        detail={users.length > 0 ? `Attached to ${countOf(users.length, 'file')}${others}` : 'Not attached'}
        trailing={here === chosen.length && <Icon icon={Check} color="accent" />}
        action={<IconButton icon={Pencil} label={`Edit ${sheet.name}`} onPress={() => setEdited(sheet)} />}
        onPress={() => choose(sheet.id)}
      />
    );
  }

  const footer = (
    <>
      {chosen.some(({ loadSheet }) => loadSheet) && (
        <Button
          variant="secondary"
          label="Detach"
          disabled={attaching.isLoading}
          onPress={() => choose(null)}
        />
      )}
      <Button
        icon={Plus}
        label="New load sheet"
        disabled={!sheets}
        busy={attaching.isLoading}
        onPress={() => setEdited('new')}
      />
    </>
  );
  return (
    <Sheet open title="Load sheet" onClose={onClose} footer={footer}>
      <Text variant="caption" color="inkMuted">
        {`A load sheet says what was promised. ${sheets?.length ? 'Choose' : 'Make'} one for ${these}, and QC fails ${them} where a value differs.`}
      </Text>
      <FailureNotice error={error ?? attaching.error} />
      {!!sheets?.length && <Panel>{sheets.map(rowOf)}</Panel>}
    </Sheet>
  );
}
