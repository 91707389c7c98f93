import { SegmentedControl, Sheet, Text } from '@/components';
import { type OpenedFile, RereadingStatus, useRereading } from '@/src/components/shared';
import { type Kind, KINDS } from '@/src/libs/geometry';

const OPTIONS = [
  { value: null, label: 'Automatic' },
  ...(Object.keys(KINDS) as Kind[]).map((value) => ({ value, label: KINDS[value].name })),
];

export function KindSheet({ file, onClose }: { file: OpenedFile; onClose(): void }) {
  const rereading = useRereading(file.record.id);
  const chosen = file.options.kind;
  return (
    <Sheet open title="Kind of data" onClose={onClose}>
      <Text color="inkMuted">
        The kind decides which checks apply and what the traces are numbered by. Choosing one checks the file
        again.
      </Text>
      <RereadingStatus rereading={rereading}>
        <SegmentedControl
          hideLabel
          label="Kind of data"
          options={OPTIONS}
          value={chosen}
          onChange={(kind) => (kind === chosen ? onClose() : rereading.apply({ kind }, onClose))}
        />
      </RereadingStatus>
    </Sheet>
  );
}
