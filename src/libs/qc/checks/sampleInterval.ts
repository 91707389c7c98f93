import { formatMeasure } from '@/src/utils/formatNumber';

import { affecting, affectingAll, type Check, NO_TRACES, verdict } from '../Check';
import { describeStated, differingTraces } from './statedValues';

export const sampleInterval: Check = async (input, job) => {
  const { layout, inventory } = input;
  if (inventory.count === 0) return NO_TRACES;
  const declared = layout.declared.sampleIntervalUs;
  const inUse = `${formatMeasure(layout.sampleIntervalUs, 4)} µs`;
  const traces = await differingTraces(inventory.statedInterval, declared, job);

  if (traces.length === 0) {
    if (declared > 0) return verdict('pass', `Every trace agrees with the binary header’s ${inUse}.`);
    const message = 'Neither the binary header nor any trace states a sample interval, so times are unknown.';
    return verdict('warn', message, affectingAll(inventory));
  }
  const { text, isUnset } = describeStated(input, inventory.statedInterval, traces, 'µs', '117–118');
  let sequel = `, but the binary header says ${inUse}, which is used. Resampled or merged data often keeps an old value.`;
  if (layout.sampleIntervalUs === 0)
    sequel = ', but the binary header and most traces give none, so times are unknown.';
  else if (declared === 0)
    sequel = `, and the binary header gives none. The time axis takes the traces’ ${inUse}.`;
  else if (isUnset) sequel = `. The binary header’s ${inUse} is used; some loaders need it in every trace.`;
  return verdict('warn', text + sequel, affecting(traces));
};
