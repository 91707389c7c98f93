import type { GridTransform } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import { frameBulk } from './frameBulk';
import { holeNotes, legendOf } from './legend';
import { markFaults } from './marks';
import type { GridPlot, PlotLayer } from './Plot';
import type { PlotSource } from './plotSource';

const ORIGIN = { inline: 0, crossline: 0 };
const CROSSLINES_ACROSS: GridTransform = {
  ...ORIGIN,
  position: [0, 0],
  perInline: [0, 1],
  perCrossline: [1, 0],
};
const INLINES_ACROSS: GridTransform = {
  ...ORIGIN,
  position: [0, 0],
  perInline: [1, 0],
  perCrossline: [0, 1],
};

/** Inline against crossline, from the line numbers alone. Null when the file has none. */
export async function gridPlot(source: PlotSource, job: Job): Promise<GridPlot | null> {
  const { traces, codes, survey } = source;
  if (!survey.numbering) return null;
  const { inlines, crosslines, shape } = survey.numbering;
  const { inline, crossline } = traces;
  const axes = [
    { title: 'Crossline', lines: crosslines, numbers: crossline },
    { title: 'Inline', lines: inlines, numbers: inline },
  ];
  // A single line always runs across the screen.
  const isOneCrossline = crosslines.count === 1 && inlines.count > 1;
  const [across, up] = isOneCrossline ? axes.reverse() : axes;
  const transform = isOneCrossline ? INLINES_ACROSS : CROSSLINES_ACROSS;
  const layers: PlotLayer[] = [{ name: 'cdp', x: across.numbers, y: up.numbers, codes }];
  const marks = await markFaults(source, layers[0], transform, job);
  const isSparse = shape === 'sparse';
  return {
    kind: 'grid',
    layers,
    lattice: { inline, crossline, codes, transform, inlines, crosslines, isSparse },
    marks,
    frame: await frameBulk(layers, job),
    legend: legendOf(source, layers, marks),
    notes: isSparse
      ? ['These numbers fill under 1% of their grid, so they may not be line numbers.']
      : holeNotes(source),
    across,
    up,
  };
}
