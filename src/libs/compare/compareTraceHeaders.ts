import type { AnalysedFile } from '@/src/libs/analysis';
import { byteRange, DEFAULT_MAPPING, readColumn, readHeaders, traceFieldsOf } from '@/src/libs/segy';
import { countOf, formatCount, formatValue } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

import type { Difference, Differences } from './differencesOf';
import type { Matching, Pair } from './matchTraces';

/** Enough that a file in another sort order is still read in long runs. */
const PAIRS_AT_ONCE = 16_384;

/** The fields whose stored values differ between matched traces, each with the first pair in which it does. */
export async function compareTraceHeaders(
  [a, b]: Pair<AnalysedFile>,
  { matched: [inA, inB] }: Matching,
  job: Job,
): Promise<Differences> {
  const hasExtension = a.segy.layout.hasExtension && b.segy.layout.hasExtension;
  const tallies = traceFieldsOf({ hasExtension }, DEFAULT_MAPPING).map((field) => ({
    field,
    count: 0,
    first: { pair: 0, values: [0, 0] },
  }));
  const [valuesA, valuesB] = [a, b].map(() => new Float64Array(Math.min(inA.length, PAIRS_AT_ONCE)));

  for (let from = 0; from < inA.length; from += PAIRS_AT_ONCE) {
    const blockA = await readHeaders(a.segy, inA.subarray(from, from + PAIRS_AT_ONCE), job);
    const blockB = await readHeaders(b.segy, inB.subarray(from, from + PAIRS_AT_ONCE), job);
    for (const tally of tallies) {
      const areConstant = [
        readColumn(blockA, tally.field, valuesA),
        readColumn(blockB, tally.field, valuesB),
      ];
      const isSettled = areConstant.every(Boolean) && valuesA[0] === valuesB[0];
      for (let row = 0, count = isSettled ? 0 : blockA.count; row < count; row++) {
        if (valuesA[row] !== valuesB[row] && tally.count++ === 0)
          tally.first = { pair: from + row, values: [valuesA[row], valuesB[row]] };
      }
      await job.checkpoint(from / inA.length);
    }
  }

  const rows = tallies
    .filter(({ count }) => count > 0)
    .map(({ field, count, first: { pair, values } }): Difference => {
      const [left, right] = [inA, inB].map((traces, side) => ({
        value: formatValue(values[side]),
        meaning: `trace ${formatCount(traces[pair] + 1)}`,
      }));
      const detail = `In ${formatCount(count)} of ${countOf(inA.length, 'trace')}`;
      return { label: field.name, bytes: byteRange(field), detail, left, right };
    });
  return { rows, sameCount: inA.length > 0 ? tallies.length - rows.length : 0 };
}
