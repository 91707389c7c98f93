import { describeSampleCount, describeTraceCount, describeUnevenness } from '@/src/libs/segy';
import { countOf } from '@/src/utils/formatNumber';

import { type Check, verdict } from '../Check';
import { scanStated } from '../scanStated';

export const sampleCount: Check<'headers'> = {
  id: 'sampleCount',
  reads: 'headers',
  title: 'Sample count',
  evidence: () => ['statedSamples'],
  explanation: {
    summary: 'Whether the traces are as long as stated, and fill the file exactly.',
    tags: ['trailing bytes', 'variable trace length', 'truncated', 'samples per trace', 'ns'],
    tests: `
Warns for traces whose sample count at bytes 115–116 differs from the [binary header](binary-header)’s at
bytes 3221–3222.

It also warns “Trailing bytes or variable trace length” when traces of one length do not
[fill the file](file-structure), and says which of the two it is. It warns too for a file with no traces,
or with another number than a revision 2 binary header counts.

It fails when more than a tenth of the file, and more than one trace’s worth, could not be read.`,
    causes: [
      'A second file was joined on, or a text-mode transfer added bytes.',
      'A copy or download stopped part of the way through a trace.',
      'The traces were shortened or resampled, and one header kept the old count.',
      'The writer left the trace field at 0, or padded the end of the file.',
      'The traces really differ in length. The format allows it, but many programs do not.',
    ],
    remedy: `
For trailing bytes, compare the file’s size or checksum with the sender’s, and copy it again if they differ.
For a stale count, check in the display that events line up from trace to trace.

Unless its header counts the traces, a file that was cut exactly between two of them passes. So compare the
trace count with the load sheet too.`,
  },
  rule: ({ layout }) =>
    scanStated(
      {
        column: 'statedSamples',
        declared: layout.declared.samplesPerTrace,
        unit: 'samples',
        bytes: layout.statedAt.traceSamples,
      },
      (stated, { details }) => {
        const uneven = describeUnevenness(layout);
        const problems = [
          uneven?.message,
          describeTraceCount(layout),
          describeSampleCount(layout, stated),
        ].filter(Boolean);
        if (problems.length > 0) return verdict(uneven?.severity ?? 'warn', problems.join(' '), details);
        const samples = countOf(layout.samplesPerTrace, 'sample');
        return verdict('pass', `Every trace has ${samples}, and the file ends with a whole trace.`);
      },
    ),
};
