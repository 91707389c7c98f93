import { rowsAt } from '@/src/libs/columns';
import { type Cell, numbersOf, placeTraces, placingColumns, positionsOf } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import { markEntry } from './legend';
import { isPlaced, markCells, markedLayer, markOnMap } from './marks';
import type { Plot } from './Plot';
import { POSITION_COLUMNS } from './plotPoints';
import type { PlotSource } from './plotSource';

export interface Found {
  /** Indexes in the file. */
  traceIndexes: number[];
  cells: Cell[];
}

/** The plot with a finding's traces or cells marked. A trace with no position is marked in its cell of the grid. */
export async function markFinding(
  plot: Plot,
  { survey, inventory }: PlotSource,
  found: Found,
  job: Job,
): Promise<Plot> {
  const { numbering } = survey;
  const traces = await rowsAt(
    inventory,
    [...POSITION_COLUMNS, ...placingColumns(survey)],
    found.traceIndexes,
  );
  const layer = markedLayer(plot.layers);
  const inCells = [...placeTraces(traces, survey)].flatMap((cell, at) =>
    numbering && cell >= 0 && (plot.kind === 'grid' || !isPlaced(survey, positionsOf(traces, layer), at))
      ? [numbersOf(numbering, cell)]
      : [],
  );
  // Hollow, so that an empty cell is not taken for a trace.
  const kind = found.cells.length > 0 ? 'markedGap' : 'marked';
  const marks = plot.kind === 'map' ? [await markOnMap(kind, traces, layer, survey, job)] : [];
  if (plot.lattice)
    marks.push(await markCells(kind, plot.lattice.transform, [...found.cells, ...inCells], job));
  if (marks.every(({ x }) => x.length === 0)) {
    return { ...plot, notes: ['This finding has no place on this plot.', ...plot.notes] };
  }
  return { ...plot, marks: [...marks, ...plot.marks], legend: [markEntry(kind), ...plot.legend] };
}
