import type { CheckNote } from './CheckNote';

export const GEOMETRY_CHECK_NOTES = {
  lineNumbers: {
    summary: 'Whether the mapped bytes hold inline and crossline numbers at all.',
    tags: ['not a 3D volume', 'numbered elsewhere', '2D'],
    tests: `
Warns when [inline and crossline](inline-crossline-fold) are zero in every trace, or are one constant pair
over more than two traces of a revision 0 file. Duplicates, missing cells, fold and the grid fit are then not
checked.

It also warns when the pairs fill under 1% of the grid that they span. Then only missing cells and the grid
fit are not checked.

When only some traces have both numbers zero, in a survey that does not reach there, it warns of those traces.
They are padding or blank headers, and are left out of the grid so that they hide none of its faults.`,
    causes: [
      'The line numbers are at other bytes.',
      'The file is a 2D line or shot records, which have no inlines.',
      'A revision 0 writer used bytes 189–196 for something else.',
      'One wild line number makes the grid enormous.',
    ],
    remedy: `
Try the suggested mapping, or set the [byte mapping](byte-mapping) from the text header. For a 2D line, map
the CDP number (byte 21) as the crossline. For shots, map the field record (9) as the inline and the channel
(13) as the crossline.`,
  },
  duplicateIlXl: {
    summary: 'Traces that claim the same place in the grid.',
    tags: ['duplicates', 'repeated'],
    tests: `
Fails when traces share an inline and a crossline. The count is of every trace involved, so one repeated
trace counts 2.

[Gathers](inline-crossline-fold) have several traces in a bin by design. A file is read as gathers when it
has more than two traces and most of its bins hold several at different offsets. A duplicate is then a trace
that also repeats the offset, the source and receiver positions and the identification code.`,
    causes: [
      'Parts that overlap were merged, or a line was written twice.',
      'The mapping reads a field that does not change from trace to trace.',
      'The file holds gathers with no offsets, or several volumes one after another.',
    ],
    remedy: `
If nearly every trace is listed, check the [byte mapping](byte-mapping) first. If only a few are, compare
them in the display and query the delivery: a program that loads it may keep either trace, or refuse the
file.`,
  },
  ilXlGaps: {
    summary: 'Bins within the line ranges that have no trace.',
    tags: ['gaps', 'holes', 'missing lines', 'coverage', 'ragged outline'],
    tests: `
Warns for cells of the [grid](inline-crossline-fold) that hold no trace, and counts cells, not traces. It
uses the file’s own line steps, so a file of every second inline has no gaps.

The finding tells holes (enclosed cells and absent lines) from cells outside a ragged outline. Where the scan
stopped at its bound, cells beyond it do not count, and a file that is not sorted by line is not checked.`,
    causes: [
      'The survey is not a rectangle. This is normal.',
      'An obstacle, such as a platform or a village, left a hole.',
      'Lines were lost in an export, or the file was cut short.',
      'A wrong line number in one trace stretched the ranges.',
    ],
    remedy: `
Compare the grid plot with the coverage map that came with the delivery. Query holes that it does not show,
and any whole line that is absent.`,
  },
  foldSpread: {
    summary: 'Bins with far more traces than is usual in the file.',
    tags: ['uneven fold', 'median', 'coverage'],
    tests: `
Warns when the largest [fold](inline-crossline-fold) is more than twice the median fold of the bins that hold
traces, and lists the traces in such bins. Low fold at the edges is not reported in itself.`,
    causes: [
      'Infill or reshot lines overlap the first pass.',
      'Traces with no geometry all fell into one bin.',
      'The survey is so small that most of its bins lie in the taper, which lowers the median.',
      'In a stack, one bin was written three times or more.',
    ],
    remedy: `
Look at the fold map. Stripes along the lines suggest infill, and a single crowded bin suggests a header
fault. Compare the median with the nominal fold at bytes 3227–3228, and see whether
[duplicates](check-duplicateIlXl) are reported too.`,
  },
} satisfies Record<string, CheckNote>;
