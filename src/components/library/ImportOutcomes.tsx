import { Button, Notice, Row, Sheet, Text } from '@/components';
import type { PickedFile } from '@/src/libs/platform';
import { countOf } from '@/src/utils/formatNumber';

import { countDone, type ImportState } from './importSlice';

interface Props {
  state: ImportState;
  onReadAs(picked: PickedFile): void;
  onClose(): void;
}

/** What came of importing several files. */
export function ImportOutcomes({ state, onReadAs, onClose }: Props) {
  const { importedIds, refusals, cancelledCount } = state;
  const count = countDone(state);
  const isWhole = importedIds.length === count;
  return (
    <Sheet
      open
      title={`${isWhole ? '' : `${importedIds.length} of `}${countOf(count, 'file')} imported`}
      onClose={onClose}
      footer={
        <Row>
          <Button grow variant="secondary" label="OK" onPress={onClose} />
        </Row>
      }
    >
      {refusals.map(({ name, failure, held }, at) => (
        <Notice
          key={at}
          tone="fail"
          title={name}
          message={`${failure.title}. ${failure.reason}`}
          action={held && { label: 'Read as…', onPress: () => onReadAs(held) }}
        />
      ))}
      {cancelledCount > 0 && (
        <Notice tone="neutral" message={`You cancelled the import of ${countOf(cancelledCount, 'file')}.`} />
      )}
      <Text variant="caption" color="inkMuted">
        {isWhole
          ? 'They are all in the Library.'
          : 'Nothing was saved of those, and your files are unchanged.'}
      </Text>
    </Sheet>
  );
}
