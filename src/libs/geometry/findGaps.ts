import { inSlices, type Job } from '@/src/utils/job';

import { type Bins, cellCount, type LineNumbers } from './binTraces';
import type { LineRange } from './lineRange';

export type Cell = [inline: number, crossline: number];

export interface Gaps {
  /** Cells with traces on both sides along both their lines. A line with no trace at all encloses its cells. */
  holes: number;
  /** Cells beyond a ragged outline. */
  outside: number;
  absentInlines: number;
  absentCrosslines: number;
  /** The first cells of each kind. */
  holeCells: Cell[];
  outsideCells: Cell[];
}

/** For each line of one axis: its number of bins, and the first and last line of the other axis that it meets. */
interface Spans {
  bins: Int32Array;
  low: Int32Array;
  high: Int32Array;
}

const CELLS_PER_STEP = 32_768;

function lineNumber(range: LineRange, index: number): number {
  return range.first + index * range.step;
}

async function spansOf(
  bins: Bins,
  [along, alongRange]: [Float64Array, LineRange],
  [across, acrossRange]: [Float64Array, LineRange],
  job: Job,
): Promise<Spans> {
  const spans = {
    bins: new Int32Array(alongRange.count),
    low: new Int32Array(alongRange.count),
    high: new Int32Array(alongRange.count).fill(acrossRange.count - 1),
  };
  await inSlices(job, bins.count, (from, to) => {
    const { bins: present, low, high } = spans;
    const { first, step } = alongRange;
    const { first: acrossFirst, step: acrossStep } = acrossRange;
    for (let bin = from, { firstTrace } = bins; bin < to; bin++) {
      const trace = firstTrace[bin];
      const line = (along[trace] - first) / step;
      const position = (across[trace] - acrossFirst) / acrossStep;
      if (present[line]++ === 0) low[line] = high[line] = position;
      else if (position > high[line]) high[line] = position;
      else if (position < low[line]) low[line] = position;
    }
  });
  return spans;
}

function countAbsent({ bins }: Spans): number {
  let absent = 0;
  for (let line = bins.indexOf(0); line >= 0 && line < bins.length; line++) if (bins[line] === 0) absent++;
  return absent;
}

/** The cells that a scan cut off at the bound never reached: the rest of the line that it stopped in. */
function unreachedCells(traces: LineNumbers, bins: Bins, rows: Spans, columns: Spans) {
  const byInline = bins.inlines.isSorted;
  const [slow, fast] = byInline ? [traces.inline, traces.crossline] : [traces.crossline, traces.inline];
  const [slowRange, fastRange] = byInline ? [bins.inlines, bins.crosslines] : [bins.crosslines, bins.inlines];
  const { low, high } = byInline ? rows : columns;
  const last = slow.length - 1;
  const line = (slow[last] - slowRange.first) / slowRange.step;
  const start = fast[slow.indexOf(slow[last])];
  // With one bin read, the line's direction is unknown, so either side may be unreached.
  const from = fast[last] > start ? 0 : low[line];
  const to = fast[last] < start ? fastRange.count - 1 : high[line];
  return {
    count: fastRange.count - (to - from + 1),
    has: (row: number, column: number): boolean => {
      const [onSlow, onFast] = byInline ? [row, column] : [column, row];
      return onSlow === line && (onFast < from || onFast > to);
    },
  };
}

/**
 * The empty cells of the grid at the file's own line steps. Null when the scan stopped at the inventory bound in
 * a file that is not sorted by line, since any empty cell may then be filled later.
 */
export async function findGaps(
  traces: LineNumbers,
  bins: Bins,
  { isTruncated, mostListed }: { isTruncated: boolean; mostListed: number },
  job: Job,
): Promise<Gaps | null> {
  const { inlines, crosslines } = bins;
  const gaps: Gaps = {
    holes: 0,
    outside: 0,
    absentInlines: 0,
    absentCrosslines: 0,
    holeCells: [],
    outsideCells: [],
  };
  if (cellCount(bins) === bins.count) return gaps;
  if (isTruncated && !inlines.isSorted && !crosslines.isSorted) return null;

  const rows = await spansOf(bins, [traces.inline, inlines], [traces.crossline, crosslines], job);
  const columns = await spansOf(bins, [traces.crossline, crosslines], [traces.inline, inlines], job);
  const unreached = isTruncated ? unreachedCells(traces, bins, rows, columns) : null;
  const list = (cells: Cell[], row: number, column: number): void => {
    cells.push([lineNumber(inlines, row), lineNumber(crosslines, column)]);
  };

  /** Counts and lists the gaps among some columns of a row, and returns how many cells the outline encloses. */
  function visit(row: number, from: number, to: number, listsHoles: boolean): number {
    const { low, high } = columns;
    const [rowLow, rowHigh] = [rows.low[row], rows.high[row]];
    let listsOutside = !listsHoles && gaps.outsideCells.length < mostListed;
    let enclosed = 0;
    for (let column = from; column < to; column++) {
      if (column >= rowLow && column <= rowHigh && low[column] <= row && row <= high[column]) {
        enclosed++;
        if (!listsHoles || gaps.holeCells.length >= mostListed) continue;
        if (bins.binAt(lineNumber(inlines, row), lineNumber(crosslines, column)) < 0)
          list(gaps.holeCells, row, column);
      } else if (listsOutside && !unreached?.has(row, column)) {
        list(gaps.outsideCells, row, column);
        listsOutside = gaps.outsideCells.length < mostListed;
      }
    }
    return enclosed;
  }

  for (let row = 0, sinceCheckpoint = 0; row < inlines.count; row++) {
    if (rows.bins[row] === crosslines.count) continue;
    let holes = -rows.bins[row];
    for (const listsHoles of [false, true]) {
      for (let from = 0; from < crosslines.count; from += CELLS_PER_STEP / 8) {
        if (listsHoles && (holes === 0 || gaps.holeCells.length >= mostListed)) break;
        const to = Math.min(crosslines.count, from + CELLS_PER_STEP / 8);
        const enclosed = visit(row, from, to, listsHoles);
        if (!listsHoles) holes += enclosed;
        sinceCheckpoint += (to - from + 16) * (listsHoles ? 8 : 1);
        if (sinceCheckpoint < CELLS_PER_STEP) continue;
        sinceCheckpoint = 0;
        await job.checkpoint();
      }
    }
    gaps.holes += holes;
  }

  gaps.outside = cellCount(bins) - bins.count - gaps.holes - (unreached?.count ?? 0);
  gaps.absentInlines = countAbsent(rows);
  gaps.absentCrosslines = countAbsent(columns);
  return gaps;
}
