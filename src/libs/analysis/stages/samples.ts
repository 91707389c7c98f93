import { addTotals, measureTraces, NO_TOTALS, SAMPLE_COLUMNS } from '@/src/libs/segy';

import { segyOf } from '../opened';
import { nextChunk, reachOf, type Stage } from '../Stage';
import { placementOf, readingCost } from './layout';

export const samplesStage: Stage<'samples'> = {
  name: 'samples',
  version: 1,
  activity: 'Reading samples',
  inputs(progress) {
    const decodedAs = progress.records.decoding?.result.decodedAs;
    return decodedAs ? [placementOf(progress), decodedAs] : null;
  },
  cost: (layout) => readingCost(layout) + 0.03 * layout.samplesPerTrace,
  async step(progress, before, wanted, job) {
    const { store } = progress;
    const segy = segyOf(progress);
    let { table, totals } = before ?? { table: store.newTable(), totals: NO_TOTALS };
    const { count, part } = nextChunk(table, store, segy.layout, wanted, job);
    if (count > 0) {
      const measured = await measureTraces(segy, table.count, count, part);
      table = await store.append(table, SAMPLE_COLUMNS, measured.rows);
      totals = addTotals(totals, measured.totals);
    }
    return { reach: reachOf(table.count, segy.layout), result: { table, totals } };
  },
};
