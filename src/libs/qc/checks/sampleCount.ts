import { describeSampleCount, describeTraceCount, describeUnevenness } from '@/src/libs/segy';
import { countOf } from '@/src/utils/formatNumber';

import { affecting, type Check, verdict } from '../Check';
import { describeStated, differingTraces } from './statedValues';

export const sampleCount: Check = async (input, job) => {
  const { layout, inventory } = input;
  const traces = await differingTraces(inventory.statedSamples, layout.declared.samplesPerTrace, job);
  const stated =
    traces.length > 0
      ? describeStated(input, inventory.statedSamples, traces, 'samples', layout.statedAt.traceSamples)
      : null;
  const uneven = describeUnevenness(layout);
  const problems = [uneven?.message, describeTraceCount(layout), describeSampleCount(layout, stated)].filter(
    Boolean,
  );
  if (problems.length > 0) return verdict(uneven?.severity ?? 'warn', problems.join(' '), affecting(traces));
  return verdict(
    'pass',
    `Every trace has ${countOf(layout.samplesPerTrace, 'sample')}, and the file ends with a whole trace.`,
  );
};
