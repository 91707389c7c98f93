import type { Inventory } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import type { Bins } from './binTraces';
import { forEachPlaced, type Placing } from './placeTraces';

const LEAST_REVISITED = 100;
// A byte for each cell remembers its first offset well enough: this only has to be right of most.
const OFFSET_CODES = 251;
const SEVERAL = 255;

/**
 * More than two traces, and most bins hold several at different offsets. A file written offset by offset may
 * reach the inventory bound early in its second pass, so there the bins that were revisited decide.
 */
export async function areGathers(
  inventory: Inventory,
  placing: Placing,
  bins: Bins,
  isPartial: boolean,
  job: Job,
): Promise<boolean> {
  const repeats = bins.dataTraces - bins.count;
  const needed = (isPartial && repeats >= LEAST_REVISITED ? Math.min(repeats, bins.count) : bins.count) / 2;
  if (bins.dataTraces <= 2 || repeats <= needed) return false;
  const seen = new Uint8Array(bins.fold.length);
  let gathers = 0;
  await forEachPlaced(inventory, placing, ['offset'], job, ({ offset }, cells) => {
    for (let at = 0, count = cells.length, codes = seen; at < count; at++) {
      const cell = cells[at];
      if (cell < 0 || codes[cell] === SEVERAL) continue;
      const code = 1 + ((offset[at] >>> 0) % OFFSET_CODES);
      if (codes[cell] === 0) codes[cell] = code;
      else if (codes[cell] !== code) {
        codes[cell] = SEVERAL;
        gathers++;
      }
    }
  });
  return gathers > needed;
}
