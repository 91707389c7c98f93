import { range } from 'd3-array';

import type { AnalysedFile } from '@/src/libs/analysis';
import {
  byteRange,
  DEFAULT_MAPPING,
  type HeaderBlock,
  partOfBlock,
  readColumn,
  readHeaders,
  sizeOf,
  traceFieldsOf,
} from '@/src/libs/segy';
import { countOf, formatCount, formatValue } from '@/src/utils/formatNumber';
import { inSlices, type Job } from '@/src/utils/job';

import type { Difference, Differences } from './differencesOf';
import type { Matching, Pair } from './matchTraces';

/** Enough that a file in another sort order is still read in long runs. */
const PAIRS_AT_ONCE = 16_384;
/** Few enough to stay in the processor's cache, and to be one short step even if every field differs. */
const PAIRS_PER_STEP = 1024;

/** For each four bytes of a header, whether they are certain to mean the same in every pair. Most do, undecoded. */
function sameWordsIn(blockA: HeaderBlock, blockB: HeaderBlock): boolean[] {
  const [wordsA, wordsB] = [blockA, blockB].map(
    ({ bytes }) => new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4),
  );
  const [stepA, stepB] = [blockA.stride / 4, blockB.stride / 4];
  const isSameOrder = blockA.little === blockB.little;
  return range(Math.min(stepA, stepB)).map((word) => {
    for (
      let a = wordsA, b = wordsB, end = a.length, atA = word, atB = word;
      atA < end;
      atA += stepA, atB += stepB
    ) {
      const value = a[atA];
      if (value !== b[atB] || (value !== 0 && !isSameOrder)) return false;
    }
    return true;
  });
}

/** The fields whose stored values differ between matched traces, each with the first pair in which it does. */
export async function compareTraceHeaders(
  [a, b]: Pair<AnalysedFile>,
  { matched: [inA, inB] }: Matching,
  job: Job,
): Promise<Differences> {
  const hasExtension = a.segy.layout.hasExtension && b.segy.layout.hasExtension;
  const tallies = traceFieldsOf({ hasExtension }, DEFAULT_MAPPING).map((field) => ({
    field,
    words: range((field.start - 1) >> 2, (field.start + sizeOf(field.type) + 2) >> 2),
    count: 0,
    first: { pair: 0, values: [0, 0] },
  }));
  const [valuesA, valuesB] = [a, b].map(() => new Float64Array(PAIRS_PER_STEP));

  function tallyDifferences(blockA: HeaderBlock, blockB: HeaderBlock, firstPair: number): void {
    const isSameWord = sameWordsIn(blockA, blockB);
    for (const tally of tallies) {
      if (tally.words.every((word) => isSameWord[word])) continue;
      readColumn(blockA, tally.field, valuesA);
      readColumn(blockB, tally.field, valuesB);
      for (let row = 0, { count } = blockA; row < count; row++) {
        if (valuesA[row] !== valuesB[row] && tally.count++ === 0)
          tally.first = { pair: firstPair + row, values: [valuesA[row], valuesB[row]] };
      }
    }
  }

  for (let first = 0; first < inA.length; first += PAIRS_AT_ONCE) {
    const blockA = await readHeaders(a.segy, inA.subarray(first, first + PAIRS_AT_ONCE), job);
    const blockB = await readHeaders(b.segy, inB.subarray(first, first + PAIRS_AT_ONCE), job);
    await inSlices(
      job,
      blockA.count,
      (from, to) =>
        tallyDifferences(partOfBlock(blockA, from, to), partOfBlock(blockB, from, to), first + from),
      PAIRS_PER_STEP,
    );
    await job.checkpoint((first + blockA.count) / inA.length);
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
