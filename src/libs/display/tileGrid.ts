import type { Section } from './openSection';
import type { Region } from './readRuns';

/** A rectangle of a section in columns and rows, the ends left out. */
export type Area = Pick<Region, 'fromColumn' | 'toColumn' | 'fromRow' | 'toRow'>;

const CELL_COLUMNS = 128;
/** With its aprons, a texture stays within the 4,096 texels that every GPU takes. */
const CELL_ROWS = 4000;
// A tile repeats this much of its neighbours, which is as far as a pixel at its edge looks.
const APRON_COLUMNS = 4;
const APRON_ROWS = 8;

const MOST_TEXELS_PER_PIXEL = 3;
export const SMALLEST_BUCKET = 4;

const WHOLE_PREVIEW_SAMPLES = 800_000;
const PREVIEW_COLUMNS = 512;
const PREVIEW_ROWS = 1024;

/** The rectangles that are each drawn from one texture. They are lower where several pictures share the memory. */
export function cellsOf({ traces, rows }: Section, sharers = 1): Area[] {
  const height = Math.ceil(CELL_ROWS / sharers ** 2);
  const cells: Area[] = [];
  for (let fromColumn = 0; fromColumn < traces.length; fromColumn += CELL_COLUMNS) {
    const toColumn = Math.min(traces.length, fromColumn + CELL_COLUMNS);
    for (let fromRow = 0; fromRow < rows; fromRow += height) {
      cells.push({ fromColumn, toColumn, fromRow, toRow: Math.min(rows, fromRow + height) });
    }
  }
  return cells;
}

export function overlaps(a: Area, b: Area): boolean {
  return a.fromColumn < b.toColumn && b.fromColumn < a.toColumn && a.fromRow < b.toRow && b.fromRow < a.toRow;
}

/** The level of detail for a zoom: how many samples give a pair of extremes, or 1 for the samples themselves. */
export function bucketFor(rowsPerPixel: number): number {
  if (rowsPerPixel <= MOST_TEXELS_PER_PIXEL) return 1;
  return Math.max(SMALLEST_BUCKET, 2 ** Math.ceil(Math.log2((2 * rowsPerPixel) / MOST_TEXELS_PER_PIXEL)));
}

/** What a cell's tile holds. Extremes take so little room that one tile serves a column of cells. */
export function regionOf({ traces, rows }: Section, cell: Area, bucket: number): Region {
  return {
    fromColumn: Math.max(0, cell.fromColumn - APRON_COLUMNS),
    toColumn: Math.min(traces.length, cell.toColumn + APRON_COLUMNS),
    columnStep: 1,
    fromRow: bucket === 1 ? Math.max(0, cell.fromRow - APRON_ROWS) : 0,
    toRow: bucket === 1 ? Math.min(rows, cell.toRow + APRON_ROWS) : rows,
    rowStep: 1,
  };
}

/** The first look at a whole section: every sample of a small one, and an even spread of a large one's. */
export function previewRegion({ traces, rows }: Section): Region {
  const isSmall = rows <= CELL_ROWS && traces.length * rows <= WHOLE_PREVIEW_SAMPLES;
  return {
    fromColumn: 0,
    toColumn: traces.length,
    columnStep: isSmall ? 1 : Math.ceil(traces.length / PREVIEW_COLUMNS),
    fromRow: 0,
    toRow: rows,
    rowStep: isSmall ? 1 : Math.ceil(rows / PREVIEW_ROWS),
  };
}
