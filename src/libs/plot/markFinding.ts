import { rowsAt } from '@/src/libs/columns';
import { type Cell, numbersOf, placeTraces, placingColumns, positionsOf } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import { markEntry } from './legend';
import { isPlaced, markCells, markedLayer, markOnMap } from './marks';
import type { Marks, Plot } from './Plot';
import { POSITION_COLUMNS } from './plotPoints';
import type { PlotSource } from './plotSource';

export interface Found {
  /** Indexes in the file. */
  traceIndexes: number[];
  cells: Cell[];
  /** The id of its check. */
  check?: string;
}

function holesAmong({ x, y, cells = [] }: Marks, wanted: Cell[]): Marks {
  const names = new Set(wanted.map(String));
  const rows = wanted.length > 0 ? [...cells.keys()].filter((at) => names.has(String(cells[at]))) : [];
  const picked = (values: Float64Array): Float64Array => Float64Array.from(rows, (at) => values[at]);
  return { kind: 'markedGap', x: picked(x), y: picked(y), cells: rows.map((at) => cells[at]) };
}

/** The plot with a finding's traces or cells marked on top. A trace with no position is marked in its cell of the grid. */
export async function markFinding(
  plot: Plot,
  { survey, inventory, course }: PlotSource,
  found: Found,
  job: Job,
): Promise<Plot> {
  const { numbering } = survey;
  const traces = await rowsAt(
    inventory,
    [...POSITION_COLUMNS, ...placingColumns(survey)],
    found.traceIndexes,
  );
  // Navigation judges the line's own positions, which in shots are the sources.
  const followed = plot.layers.find(
    ({ name }) => found.check === 'navigation' && name === survey.line?.layer,
  );
  const layer = followed?.name ?? markedLayer(plot.layers);
  const inCells = [...placeTraces(traces, survey)].flatMap((cell, at) =>
    numbering && cell >= 0 && (plot.kind === 'grid' || !isPlaced(survey, positionsOf(traces, layer), at))
      ? [numbersOf(numbering, cell)]
      : [],
  );
  // Hollow, so that an empty cell is not taken for a trace.
  const kind = found.cells.length > 0 ? 'markedGap' : 'marked';
  const marks =
    plot.kind === 'map'
      ? [await markOnMap(kind, { ...traces, trace: found.traceIndexes }, layer, survey, job)]
      : [];
  if (plot.lattice)
    marks.push(await markCells(kind, plot.lattice.transform, [...found.cells, ...inCells], job));
  else if (course && plot.marks.includes(course.holes)) marks.push(holesAmong(course.holes, found.cells));
  const placed = marks.filter(({ x }) => x.length > 0);
  if (placed.length === 0) {
    return { ...plot, notes: ['This finding has no place on this plot.', ...plot.notes] };
  }
  return { ...plot, marks: [...plot.marks, ...placed], legend: [markEntry(survey, kind), ...plot.legend] };
}
