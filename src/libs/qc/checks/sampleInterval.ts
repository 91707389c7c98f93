import { describeSampleInterval } from '@/src/libs/segy';
import { formatMeasure } from '@/src/utils/formatNumber';

import { affectingAll, type Check, NO_TRACES, verdict } from '../Check';
import { scanStated } from '../scanStated';

export const sampleInterval: Check<'headers'> = {
  id: 'sampleInterval',
  reads: 'headers',
  title: 'Sample interval',
  evidence: () => ['statedInterval'],
  explanation: {
    summary: 'Whether each trace agrees with the binary header on the time step.',
    tags: ['sample rate', 'dt', 'microseconds'],
    tests: `
Warns for traces whose interval at bytes 117–118 differs from the [binary header](binary-header)’s at bytes
3217–3218. Both are in microseconds, so 4,000 is 4 ms.

The time axis uses the binary header’s value, or the traces’ if that is 0. The check also warns when no
header gives an interval.`,
    causes: [
      'The writer left the trace field at 0. The finding then says that it is not set.',
      'The data was resampled and only one of the headers was updated.',
      'Files with different intervals were joined.',
    ],
    remedy: `
Work out the record length, (samples − 1) × interval, with each value, and see which one matches the
[text header](text-header) or the load sheet. An unset field seldom matters. Two different values need a
query, since the wrong one stretches every time in the file.`,
  },
  rule({ layout, survey }) {
    if (survey.traces === 0) return NO_TRACES;
    const { declared, statedAt, sampleIntervalUs } = layout;
    return scanStated(
      {
        column: 'statedInterval',
        declared: declared.sampleIntervalUs,
        unit: 'µs',
        bytes: statedAt.traceInterval,
      },
      (stated, { details }) => {
        const problem = describeSampleInterval(layout, stated);
        if (problem) return verdict('warn', problem, stated ? details : affectingAll(survey));
        return verdict(
          'pass',
          `Every trace agrees with the binary header’s ${formatMeasure(sampleIntervalUs, 4)} µs.`,
        );
      },
    );
  },
};
