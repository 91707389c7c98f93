import type { Paint } from '../palette';

export interface ChartAxis {
  title: string;
  /** Writes a tick's label. */
  format?(value: number): string;
  /** Follows the data when left out. Values beyond it are drawn on its edge. */
  domain?: [number, number];
  /** Keeps ticks on whole numbers, as for a count. */
  isWhole?: boolean;
}

interface Values {
  /** Rising, for a line or a band. */
  x: ArrayLike<number>;
  /** A value that is not finite is left out, and breaks a line or a band. */
  y: ArrayLike<number>;
  /** Names the series in the legend. */
  label?: string;
  /** The next of the series colours when left out. */
  paint?: Paint;
}

export type Series = Values &
  (
    | { kind: 'line' | 'points' }
    /** Filled from `low` up to `y`. */
    | { kind: 'band'; low: ArrayLike<number> }
    /** Standing on zero and centred on `x`, with `width` in its units. */
    | { kind: 'bars'; width: number }
  );

/** Series on two linear axes, drawn in order. */
export interface Chart {
  /** What a screen reader says. */
  description: string;
  x: ChartAxis;
  y: ChartAxis;
  series: Series[];
}
