import { extentOf } from '@/src/utils/extentOf';
import type { Job } from '@/src/utils/job';

import { afterStandardHeader, EXTENSION_FIELDS } from '../fields/extensionFields';
import type { FieldPosition, HeaderField } from '../fields/HeaderField';
import { TRACE_FIELDS } from '../fields/traceFields';
import type { Segy } from '../Segy';
import { forEachHeaderBlock, scannedCount } from './headerBlocks';
import { readColumn } from './readColumn';

/** The raw values that a field takes over the scanned traces. Its `start` is counted from the trace's start. */
export interface HeaderRange {
  field: HeaderField;
  min: number;
  max: number;
  first: number;
  last: number;
}

function fieldsOf({ layout }: Segy): HeaderField[] {
  const extension = Object.values(EXTENSION_FIELDS).map((field) => ({
    ...field,
    ...afterStandardHeader(field),
    name: `${field.name} (extension 1)`,
  }));
  return [...Object.values(TRACE_FIELDS), ...(layout.hasExtension ? extension : [])];
}

/** The range of each trace header field that is not zero throughout. */
export async function headerRanges(segy: Segy, job: Job): Promise<HeaderRange[]> {
  const ranges = fieldsOf(segy).map((field) => ({ field, min: Infinity, max: -Infinity, first: 0, last: 0 }));
  await forEachHeaderBlock(segy, job, async (block, firstIndex) => {
    const values = new Float64Array(block.count);
    for (const range of ranges) {
      const isConstant = readColumn(block, range.field, values);
      const { min, max } = extentOf(isConstant ? values.subarray(0, 1) : values);
      range.min = Math.min(range.min, min);
      range.max = Math.max(range.max, max);
      if (firstIndex === 0) range.first = values[0];
      range.last = values[block.count - 1];
      if (!isConstant) await job.checkpoint();
    }
  });
  return ranges.filter(({ min, max }) => min < 0 || max > 0);
}

/** One field's raw value in each scanned trace. */
export async function scanField(segy: Segy, position: FieldPosition, job: Job): Promise<Float64Array> {
  const values = new Float64Array(scannedCount(segy));
  await forEachHeaderBlock(segy, job, (block, first) => {
    readColumn(block, position, values.subarray(first, first + block.count));
  });
  return values;
}
