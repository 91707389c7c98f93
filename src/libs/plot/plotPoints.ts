import { createTable, type Table } from '@/src/libs/columns';
import { cellCount, forEachPlaced, LAYER_COLUMNS, type Survey } from '@/src/libs/geometry';
import type { Inventory, InventoryColumn } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

export const POSITION_COLUMNS = Object.values(LAYER_COLUMNS).flat();
export const POINT_COLUMNS = [...POSITION_COLUMNS, 'trace', 'cell', 'inline', 'crossline'] as const;

/** Traces with their index in the file and their cell. `inline` and `crossline` are that cell's numbers, whatever its keys. */
export type Points = Table<(typeof POINT_COLUMNS)[number]>;

/** A file with no more traces than this is plotted whole. */
const MOST_POINTS = 260_000;

/** How many cells each way make a block, of which one trace is plotted. */
export function grainOf({ numbering, dataTraces }: Survey): number {
  let grain = 1;
  if (!numbering || dataTraces <= MOST_POINTS) return grain;
  while (Math.ceil(numbering.rows.count / grain) * Math.ceil(numbering.columns.count / grain) > MOST_POINTS)
    grain++;
  return grain;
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
  columns: readonly InventoryColumn[],
  job: Job,
  visit: Parameters<typeof forEachPlaced<InventoryColumn>>[4],
): Promise<Points> {
  const { numbering, dataTraces } = survey;
  const grain = grainOf(survey);
  const width = numbering?.columns.count ?? 1;
  const across = Math.ceil(width / grain);
  const isThinned = dataTraces > MOST_POINTS;
  const isSeen = new Uint8Array(
    isThinned && numbering ? Math.ceil(cellCount(numbering) / width / grain) * across : 1,
  );
  // Odd, so that it does not keep falling on the same channel of a record.
  const stride = isThinned ? Math.ceil((4 * dataTraces) / MOST_POINTS) | 1 : 1;
  const kept = collectPoints(survey, Math.min(dataTraces, isSeen.length + Math.ceil(survey.traces / stride)));

  await forEachPlaced(inventory, survey, [...POSITION_COLUMNS, ...columns], job, async (chunk, cells) => {
    const picked = new Int32Array(cells.length);
    let count = 0;
    for (let row = 0, end = cells.length, seen = isSeen, isAll = !isThinned; row < end; row++) {
      const cell = cells[row];
      if (cell < 0) continue;
      if (!isAll) {
        const block = ((cell / width / grain) | 0) * across + (((cell % width) / grain) | 0);
        if (seen[block] && (chunk.first + row) % stride !== 0) continue;
        seen[block] = 1;
      }
      picked[count++] = row;
    }
    kept.add(chunk, cells, picked.subarray(0, count));
    await job.checkpoint();
    await visit(chunk, cells);
  });
  return kept.points();
}
