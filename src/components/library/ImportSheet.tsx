import { useDispatch, useSelector } from 'react-redux';

import { Button, CancelButton, ProgressBar, Sheet, Text } from '@/components';
import { FailureNotice } from '@/src/components/shared';

import { importDismissed, selectImport } from './importSlice';

const STAGE_NAMES = { copying: 'Copying the file', scanning: 'Scanning the headers' };

export function ImportSheet({ onCancel }: { onCancel(): void }) {
  const dispatch = useDispatch();
  const state = useSelector(selectImport);
  if (state.step !== 'importing' && state.step !== 'failed') return null;
  const dismiss = (): unknown => dispatch(importDismissed());
  const failed = state.step === 'failed';

  return (
    <Sheet
      open
      title={failed ? 'Not imported' : 'Importing'}
      onClose={failed ? dismiss : undefined}
      footer={
        failed ? (
          <Button variant="secondary" label="OK" onPress={dismiss} />
        ) : (
          <CancelButton onPress={onCancel} />
        )
      }
    >
      <Text variant="strong">{state.name}</Text>
      {failed ? (
        <>
          <FailureNotice error={state.failure} />
          <Text variant="caption" color="inkMuted">
            Nothing was saved, and your file is unchanged.
          </Text>
        </>
      ) : (
        <ProgressBar label={STAGE_NAMES[state.progress.stage]} fraction={state.progress.fraction} />
      )}
    </Sheet>
  );
}
