import type { Inventory } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { cellCount } from './Axis';
import { AUXILIARY, forEachPlaced, type Placing } from './placeTraces';

/** How the traces fall into their cells. Its size follows the cells, never the traces. */
export interface Bins {
  /** The traces in each cell. */
  fold: Uint32Array | Uint8ClampedArray;
  /** The cells that hold any. */
  count: number;
  dataTraces: number;
  auxiliaryTraces: number;
  /** The cell of the last data trace, or -1. */
  lastCell: number;
}

/** With more cells than this there are too few traces for a fold past 255, so a byte for each will do. */
const MOST_WIDE_CELLS = 4_000_000;

export async function binTraces(inventory: Inventory, placing: Placing, job: Job): Promise<Bins> {
  const size = placing.numbering ? cellCount(placing.numbering) : 1;
  const bins: Bins = {
    fold: size > MOST_WIDE_CELLS ? new Uint8ClampedArray(size) : new Uint32Array(size),
    count: 0,
    dataTraces: 0,
    auxiliaryTraces: 0,
    lastCell: -1,
  };
  await forEachPlaced(inventory, placing, [], job, (_, cells) => {
    const { fold } = bins;
    let { count, dataTraces, auxiliaryTraces, lastCell } = bins;
    for (let at = 0, end = cells.length; at < end; at++) {
      const cell = cells[at];
      if (cell >= 0) {
        if (fold[(lastCell = cell)]++ === 0) count++;
        dataTraces++;
      } else if (cell === AUXILIARY) auxiliaryTraces++;
    }
    Object.assign(bins, { count, dataTraces, auxiliaryTraces, lastCell });
  });
  return bins;
}
