import { createAsyncThunk, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { filesChanged, type Services } from '@/src/components/shared';
import { type Failure, failureOf, type ImportProgress } from '@/src/libs/library';

import type { Sample } from './samples';

type ImportState =
  | { step: 'idle' | 'picking' }
  | { step: 'importing'; name: string; progress: ImportProgress }
  | { step: 'failed'; name: string; failure: Failure };

export const importSlice = createSlice({
  name: 'import',
  initialState: { step: 'idle' } as ImportState,
  reducers: { moved: (_, { payload }: PayloadAction<ImportState>) => payload },
});

const { moved } = importSlice.actions;
export const selectImport = importSlice.selectSlice;
export const importDismissed = () => moved({ step: 'idle' });

/** Imports a sample, or else the file that the user picks. Abort the returned promise to cancel. */
export const runImport = createAsyncThunk<void, Sample | undefined, { extra: Services }>(
  'import/run',
  async (sample, { extra: { platform, library }, dispatch, signal }) => {
    let name = sample?.name ?? '';
    try {
      dispatch(moved({ step: 'picking' }));
      const picked = await (sample ? platform.pickAsset(sample.asset, sample.name) : platform.pickFile());
      if (picked) {
        name = picked.name;
        const onProgress = (progress: ImportProgress): unknown =>
          dispatch(moved({ step: 'importing', name, progress }));
        onProgress({ stage: 'copying', fraction: 0 });
        await library.importFile(picked, { signal, onProgress, isSample: sample !== undefined });
        dispatch(filesChanged());
      }
      dispatch(importDismissed());
    } catch (error) {
      dispatch(
        signal.aborted ? importDismissed() : moved({ step: 'failed', name, failure: failureOf(error) }),
      );
    }
  },
);
