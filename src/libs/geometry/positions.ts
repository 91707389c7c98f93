import type { Table } from '@/src/libs/columns';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

export const LAYERS = ['cdp', 'source', 'receiver'] as const;
export type Layer = (typeof LAYERS)[number];

export const LAYER_NOUNS: Record<Layer, string> = { cdp: 'CDP', source: 'source', receiver: 'receiver' };

export const LAYER_COLUMNS = {
  cdp: ['x', 'y'],
  source: ['sourceX', 'sourceY'],
  receiver: ['receiverX', 'receiverY'],
} as const;
export type PositionColumn = (typeof LAYER_COLUMNS)[Layer][number];

/** A position for each trace. One that is not set has both X and Y zero. */
export interface Positions {
  x: Float64Array;
  y: Float64Array;
}

export function positionsOf(traces: Table<PositionColumn>, layer: Layer): Positions {
  const [x, y] = LAYER_COLUMNS[layer];
  return { x: traces[x], y: traces[y] };
}

/** Halfway between each trace's source and receiver. */
export function midpointsOf(traces: Table<PositionColumn>): Positions {
  return {
    x: traces.sourceX.map((source, row) => (source + traces.receiverX[row]) / 2),
    y: traces.sourceY.map((source, row) => (source + traces.receiverY[row]) / 2),
  };
}

function nextSet({ x, y }: Positions, from: number, to: number): number {
  let index = from;
  while (index < to && x[index] === 0 && y[index] === 0) index++;
  return index;
}

/** Up to `most` traces that have a position, evenly spread. Empty only if none has. */
export function samplePositioned(positions: Positions, most: number): number[] {
  const count = positions.x.length;
  return spreadIndexes(count, most).flatMap((start, part, starts) => {
    const end = starts[part + 1] ?? count;
    const index = nextSet(positions, start, end);
    return index < end ? [index] : [];
  });
}
