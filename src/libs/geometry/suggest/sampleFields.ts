import {
  describeMapping,
  type FieldMapping,
  positionOf,
  readColumn,
  readHeaders,
  type Segy,
} from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import type { TraceSample } from '../sampleTraces';

/** The sampled live traces, with any field of their headers. */
export interface FieldSample extends Pick<TraceSample, 'live' | 'weight'> {
  column(field: FieldMapping): Float64Array;
}

export async function sampleFields(segy: Segy, sample: TraceSample, job: Job): Promise<FieldSample> {
  const headers = await readHeaders(segy, sample.liveIndexes, job);
  const columns = new Map<string, Float64Array>();
  return {
    ...sample,
    column(field) {
      const key = describeMapping(field);
      if (!columns.has(key)) {
        columns.set(key, new Float64Array(headers.count));
        readColumn(headers, positionOf(field), columns.get(key)!);
      }
      return columns.get(key)!;
    },
  };
}
