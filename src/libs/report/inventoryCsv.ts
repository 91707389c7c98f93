import { inventoryRow, type ScannedSegy } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

const HEADING = 'Trace,Inline,Crossline,CDP X,CDP Y,Coordinate scalar,Offset,Samples,Byte offset\r\n';
const ROWS_PER_PIECE = 2000;

/** The inventory in pieces, so that it is never whole in memory. Traces count from 1 and coordinates are scaled. */
export async function* inventoryCsv({ segy, inventory }: ScannedSegy, job: Job): AsyncGenerator<string> {
  yield HEADING;
  for (let from = 0; from < inventory.count; from += ROWS_PER_PIECE) {
    await job.checkpoint(from / inventory.count);
    const lines: string[] = [];
    for (let index = from; index < Math.min(inventory.count, from + ROWS_PER_PIECE); index++) {
      const { inline, crossline, x, y, scalar, offset, nsamples, byteOffset } = inventoryRow(
        segy,
        inventory,
        index,
      );
      // Finite numbers need no quoting, and a CSV library's look at each cell takes several times as long.
      lines.push([index + 1, inline, crossline, x, y, scalar, offset, nsamples, byteOffset].join(','));
    }
    yield `${lines.join('\r\n')}\r\n`;
  }
}
