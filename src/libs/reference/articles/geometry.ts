import { byteRange, DEFAULT_MAPPING, MAPPED_FIELD_NAMES, MAPPED_FIELDS, positionOf } from '@/src/libs/segy';

import type { ArticleText } from '../Article';
import { markdownTable } from '../markdownTable';

const defaultMappingTable = markdownTable(
  ['#Bytes', 'Default for'],
  MAPPED_FIELDS.map((field) => [byteRange(positionOf(DEFAULT_MAPPING[field])), MAPPED_FIELD_NAMES[field]]),
);

export const GEOMETRY_ARTICLES: ArticleText[] = [
  {
    id: 'coordinates',
    title: 'Coordinates and scalars',
    summary: 'How whole numbers in a header become positions.',
    tags: ['CDP X', 'CDP Y', 'easting', 'northing', 'CRS', 'UTM', 'datum', 'units', 'latitude', 'longitude'],
    body: `
A trace header has room for three positions, each an X and a Y.

| Bytes | Position |
| --: | --- |
| 73–80 | Source |
| 81–88 | Receiver |
| 181–188 | CDP, the centre of the trace’s [bin](inline-crossline-fold) |

## The scalar

These fields hold whole numbers, so the scalar at bytes 71–72 places the decimal point. A negative scalar
divides, a positive one multiplies, and 0 counts as 1. Its size should be 1, 10, 100, 1,000 or 10,000.

| Scalar | Stored | Means |
| --- | --: | --: |
| \`−100\` | 45200025 | 452,000.25 |
| \`10\` | 45200 | 452,000.00 |
| \`0\` | 452000 | 452,000.00 |

Each trace has its own scalar. Elevations and depths use another, at bytes 69–70. The offset at bytes 37–40
is never scaled.

## Units

| Code | Bytes 89–90 mean |
| --: | --- |
| 1 | A length: metres or feet, as bytes 3255–3256 say |
| 2 | Arc seconds: divide by 3,600 for degrees |
| 3 | Decimal degrees |
| 4 | Degrees, minutes and seconds, packed as DDDMMSS |

With angles, X is longitude and Y is latitude, positive to the east and north. The code is often 0, and
sometimes wrong: a “degree” value beyond 360 is a length.

## The reference system

No binary or trace header field names the projection or the datum. Look in the [text header](text-header) or
the delivery papers, and confirm it yourself. The app plots lengths as they are, so its north is the grid’s
north. It draws angles on a flat map in metres.
`,
  },
  {
    id: 'inline-crossline-fold',
    title: 'Inline, crossline and fold',
    summary: 'How a 3D survey is numbered, and how stacks differ from gathers.',
    tags: [
      'bin',
      'grid',
      'CDP',
      'CMP',
      'midpoint',
      'xline',
      'iline',
      'azimuth',
      'stack',
      'gather',
      'moveout',
    ],
    body: `
A 3D survey is divided into a grid of small rectangles called bins. Each recorded trace belongs to the bin
that holds its midpoint, halfway between source and receiver. A bin is also called a CDP (common depth point)
or a CMP (common midpoint).

## Line numbers

Two numbers name a bin. Along an **inline** the inline number stays the same and the crossline number
changes. Along a **crossline** it is the other way round. The numbers can start anywhere and may step by more
than 1.

The grid is usually rotated. The app gives its azimuth as the direction of rising crossline number, clockwise
from grid north.

## Gathers and stacks

The traces of one bin form a **gather**. They see about the same place from different offsets, the distance
from source to receiver. A reflection arrives later at a longer offset, along a curve called moveout.

Processing removes the moveout and sums each gather into one trace, which weakens the noise. The result is a
**stack**, with one trace in each bin.

## Fold

Fold is the number of traces in a bin. It is highest in the middle of a survey and tapers at the edges.

The app counts the traces that are in the file, so a stack has a fold of 1 everywhere. The number that were
summed into a stacked trace, if it was kept, is at bytes 33–34.

The sample stack and the sample gathers show the same ground both ways. The checks for
[duplicates](check-duplicateIlXl), [missing cells](check-ilXlGaps) and [uneven fold](check-foldSpread) all
work on this grid. In 2D gathers the CDP number takes its place.
`,
  },
  {
    id: 'byte-mapping',
    title: 'Byte mapping',
    summary: 'Finding line numbers and coordinates that are not at the standard bytes.',
    tags: ['byte locations', 'byte positions', 'possibly unassigned', 'suggested mapping', '2D', 'shots'],
    body: `
A mapping tells the app which [trace header](trace-header) bytes to read for five values. It changes how the
file is read, never the file.

${defaultMappingTable}

All but the scalar date from [revision 1](revisions). In a revision 0 file they are “possibly unassigned”,
and later files do not always follow them either.

## Signs of a wrong mapping

- In a 3D volume, line numbers that are all zero, constant or huge.
- Nearly every trace reported as a duplicate.
- A map that is empty, a single point or a cloud.

## Finding the right bytes

1. Read the [text header](text-header), which often lists them.
2. Look at the suggested mapping. It is never applied unless you ask.
3. Open Header Ranges. In a stack sorted by inline, the inline number climbs like a staircase and the
   crossline number like a sawtooth.
4. Enter the start byte, length and type in Byte Mapping, and check the preview. Saving rebuilds the
   inventory and the checks.

## Positions worth trying

| Inline | Crossline |
| --: | --: |
| 9 | 21 |
| 5 | 21 |
| 9 | 13 |
| 221 | 21 |

Lines, profiles and shots need no mapping: the app finds their CDP (21), record (9) and channel (13) itself.

X and Y are often at 73 and 77, or at 81 and 85. A few writers store them as IEEE floats.
`,
  },
];
