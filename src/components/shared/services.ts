import { createContext, use } from 'react';

import type { SettingsRepository } from '@/src/libs/db';
import type { Library } from '@/src/libs/library';
import type { Platform } from '@/src/libs/platform';

export interface Services {
  platform: Platform;
  library: Library;
  settings: SettingsRepository;
}

/** Filled at start-up. Thunks and queries get the same object as their extra argument. */
export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return use(ServicesContext)!;
}
