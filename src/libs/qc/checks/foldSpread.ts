import { formatCount, formatMeasure } from '@/src/utils/formatNumber';

import { type Check, unnumbered, verdict } from '../Check';

export const foldSpread: Check<'headers'> = {
  id: 'foldSpread',
  reads: 'headers',
  title: 'Fold spread',
  appliesTo: ({ kind, keys }) => kind === 'volume' || kind === 'gathers' || keys?.rows === 'inline',
  evidence: () => ['offset'],
  measure: { title: 'Fold', format: formatCount },
  explanation: {
    summary: 'Bins with far more traces than is usual in the file.',
    tags: ['uneven fold', 'median', 'coverage'],
    tests: `
Warns when the largest [fold](inline-crossline-fold) is more than twice the median fold of the bins that hold
traces, and lists the traces in such bins. Low fold at the edges is not reported in itself. It is for volumes and
gathers, and for a single line of a volume.`,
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
  rule({ survey, bins }) {
    if (!survey.numbering) return unnumbered(survey);
    const { min, median, max } = survey.numbering.fold;
    if (min === max) return verdict('pass', `Every bin has fold ${formatCount(max)}.`);
    const compared = (relation: string): string =>
      `The largest fold, ${formatCount(max)}, is ${relation} twice the median of ${formatMeasure(median)}.`;
    if (max <= 2 * median) return verdict('pass', compared('within'));
    return {
      columns: [],
      visit(_, cells, pick) {
        for (let row = 0, { fold } = bins, most = 2 * median; row < cells.length; row++)
          if (fold[cells[row]] > most) pick(row, fold[cells[row]]);
      },
      conclude: ({ who, details }) =>
        verdict(
          'warn',
          `${compared('more than')} ${who} lie in such bins. In a small survey the taper of fold at its edges does this; so do infill, repeated shots and wrong binning.`,
          details,
        ),
    };
  },
};
