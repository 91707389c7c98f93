import type { CheckNote } from './CheckNote';

export const POSITION_CHECK_NOTES = {
  coordZero: {
    summary: 'Traces that have no position.',
    tags: ['missing coordinates', 'navigation', 'origin'],
    tests: `
Warns for traces whose mapped X and Y are both zero. The default is the CDP position at bytes 181–188.`,
    causes: [
      'In every trace: the coordinates are at other bytes, or navigation has not been merged yet.',
      'In a few traces: they are padding, or navigation dropped out.',
      'In a model or a test line, the first trace really is at the origin.',
    ],
    remedy: `
If every trace is listed, try 73 and 77 (source) or 81 and 85 (receiver) in the [byte mapping](byte-mapping).
If a few are, see whether they are also [dead](check-deadTraces). Query live traces with no position.`,
  },
  coordScalar: {
    summary: 'Whether the scalar is valid, and the same throughout.',
    tags: ['scalco', 'power of ten'],
    tests: `
Warns for traces whose [scalar](coordinates), at bytes 71–72 by default, is neither 0 nor a power of ten up to
10,000, of either sign. It also warns for those whose scalar is not the file’s commonest.`,
    causes: [
      'Files written with different precision were merged.',
      'Padding traces were left with a scalar of 0.',
      'The writer stored an exponent, such as −2 for −100, or used the bytes for something else.',
    ],
    remedy: `
Compare the scaled X and Y in the Trace Inventory with the corners on the load sheet. Mixed scalars do no
harm if each trace’s coordinates match its own, which the [grid fit](check-gridFit) shows, but some programs
apply the first trace’s scalar to all. Query a scalar that is not a power of ten.`,
  },
  gridFit: {
    summary: 'Whether each trace lies in the bin that its line numbers name.',
    tags: ['stray coordinate', 'outlier', 'misplaced', 'bin size', 'azimuth'],
    tests: `
Fits one regular [grid](inline-crossline-fold) to the traces’ line numbers and coordinates, in a way that
stray traces do not bend. It warns for traces that lie outside their own bin. The same fit gives the survey
card its bin size, azimuth and corners.

If no grid fits, it warns for every trace. A single line is not checked, nor are shot records or “possibly
unassigned” coordinates that fit no grid. Traces with [zero coordinates](check-coordZero) are left to that
check.`,
    causes: [
      'A coordinate, a scalar or a line number is wrong in those traces.',
      'Surveys on different grids were merged, or the file holds separate 2D lines.',
      'X and Y are mapped to source or receiver positions, which in gathers are not in the bin.',
      'The coordinates were rounded to a step that is coarse for the size of the bins.',
    ],
    remedy: `
Open the finding and look at the map. A lone trace far away is a header fault, and a shifted block is a merge
on the wrong grid. If most traces are listed, check the [byte mapping](byte-mapping).

A pass shows that the grid is regular, not that it is in the right place. Compare its corners with the load
sheet.`,
  },
  offsets: {
    summary: 'Whether each offset matches the distance from source to receiver.',
    tags: ['source', 'receiver', 'distance'],
    tests: `
Works out the distance between the source (bytes 73–80) and the receiver (81–88), and warns where the offset
at bytes 37–40, without its sign, differs from it by more than both 2 units and 2%.

It needs offsets, and positions that are [lengths](coordinates) rather than angles. A stack usually has no
offsets, and is not checked.`,
    causes: [
      'The offsets are nominal, from the planned layout, and the positions are measured.',
      'The offsets were replaced by the centres of offset classes.',
      'One is in feet and the other in metres, a ratio of 3.28.',
      'The coordinate scalar is wrong, or the writer applied it to the offset too.',
    ],
    remedy: `
Open a few of the traces and divide the offset by the distance. A constant ratio points to units or the
[scalar](check-coordScalar), and a constant difference to a wrong near offset. Query either, since moveout
and velocities are worked out from these offsets.`,
  },
} satisfies Record<string, CheckNote>;
