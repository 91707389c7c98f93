import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { DEFAULT_SETTINGS, type Settings } from '@/src/libs/db';

/** Loaded before the first screen, so that no screen starts with the wrong default. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { settingsSaved: (_, { payload }: PayloadAction<Settings>) => payload },
});

export function useSettings(): Settings {
  return useSelector(settingsSlice.selectSlice);
}
