import { type Cell, forEachPlaced, type Point, type Positions } from '@/src/libs/geometry';
import { inSlices, type Job } from '@/src/utils/job';
import { selectIndexes } from '@/src/utils/selectIndexes';

import type { Lattice, Plot } from './Plot';
import type { PlotSource } from './plotSource';
import { cellSides, cellUnder, toScreen, type View } from './view';

/** The traces at one place, by their index in the file, or a cell that has none. */
export type Picked = { traceIndexes: number[] } | { emptyCell: Cell };

const FINGER_REACH = 24;
// A fault is what a tap is usually aimed at, even among thousands of sound traces.
const MARK_REACH = 12;

async function nearest(
  sets: (Positions & { codes?: Uint8Array })[],
  view: View,
  at: Point,
  reach: number,
  job: Job,
): Promise<{ set: Positions; point: Point } | null> {
  const best = { squared: reach * reach, set: sets[0], index: -1 };
  for (const set of sets) {
    await inSlices(job, set.x.length, (from, to) => {
      const { x, y, codes } = set;
      const { scaleX, scaleY } = view;
      const [atX, atY] = [view.left + at[0] / scaleX, view.top - at[1] / scaleY];
      for (let index = from, least = best.squared; index < to; index++) {
        const across = (x[index] - atX) * scaleX;
        const up = (y[index] - atY) * scaleY;
        const squared = across * across + up * up;
        if (squared >= least || codes?.[index] === 0) continue;
        best.squared = least = squared;
        best.set = set;
        best.index = index;
      }
    });
  }
  const { set, index } = best;
  return index < 0 ? null : { set, point: [set.x[index], set.y[index]] };
}

function cellAt(lattice: Lattice, view: View, at: Point): Cell | null {
  const { inlines, crosslines } = lattice;
  const [row, column] = cellUnder(lattice, view, at).map(Math.round);
  if (row < 0 || row >= inlines.count || column < 0 || column >= crosslines.count) return null;
  return [inlines.first + row * inlines.step, crosslines.first + column * crosslines.step];
}

/** From the inventory, since a large survey plots only some of its traces. */
async function tracesInCell(
  { inventory, survey }: PlotSource,
  [row, column]: Cell,
  job: Job,
): Promise<number[]> {
  const { rows, columns } = survey.numbering!;
  const wanted = ((row - rows.first) / rows.step) * columns.count + (column - columns.first) / columns.step;
  const traces: number[] = [];
  await forEachPlaced(inventory, survey, [], job, ({ first }, cells) => {
    for (let at = -1; (at = cells.indexOf(wanted, at + 1)) >= 0;) traces.push(first + at);
  });
  return traces;
}

/** What lies under a tap, which is measured from the corner of the plot's area. */
export async function pickAt(
  plot: Plot,
  source: PlotSource,
  view: View,
  tap: Point,
  job: Job,
): Promise<Picked | null> {
  async function tracesAt({ x, y }: Positions, [atX, atY]: Point): Promise<number[]> {
    return selectIndexes(job, x.length, (from, to, selected) => {
      for (let at = from; at < to; at++)
        if (x[at] === atX && y[at] === atY) selected.push(source.traces.trace[at]);
    });
  }

  const { lattice, layers, marks } = plot;
  const mark = await nearest(marks, view, tap, MARK_REACH, job);
  const at = mark ? toScreen(view, mark.point) : tap;
  const sides = lattice ? cellSides(lattice, view) : [0];
  const meansCell = mark !== null || (plot.kind === 'grid' && Math.min(...sides) >= MARK_REACH);
  const reach = mark ? 0.01 : Math.max(FINGER_REACH, Math.hypot(...sides) / 2);
  const found = await nearest(layers, view, at, reach, job);
  const cell = lattice && meansCell && !(mark && found) ? cellAt(lattice, view, at) : null;

  if (!cell) return found && { traceIndexes: await tracesAt(found.set, found.point) };
  const traceIndexes = await tracesInCell(source, cell, job);
  return traceIndexes.length > 0 ? { traceIndexes } : { emptyCell: cell };
}
