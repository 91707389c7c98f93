import type { Job } from '@/src/utils/job';

import { type Locations, locateTrace, locationsOf } from '../locateTraces';
import type { Segy } from '../Segy';
import { walkTraces } from './walkTraces';

/** Finds `count` traces from `first` that a walk has found before. It needs only the trace before them. */
export async function walkAgain(segy: Segy, first: number, count: number, job: Job): Promise<Locations> {
  const { source, layout } = segy;
  const before = first > 0 ? await locateTrace(segy, first - 1) : null;
  const firstTraceOffset = before
    ? before.samplesStart + before.sampleCount * layout.bytesPerSample
    : layout.firstTraceOffset;
  return locationsOf(
    await walkTraces(source, { ...layout, firstTraceOffset }, job, count),
    layout.bytesPerSample,
  );
}
