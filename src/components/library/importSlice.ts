import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Failure, ImportProgress } from '@/src/libs/library';
import type { PickedFile } from '@/src/libs/platform';
import type { LayoutOverrides } from '@/src/libs/segy';

export interface Queued {
  picked: PickedFile;
  isSample?: boolean;
  overrides?: LayoutOverrides;
}

export interface Refusal {
  name: string;
  failure: Failure;
  /** A file that overrides might open. It is held until it is tried again or the outcome is dismissed. */
  held?: PickedFile;
}

interface Outcome {
  id?: string;
  refusal?: Refusal;
}

export interface ImportState {
  isPicking: boolean;
  /** The first is being imported. */
  queue: Queued[];
  progress: ImportProgress;
  /** Set while the queue is being worked through. */
  stop: AbortController | null;
  /** What has come of the files so far. It is kept until the user has seen it. */
  importedIds: string[];
  refusals: Refusal[];
  cancelledCount: number;
}

const initialState: ImportState = {
  isPicking: false,
  queue: [],
  progress: { stage: 'copying', fraction: 0 },
  stop: null,
  importedIds: [],
  refusals: [],
  cancelledCount: 0,
};

export const importSlice = createSlice({
  name: 'import',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<ImportState>>) => ({ ...state, ...payload }),
    /** The first in the queue has been imported or refused, or with neither, cancelled. */
    finished(state, { payload: { id, refusal } }: PayloadAction<Outcome>) {
      state.queue.shift();
      state.progress = initialState.progress;
      if (id) state.importedIds.push(id);
      else if (refusal) state.refusals.push(refusal);
      else state.cancelledCount++;
    },
    refused: (state, { payload }: PayloadAction<Refusal>) => void state.refusals.push(payload),
    dismissed: () => initialState,
  },
});

export const selectImport = importSlice.selectSlice;

export function countDone({ importedIds, refusals, cancelledCount }: ImportState): number {
  return importedIds.length + refusals.length + cancelledCount;
}
