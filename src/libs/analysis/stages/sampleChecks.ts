import { checkTraces, measuredTraces } from '@/src/libs/qc';

import { inventoryOf, samplesOf, segyOf } from '../opened';
import type { Stage } from '../Stage';

/** It covers what the survey does. Its findings stand while a longer survey waits for its samples. */
export const sampleChecksStage: Stage<'sampleChecks'> = {
  name: 'sampleChecks',
  version: 1,
  activity: 'Checking samples',
  inputs: ({ records: { survey, samples } }) => (survey && samples ? [survey.key, samples.key] : null),
  cost: () => 1,
  async step(progress, _before, _wanted, job) {
    const { reach, result } = progress.records.survey!;
    const { survey, suggestion } = result;
    const { totals } = progress.records.samples!.result;
    const traces = measuredTraces(inventoryOf(progress, reach), samplesOf(progress, reach));
    const input = {
      layout: segyOf(progress).layout,
      mapping: progress.options.mapping,
      survey,
      suggestion,
      traces,
      totals,
    };
    return {
      reach,
      result: { traces: traces.count, totals, findings: await checkTraces('samples', input, traces, job) },
    };
  },
};
