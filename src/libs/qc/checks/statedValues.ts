import { formatMeasure } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';
import { selectByValue } from '@/src/utils/selectIndexes';

import type { CheckInput } from '../Check';
import { agreeing, extentAt, whereAre } from '../whereAre';

const LARGEST_16_BIT = 0xffff;

/** The traces whose header states another value than the binary header's, as far as 16 bits can state it. */
export function differingTraces(stated: Float64Array, declared: number, job: Job): Promise<number[]> {
  const isStatable = Number.isInteger(declared) && declared <= LARGEST_16_BIT;
  const nearest = [
    0,
    Math.floor(declared),
    Math.ceil(declared),
    declared % 0x10000,
    Math.min(declared, LARGEST_16_BIT),
  ];
  return selectByValue(
    job,
    stated,
    (value) => value !== declared && (isStatable || !nearest.includes(value)),
  );
}

/** "3 traces (…) state 4,000 µs at bytes 117–118", or that they leave those bytes unset. */
export function describeStated(
  input: CheckInput,
  stated: Float64Array,
  traces: number[],
  unit: string,
  bytes: string,
): { text: string; isUnset: boolean; isUniform: boolean } {
  const who = whereAre(traces, input.inventory, input.survey);
  const [min, max] = extentAt(stated, traces);
  if (max === 0)
    return {
      text: `${who} ${agreeing(traces, 'leaves', 'leave')} bytes ${bytes} not set`,
      isUnset: true,
      isUniform: true,
    };
  const values = min === max ? formatMeasure(min) : `${formatMeasure(min)} to ${formatMeasure(max)}`;
  return {
    text: `${who} ${agreeing(traces, 'states', 'state')} ${values} ${unit} at bytes ${bytes}`,
    isUnset: false,
    isUniform: min === max,
  };
}
