import type { AnalysedFile } from '@/src/libs/analysis';
import type { Key, Places } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import { comparePositions, type Movement } from './comparePositions';
import { compareSamples, type SampleComparison } from './compareSamples';
import { compareStrengths, type Strengths } from './compareStrengths';
import { compareTraceHeaders } from './compareTraceHeaders';
import type { Differences } from './differencesOf';
import { matchTraces, type Pair } from './matchTraces';
import { placesOf } from './placesOf';

/** What differs trace by trace. A string says why that part could not be compared. */
export interface TraceComparison {
  keys: Pair<Key[]>;
  isByOffset: boolean;
  /** How many traces of each file took part. */
  compared: Pair<number>;
  matched: number;
  isSameOrder: boolean;
  onlyIn: Pair<Places>;
  positions: Movement[] | string;
  fields: Differences;
  samples: SampleComparison | string;
  strengths: Strengths | null;
}

const NONE_MATCHED = 'no trace is in both files';

export async function compareTraces(files: Pair<AnalysedFile>, job: Job): Promise<TraceComparison> {
  const matching = await matchTraces(files, job.part(0, 0.1));
  const { keys, isByOffset, partners, isSameOrder } = matching;
  const matched = matching.matched[0].length;
  const samples = matched ? await compareSamples(files, matching, job.part(0.1, 0.2)) : NONE_MATCHED;
  return {
    keys,
    isByOffset,
    compared: [partners[0].length, partners[1].length],
    matched,
    isSameOrder,
    onlyIn: [
      await placesOf(files[0], partners[0], job.part(0.2, 0.2)),
      await placesOf(files[1], partners[1], job.part(0.2, 0.2)),
    ],
    positions: matched ? await comparePositions(files, matching, job.part(0.2, 0.3)) : NONE_MATCHED,
    samples,
    strengths:
      typeof samples === 'string' ? null : await compareStrengths(files, matching, job.part(0.3, 0.35)),
    fields: await compareTraceHeaders(files, matching, job.part(0.35, 1)),
  };
}
