import { median } from '@/src/utils/quantile';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { type GridFit, type GridTransform, signedCellArea, squareness } from './gridTransform';
import { type Positions, samplePositioned } from './positions';

export interface LineNumbers {
  inline: Float64Array;
  crossline: Float64Array;
}

/** Traces with their line numbers and their positions on the plane. */
export type PlacedTraces = LineNumbers & Positions;
type Steps = Record<'rows' | 'columns', { step: number }>;

const MOST_FITTED = 1024;
const MOST_JUDGED = 128;
const TRIALS = 64;
const REFINEMENTS = 3;
// Half a bin, and a little more for rounded coordinates.
const BIN_EDGE = 0.55;
// Below this sine of the angle between the two directions, the positions lie along a line and not on a grid.
const LEAST_SINE = 0.05;

function leastSquares({ inline, crossline, x, y }: PlacedTraces, traces: number[]): GridTransform | null {
  const mean = (column: Float64Array): number => {
    let sum = 0;
    for (let at = 0; at < traces.length; at++) sum += column[traces[at]];
    return sum / traces.length;
  };
  const [meanRow, meanColumn, meanX, meanY] = [inline, crossline, x, y].map(mean);
  let [rr, rc, cc, rx, ry, cx, cy] = [0, 0, 0, 0, 0, 0, 0];
  for (let at = 0; at < traces.length; at++) {
    const trace = traces[at];
    const row = inline[trace] - meanRow;
    const column = crossline[trace] - meanColumn;
    rr += row * row;
    rc += row * column;
    cc += column * column;
    rx += row * (x[trace] - meanX);
    ry += row * (y[trace] - meanY);
    cx += column * (x[trace] - meanX);
    cy += column * (y[trace] - meanY);
  }
  const determinant = rr * cc - rc * rc;
  if (!(determinant > 1e-9 * rr * cc)) return null;
  const transform: GridTransform = {
    inline: meanRow,
    crossline: meanColumn,
    position: [meanX, meanY],
    perInline: [(rx * cc - cx * rc) / determinant, (ry * cc - cy * rc) / determinant],
    perCrossline: [(cx * rr - rx * rc) / determinant, (cy * rr - ry * rc) / determinant],
  };
  const sides = [Math.hypot(...transform.perInline), Math.hypot(...transform.perCrossline)];
  return squareness(transform) > LEAST_SINE && Math.min(...sides) > 1e-6 * Math.max(...sides)
    ? transform
    : null;
}

/** How far each trace lies from its bin's centre, in bins, along whichever direction is further. */
function missesOf(placed: PlacedTraces, steps: Steps, fit: GridTransform): Float64Array {
  const { inline, crossline, x, y } = placed;
  const area = signedCellArea(fit);
  const [rowPerX, rowPerY] = [fit.perCrossline[1] / area, -fit.perCrossline[0] / area];
  const [columnPerX, columnPerY] = [-fit.perInline[1] / area, fit.perInline[0] / area];
  const [centreX, centreY] = fit.position;
  const { inline: centreRow, crossline: centreColumn } = fit;
  const [rowStep, columnStep] = [steps.rows.step, steps.columns.step];
  const misses = new Float64Array(x.length);
  for (let trace = 0, count = x.length; trace < count; trace++) {
    const east = x[trace] - centreX;
    const north = y[trace] - centreY;
    let rows = (east * rowPerX + north * rowPerY + centreRow - inline[trace]) / rowStep;
    let columns = (east * columnPerX + north * columnPerY + centreColumn - crossline[trace]) / columnStep;
    if (rows < 0) rows = -rows;
    if (columns < 0) columns = -columns;
    misses[trace] = rows > columns ? rows : columns;
  }
  return misses;
}

function pick(placed: PlacedTraces, traces: number[]): PlacedTraces {
  const of = (column: Float64Array): Float64Array => new Float64Array(traces.map((trace) => column[trace]));
  return { inline: of(placed.inline), crossline: of(placed.crossline), x: of(placed.x), y: of(placed.y) };
}

/** Of many grids through three traces each, the one that puts the most traces nearest their own bins. */
function bestOfTrials(sample: PlacedTraces, steps: Steps): GridTransform | null {
  const count = sample.x.length;
  const judges = pick(sample, spreadIndexes(count, MOST_JUDGED));
  // Stepping by unrelated irrational fractions scatters the trials, the same way on every run.
  const choose = (trial: number, fraction: number): number => Math.floor(((trial * fraction) % 1) * count);
  let best = null;
  let bestCost = Infinity;
  for (let trial = 0; trial <= TRIALS; trial++) {
    // Trial 0 takes every trace, for the survey whose second line is too short for three picks to find.
    const traces =
      trial === 0
        ? spreadIndexes(count, count)
        : [Math.SQRT2, Math.E, Math.sqrt(7)].map((by) => choose(trial, by));
    const fit = leastSquares(sample, traces);
    if (!fit) continue;
    // Any three traces fit some grid, so among a handful the right angle tells the sound ones.
    const skew = (1 - squareness(fit)) / 2;
    const cost = missesOf(judges, steps, fit).reduce(
      (sum, miss) => sum + (miss < BIN_EDGE ? miss : BIN_EDGE),
      skew,
    );
    if (cost < bestCost) [best, bestCost] = [fit, cost];
    if (bestCost < 0.02 * judges.x.length) break;
  }
  return best;
}

/** The regular grid that most traces lie on, unbent by the rest; null if there is none. */
export function fitGrid(placed: PlacedTraces, steps: Steps): GridFit | null {
  const sample = pick(placed, samplePositioned(placed, MOST_FITTED));
  const all = spreadIndexes(sample.x.length, MOST_FITTED);
  const judges = spreadIndexes(all.length, MOST_JUDGED);
  let fit = bestOfTrials(sample, steps);
  for (let round = 0; fit; round++) {
    const misses: Float64Array = missesOf(sample, steps, fit);
    const scatter = median(judges, (trace) => misses[trace]) ?? 0;
    if (round === REFINEMENTS) return scatter <= BIN_EDGE ? { ...fit, scatter } : null;
    const limit = Math.max(0.1, 3 * scatter);
    fit =
      leastSquares(
        sample,
        all.filter((trace) => misses[trace] <= limit),
      ) ?? fit;
  }
  return null;
}

/** Visits the traces that lie outside their own bin, those with no position among them. */
export function forEachOutsideBin(
  placed: PlacedTraces,
  steps: Steps,
  fit: GridFit,
  visit: (row: number) => void,
): void {
  // Midpoints scattered over their bins leave the fit itself less sure of where the edges are.
  const edge = BIN_EDGE + fit.scatter / 4;
  const misses = missesOf(placed, steps, fit);
  for (let row = 0, count = misses.length; row < count; row++) if (misses[row] > edge) visit(row);
}
