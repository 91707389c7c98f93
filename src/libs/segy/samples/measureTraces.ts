import { createTable, type Table } from '@/src/libs/columns';
import type { Job } from '@/src/utils/job';
import { forEachRange } from '@/src/utils/readBlocks';

import { indexesFrom, locateTraces } from '../locateTraces';
import type { Segy } from '../Segy';
import { createTraceMeter, SAMPLE_COLUMNS, type SampleColumn } from './createTraceMeter';
import type { SampleTotals } from './SampleTotals';

/** Reads every sample of `count` traces from `first`. */
export async function measureTraces(
  segy: Segy,
  first: number,
  count: number,
  job: Job,
): Promise<{ rows: Table<SampleColumn>; totals: SampleTotals }> {
  const { samplesStart, sampleCount } = await locateTraces(segy, indexesFrom(first, count));
  const size = segy.layout.bytesPerSample;
  const ranges = {
    count,
    startOf: (row: number) => samplesStart[row],
    endOf: (row: number) => samplesStart[row] + sampleCount[row] * size,
  };
  const rows = createTable(SAMPLE_COLUMNS, count);
  const { measure, totals } = createTraceMeter(segy.layout);
  await forEachRange(segy.source, ranges, job, (row, block, at) =>
    measure(block, at, sampleCount[row], rows, row),
  );
  return { rows, totals: totals() };
}
