import type { Cell, DataTraces } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import { markEntry } from './legend';
import { markCells, markedLayer, markTraces } from './marks';
import type { Plot } from './Plot';
import type { PlotSource } from './plotSource';

export interface Found {
  /** Indexes in the file. */
  traceIndexes: number[];
  cells: Cell[];
}

/** Auxiliary traces are left out, so a trace stands at most as far along as it does in the file. */
function amongDataTraces(traces: DataTraces, traceIndexes: number[]): number[] {
  return traceIndexes.flatMap((traceIndex) => {
    let [low, high] = [0, Math.min(traceIndex, traces.count - 1)];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (traces.traceIndexOf(middle) < traceIndex) low = middle + 1;
      else high = middle;
    }
    return traces.traceIndexOf(low) === traceIndex ? [low] : [];
  });
}

/** The plot with a finding's traces or cells marked. A trace with no position is marked in its cell of the grid. */
export async function markFinding(plot: Plot, { traces }: PlotSource, found: Found, job: Job): Promise<Plot> {
  const layer = markedLayer(plot.layers);
  const indexes = amongDataTraces(traces, found.traceIndexes);
  const unplaced = indexes
    .filter((trace) => layer.codes[trace] === 0)
    .map((trace): Cell => [traces.inline[trace], traces.crossline[trace]]);
  // Hollow, so that an empty cell is not taken for a trace.
  const kind = found.cells.length > 0 ? 'markedGap' : 'marked';
  const marks = [await markTraces(kind, layer, indexes, job)];
  if (plot.lattice)
    marks.push(await markCells(kind, plot.lattice.transform, [...found.cells, ...unplaced], job));

  if (marks.every(({ x }) => x.length === 0)) {
    return { ...plot, notes: ['This finding has no place on this plot.', ...plot.notes] };
  }
  return { ...plot, marks: [...marks, ...plot.marks], legend: [markEntry(kind), ...plot.legend] };
}
