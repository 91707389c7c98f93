import { pickByValue } from '@/src/libs/columns';
import { AUXILIARY, isDead } from '@/src/libs/geometry';
import { SAMPLE_FORMATS } from '@/src/libs/segy';
import { formatCount } from '@/src/utils/formatNumber';

import { type Check, NO_TRACES, verdict } from '../Check';

const LEAST_CLIPPED = 3;
// Eight bits are too few for the whole range, so a sound volume is scaled to lose its very strongest samples.
const LEAST_CLIPPED_OF_BYTES = 6;
const LEAST_SHARE_OF_BYTES = 0.03;

export const clipping: Check<'samples'> = {
  id: 'clipping',
  reads: 'samples',
  title: 'Clipping',
  evidence: () => ['peak', 'rms'],
  measure: { title: 'Clipped samples', format: (samples) => formatCount(samples) },
  explanation: {
    summary: 'Peaks cut flat at the largest value that the sample format can hold.',
    tags: ['saturated', 'overdriven', 'flat top', 'integer', 'samples'],
    tests: `
Warns for traces with three or more samples in flat tops at the limit of an integer format. Eight-bit data is
usually scaled to lose its very strongest samples, so there it takes six, and 3% of the trace. A constant layer at
the limit, as in a velocity model, is not clipping.

Floats have no such limit. Data that was clipped before it was turned into floats is not found.`,
    causes: [
      'Floats were scaled too high when they were turned into integers.',
      'The recorder’s gain was too high, most often beside the source.',
    ],
    remedy: `
Clipped amplitudes cannot be recovered. If amplitudes matter, ask for the data as floats, or with a lower scale.`,
  },
  rule({ survey, layout }) {
    if (survey.traces === 0) return NO_TRACES;
    const format = SAMPLE_FORMATS[layout.decodedAs ?? 0];
    if (!format?.limits)
      return verdict('pass', 'The samples are floats, which have no limit to be clipped at.');
    const limit = `the limit of the ${format.name} format`;
    const least =
      format.bytes === 1
        ? Math.max(LEAST_CLIPPED_OF_BYTES, LEAST_SHARE_OF_BYTES * layout.samplesPerTrace)
        : LEAST_CLIPPED;
    const isClipped = (samples: number): boolean => samples >= least;
    return {
      columns: ['clipped'],
      visit: ({ clipped, traceId, count }, cells, pick) =>
        pickByValue(clipped, count, isClipped, (row) => {
          if (cells[row] !== AUXILIARY && !isDead(traceId[row])) pick(row, clipped[row]);
        }),
      conclude: ({ count, who, verb, worst, details }) =>
        count === 0
          ? verdict('pass', `No trace has more than a few samples cut flat at ${limit}.`)
          : verdict(
              'warn',
              `${who} ${verb('is', 'are')} clipped at ${limit}, in ${verb('', 'up to ')}${formatCount(worst)} samples${verb('', ' each')}.`,
              details,
            ),
    };
  },
};
