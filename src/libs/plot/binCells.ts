import { cross, transpose } from 'd3-array';

import type { Axis as NumberAxis, Point } from '@/src/libs/geometry';
import { extentOf } from '@/src/utils/extentOf';
import { inSlices, type Job } from '@/src/utils/job';

import { CODED_PAINTS } from './palette';
import type { Lattice } from './Plot';
import type { PathShape, Rect } from './Shape';
import { createTally } from './tally';
import { cellOnScreen, cellSteps, cellUnder, type View } from './view';

/** The lines of one axis that are in view, in blocks that are wide enough to be seen. */
interface Blocks {
  /** The line number at the outer edge of the first block. */
  edge: number;
  /** The line numbers that a block spans. */
  span: number;
  count: number;
  /** The last block stops with the grid, so it may be narrower than the rest. */
  end: number;
  onScreen: Point;
}

const FINEST_BLOCK = 1.5;
const MOST_BLOCKS = 600;
const LEAST_RULED_CELL = 7;

function blocksOf(
  lines: NumberAxis,
  inView: number[],
  step: Point,
  leastSize: number,
  grain: number,
): Blocks {
  const { min, max } = extentOf(inView);
  const first = grain * Math.max(0, Math.floor(min / grain));
  const lineCount = Math.max(0, Math.min(lines.count - 1, Math.ceil(max)) - first + 1);
  const size = grain * Math.ceil(Math.max(leastSize / Math.hypot(...step), lineCount / MOST_BLOCKS) / grain);
  return {
    edge: lines.first + (first - 0.5) * lines.step,
    span: size * lines.step,
    count: Math.ceil(lineCount / size),
    end: lineCount / size,
    onScreen: [step[0] * size, step[1] * size],
  };
}

function blocksInView(lattice: Lattice, view: View, window: Rect, leastSize: number): [Blocks, Blocks] {
  const { inlines, crosslines, grain } = lattice;
  const [down, along] = cellSteps(lattice, view);
  const corners = cross([window.x, window.x + window.width], [window.y, window.y + window.height]);
  const [rows, columns] = transpose<number>(corners.map((corner) => cellUnder(lattice, view, corner)));
  return [
    blocksOf(inlines, rows, down, leastSize, grain),
    blocksOf(crosslines, columns, along, leastSize, grain),
  ];
}

/** Thin lines between the cells, once they are large enough to be counted by eye. */
function rulesOf([x, y]: Point, blocks: Blocks, across: Blocks): string {
  if (Math.hypot(...blocks.onScreen) < LEAST_RULED_CELL) return '';
  const [stepX, stepY] = blocks.onScreen;
  const line = `l${across.onScreen[0] * across.end} ${across.onScreen[1] * across.end}`;
  return Array.from(
    { length: blocks.count + 1 },
    (_, at) => `M${x + at * stepX} ${y + at * stepY}${line}`,
  ).join('');
}

/**
 * Fills the cells in view, a rectangle for each run of one colour, in blocks that widen until `mostRuns` are enough.
 * Memory follows the screen, not the line numbers.
 */
export async function binCells(
  lattice: Lattice,
  view: View,
  window: Rect,
  mostRuns: number,
  job: Job,
  leastSize: number = FINEST_BLOCK,
): Promise<{ areas: PathShape[]; rules: string }> {
  const [rows, columns] = blocksInView(lattice, view, window, leastSize);
  const codeAt = new Uint8Array(rows.count * columns.count);
  const tally = lattice.isGraded ? createTally(columns.count, rows.count) : null;
  await inSlices(job, lattice.codes.length, (from, to) => {
    const { inline, crossline, codes } = lattice;
    const { edge: rowEdge, span: rowSpan, end: rowEnd } = rows;
    const { edge: columnEdge, span: columnSpan, end: columnEnd, count: width } = columns;
    for (let trace = from, blocks = codeAt, add = tally?.add; trace < to; trace++) {
      const row = (inline[trace] - rowEdge) / rowSpan;
      if (row < 0 || row >= rowEnd) continue;
      const column = (crossline[trace] - columnEdge) / columnSpan;
      if (column < 0 || column >= columnEnd) continue;
      const block = (row | 0) * width + (column | 0);
      if (codes[trace] > blocks[block]) blocks[block] = codes[trace];
      if (add) add(block, codes[trace]);
    }
  });
  await tally?.settle(codeAt, job);

  const runs = CODED_PAINTS.map((): string[] => []);
  let runCount = 0;
  const fillRows = (from: number, to: number): void => {
    for (let row = from; row < to && runCount <= mostRuns; row++) {
      const height = Math.min(1, rows.end - row);
      for (let column = 0, width = columns.count, start = row * width; column < width;) {
        const first = column;
        const code = codeAt[start + column];
        do column++;
        while (column < width && codeAt[start + column] === code);
        if (code === 0) continue;
        runs[code].push(`M${first} ${row}H${Math.min(column, columns.end)}v${height}H${first}z`);
        runCount++;
      }
    }
  };
  await inSlices(job, rows.count, fillRows, 16);
  if (runCount > mostRuns) return binCells(lattice, view, window, mostRuns, job, leastSize * 1.5);

  const origin = cellOnScreen(lattice, view, rows.edge, columns.edge);
  const transform = `matrix(${[...columns.onScreen, ...rows.onScreen, ...origin].map((value) => value.toFixed(5)).join(' ')})`;
  return {
    areas: runs.flatMap((parts, code) =>
      parts.length > 0 ? [{ d: parts.join(''), fill: CODED_PAINTS[code], transform }] : [],
    ),
    rules: leastSize === FINEST_BLOCK ? rulesOf(origin, rows, columns) + rulesOf(origin, columns, rows) : '',
  };
}
