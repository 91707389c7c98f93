import { pickByValue } from '@/src/libs/columns';
import { countOf, formatCount } from '@/src/utils/formatNumber';

import { type Check, NO_TRACES, verdict } from '../Check';
import { anyTrace } from '../samples/anyTrace';

export const nonFinite: Check<'samples'> = {
  id: 'nonFinite',
  reads: 'samples',
  title: 'NaN and infinity',
  evidence: () => ['peak'],
  measure: { title: 'Bad samples', format: (samples) => formatCount(samples) },
  explanation: {
    summary: 'Samples that are not numbers.',
    tags: ['nan', 'infinite', 'not finite', 'corrupt', 'samples'],
    tests: `
Fails if any sample of any trace is NaN or infinite. Only IEEE floats can be. One such sample spreads through
every filter and migration that touches it, and many programs refuse to load it.`,
    causes: [
      'A process divided by zero, as gain does in a muted zone.',
      'NaN was written to mean "no value".',
      'The samples are read in the wrong format or byte order, or the file is damaged.',
    ],
    remedy: `
If most traces are affected, check the sample format first. Otherwise ask for the file again, with the cause
removed. Replacing the samples with zeros only hides it.`,
  },
  async rule({ survey, traces }, job) {
    if (survey.traces === 0) return NO_TRACES;
    if (!(await anyTrace(traces, 'nonFinite', Boolean, job.part(0, 0.1))))
      return verdict('pass', 'No sample is NaN or infinite.');
    let samples = 0;
    return {
      columns: ['nonFinite'],
      visit: ({ nonFinite: counts, count }, _, pick) =>
        pickByValue(counts, count, Boolean, (row) => {
          samples += counts[row];
          pick(row, counts[row]);
        }),
      conclude: ({ who, verb, details }) =>
        verdict(
          'fail',
          `${who} ${verb('holds', 'hold')} ${countOf(samples, 'sample that is', 'samples that are')} NaN or infinite.`,
          details,
        ),
    };
  },
};
