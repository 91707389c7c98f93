import pLimit from 'p-limit';

import { type ColorMap, DEFAULT_DISPLAY_SETTINGS, type DisplayMode } from '@/src/libs/display';
import type { KeyValueStorage } from '@/src/libs/platform';

import type { EncodingChoice } from './FileRecord';

/** What a file starts with, until it is given its own. */
export interface Settings {
  mode: DisplayMode;
  colorMap: ColorMap;
  textEncoding: EncodingChoice;
  /** Import decodes every format that it can. */
  alwaysDecode: boolean;
  /** Who signed the last decision. */
  reviewer: string;
}

export interface SettingsRepository {
  load(): Promise<Settings>;
  /** Adds a change to what is stored, after those asked for before it, and resolves to the result. */
  save(change: Partial<Settings>): Promise<Settings>;
}

const KEY = 'settings';
export const DEFAULT_SETTINGS: Settings = {
  mode: DEFAULT_DISPLAY_SETTINGS.mode,
  colorMap: DEFAULT_DISPLAY_SETTINGS.colorMap,
  textEncoding: 'automatic',
  alwaysDecode: false,
  reviewer: '',
};

export function settingsRepository(storage: KeyValueStorage): SettingsRepository {
  const inTurn = pLimit(1);
  const load = async (): Promise<Settings> => ({
    ...DEFAULT_SETTINGS,
    ...JSON.parse((await storage.getItem(KEY)) ?? '{}'),
  });
  return {
    load,
    save: (change) =>
      inTurn(async () => {
        const settings = { ...(await load()), ...change };
        await storage.setItem(KEY, JSON.stringify(settings));
        return settings;
      }),
  };
}
