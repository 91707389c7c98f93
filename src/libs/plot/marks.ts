import type { Table } from '@/src/libs/columns';
import {
  type Cell,
  cellPosition,
  type GridTransform,
  type Layer,
  type PositionColumn,
  type Positions,
  positionsOf,
  type Survey,
  toPlane,
} from '@/src/libs/geometry';
import { inSlices, type Job } from '@/src/utils/job';
import { selectIndexes } from '@/src/utils/selectIndexes';

import type { MarkKind, Marks } from './Plot';
import type { Points } from './plotPoints';

/** Where a trace is marked: at its CDP, or else at its receiver, since many traces share a source. */
export function markedLayer(layers: { name: Layer }[]): Layer {
  return (layers[0].name === 'cdp' ? layers[0] : layers[layers.length - 1]).name;
}

export const isPlaced = ({ isLocal }: Survey, { x, y }: Positions, at: number): boolean =>
  isLocal || x[at] !== 0 || y[at] !== 0;

/** Marks those of the traces that have a position in the layer. */
export async function markOnMap(
  kind: MarkKind,
  traces: Table<PositionColumn> & { trace: ArrayLike<number> },
  layer: Layer,
  survey: Survey,
  job: Job,
): Promise<Marks> {
  const positions = await toPlane(survey.coordinates, positionsOf(traces, layer), job);
  const rows = await selectIndexes(job, traces.count, (from, to, selected) => {
    for (let at = from; at < to; at++) if (isPlaced(survey, positions, at)) selected.push(at);
  });
  const placed = (values: ArrayLike<number>): Float64Array => new Float64Array(rows.map((at) => values[at]));
  return { kind, x: placed(positions.x), y: placed(positions.y), traces: placed(traces.trace) };
}

export async function markCells(
  kind: MarkKind,
  transform: GridTransform,
  cells: Cell[],
  job: Job,
): Promise<Marks> {
  const [x, y] = [new Float64Array(cells.length), new Float64Array(cells.length)];
  const place = (from: number, to: number): void => {
    for (let at = from; at < to; at++) [x[at], y[at]] = cellPosition(transform, cells[at][0], cells[at][1]);
  };
  await inSlices(job, cells.length, place, 2048);
  return { kind, x, y };
}

export function cellsOf({ inline, crossline }: Points): Cell[] {
  return Array.from(inline, (row, at) => [row, crossline[at]]);
}
