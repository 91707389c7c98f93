import { INVENTORY_BOUND, SAMPLE_FORMATS, type SampleFormat } from '@/src/libs/segy';
import { formatCount } from '@/src/utils/formatNumber';

import type { ArticleText } from '../Article';
import { markdownTable } from '../markdownTable';

function whenDecoded({ decoder, isDecodedOnImport }: SampleFormat): string {
  if (!decoder) return '*Headers only*';
  return isDecodedOnImport ? 'Decoded on import' : '*Decoded when you ask*';
}

const formatTable = markdownTable(
  ['#Code', 'Stored as', '#Bytes'],
  Object.entries(SAMPLE_FORMATS).flatMap(([code, format]) =>
    format ? [[code, [format.name, whenDecoded(format)], format.bytes]] : [],
  ),
);

export const FILE_STRUCTURE: ArticleText = {
  id: 'file-structure',
  title: 'File structure',
  summary: 'The parts of a SEG-Y file, and how its traces are counted.',
  tags: ['layout', 'trace count', 'file size', 'record length', 'segy', 'sgy'],
  body: `
A SEG-Y file is a few headers followed by traces, one after another. A trace is a series of samples: the
signal at one place, measured at equal steps of time.

| Bytes | Part |
| --: | --- |
| 3,200 | The [text header](text-header), for people to read |
| 400 | The [binary header](binary-header), which describes every trace |
| n × 3,200 | Extended textual headers, usually none |
| 240 | The first [trace header](trace-header) |
| varies | The first trace’s samples, then the next trace header, and so on |

Bytes are counted from 1. Binary header positions count from the start of the file, and trace header
positions from the start of each trace.

## Counting the traces

A file has no index, so the count comes from its size:

\`\`\`
trace = 240 + samples × sample size
start = 3600 + 3200 × n
count = (file size − start) ÷ trace
\`\`\`

With 1,001 samples of 4 bytes, a trace takes 4,244 bytes. A file of 4,247,600 bytes with no extended headers
then holds 1,000 traces. At 4 ms a sample, each one lasts 4 s.

## When it does not divide

A remainder means that the file was cut short, that its traces differ in length, that a header is wrong, or
that it uses parts added in [revision 2](revisions). The app tries each reading and keeps the one that fits
the file. File Overview says what was inferred, and the [sample count check](check-sampleCount) reports what
is left over.

The app scans the first ${formatCount(INVENTORY_BOUND)} trace headers. In a longer file the inventory and the
checks cover only those, until you tap Check the whole file.
`,
};

export const REVISIONS: ArticleText = {
  id: 'revisions',
  title: 'Revisions',
  summary: 'What revisions 0, 1 and 2 define, and how far to trust the label.',
  tags: ['rev', 'rev0', 'rev1', 'rev2', 'version', 'standard', 'trailer'],
  body: `
Byte 3501 holds the major revision and byte 3502 the minor one.

| Bytes | Revision |
| --: | --- |
| 00 00 | Revision 0, or not filled in |
| 01 00 | Revision 1 |
| 02 00 | Revision 2.0 |
| 02 01 | Revision 2.1 |

## Revision 0

The original tape format. It defines trace header bytes 1–180 and leaves the rest free, so it has no place
for inline, crossline or CDP coordinates. Each writer chose its own, which is why
[byte mapping](byte-mapping) exists.

## Revision 1

Assigns trace header bytes 181–232, among them CDP X and Y, inline and crossline. It adds the revision
number, the fixed length flag and extended textual headers.

## Revision 2

Adds a [byte order](byte-order) constant, wider fields for the sample count and interval, a trace count, the
offset of the first trace, [additional trace headers](trace-header-extension) and trailer records after the
last trace. Revision 2.1 shortens the count of additional headers to bytes 3507–3508 and puts a survey type
after it.

## The label can mislead

- Many files say revision 0 and still fill the revision 1 fields. The app reads them, and marks them
  “possibly unassigned”.
- Some writers store revision 1 as \`00 01\`, \`00 10\` or \`00 64\`. The app accepts these and says so.
- Older files can hold rubbish where revision 2 has fields. The app uses such a field only when the result
  fits the file.
`,
};

export const SAMPLE_FORMAT_CODES: ArticleText = {
  id: 'sample-formats',
  title: 'Sample format codes',
  summary: 'How each sample is stored, and which formats the app draws.',
  tags: ['IBM', 'IEEE', 'float', 'integer', 'data type', 'int8', 'int16', 'int32', 'float32'],
  body: `
Bytes 3225–3226 give one format for all the samples in the file. Codes 13 and 14 are unused.

${formatTable}

A file whose samples are not decoded still opens, with its headers, geometry and checks. It cannot be displayed,
and it fails the [sample format check](check-formatSupport), until you ask for its samples to be decoded.

## Floats and integers

Floats keep very large and very small amplitudes alike. Integers of 8 or 16 bits make a smaller file, but the
data was scaled to fit them, and often clipped: 8 bits hold only 256 levels.

## IBM is not IEEE

Both floats take 4 bytes, but IBM’s exponent is a power of 16 and IEEE’s a power of 2. Read one as the other
and the file’s size still fits and the section still looks like seismic, with distorted amplitudes. No header
check can find that mistake, so the app looks at the bits of some samples. Where they clearly belong to the other
format, it decodes them as that and warns. You can overrule it by choosing the format yourself.

Samples with few distinct values or a narrow range, such as velocities, often do not show their format. The code is
then trusted, so compare it with what the [text header](text-header) says.
`,
};

export const BYTE_ORDER: ArticleText = {
  id: 'byte-order',
  title: 'Byte order',
  summary: 'Big-endian and little-endian, and how the app tells them apart.',
  tags: ['endian', 'endianness', 'swapped', 'MSB', 'LSB'],
  body: `
A number of several bytes can be stored with its most significant byte first (big-endian) or last
(little-endian). SEG-Y is big-endian by default. Revision 2 allows both, and some older files are
little-endian without saying so.

| Value | Big | Little |
| --- | --: | --: |
| Format code 5 | 00 05 | 05 00 |
| Interval 4,000 | 0F A0 | A0 0F |

Read in the wrong order, format 5 becomes 1,280 and an interval of 4,000 µs becomes 40,975. Numbers like
these are the usual sign. Text is never swapped.

## How the app decides

1. The [format code](sample-formats) at bytes 3225–3226 makes sense in one order at most. If it does, that
   order is taken.
2. Otherwise the constant at bytes 3297–3300 decides. It reads 16909060 in the right order.
3. Failing both, the app keeps the order in which the traces fit the file’s size.

File Overview shows the order, and for a little-endian file the evidence. A file whose constant says that
each pair of bytes is swapped is refused: ask for a big-endian copy.
`,
};
