import { router } from 'expo-router';

import { ListRow, Sheet, StatusBadge } from '@/components';
import type { FileRecord } from '@/src/libs/db';

import { type Sample, SAMPLES } from './samples';

interface Props {
  files: FileRecord[];
  onImport(sample: Sample): void;
  onClose(): void;
}

export function SamplesSheet({ files, onImport, onClose }: Props) {
  return (
    <Sheet open layout="flush" title="Bundled samples" onClose={onClose}>
      {SAMPLES.map((sample) => {
        const present = files.find(({ isSample, sizeBytes }) => isSample && sizeBytes === sample.sizeBytes);
        return (
          <ListRow
            key={sample.name}
            title={sample.title}
            detail={sample.description}
            trailing={present && <StatusBadge tone="info" label="In Library" />}
            onPress={() => {
              onClose();
              if (present) router.navigate(`/file/${present.id}`);
              else onImport(sample);
            }}
          />
        );
      })}
    </Sheet>
  );
}
