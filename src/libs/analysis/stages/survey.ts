import type { Columns } from '@/src/libs/columns';
import { analyseGeometry } from '@/src/libs/geometry';
import { checkTraces, type TraceColumn } from '@/src/libs/qc';

import { inventoryOf, segyOf } from '../opened';
import { reachOf, type Stage } from '../Stage';

export const surveyStage: Stage<'survey'> = {
  name: 'survey',
  version: 1,
  activity: 'Checking headers and geometry',
  inputs: ({ records: { layout, headers }, options }) =>
    headers ? [layout!.key, headers.key, options.kind] : null,
  cost: () => 1,
  async step(progress, _, wanted, job) {
    const { mapping, kind } = progress.options;
    const segy = segyOf(progress);
    const inventory = inventoryOf(progress, wanted);
    const geometry = await analyseGeometry(segy, inventory, { mapping, kind }, job.part(0, 0.6));
    const input = { ...geometry, layout: segy.layout, mapping };
    const findings = await checkTraces('headers', input, inventory as Columns<TraceColumn>, job.part(0.6, 1));
    const { survey, suggestion } = geometry;
    return { reach: reachOf(inventory.count, segy.layout), result: { survey, suggestion, findings } };
  },
};
