import { type Cell, type Path, type PathFault, type Point, retrace, type Survey } from '@/src/libs/geometry';
import type { Inventory } from '@/src/libs/segy';
import { inSlices, type Job } from '@/src/utils/job';

import type { Marks } from './Plot';

/** The least and greatest step in each stretch of `width` stations. A stretch with none has them infinite. */
export interface Steps {
  stations: number;
  width: number;
  lows: Float64Array;
  highs: Float64Array;
}

/** What the plots need of a line's path, in bounded room. */
export interface LineCourse {
  faults: PathFault[];
  steps: Steps;
  /** The missing numbers, each where it would lie between its neighbours. */
  holes: Marks;
}

const MOST_STRETCHES = 600;

/** A step counts per station, as the navigation check has it, so a gap in the numbers is no jump. */
async function measureSteps({ x, y }: Path, job: Job): Promise<Steps> {
  const width = Math.ceil(x.length / MOST_STRETCHES);
  const lows = new Float64Array(Math.ceil(x.length / width)).fill(Infinity);
  const highs = lows.map(() => -Infinity);
  let last = -1;
  await inSlices(job, x.length, (from, to) => {
    for (let at = from, { sqrt } = Math; at < to; at++) {
      if (x[at] !== x[at]) continue;
      const east = x[at] - x[last];
      const north = y[at] - y[last];
      const step = sqrt(east * east + north * north) / (at - last);
      const stretch = (at / width) | 0;
      if (step < lows[stretch]) lows[stretch] = step;
      if (step > highs[stretch]) highs[stretch] = step;
      last = at;
    }
  });
  return { stations: x.length, width, lows, highs };
}

/** `holes` rise. One beyond the last position has no place. */
async function placeHoles(survey: Survey, { x, y, origin }: Path, holes: Cell[], job: Job): Promise<Marks> {
  const placed: { cell: Cell; at: Point }[] = [];
  const { numbering, kind } = survey;
  // A lost channel has no place along the line of the sources.
  if (numbering && kind !== 'shots' && holes.length > 0) {
    const { rows, columns } = numbering;
    const stationOf = ([row, column]: Cell): number =>
      ((row - rows.first) / rows.step) * columns.count + (column - columns.first) / columns.step;
    const stations = holes.map(stationOf);
    let [last, next] = [-1, 0];
    await inSlices(job, x.length, (from, to) => {
      for (let at = from; at < to; at++) {
        if (x[at] !== x[at]) continue;
        for (; stations[next] < at; next++) {
          if (last < 0) continue;
          const share = (stations[next] - last) / (at - last);
          const east = origin[0] + x[last] + share * (x[at] - x[last]);
          placed.push({ cell: holes[next], at: [east, origin[1] + y[last] + share * (y[at] - y[last])] });
        }
        last = at;
      }
    });
  }
  const [east, north] = [0, 1].map((axis) => new Float64Array(placed.map(({ at }) => at[axis])));
  return { kind: 'hole', x: east, y: north, cells: placed.map(({ cell }) => cell) };
}

/** Null for data that follow no line. */
export async function lineCourse(
  inventory: Inventory,
  survey: Survey,
  holes: Cell[],
  job: Job,
): Promise<LineCourse | null> {
  const retraced = await retrace(inventory, survey, job);
  if (!retraced) return null;
  const { path, faults } = retraced;
  const steps = await measureSteps(path, job);
  for (const { type, from, to } of faults) if (type === 'stray') path.x.fill(NaN, from, to + 1);
  return { faults, steps, holes: await placeHoles(survey, path, holes, job) };
}

/** Which fault each station shows, as 1 more than its place in this list. A jump or a freeze is marked where it begins. */
export const FAULT_TYPES = ['stray', 'jump', 'freeze'] as const;

export function faultAtStations({ faults, steps }: LineCourse): Uint8Array {
  const types = new Uint8Array(steps.stations);
  for (const { type, from, to } of faults)
    types.fill(FAULT_TYPES.indexOf(type) + 1, from, (type === 'stray' ? to : from) + 1);
  return types;
}
