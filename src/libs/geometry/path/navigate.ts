import { rowsAt } from '@/src/libs/columns';
import type { HeaderTable, Inventory } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { bulkOf } from '../bulk';
import { fromPlane, type Point, toPlane } from '../coordinateSystem';
import { azimuthOf } from '../gridTransform';
import { forEachPlaced } from '../numbering/placeTraces';
import { type Layer, LAYER_COLUMNS, positionsOf, samplePositioned } from '../positions';
import type { LineEnd, MeasuredLine } from '../Survey';
import { type Course, followPath } from './followPath';
import { misplacedShots } from './misplacedShots';
import { type Path, type PathSurvey, stationsOf, tracePath } from './Path';

export interface Navigation {
  layer: Layer;
  /** Null if the position never moves. */
  course: Course | null;
  line: MeasuredLine | null;
}

/** The first trace at each of some stations. */
async function tracesAt(
  inventory: Inventory,
  survey: PathSurvey,
  wanted: number[],
  job: Job,
): Promise<number[]> {
  const traces = wanted.map(() => -1);
  await forEachPlaced(inventory, survey, [], job, ({ first }, cells) => {
    const stations = stationsOf(survey, first, cells);
    wanted.forEach((station, at) => {
      const row = traces[at] < 0 ? stations.indexOf(station) : -1;
      if (row >= 0) traces[at] = first + row;
    });
  });
  return traces;
}

/** The path of one layer's positions, and what is wrong with it. */
export async function followLayer(
  inventory: Inventory,
  survey: PathSurvey,
  layer: Layer,
  sample: HeaderTable,
  job: Job,
): Promise<{ path: Path; course: Course | null }> {
  const { coordinates } = survey;
  const sampled = await toPlane(coordinates, positionsOf(sample, layer), job);
  const rows = samplePositioned(sampled, 64);
  const origin = [sampled.x, sampled.y].map(
    (values) => bulkOf(rows.map((row) => values[row])).middle,
  ) as Point;
  const path = await tracePath(inventory, survey, layer, origin, job);
  const course = await followPath(path, job);
  if (course && survey.kind === 'shots') course.faults = await misplacedShots(path, course, job);
  return { path, course };
}

/** Follows a line, or the sources of a run of shots. */
export async function navigate(
  inventory: Inventory,
  survey: PathSurvey,
  layer: Layer,
  sample: HeaderTable,
  job: Job,
): Promise<Navigation> {
  const { coordinates } = survey;
  const { path, course } = await followLayer(inventory, survey, layer, sample, job.part(0, 0.6));
  if (!course || course.isScattered) return { layer, course, line: null };

  const { first, last, length, spacing } = course;
  const traces = await tracesAt(inventory, survey, [first, last], job.part(0.6, 1));
  const ends = await rowsAt(inventory, [...LAYER_COLUMNS[layer], 'sourcePoint', 'shotpoint'], traces);
  const shotpoints = ends.shotpoint[0] !== ends.shotpoint[1] ? ends.shotpoint : ends.sourcePoint;
  const { x, y } = await toPlane(coordinates, positionsOf(ends, layer), job);
  const [start, end] = traces.map((trace, at): LineEnd => ({
    trace,
    position: fromPlane(coordinates, [x[at], y[at]]),
    shotpoint: shotpoints[at],
  }));
  const azimuthDeg = azimuthOf([path.x[last] - path.x[first], path.y[last] - path.y[first]]);
  return { layer, course, line: { layer, length, spacing, azimuthDeg, start, end } };
}
