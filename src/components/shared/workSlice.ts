import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import type { Work } from '@/src/libs/library';

type WorkByFile = Record<string, Work | undefined>;

/** How the Library's long work is going, for the files that have some left. */
export const workSlice = createSlice({
  name: 'work',
  initialState: {} as WorkByFile,
  reducers: {
    workReported(state, { payload: { id, work } }: PayloadAction<{ id: string; work: Work | null }>) {
      if (work) state[id] = work;
      else delete state[id];
    },
  },
});

export function useWork(fileId: string): Work | undefined {
  return useSelector((state: { work: WorkByFile }) => state.work[fileId]);
}
