import type { Inventory } from '@/src/libs/segy';
import { inSlices, type Job } from '@/src/utils/job';

import { type Point, toPlane } from '../coordinateSystem';
import { pickImpossible } from '../falsePositions';
import { cellCount } from '../numbering/Axis';
import { forEachPlaced } from '../numbering/placeTraces';
import { type Layer, LAYER_COLUMNS, positionsOf } from '../positions';
import type { Survey } from '../Survey';

/** A position for each station in order: each number along a line, each record of a run of shots, or each trace. */
export interface Path {
  layer: Layer;
  /** On the plane, from `origin`, in single precision to save room. NaN at a station that has none. */
  x: Float32Array;
  y: Float32Array;
  origin: Point;
}

export type PathSurvey = Pick<
  Survey,
  'kind' | 'keys' | 'numbering' | 'hasOnlyAuxiliary' | 'coordinates' | 'isLocal' | 'traces'
>;

/** The station of each trace in a chunk, or a negative number. */
export function stationsOf({ kind, numbering }: PathSurvey, first: number, cells: Int32Array): Int32Array {
  if (numbering && kind !== 'shots') return cells;
  const stations = new Int32Array(cells.length);
  for (let row = 0, width = numbering?.columns.count; row < cells.length; row++) {
    const cell = cells[row];
    stations[row] = cell < 0 ? cell : width ? cell / width : first + row;
  }
  return stations;
}

/** A station takes the position of its first trace that has a possible one. `origin` is any point of the survey. */
export async function tracePath(
  inventory: Inventory,
  survey: PathSurvey,
  layer: Layer,
  origin: Point,
  job: Job,
): Promise<Path> {
  const { kind, numbering, coordinates, isLocal } = survey;
  const count = !numbering ? survey.traces : kind === 'shots' ? numbering.rows.count : cellCount(numbering);
  const path = { layer, x: new Float32Array(count), y: new Float32Array(count), origin };
  await inSlices(job, count, (from, to) => path.x.fill(NaN, from, to));
  await forEachPlaced(inventory, survey, [...LAYER_COLUMNS[layer], 'scalar'], job, async (chunk, cells) => {
    const stored = positionsOf(chunk, layer);
    const stations = stationsOf(survey, chunk.first, cells);
    pickImpossible(stored, chunk.scalar, coordinates, (row) => (stations[row] = -1));
    const { x, y } = await toPlane(coordinates, stored, job);
    const [east, north, originX, originY] = [path.x, path.y, ...origin];
    for (let row = 0, end = stations.length, last = -1; row < end; row++) {
      const station = stations[row];
      if (station < 0 || station === last || east[station] === east[station]) continue;
      if (x[row] === 0 && y[row] === 0 && !isLocal) continue;
      east[(last = station)] = x[row] - originX;
      north[station] = y[row] - originY;
    }
  });
  return path;
}
