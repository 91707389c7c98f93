import { type Columns, forEachChunk } from '@/src/libs/columns';
import type { Job } from '@/src/utils/job';

import { MOST_COMPARED } from './matchTraces';

/** One column of the compared traces in memory, since a trace's partner may be anywhere. */
export async function loadColumn<Name extends string>(
  columns: Columns<Name>,
  name: NoInfer<Name>,
  job: Job,
): Promise<Float64Array> {
  const values = new Float64Array(Math.min(columns.count, MOST_COMPARED));
  await forEachChunk({ ...columns, count: values.length }, [name], job, (chunk) =>
    values.set(chunk[name].subarray(0, values.length - chunk.first), chunk.first),
  );
  return values;
}
