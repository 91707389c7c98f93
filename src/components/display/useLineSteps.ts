import pLimit from 'p-limit';
import { useState } from 'react';
import { type DisplaySettings, type SectionFile, stepsFrom } from '@/src/libs/display';
import { createJob } from '@/src/utils/job';
import type { ViewerStore } from './viewerStore';

export type Side = 'previous' | 'next';

/** Gives the function that steps from the line last asked for, loaded or not, so that quick taps add up. */
export function useLineSteps(
  files: SectionFile[],
  store: ViewerStore,
  change: (changed: Partial<DisplaySettings>) => void,
  onError: (error: Error) => void,
): (side: Side) => void {
  const [inTurn] = useState(() => pLimit(1));
  return (side) =>
    void inTurn(async () => {
      const from = store.getState().latest.line;
      const line = from && (await stepsFrom(files, from, createJob()))[side];
      const { latest } = store.getState();
      if (line && latest.line === from) change({ line, firstTrace: latest.firstTrace });
    }).catch(onError);
}
