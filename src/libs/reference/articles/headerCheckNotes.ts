import type { CheckNote } from './CheckNote';

export const HEADER_CHECK_NOTES = {
  formatSupport: {
    summary: 'Whether the app can decode the file’s samples.',
    tags: ['not decoded', 'IBM', 'display disabled'],
    tests: `
Fails with “Sample format N not decoded” when bytes 3225–3226 name a [format](sample-formats) that the app
has not decoded. The headers, the geometry and the other checks are not affected. Warns when floats labelled IBM are
evidently IEEE, or the other way round.`,
    causes: [
      'The samples are IBM floats (code 1). This is valid and very common, and no fault in the delivery.',
      'The file uses another valid format, such as unsigned or 64-bit samples.',
      'The code is unset or wrong, so that it does not match the size of the samples.',
    ],
    remedy: `
For a valid format, have the app decode the samples. If the label is wrong, ask the sender to correct it, since
other software will trust it and show wrong amplitudes.`,
  },
  sampleInterval: {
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
  sampleCount: {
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
      'A copy or download stopped part of the way through a trace.',
      'The traces were shortened or resampled, and one header kept the old count.',
      'The writer left the trace field at 0, or padded the end of the file.',
      'A second file was joined on, or a text-mode transfer added bytes.',
      'The traces really differ in length. The format allows it, but many programs do not.',
    ],
    remedy: `
For trailing bytes, compare the file’s size or checksum with the sender’s, and copy it again if they differ.
For a stale count, check in the display that events line up from trace to trace.

Unless its header counts the traces, a file that was cut exactly between two of them passes. So compare the
trace count with the load sheet too.`,
  },
  deadTraces: {
    summary: 'Traces that their own header marks as holding no data.',
    tags: ['killed', 'dummy', 'padding', 'trace identification'],
    tests: `
Warns for traces whose identification code at bytes 29–30 is 2 (dead) or 3 (dummy). They still fill their
cell of the grid.

It reads no samples, so a trace of zeros that is marked live is not found.`,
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
} satisfies Record<string, CheckNote>;
