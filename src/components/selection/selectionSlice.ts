import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { storedApi, useFilesQuery } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';

/** The ids chosen in the Library, or null while it is not selecting. A delete ends it. */
export const selectionSlice = createSlice({
  name: 'selection',
  initialState: { ids: null as string[] | null },
  reducers: {
    selected: (_, { payload }: PayloadAction<string[] | null>) => ({ ids: payload }),
    toggled({ ids }, { payload: id }: PayloadAction<string>) {
      return { ids: ids?.includes(id) ? ids.filter((other) => other !== id) : [...(ids ?? []), id] };
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(storedApi.endpoints.deleteFiles.matchFulfilled, () => ({ ids: null })),
});

export const { selected, toggled } = selectionSlice.actions;

/** The selected files that are still in the Library, or null while it is not selecting. */
export function useSelection(): FileRecord[] | null {
  const { ids } = useSelector(selectionSlice.selectSlice);
  const { data: files } = useFilesQuery();
  return useMemo(() => {
    const chosen = new Set(ids);
    return ids && files ? files.filter(({ id }) => chosen.has(id)) : null;
  }, [ids, files]);
}
