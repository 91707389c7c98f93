import type { AnalysedFile } from '@/src/libs/analysis';
import { indexesFrom, locateTraces } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

const HEADING = 'Trace,Inline,Crossline,CDP X,CDP Y,Coordinate scalar,Offset,Samples,Byte offset\r\n';
const COLUMNS = ['inline', 'crossline', 'x', 'y', 'scalar', 'offset'] as const;
const ROWS_PER_PIECE = 2000;

/** The inventory in pieces, so that it is never whole in memory. Traces count from 1 and coordinates are scaled. */
export async function* inventoryCsv(
  { segy, inventory }: Pick<AnalysedFile, 'segy' | 'inventory'>,
  job: Job,
): AsyncGenerator<string> {
  yield HEADING;
  for (let number = 0; number * inventory.chunkRows < inventory.count; number++) {
    const { first, count, inline, crossline, x, y, scalar, offset } = await inventory.chunk(number, COLUMNS);
    const { start, sampleCount } = await locateTraces(segy, indexesFrom(first, count));
    for (let from = 0; from < count; from += ROWS_PER_PIECE) {
      await job.checkpoint((first + from) / inventory.count);
      const lines: string[] = [];
      for (let at = from; at < Math.min(count, from + ROWS_PER_PIECE); at++) {
        // Finite numbers need no quoting, and a CSV library's look at each cell takes several times as long.
        lines.push(
          [
            first + at + 1,
            inline[at],
            crossline[at],
            x[at],
            y[at],
            scalar[at],
            offset[at],
            sampleCount[at],
            start[at],
          ].join(','),
        );
      }
      yield `${lines.join('\r\n')}\r\n`;
    }
  }
}
