import {
  cellPosition,
  forEachOutsideBin,
  formatDistance,
  isGrid,
  type Survey,
  toPlane,
} from '@/src/libs/geometry';

import { affectingAll, type Check, unnumbered, type Verdict, verdict } from '../Check';

function withoutGrid(survey: Survey): Verdict {
  const { layers, floatLayers, possiblyUnassigned } = survey;
  if (!layers.includes('cdp')) return verdict('skipped', 'There are no coordinates at the mapped bytes.');
  if (floatLayers.includes('cdp')) {
    const message =
      'X and Y are too large to be coordinates, and look like floats read as integers. Set their type in Byte Mapping.';
    return verdict('warn', message, affectingAll(survey));
  }
  if (possiblyUnassigned.coordinates) {
    return verdict('skipped', 'X and Y fit no grid, and in revision 0 their bytes are possibly unassigned.');
  }
  const message =
    'X and Y follow no regular grid with the line numbers. They may be mapped to the wrong bytes, or the file may hold separate 2D lines.';
  return verdict('warn', message, affectingAll(survey));
}

export const gridFit: Check<'headers'> = {
  id: 'gridFit',
  reads: 'headers',
  title: 'Grid fit',
  appliesTo: ({ kind, numbering }) =>
    kind === 'volume' || (kind === 'gathers' && !!numbering && isGrid(numbering)),
  evidence: () => ['x', 'y'],
  measure: {
    title: 'Distance',
    format: (distance, { coordinates }) => formatDistance(distance, coordinates),
  },
  explanation: {
    summary: 'Whether each trace lies in the bin that its line numbers name.',
    tags: ['stray coordinate', 'outlier', 'misplaced', 'bin size', 'azimuth'],
    tests: `
Fits one regular [grid](inline-crossline-fold) to the traces’ line numbers and coordinates, in a way that
stray traces do not bend. It warns for traces that lie outside their own bin. The same fit gives the survey
card its bin size, azimuth and corners.

If no grid fits, it warns for every trace. “Possibly unassigned” coordinates that fit no grid are not
checked. Lines and shots have the [navigation](check-navigation) check instead. Traces with [zero coordinates](check-coordZero) are left to that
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
  rule({ survey }, job) {
    const { numbering, grid, coordinates } = survey;
    if (!numbering) return unnumbered(survey);
    if (!isGrid(numbering)) return verdict('skipped', 'A single line has no grid to fit.');
    if (!grid) return withoutGrid(survey);
    return {
      columns: ['x', 'y'],
      async visit(chunk, cells, pick) {
        const { inline, crossline } = chunk;
        const { x, y } = await toPlane(coordinates, chunk, job);
        forEachOutsideBin({ inline, crossline, x, y }, numbering, grid.transform, (row) => {
          if (!(cells[row] >= 0) || (x[row] === 0 && y[row] === 0)) return;
          const centre = cellPosition(grid.transform, inline[row], crossline[row]);
          pick(row, Math.hypot(x[row] - centre[0], y[row] - centre[1]));
        });
      },
      conclude({ count, who, verb, worst, details }) {
        if (count === 0) return verdict('pass', 'Every position lies within its own bin of the fitted grid.');
        const howFar = `${verb('', 'up to ')}${formatDistance(worst, coordinates)} from the centre`;
        const message = `${who} ${verb('lies outside its own bin', 'lie outside their own bins')}, ${howFar}. Suspect a mistyped coordinate, a wrong scalar or a misnumbered line.`;
        return verdict('warn', message, details);
      },
    };
  },
};
