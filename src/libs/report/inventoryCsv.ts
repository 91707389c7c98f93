import type { AnalysedFile } from '@/src/libs/analysis';
import { kindFields, readRows } from '@/src/libs/inventory';
import { indexesFrom, type InventoryColumn } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

/** Every file's CSV starts with these, so that one script reads them all. */
const HEADING = 'Trace,Inline,Crossline,CDP X,CDP Y,Coordinate scalar,Offset,Samples,Byte offset';
const COMMON: InventoryColumn[] = ['inline', 'crossline', 'x', 'y', 'scalar', 'offset'];
const ROWS_PER_PIECE = 1000;

/** Seven digits are all that a 32-bit sample holds. A trace that was not read has an empty cell. */
const measured = (value: number): number | '' => (Number.isNaN(value) ? '' : Number(value.toPrecision(7)));

/** The inventory in pieces, so that it is never whole in memory. Traces count from 1 and coordinates are scaled. */
export async function* inventoryCsv(file: AnalysedFile, job: Job): AsyncGenerator<string> {
  const { inventory, analysis } = file;
  const { shown } = await kindFields(inventory, analysis.survey);
  const added = shown.filter(({ column }) => !COMMON.includes(column));
  const addedColumns = added.map(({ column }) => column);
  yield `${[HEADING, 'RMS', 'Peak', ...added.map(({ title }) => title)].join(',')}\r\n`;

  for (let first = 0; first < inventory.count; first += ROWS_PER_PIECE) {
    await job.checkpoint(first / inventory.count);
    const traces = indexesFrom(first, Math.min(ROWS_PER_PIECE, inventory.count - first));
    const rows = await readRows(file, [...COMMON, ...addedColumns], traces);
    const { inline, crossline, x, y, scalar, offset, sampleCount, start, rms, peak } = rows;
    const lines: string[] = [];
    for (let at = 0; at < traces.length; at++) {
      const cells = [
        first + at + 1,
        inline[at],
        crossline[at],
        x[at],
        y[at],
        scalar[at],
        offset[at],
        sampleCount[at],
        start[at],
        measured(rms[at]),
        measured(peak[at]),
      ];
      for (let more = 0; more < addedColumns.length; more++) cells.push(rows[addedColumns[more]][at]);
      // Numbers need no quoting, and a CSV library's look at each cell takes several times as long.
      lines.push(cells.join(','));
    }
    yield `${lines.join('\r\n')}\r\n`;
  }
}
