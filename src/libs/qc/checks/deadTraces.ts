import { pickByValue } from '@/src/libs/columns';
import { isDead } from '@/src/libs/geometry';

import { type Check, NO_TRACES, verdict } from '../Check';

export const deadTraces: Check<'headers'> = {
  id: 'deadTraces',
  reads: 'headers',
  title: 'Dead traces',
  evidence: () => ['traceId'],
  explanation: {
    summary: 'Traces that their own header marks as holding no data.',
    tags: ['killed', 'dummy', 'padding', 'trace identification'],
    tests: `
Warns for traces whose identification code at bytes 29–30 is 2 (dead) or 3 (dummy). They still fill their
bin, CDP or channel. So does an interpolated trace, whose code has 16,384 added.

A trace of zeros that is marked live is found by the check for [zero traces](check-zeroTraces).`,
    causes: [
      'A volume with a ragged outline was padded to a rectangle.',
      'Noisy traces were killed in processing.',
      'A channel failed or a shot misfired.',
    ],
    remedy: `
Open the finding and see where they lie. Padding round the edge is normal. Compare dead traces inside the
survey with the observer’s log and with what the contract allows. The [display](display-modes) shows empty
traces as stripes, marked or not.`,
  },
  rule({ survey }) {
    if (survey.traces === 0) return NO_TRACES;
    const cause =
      survey.kind === 'volume'
        ? 'killed in editing, or padding to fill the grid'
        : 'killed in the field or in editing';
    return {
      columns: ['traceId'],
      visit: ({ traceId, count }, _, pick) => pickByValue(traceId, count, isDead, pick),
      conclude: ({ count, who, verb, details }) =>
        count === 0
          ? verdict('pass', 'No trace is marked dead at bytes 29–30.')
          : verdict(
              'warn',
              `${who} ${verb('is', 'are')} marked dead or dummy at bytes 29–30: ${cause}.`,
              details,
            ),
    };
  },
};
