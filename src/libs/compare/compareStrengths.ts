import type { AnalysedFile } from '@/src/libs/analysis';
import type { Places } from '@/src/libs/geometry';
import { inSlices, type Job } from '@/src/utils/job';
import { median } from '@/src/utils/quantile';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { loadColumn } from './loadColumn';
import type { Matching, Pair } from './matchTraces';
import { placesOf } from './placesOf';

/** What the checks of every sample measured, which finds the few changed traces that a spread would miss. */
export interface Strengths {
  /** The matched traces whose samples have been checked in both files. */
  traces: number;
  /** Those whose RMS changed unlike the rest. */
  unlike: Places;
}

/** Well above the error of a trace's stored RMS. */
export const STRENGTH_TOLERANCE = 0.05;
const MOST_SAMPLED = 2001;

/** Null until the samples of both files have been checked. */
export async function compareStrengths(
  files: Pair<AnalysedFile>,
  { matched: [inA, inB], partners }: Matching,
  job: Job,
): Promise<Strengths | null> {
  if (!files[0].samples || !files[1].samples) return null;
  const a = await loadColumn(files[0].samples, 'rms', job.part(0, 0.3));
  const b = await loadColumn(files[1].samples, 'rms', job.part(0.3, 0.6));
  const ratios = spreadIndexes(inA.length, MOST_SAMPLED).map((pair) => b[inB[pair]] / a[inA[pair]]);
  const usual = median(ratios.filter(Number.isFinite), (ratio) => ratio) ?? 1;

  const marks = new Int8Array(partners[0].length);
  let traces = 0;
  await inSlices(job, inA.length, (from, to) => {
    for (let pair = from; pair < to; pair++) {
      if (inA[pair] >= a.length || inB[pair] >= b.length) continue;
      const expected = usual * a[inA[pair]];
      const miss = b[inB[pair]] - expected;
      if ((miss < 0 ? -miss : miss) > STRENGTH_TOLERANCE * expected) marks[inA[pair]] = -1;
      traces++;
    }
  });
  return { traces, unlike: await placesOf(files[0], marks, job.part(0.6, 1)) };
}
