import { applyScalar } from '@/src/libs/segy';

import { type CoordinateSystem, isOnEarth } from './coordinateSystem';
import type { LineNumbers } from './fitGrid';
import { type Positions, samplePositioned } from './positions';

const SAMPLE = 64;

// The first two fit a grid perfectly well, and would give a wrong bin size with no warning.

/** Whether unscaled integers all begin with the exponent byte of a float between 2 and 30 million. */
export function areFloatBits({ x, y }: Positions, scalar: Float64Array): boolean {
  const isFloat = (value: number): boolean => {
    const exponent = (value >>> 24) & 0x7f;
    return value === 0 || (Number.isInteger(value) && exponent >= 0x40 && exponent <= 0x4b);
  };
  const sample = samplePositioned({ x, y }, SAMPLE);
  return (
    sample.length > 0 &&
    sample.every((trace) => Math.abs(scalar[trace]) <= 1 && isFloat(x[trace]) && isFloat(y[trace]))
  );
}

/** Whether X and Y only repeat the line numbers, in either order. Leave out `scalar` for unscaled positions. */
export function areLineNumbers(traces: Positions & LineNumbers & { scalar?: Float64Array }): boolean {
  const { x, y, inline, crossline, scalar } = traces;
  const sample = samplePositioned(traces, SAMPLE);
  const repeat = (forX: Float64Array, forY: Float64Array): boolean =>
    sample.every((trace) => {
      const by = scalar?.[trace] ?? 0;
      return x[trace] === applyScalar(forX[trace], by) && y[trace] === applyScalar(forY[trace], by);
    });
  return repeat(inline, crossline) || repeat(crossline, inline);
}

/** Whether two kinds of position describe the same place, as a midpoint and its source do. */
export function areTogether(a: Positions, b: Positions): boolean {
  const traces = samplePositioned(b, SAMPLE);
  const size = Math.max(...traces.map((trace) => Math.hypot(b.x[trace], b.y[trace])));
  const near = traces.filter(
    (trace) => Math.hypot(a.x[trace] - b.x[trace], a.y[trace] - b.y[trace]) <= size / 2,
  );
  const isAxisLost = traces.every((trace) => (a.x[trace] === 0) !== (b.x[trace] === 0));
  return near.length > traces.length / 2 && !isAxisLost;
}

/** No map in metres or feet reaches this far, even with a zone number in front. */
const FURTHEST = 2e8;
const LARGEST_INTEGER = 2 ** 31 - 1;

/** Picks the positions that lie off the Earth, or at the limit of their integer, as writers mark "no fix". */
export function pickImpossible(
  { x, y }: Positions,
  scalar: Float64Array,
  system: CoordinateSystem,
  pick: (row: number) => void,
): void {
  const isLimit = (value: number, by: number): boolean =>
    Math.abs(value) === applyScalar(LARGEST_INTEGER, by) || value === applyScalar(-LARGEST_INTEGER - 1, by);
  const isAngle = system.kind !== 'length';
  for (let row = 0, by = NaN, safe = 0; row < x.length; row++) {
    if (scalar[row] !== by) safe = isAngle ? 0 : Math.min(FURTHEST, applyScalar(2e9, (by = scalar[row])));
    const east = x[row];
    const north = y[row];
    if (east < safe && east > -safe && north < safe && north > -safe) continue;
    const isFar = isAngle
      ? !isOnEarth(system.kind, [east, north])
      : Math.max(Math.abs(east), Math.abs(north)) > FURTHEST;
    if (isFar || isLimit(east, scalar[row]) || isLimit(north, scalar[row])) pick(row);
  }
}
