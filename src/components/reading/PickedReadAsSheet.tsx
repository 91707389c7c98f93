import { useCallback } from 'react';

import { Button } from '@/components';
import { previewReading } from '@/src/libs/analysis';
import type { PickedFile } from '@/src/libs/platform';
import type { LayoutOverrides } from '@/src/libs/segy';

import { ReadAsSheet } from './ReadAsSheet';
import type { Previewer } from './usePreview';

interface Props {
  picked: PickedFile;
  onImport(overrides: LayoutOverrides): void;
  onClose(): void;
}

/** Read as… for a file that import has refused. It only reads the file. */
export function PickedReadAsSheet({ picked, onImport, onClose }: Props) {
  const preview = useCallback<Previewer>(
    async (overrides, job) => {
      const source = await picked.open();
      return previewReading(source, overrides, job).finally(() => source.close());
    },
    [picked],
  );
  return (
    <ReadAsSheet initial={{}} preview={preview} onClose={onClose}>
      {(overrides) => <Button label="Import" disabled={!overrides} onPress={() => onImport(overrides!)} />}
    </ReadAsSheet>
  );
}
