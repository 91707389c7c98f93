import { type Columns, forEachChunk, pickByValue } from '@/src/libs/columns';
import type { Job } from '@/src/utils/job';

import type { TraceColumn } from '../traceColumns';

/** Whether any trace has such a value. On a sound file this spares a check the work of placing every trace. */
export async function anyTrace(
  traces: Columns<TraceColumn>,
  column: TraceColumn,
  isSelected: (value: number) => boolean,
  job: Job,
): Promise<boolean> {
  let isFound = false;
  await forEachChunk(traces, [column], job, (chunk) => {
    if (!isFound) pickByValue(chunk[column], chunk.count, isSelected, () => (isFound = true));
  });
  return isFound;
}
