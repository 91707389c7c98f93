import { describeSampleInterval } from '@/src/libs/segy';
import { formatMeasure } from '@/src/utils/formatNumber';

import { affecting, affectingAll, type Check, NO_TRACES, verdict } from '../Check';
import { describeStated, differingTraces } from './statedValues';

export const sampleInterval: Check = async (input, job) => {
  const { layout, inventory } = input;
  if (inventory.count === 0) return NO_TRACES;
  const traces = await differingTraces(inventory.statedInterval, layout.declared.sampleIntervalUs, job);
  const stated =
    traces.length > 0
      ? describeStated(input, inventory.statedInterval, traces, 'µs', layout.statedAt.traceInterval)
      : null;
  const problem = describeSampleInterval(layout, stated);
  if (problem) return verdict('warn', problem, stated ? affecting(traces) : affectingAll(inventory));
  return verdict(
    'pass',
    `Every trace agrees with the binary header’s ${formatMeasure(layout.sampleIntervalUs, 4)} µs.`,
  );
};
