import { applyScalar, type Inventory } from '@/src/libs/segy';

import type { LineNumbers } from './binTraces';
import type { Positions } from './positions';

// Both of these fit a grid perfectly well, and would give a wrong bin size with no warning.

/** Whether unscaled integers all begin with the exponent byte of a float between 2 and 30 million. */
export function areFloatBits({ x, y, scalar }: Inventory, sample: number[]): boolean {
  const isFloat = (value: number): boolean => {
    const exponent = (value >>> 24) & 0x7f;
    return Number.isInteger(value) && exponent >= 0x40 && exponent <= 0x4b;
  };
  return (
    sample.length > 0 &&
    sample.every((trace) => Math.abs(scalar[trace]) <= 1 && isFloat(x[trace]) && isFloat(y[trace]))
  );
}

/** Whether X and Y only repeat the line numbers, in either order. Leave out `scalar` for unscaled positions. */
export function areLineNumbers(
  { x, y, inline, crossline, scalar }: Positions & LineNumbers & { scalar?: Float64Array },
  sample: number[],
): boolean {
  const repeat = (forX: Float64Array, forY: Float64Array): boolean =>
    sample.every((trace) => {
      const by = scalar?.[trace] ?? 0;
      return x[trace] === applyScalar(forX[trace], by) && y[trace] === applyScalar(forY[trace], by);
    });
  return repeat(inline, crossline) || repeat(crossline, inline);
}
