import { type GridTransform, KEYS } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import { captionsOf } from './legend';
import { cellsOf, markCells } from './marks';
import type { GridPlot, PlotLayer, Shading } from './Plot';
import type { PlotSource } from './plotSource';
import { gridNames } from './words';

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
export async function gridPlot(source: PlotSource, job: Job, shading?: Shading): Promise<GridPlot | null> {
  const { traces, survey, blocks } = source;
  const { codes, isGraded } = shading ?? { codes: source.codes };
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
  const layers: PlotLayer[] = [{ name: 'cdp', x: across.numbers, y: up.numbers, codes, isGraded }];
  const marks = [
    await markCells('dead', transform, cellsOf(source.dead), job),
    await markCells('hole', transform, source.holes, job),
    await markCells('duplicate', transform, cellsOf(source.duplicates), job),
  ];
  const box = {
    left: across.lines.first,
    right: across.lines.last,
    bottom: up.lines.first,
    top: up.lines.last,
  };
  return {
    kind: 'grid',
    title: gridNames(survey).title,
    layers,
    lattice: {
      inline,
      crossline,
      codes,
      isGraded,
      transform,
      inlines: rows,
      crosslines: columns,
      grain: blocks?.grain ?? 1,
    },
    marks,
    frame: { bulk: box, all: box, farCount: 0, far: [] },
    ...captionsOf(source, { kind: 'grid', layers, marks }, shading),
    across,
    up,
  };
}
