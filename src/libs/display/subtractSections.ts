import { GAP } from './lines';
import type { Section } from './openSection';

/** Times that differ by less than this share of an interval are the same time. */
const SAME_TIME = 1e-6;

function timesOf(section: Section, column: number) {
  const { traces, locations, startRows, rowsPerSample, topTime, interval } = section;
  const count = (traces[column] ?? GAP) === GAP ? 0 : locations.sampleCount[column];
  const first = topTime + startRows[column] * interval;
  const step = rowsPerSample[column] * interval;
  return count > 0 ? { first, step, last: first + (count - 1) * step } : null;
}

/**
 * A minus B, for sections that share their columns, or null if they have no sample in common. Its rows are the
 * coarser file's samples, so that where one interval is a multiple of the other nothing is interpolated.
 */
export function subtractSections(a: Section, b: Section): Section | null {
  if ((a.timeUnit === 'sample') !== (b.timeUnit === 'sample')) return null;
  const grid = b.interval > a.interval ? b : a;
  const { interval, topTime, rows, firstRow, totalRows, usualTimes } = grid;

  const columns = a.traces.map((_, column) => {
    const [ofA, ofB, ofGrid] = [a, b, grid].map((section) => timesOf(section, column));
    if (!ofA || !ofB || !ofGrid) return null;
    const rowOf = (time: number): number => (time - ofGrid.first) / interval;
    const from = Math.ceil(rowOf(Math.max(ofA.first, ofB.first)) - SAME_TIME);
    const count = Math.floor(rowOf(Math.min(ofA.last, ofB.last)) + SAME_TIME) + 1 - from;
    const startRow = grid.startRows[column] + from;
    const isInWindow = count > 0 && startRow < rows && startRow + count > 0;
    return isInWindow ? { startRow, count, sides: [ofA, ofB] } : null;
  });
  if (columns.every((shared) => !shared)) return null;

  const onGrid = (section: Section, side: number): Section => ({
    ...section,
    ...{ interval, topTime, rows, firstRow, totalRows, usualTimes },
    traces: columns.map((shared, column) => (shared ? section.traces[column] : GAP)),
    startRows: columns.map((shared) => shared?.startRow ?? 0),
    rowsPerSample: columns.map((shared) => (shared ? shared.sides[side].step / interval : 1)),
    overlaps: columns.map((shared) => {
      if (!shared) return { firstSample: 0, rows: 0 };
      const { first, step } = shared.sides[side];
      return { firstSample: (topTime + shared.startRow * interval - first) / step, rows: shared.count };
    }),
  });
  return { ...onGrid(a, 0), minus: onGrid(b, 1) };
}
