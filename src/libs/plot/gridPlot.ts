import { type GridTransform, KEYS } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import { frameBulk } from './frameBulk';
import { grainNotes, holeNotes, legendOf } from './legend';
import { cellsOf, markCells } from './marks';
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

/** One key against the other, from the numbers alone. Null when the file has none. */
export async function gridPlot(source: PlotSource, job: Job): Promise<GridPlot | null> {
  const { traces, codes, survey, grain } = source;
  if (!survey.numbering) return null;
  const { rows, columns } = survey.numbering;
  const { inline, crossline } = traces;
  const axes = [
    { title: KEYS[columns.key!].title, lines: columns, numbers: crossline },
    { title: rows.key ? KEYS[rows.key].title : '', lines: rows, numbers: inline },
  ];
  // A single line always runs across the screen.
  const isOneColumn = columns.count === 1 && rows.count > 1;
  const [across, up] = isOneColumn ? axes.reverse() : axes;
  const transform = isOneColumn ? INLINES_ACROSS : CROSSLINES_ACROSS;
  const layers: PlotLayer[] = [{ name: 'cdp', x: across.numbers, y: up.numbers, codes }];
  const marks = [
    await markCells('dead', transform, cellsOf(source.dead), job),
    await markCells('hole', transform, source.holes, job),
    await markCells('duplicate', transform, cellsOf(source.duplicates), job),
  ];
  return {
    kind: 'grid',
    layers,
    lattice: { inline, crossline, codes, transform, inlines: rows, crosslines: columns, grain },
    marks,
    frame: await frameBulk(layers, job),
    legend: legendOf(source, layers, marks),
    notes: [...holeNotes(source), ...grainNotes(source)],
    across,
    up,
  };
}
