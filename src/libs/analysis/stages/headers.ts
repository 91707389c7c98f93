import { isUniform } from '@/src/libs/columns';
import { INVENTORY_COLUMNS, scanInventory } from '@/src/libs/segy';

import { segyOf } from '../opened';
import { nextChunk, reachOf, type Stage } from '../Stage';
import { placementOf, readingCost } from './layout';

export const headersStage: Stage<'headers'> = {
  name: 'headers',
  version: 1,
  activity: 'Reading headers',
  inputs(progress) {
    const placement = placementOf(progress);
    return placement && [placement, progress.options.mapping];
  },
  cost: readingCost,
  async step(progress, before, wanted, job) {
    const { store, options } = progress;
    const segy = segyOf(progress);
    let { table, lengthsVary } = before ?? { table: store.newTable(), lengthsVary: false };
    const { count, part } = nextChunk(table, store, segy.layout, wanted, job);
    if (count > 0) {
      const rows = await scanInventory(segy, options.mapping, table.count, count, part);
      table = await store.append(table, INVENTORY_COLUMNS, rows);
      lengthsVary ||= !isUniform(rows.statedSamples);
    }
    return { reach: reachOf(table.count, segy.layout), result: { table, lengthsVary } };
  },
};
