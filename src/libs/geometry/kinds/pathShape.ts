import { pairs, range, sum } from 'd3-array';

import type { HeaderTable, InventoryColumn } from '@/src/libs/segy';

import type { Point } from '../coordinateSystem';
import { extentOfBulk, type JudgedPositions } from '../judgePositions';
import { midpointsOf, positionsOf } from '../positions';
import { thinned } from './askSample';

export interface PathShape {
  /** It goes from one end of its extent to the other, with hardly a detour. */
  isDirect: boolean;
  /** It goes to and fro. A line that bends or loops is as long, but has no sharp turns. */
  coversArea: boolean;
}

const PATH_POINTS = 64;
// In multiples of the path's extent.
const LONGEST_DIRECT = 1.5;
const SHORTEST_OVER_AREA = 3;
/** Two for each change of line. */
const LEAST_SHARP_TURNS = 4;
const SHARP_COSINE = 0.3;

/** The path through some sampled positions, in the file's order or a number's. */
export function pathShape(
  traces: HeaderTable,
  { moving, trusted }: JudgedPositions,
  by?: InventoryColumn,
): PathShape {
  if (!moving) return { isDirect: false, coversArea: false };
  // The sources of a gather lie all along its spread.
  const isSpread = by === 'cdp' && moving === 'source' && trusted.includes('receiver');
  const { x, y } = isSpread ? midpointsOf(traces) : positionsOf(traces, moving);
  const rows = thinned(range(traces.count), PATH_POINTS).filter((row) => x[row] !== 0 || y[row] !== 0);
  if (by) rows.sort((a, b) => traces[by][a] - traces[by][b] || a - b);
  const points = rows.map((row): Point => [x[row], y[row]]);
  const extent = extentOfBulk(points);
  const steps = pairs(points, (a, b) => {
    const [east, north] = [b[0] - a[0], b[1] - a[1]];
    return { east, north, length: Math.hypot(east, north) };
    // A stray's way there and back is no part of the path.
  }).filter(({ length }) => length > 0 && length <= 1.5 * extent);
  const length = sum(steps, (step) => step.length);
  const sharpTurns = pairs(steps).filter(
    ([a, b]) => a.east * b.east + a.north * b.north < SHARP_COSINE * a.length * b.length,
  ).length;
  return {
    isDirect: length < LONGEST_DIRECT * extent && sharpTurns < LEAST_SHARP_TURNS,
    coversArea: length > SHORTEST_OVER_AREA * extent && sharpTurns >= LEAST_SHARP_TURNS,
  };
}
