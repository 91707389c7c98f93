import type { Viewport } from './viewport';

// These run on the UI thread in every frame, where d3 cannot be called.

/** The least of 1, 2 or 5 times a power of ten that is at least `least`. */
function roundStep(least: number): number {
  'worklet';
  const power = 10 ** Math.floor(Math.log10(least));
  return power * (least <= power ? 1 : least <= 2 * power ? 2 : least <= 5 * power ? 5 : 10);
}

interface TimeTick {
  time: number;
  /** Only the major ticks have one. */
  label: string | null;
}

/** Round times, with labels at least `leastStep` apart and unlabelled ticks between. */
export function timeTicks({ top, bottom }: Viewport, leastStep: number): TimeTick[] {
  'worklet';
  const step = roundStep(leastStep);
  const decimals = Math.max(0, -Math.floor(Math.log10(step) + 1e-9));
  const parts = step.toExponential(0)[0] === '2' ? 4 : 5;
  const ticks: TimeTick[] = [];
  for (let index = Math.ceil((top * parts) / step); (index * step) / parts <= bottom; index++) {
    const time = (index * step) / parts;
    ticks.push({ time, label: index % parts === 0 ? time.toFixed(decimals) : null });
  }
  return ticks;
}

/** Evenly spaced columns in view, at least `leastStep` apart, and on round numbers where the values allow. */
export function columnTicks(values: number[], { left, right }: Viewport, leastStep: number): number[] {
  'worklet';
  const step = roundStep(Math.max(1, leastStep));
  const round = values.findIndex((value) => value % step === 0);
  const anchor = round >= 0 ? round : values.findIndex((value) => !Number.isNaN(value));
  const columns: number[] = [];
  const first = anchor + step * Math.ceil((Math.max(0, left) - anchor) / step);
  for (let column = first; column <= right && column < values.length; column += step) {
    if (!Number.isNaN(values[column])) columns.push(column);
  }
  return columns;
}
