import { extentOf } from '@/src/utils/extentOf';
import type { Job } from '@/src/utils/job';

import type { Segy } from '../Segy';
import type { ByteMapping } from './byteMapping';
import { forEachHeaderBlock } from './headerBlocks';
import { type TraceField, traceFieldsOf } from './mappedFields';
import { readColumn } from './readColumn';

/** The raw values that a field takes over the scanned traces. Its `start` is counted from the trace's start. */
export interface HeaderRange {
  field: TraceField;
  min: number;
  max: number;
  first: number;
  last: number;
  /** The least and greatest value in each of equal stretches of traces: enough to plot without a second scan. */
  profile: { lows: Float64Array; highs: Float64Array };
}

const MOST_STRETCHES = 500;

/** Over the first `count` traces, the range of each field that is mapped, or is not zero throughout. */
export async function headerRanges(
  segy: Segy,
  mapping: ByteMapping,
  count: number,
  job: Job,
): Promise<HeaderRange[]> {
  const stretches = Math.min(count, MOST_STRETCHES);
  const ranges = traceFieldsOf(segy.layout, mapping).map((field) => ({
    field,
    first: 0,
    last: 0,
    profile: {
      lows: new Float64Array(stretches).fill(Infinity),
      highs: new Float64Array(stretches).fill(-Infinity),
    },
  }));

  await forEachHeaderBlock(segy, 0, count, job, async (block, firstIndex) => {
    const values = new Float64Array(block.count);
    const parts: { stretch: number; values: Float64Array }[] = [];
    for (let from = 0; from < block.count;) {
      const stretch = Math.floor(((firstIndex + from) * stretches) / count);
      const to = Math.ceil(((stretch + 1) * count) / stretches) - firstIndex;
      parts.push({ stretch, values: values.subarray(from, to) });
      from = to;
    }

    for (const range of ranges) {
      const { lows, highs } = range.profile;
      const constant = readColumn(block, range.field, values) && { min: values[0], max: values[0] };
      for (const part of parts) {
        const { min, max } = constant || extentOf(part.values);
        if (min < lows[part.stretch]) lows[part.stretch] = min;
        if (max > highs[part.stretch]) highs[part.stretch] = max;
      }
      if (firstIndex === 0) range.first = values[0];
      range.last = values[block.count - 1];
      if (!constant) await job.checkpoint();
    }
  });

  return ranges
    .map((range) => ({
      ...range,
      min: extentOf(range.profile.lows).min,
      max: extentOf(range.profile.highs).max,
    }))
    .filter(({ field, min, max }) => min < 0 || max > 0 || (field.mappedAs && count > 0));
}
