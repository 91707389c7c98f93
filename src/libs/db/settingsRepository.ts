import { type ColorMap, DEFAULT_DISPLAY_SETTINGS, type DisplayMode } from '@/src/libs/display';
import type { KeyValueStorage } from '@/src/libs/platform';

import type { EncodingChoice } from './FileRecord';

/** What a file starts with, until it is given its own. */
export interface Settings {
  mode: DisplayMode;
  colorMap: ColorMap;
  textEncoding: EncodingChoice;
}

export interface SettingsRepository {
  load(): Promise<Settings>;
  save(settings: Settings): Promise<void>;
}

const KEY = 'settings';
export const DEFAULT_SETTINGS: Settings = {
  mode: DEFAULT_DISPLAY_SETTINGS.mode,
  colorMap: DEFAULT_DISPLAY_SETTINGS.colorMap,
  textEncoding: 'automatic',
};

export function settingsRepository(storage: KeyValueStorage): SettingsRepository {
  return {
    load: async () => ({ ...DEFAULT_SETTINGS, ...JSON.parse((await storage.getItem(KEY)) ?? '{}') }),
    save: (settings) => storage.setItem(KEY, JSON.stringify(settings)),
  };
}
