import { type Cell, forEachPlaced, numbersOf, type Point, type Positions } from '@/src/libs/geometry';
import { inSlices, type Job } from '@/src/utils/job';
import { selectIndexes } from '@/src/utils/selectIndexes';

import { isOfFinding, type Lattice, type Plot } from './Plot';
import type { PlotSource } from './plotSource';
import type { Size } from './Shape';
import { cellSides, cellUnder, toScreen, type View } from './view';

/** The traces at one place, by their index in the file, or a cell that has none. */
export type Picked = { traceIndexes: number[] } | { emptyCell: Cell };

const FINGER_REACH = 24;
// A fault is what a tap is usually aimed at, even among thousands of sound traces.
const MARK_REACH = 12;

async function nearest<Points extends Positions & { codes?: Uint8Array }>(
  sets: Points[],
  view: View,
  at: Point,
  reach: number,
  job: Job,
): Promise<{ set: Points; index: number; point: Point } | null> {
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
  return index < 0 ? null : { set, index, point: [set.x[index], set.y[index]] };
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
  async function tracesAt(
    { x, y }: Positions,
    indexes: ArrayLike<number>,
    [atX, atY]: Point,
  ): Promise<number[]> {
    return selectIndexes(job, x.length, (from, to, selected) => {
      for (let at = from; at < to; at++) if (x[at] === atX && y[at] === atY) selected.push(indexes[at]);
    });
  }

  const { lattice, layers, marks } = plot;
  const mark = await nearest(marks, view, tap, MARK_REACH, job);
  if (mark?.set.cells) return { emptyCell: mark.set.cells[mark.index] };
  const at = mark ? toScreen(view, mark.point) : tap;
  const sides = lattice ? cellSides(lattice, view) : [0];
  const meansCell = mark !== null || (plot.kind === 'grid' && Math.min(...sides) >= MARK_REACH);
  const reach = mark ? 0.01 : Math.max(FINGER_REACH, Math.hypot(...sides) / 2);
  const found = await nearest(layers, view, at, reach, job);
  const { blocks, survey, traces } = source;
  if (mark?.set.traces && (blocks || !found))
    return { traceIndexes: await tracesAt(mark.set, mark.set.traces, mark.point) };
  let cell = lattice && meansCell && (blocks || !(mark && found)) ? cellAt(lattice, view, at) : null;
  // A thinned file plots only some of a gather's traces.
  if (!cell && blocks && survey.numbering && found?.set.name === 'cdp')
    cell = numbersOf(survey.numbering, traces.cell[found.index]);

  if (!cell) return found && { traceIndexes: await tracesAt(found.set, traces.trace, found.point) };
  const traceIndexes = await tracesInCell(source, cell, job);
  return traceIndexes.length > 0 ? { traceIndexes } : { emptyCell: cell };
}

/** What Zoom in heads for: the open finding if it is in view, or else the trace nearest the middle, which may be blank. */
export async function zoomTarget(
  { marks, layers }: Plot,
  view: View,
  { width, height }: Size,
  job: Job,
): Promise<Point> {
  const middle: Point = [width / 2, height / 2];
  const marked = await nearest(marks.filter(isOfFinding), view, middle, Infinity, job);
  const at = marked && toScreen(view, marked.point);
  if (at && at[0] >= 0 && at[0] <= width && at[1] >= 0 && at[1] <= height) return at;
  const found = await nearest<Positions>([...layers, ...marks], view, middle, Infinity, job);
  return found ? toScreen(view, found.point) : middle;
}
