import { createAsyncThunk, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { filesChanged, type Services, settingsSlice } from '@/src/components/shared';
import type { Settings } from '@/src/libs/db';
import { type Failure, failureOf, type ImportProgress } from '@/src/libs/library';
import type { PickedFile } from '@/src/libs/platform';
import type { LayoutOverrides } from '@/src/libs/segy';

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

export interface ImportRequest {
  sample?: Sample;
  /** A file that was refused, to be tried again with `overrides`. */
  refused?: PickedFile;
  overrides?: LayoutOverrides;
  onMightBeSegy(picked: PickedFile): void;
}

type ThunkParts = { extra: Services; state: { settings: Settings } };

/** Imports a sample, a refused file, or else the file that the user picks. Abort the returned promise to cancel. */
export const runImport = createAsyncThunk<void, ImportRequest, ThunkParts>(
  'import/run',
  async (request, { extra: { platform, library }, dispatch, getState, signal }) => {
    const { sample, refused, overrides = {}, onMightBeSegy } = request;
    let name = sample?.name ?? '';
    try {
      dispatch(moved({ step: 'picking' }));
      const picked =
        refused ?? (await (sample ? platform.pickAsset(sample.asset, sample.name) : platform.pickFile()));
      if (picked) {
        name = picked.name;
        const onProgress = (progress: ImportProgress): unknown =>
          dispatch(moved({ step: 'importing', name, progress }));
        onProgress({ stage: 'copying', fraction: 0 });
        const readOptions = { overrides, decode: settingsSlice.selectSlice(getState()).alwaysDecode };
        await library.importFile(picked, {
          signal,
          onProgress,
          isSample: sample !== undefined,
          readOptions,
          onMightBeSegy,
        });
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
