import { createTable, type Table } from '@/src/libs/columns';
import { forEachPlaced, LAYER_COLUMNS, type Survey } from '@/src/libs/geometry';
import type { Inventory, InventoryColumn } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

export const POSITION_COLUMNS = Object.values(LAYER_COLUMNS).flat();
export const POINT_COLUMNS = [...POSITION_COLUMNS, 'trace', 'cell', 'inline', 'crossline'] as const;

/** Traces with their index in the file and their cell. `inline` and `crossline` are that cell's numbers, whatever its keys. */
export type Points = Table<(typeof POINT_COLUMNS)[number]>;

/** A file with no more traces than this is plotted whole. */
export const MOST_POINTS = 260_000;

/** A large file is plotted as blocks of cells, or of traces if it has no cells. */
export interface Blocks {
  /** How many cells each way make one, and about how many traces. */
  grain: number;
  traces: number;
  across: number;
  down: number;
  /** The limit that they were made to fit. */
  most: number;
  blockOf(cell: number, trace: number): number;
}

/** Null for a file that is plotted whole. */
export function blocksOf({ numbering, dataTraces, traces }: Survey, most: number): Blocks | null {
  if (dataTraces <= most) return null;
  if (!numbering) {
    const run = Math.ceil(traces / most);
    return {
      grain: 1,
      traces: run,
      across: Math.ceil(traces / run),
      down: 1,
      most,
      blockOf: (_, trace) => (trace / run) | 0,
    };
  }
  const [height, width] = [numbering.rows.count, numbering.columns.count];
  let grain = 1;
  while (Math.ceil(height / grain) * Math.ceil(width / grain) > most) grain++;
  const across = Math.ceil(width / grain);
  return {
    grain,
    traces: Math.min(grain, height) * Math.min(grain, width) * numbering.fold.median,
    across,
    most,
    down: Math.ceil(height / grain),
    blockOf: (cell) => ((cell / width / grain) | 0) * across + (((cell % width) / grain) | 0),
  };
}

/** Gathers picked rows of chunks, up to a number. */
export function collectPoints({ numbering }: Survey, most: number) {
  let points = createTable(POINT_COLUMNS, 0);
  let count = 0;
  function makeRoom(needed: number): void {
    if (needed <= points.count) return;
    const larger = createTable(
      POINT_COLUMNS,
      Math.min(most, Math.max(needed, most > 4 * needed ? 2 * needed : most)),
    );
    for (const name of POINT_COLUMNS) larger[name].set(points[name]);
    points = larger;
  }
  return {
    add(
      chunk: Table<InventoryColumn> & { first: number },
      cells: Int32Array,
      picked: ArrayLike<number>,
    ): void {
      const taken = Math.min(picked.length, most - count);
      if (taken === 0) return;
      makeRoom(count + taken);
      for (const name of POSITION_COLUMNS) {
        const [from, into] = [chunk[name], points[name].subarray(count)];
        if (taken === chunk.count) into.set(from.subarray(0, taken));
        else for (let at = 0, end = taken, rows = picked; at < end; at++) into[at] = from[rows[at]];
      }
      const { trace, cell: cellOf, inline, crossline } = points;
      const { first: firstRow = 0, step: rowStep = 1 } = numbering?.rows ?? {};
      const { first: firstColumn = 0, step: columnStep = 1, count: width = 1 } = numbering?.columns ?? {};
      for (let at = 0, into = count, { first } = chunk; at < taken; at++, into++) {
        const cell = (cellOf[into] = cells[picked[at]]);
        const row = (cell / width) | 0;
        trace[into] = first + picked[at];
        inline[into] = firstRow + row * rowStep;
        crossline[into] = firstColumn + (cell - row * width) * columnStep;
      }
      count += taken;
    },
    points: (): Points => createTable(POINT_COLUMNS, count, (name) => points[name].subarray(0, count)),
  };
}

/**
 * The data traces to plot, in bounded room: all of them, or of a large file one from each block of cells and an even
 * spread besides. `visit` sees every chunk on the way.
 */
export async function plotPoints(
  inventory: Inventory,
  survey: Survey,
  blocks: Blocks | null,
  columns: readonly InventoryColumn[],
  job: Job,
  visit: Parameters<typeof forEachPlaced<InventoryColumn>>[4],
): Promise<Points> {
  const { dataTraces } = survey;
  const isSeen = new Uint8Array(blocks ? blocks.across * blocks.down : 0);
  // Odd, so that it does not keep falling on the same channel of a record.
  const stride = blocks ? Math.ceil((4 * dataTraces) / blocks.most) | 1 : 1;
  const kept = collectPoints(survey, Math.min(dataTraces, isSeen.length + Math.ceil(survey.traces / stride)));

  await forEachPlaced(inventory, survey, [...POSITION_COLUMNS, ...columns], job, async (chunk, cells) => {
    const picked = new Int32Array(cells.length);
    let count = 0;
    for (let row = 0, end = cells.length, seen = isSeen, blockOf = blocks?.blockOf; row < end; row++) {
      const cell = cells[row];
      if (cell < 0) continue;
      if (blockOf) {
        const block = blockOf(cell, chunk.first + row);
        if (seen[block] && (chunk.first + row) % stride !== 0) continue;
        seen[block] = 1;
      }
      picked[count++] = row;
    }
    await job.checkpoint();
    kept.add(chunk, cells, picked.subarray(0, count));
    await job.checkpoint();
    await visit(chunk, cells);
  });
  return kept.points();
}
