import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button, CancelButton, ProgressBar, Row, Sheet, Text } from '@/components';
import { PickedReadAsSheet } from '@/src/components/reading';
import { FailureNotice } from '@/src/components/shared';
import type { PickedFile } from '@/src/libs/platform';

import { dismissImport, importAs, type ImportDispatch } from './importFiles';
import { ImportOutcomes } from './ImportOutcomes';
import { countDone, selectImport } from './importSlice';

const STAGE_NAMES = { copying: 'Copying the file', scanning: 'Scanning the headers' };

export function ImportSheet() {
  const dispatch = useDispatch<ImportDispatch>();
  const state = useSelector(selectImport);
  const [readingAs, setReadingAs] = useState<PickedFile>();
  const { queue, progress, stop, refusals } = state;
  const done = countDone(state);
  const dismiss = (): unknown => dispatch(dismissImport());
  if (readingAs && !refusals.some(({ held }) => held === readingAs)) setReadingAs(undefined);

  if (queue.length > 0) {
    const count = done + queue.length;
    return (
      <Sheet
        open
        title={count > 1 ? `Importing ${done + 1} of ${count}` : 'Importing'}
        footer={<CancelButton onPress={() => stop?.abort()} />}
      >
        <Text variant="strong">{queue[0].picked.name}</Text>
        <ProgressBar label={STAGE_NAMES[progress.stage]} fraction={progress.fraction} />
      </Sheet>
    );
  }
  if (readingAs) {
    return (
      <PickedReadAsSheet
        picked={readingAs}
        onImport={(overrides) => dispatch(importAs(readingAs, overrides))}
        onClose={done > 1 ? () => setReadingAs(undefined) : dismiss}
      />
    );
  }
  if (done > 1) return <ImportOutcomes state={state} onReadAs={setReadingAs} onClose={dismiss} />;
  if (refusals.length === 0) return null;

  const [{ name, failure, held }] = refusals;
  return (
    <Sheet
      open
      title="Not imported"
      onClose={dismiss}
      footer={
        <Row>
          {held && <Button grow variant="secondary" label="Read as…" onPress={() => setReadingAs(held)} />}
          <Button grow variant="secondary" label="OK" onPress={dismiss} />
        </Row>
      }
    >
      <Text variant="strong">{name}</Text>
      <FailureNotice error={failure} />
      <Text variant="caption" color="inkMuted">
        Nothing was saved, and your file is unchanged.
        {held && ' If you know its layout, Read as… may open it.'}
      </Text>
    </Sheet>
  );
}
