import Check from 'lucide-react-native/icons/check';
import prettyBytes from 'pretty-bytes';
import { useState } from 'react';

import { Icon, ListRow, Sheet } from '@/components';
import type { FileRecord } from '@/src/libs/db';

interface Props {
  label: string;
  files: FileRecord[];
  chosen?: FileRecord;
  /** Taken by the other side. */
  other?: FileRecord;
  onChoose(id: string): void;
}

export function FilePicker({ label, files, chosen, other, onChoose }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={label} detail={chosen?.name ?? 'Choose a file'} onPress={() => setIsOpen(true)} />
      <Sheet open={isOpen} layout="flush" title={label} onClose={() => setIsOpen(false)}>
        {files.map((file) => (
          <ListRow
            key={file.id}
            title={file.name}
            detail={
              file === other
                ? 'On the other side: choosing it swaps the two'
                : `Revision ${file.summary.revision} · ${prettyBytes(file.sizeBytes)}`
            }
            trailing={file === chosen && <Icon icon={Check} color="accent" />}
            chevron={false}
            onPress={() => {
              setIsOpen(false);
              onChoose(file.id);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
