import { pickByValue } from '@/src/libs/columns';
import type { StatedByTraces } from '@/src/libs/segy';
import { formatMeasure } from '@/src/utils/formatNumber';

import type { Picked, Scan, Verdict } from './Check';

const LARGEST_16_BIT = 0xffff;

interface Statement {
  column: 'statedSamples' | 'statedInterval';
  /** What the binary header says. */
  declared: number;
  unit: string;
  bytes: string;
}

/** Picks the traces whose header states another value than the binary header's, as far as 16 bits can state it. */
export function scanStated(
  { column, declared, unit, bytes }: Statement,
  conclude: (stated: StatedByTraces | null, picked: Picked) => Verdict,
): Scan {
  const isStatable = Number.isInteger(declared) && declared <= LARGEST_16_BIT;
  const nearest = [
    0,
    Math.floor(declared),
    Math.ceil(declared),
    declared % 0x10000,
    Math.min(declared, LARGEST_16_BIT),
  ];
  let [min, max] = [Infinity, -Infinity];
  function differs(value: number): boolean {
    if (value === declared || (!isStatable && nearest.includes(value))) return false;
    [min, max] = [Math.min(min, value), Math.max(max, value)];
    return true;
  }
  return {
    columns: [column],
    visit: (chunk, _, pick) => pickByValue(chunk[column], chunk.count, differs, pick),
    conclude(picked) {
      const { count, who, verb } = picked;
      const values = min === max ? formatMeasure(min) : `${formatMeasure(min)} to ${formatMeasure(max)}`;
      const text =
        max === 0
          ? `${who} ${verb('leaves', 'leave')} bytes ${bytes} not set`
          : `${who} ${verb('states', 'state')} ${values} ${unit} at bytes ${bytes}`;
      return conclude(count > 0 ? { text, isUnset: max === 0, isUniform: min === max } : null, picked);
    },
  };
}
