import { useEffect, useState } from 'react';

import { Button, CancelButton, Notice, ProgressBar, Sheet } from '@/components';
import { useServices } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';
import { changeEach, type ChangeOf, type Changes } from '@/src/libs/library';
import { countOf } from '@/src/utils/formatNumber';
import { listSome } from '@/src/utils/words';

export interface Change {
  title: string;
  changeOf: ChangeOf;
  /** What to call the files that were changed, and those that were left. */
  changed: string;
  left: string;
}

export const DECODE: Change = {
  title: 'Decode samples',
  changeOf: async ({ summary }) => (summary.statusIfDecoded ? { decode: true } : null),
  changed: 'Decoded',
  left: 'Nothing to decode',
};

interface Props {
  files: FileRecord[];
  change: Change;
  onClose(): void;
}

/** Starts at once, on the files as they were when it opened. */
export function ChangeSheet({ onClose, ...given }: Props) {
  const { library } = useServices();
  const [{ files, change, stop }] = useState(() => ({ ...given, stop: new AbortController() }));
  const [progress, setProgress] = useState(0);
  const [changes, setChanges] = useState<Changes>();
  useEffect(() => {
    changeEach(library, files, change.changeOf, { signal: stop.signal, onProgress: setProgress }).then(
      setChanges,
    );
    return () => stop.abort();
  }, [library, files, change, stop]);

  if (!changes) {
    return (
      <Sheet open title={change.title} footer={<CancelButton onPress={() => stop.abort()} />}>
        <ProgressBar label={`Reading ${countOf(files.length, 'file')} again`} fraction={progress} />
      </Sheet>
    );
  }
  const parts = [
    ['pass', change.changed, changes.changed],
    ['neutral', change.left, changes.left],
    ['neutral', 'Cancelled', changes.cancelled],
  ] as const;
  return (
    <Sheet
      open
      title={change.title}
      onClose={onClose}
      footer={<Button variant="secondary" label="OK" onPress={onClose} />}
    >
      {changes.failed.map(({ name, failure }) => (
        <Notice key={name} tone="fail" title={name} message={`${failure.title}. ${failure.reason}`} />
      ))}
      {parts.map(
        ([tone, words, names]) =>
          names.length > 0 && (
            <Notice
              key={words}
              tone={tone}
              title={`${words}: ${countOf(names.length, 'file')}`}
              message={listSome(names)}
            />
          ),
      )}
    </Sheet>
  );
}
