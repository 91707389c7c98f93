import { router } from 'expo-router';
import { Platform } from 'react-native';

import { type ImportDispatch, importFiles } from '@/src/components/library';
import { announceArrival, watchArrivals } from '@/src/libs/platform/arrivals';

const FILE_SCHEME = Platform.OS === 'ios' ? 'file://' : 'content://';

/** Takes a file that another app opens with this one out of the links. Its import shows in the Library. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.startsWith(FILE_SCHEME)) return path;
  if (announceArrival(path) && !initial) router.dismissTo('/');
  return initial ? '/' : null;
}

export function importArrivals(dispatch: ImportDispatch): void {
  watchArrivals((uri) => dispatch(importFiles(async (platform) => [await platform.arrivedFile!(uri)])));
}
