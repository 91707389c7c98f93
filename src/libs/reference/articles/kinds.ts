import type { Kind } from '@/src/libs/geometry';

import type { ArticleText } from '../Article';

const TEXTS: Record<Kind, Omit<ArticleText, 'id'>> = {
  volume: {
    title: '3D volumes',
    summary: 'One trace in each bin of a grid.',
    tags: ['kind of data', 'cube', 'post-stack', 'migrated', 'velocity model'],
    body: `
A volume is a stack, a migration or a model that covers an area. Each trace is known by its
[inline and crossline](inline-crossline-fold), and no two traces share both.

The app takes a file for a volume when those two numbers form a grid, or when its positions cover an area. If
the numbers lie at other bytes, it suggests a [byte mapping](byte-mapping).

## What to check

- Hold the line ranges, spacings, azimuth and corners against the load sheet.
- A [repeated bin](check-duplicateIlXl) is a fault, and so is a [hole](check-ilXlGaps) that the coverage map
  does not show. A ragged outline is usual.
- Every trace should lie where its numbers put it. [Grid fit](check-gridFit) names those that do not.
- In Display, look at an inline and a crossline from each end and from the middle.
`,
  },
  gathers: {
    title: 'Prestack data',
    summary: 'Several traces in each bin or CDP, at different offsets.',
    tags: ['kind of data', 'CDP gathers', 'unstacked'],
    body: `
Before stacking, a bin or CDP holds several traces that see the same place from different offsets. Their number
is the [fold](inline-crossline-fold). The data may be 3D, with inlines and crosslines, or 2D, with CDP numbers.

The app takes a file for this kind when traces share a bin and something tells them apart, such as the offset.
Traces count as [duplicates](check-duplicateIlXl) only when nothing does.

## What to check

- Hold the fold against the processing report. It tapers at the edges, which can set off the
  [fold check](check-foldSpread) in a sound file.
- Each [offset](check-offsets) should be the distance from its source to its receiver.
- In Display, reflections curve down with offset before moveout correction, and lie flat after it.
`,
  },
  line: {
    title: '2D lines and profiles',
    summary: 'One trace after another along a single path.',
    tags: ['kind of data', 'section', 'shotpoint', 'ping', 'sub-bottom', 'chirp', 'radar', 'GPR'],
    body: `
A 2D line is a single section through the ground. Its traces are known by their CDP number, at bytes 21–24. A
**shotpoint** number, at bytes 197–200 or 17–20, ties them to the field maps. One shotpoint usually spans
several CDPs.

A **profile** from a sub-bottom profiler or a radar is read in the same way. It has one trace for each ping, and
its position is often in the source or receiver bytes, as [an angle](coordinates).

A line needs no inline or crossline, so their absence is no fault.

## What to check

- Hold the CDP and shotpoint ranges, the length and the two ends against the load sheet.
- Look for [missing](check-ilXlGaps) and [repeated](check-duplicateIlXl) numbers.
- The positions should move on steadily. [Navigation](check-navigation) names strays, jumps and frozen fixes.
  Neighbouring pings may share a fix.
`,
  },
  shots: {
    title: 'Shot records',
    summary: 'Field data: every channel’s recording of one shot, then the next.',
    tags: ['kind of data', 'raw', 'spread', 'geophone', 'streamer', 'ground roll', 'first break'],
    body: `
A **record** is all that was recorded from one shot. It has a trace for each **channel**, which is one group of
geophones or hydrophones. The record number is at bytes 9–12 and the channel at bytes 13–16.

The live channels form the **spread**. It may grow or shrink steadily as it rolls on and off the line, which is
no fault. Auxiliary traces, such as a time break or a pilot sweep, are left out of the geometry.

## What to check

- Hold the table of records, under the survey card in QC, against the observer’s log. Tap a record to see it.
- Query [missing records and channels](check-ilXlGaps) that the log does not explain.
- A [misplaced source](check-navigation) stands off the line, and its [offsets](check-offsets) often disagree
  with its positions.
- In Display, follow the first breaks across the spread. A reversed channel shows as a trough in a row of
  peaks, and no check finds it.

The bundled land shots have each of these faults, and their text header says where.
`,
  },
  unknown: {
    title: 'Traces of unknown kind',
    summary: 'Files whose headers do not show how the traces are arranged.',
    tags: ['kind of data', 'blank headers', 'unnumbered'],
    body: `
Some files have no line numbers, CDPs, records or positions where the standard puts them. Test files, single
traces and the exports of some programs are like this. The traces are then known only by their place in the file.

The format, the sample interval, the trace lengths and the samples are still checked. Nothing can be said of
gaps or repeats.

## What to do

- Read the [text header](text-header), which may say where the numbers are.
- Open Header Ranges to see which fields change, and set the [byte mapping](byte-mapping) to match.
- If you know what the file holds, set its kind in File Overview.
`,
  },
};

export const KIND_ARTICLES: ArticleText[] = Object.entries(TEXTS).map(([kind, text]) => ({
  id: `kind-${kind}`,
  ...text,
}));
