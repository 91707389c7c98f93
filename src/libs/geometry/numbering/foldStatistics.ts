import type { Job } from '@/src/utils/job';
import { tally } from '@/src/utils/tally';

import type { Bins } from './binTraces';

export interface FoldStatistics {
  min: number;
  median: number;
  max: number;
  /** By rising fold. */
  histogram: { fold: number; bins: number }[];
}

export async function foldStatistics(bins: Bins, job: Job): Promise<FoldStatistics> {
  const counts = bins.count === bins.dataTraces ? new Map([[1, bins.count]]) : await tally(job, bins.fold);
  const histogram = [...counts]
    .map(([fold, count]) => ({ fold, bins: count }))
    .filter(({ fold }) => fold > 0)
    .sort((a, b) => a.fold - b.fold);
  const foldAt = (rank: number): number => {
    let passed = 0;
    return histogram.find((bar) => (passed += bar.bins) > rank)!.fold;
  };
  const median = (foldAt((bins.count - 1) >> 1) + foldAt(bins.count >> 1)) / 2;
  return { min: foldAt(0), median, max: foldAt(bins.count - 1), histogram };
}
