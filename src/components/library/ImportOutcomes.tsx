import { router } from 'expo-router';
import { useDispatch } from 'react-redux';

import { Button, Notice, Row, Sheet, Text } from '@/components';
import { selected } from '@/src/components/selection';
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
  const dispatch = useDispatch();
  function openTable(): void {
    onClose();
    dispatch(selected(importedIds));
    router.navigate('/delivery');
  }

  return (
    <Sheet
      open
      title={`${isWhole ? '' : `${importedIds.length} of `}${countOf(count, 'file')} imported`}
      onClose={onClose}
      footer={
        <Row>
          <Button grow={importedIds.length < 2} variant="secondary" label="OK" onPress={onClose} />
          {importedIds.length > 1 && <Button grow label="Table and report" onPress={openTable} />}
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
          ? 'They are all in the Library. Their table shows which need attention.'
          : 'Nothing was saved of a file that was not imported. Your originals are unchanged.'}
      </Text>
    </Sheet>
  );
}
