import { range } from 'd3-array';

import { createTable, pickRows, type Table } from '@/src/libs/columns';
import { forEachPlaced, numberAt, type Survey } from '@/src/libs/geometry';
import type { Inventory } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

const COLUMNS = ['record', 'channels', 'sourceX', 'sourceY', 'leastOffset', 'mostOffset'] as const;

/** A row for each field record that has a data trace, in order of number. The source is the first that it gives. */
export type Records = Table<(typeof COLUMNS)[number]>;

export function hasRecords({ numbering }: Survey): boolean {
  return numbering?.rows.key === 'record';
}

/** For a survey that `hasRecords`. It keeps a few numbers for each record, and nothing for a trace. */
export async function listRecords(inventory: Inventory, survey: Survey, job: Job): Promise<Records> {
  const { rows, columns } = survey.numbering!;
  const table = createTable(COLUMNS, rows.count);
  await forEachPlaced(inventory, survey, ['sourceX', 'sourceY', 'offset'], job, (chunk, cells) => {
    const { record, channels, sourceX, sourceY, leastOffset, mostOffset } = table;
    for (let at = 0, { count, offset: offsets } = chunk, width = columns.count; at < count; at++) {
      if (cells[at] < 0) continue;
      const row = (cells[at] / width) | 0;
      const offset = offsets[at];
      if (channels[row]++ === 0) {
        record[row] = numberAt(rows, row);
        leastOffset[row] = mostOffset[row] = offset;
      } else if (offset < leastOffset[row]) leastOffset[row] = offset;
      else if (offset > mostOffset[row]) mostOffset[row] = offset;
      if (sourceX[row] === 0 && sourceY[row] === 0) {
        sourceX[row] = chunk.sourceX[at];
        sourceY[row] = chunk.sourceY[at];
      }
    }
  });
  return pickRows(
    table,
    COLUMNS,
    range(rows.count).filter((row) => table.channels[row] > 0),
  );
}
