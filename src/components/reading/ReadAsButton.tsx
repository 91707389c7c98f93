import { useCallback, useState } from 'react';

import { Button, useToast } from '@/components';
import { type OpenedFile, RereadingStatus, useRereading } from '@/src/components/shared';
import { previewReading } from '@/src/libs/analysis';

import { ReadAsSheet } from './ReadAsSheet';
import type { Previewer } from './usePreview';

function StoredReadAsSheet({ file, onClose }: { file: OpenedFile; onClose(): void }) {
  const toast = useToast();
  const rereading = useRereading(file.record.id);
  const { source } = file.segy;
  const preview = useCallback<Previewer>(
    (overrides, job) => previewReading(source, overrides, job),
    [source],
  );
  function saved(): void {
    toast('The file was read again');
    onClose();
  }
  return (
    <ReadAsSheet initial={file.options.overrides} preview={preview} onClose={onClose}>
      {(overrides) => (
        <RereadingStatus rereading={rereading}>
          <Button label="Save" disabled={!overrides} onPress={() => rereading.apply({ overrides }, saved)} />
        </RereadingStatus>
      )}
    </ReadAsSheet>
  );
}

/** Opens Read as… for a file in the Library. */
export function ReadAsButton({ file }: { file: OpenedFile }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" label="Read as…" onPress={() => setIsOpen(true)} />
      {isOpen && <StoredReadAsSheet file={file} onClose={() => setIsOpen(false)} />}
    </>
  );
}
