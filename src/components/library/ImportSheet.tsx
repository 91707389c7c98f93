import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button, CancelButton, ProgressBar, Row, Sheet, Text } from '@/components';
import { PickedReadAsSheet } from '@/src/components/reading';
import { FailureNotice } from '@/src/components/shared';

import { selectImport } from './importSlice';
import type { Importer } from './useImport';

const STAGE_NAMES = { copying: 'Copying the file', scanning: 'Scanning the headers' };

export function ImportSheet({ importer }: { importer: Importer }) {
  const { cancel, refused, retry, dismiss } = importer;
  const [isReadingAs, setIsReadingAs] = useState(false);
  if (isReadingAs && !refused) setIsReadingAs(false);
  const state = useSelector(selectImport);
  if (state.step !== 'importing' && state.step !== 'failed') return null;
  if (isReadingAs && refused)
    return <PickedReadAsSheet picked={refused} onImport={retry} onClose={dismiss} />;
  const failed = state.step === 'failed';

  return (
    <Sheet
      open
      title={failed ? 'Not imported' : 'Importing'}
      onClose={failed ? dismiss : undefined}
      footer={
        failed ? (
          <Row>
            {refused && (
              <Button grow variant="secondary" label="Read as…" onPress={() => setIsReadingAs(true)} />
            )}
            <Button grow variant="secondary" label="OK" onPress={dismiss} />
          </Row>
        ) : (
          <CancelButton onPress={cancel} />
        )
      }
    >
      <Text variant="strong">{state.name}</Text>
      {failed ? (
        <>
          <FailureNotice error={state.failure} />
          <Text variant="caption" color="inkMuted">
            Nothing was saved, and your file is unchanged.
            {refused && ' If you know its layout, Read as… may open it.'}
          </Text>
        </>
      ) : (
        <ProgressBar label={STAGE_NAMES[state.progress.stage]} fraction={state.progress.fraction} />
      )}
    </Sheet>
  );
}
