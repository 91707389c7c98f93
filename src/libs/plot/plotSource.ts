import { pickByValue, pickRows } from '@/src/libs/columns';
import {
  type Bins,
  binTraces,
  type Cell,
  findGaps,
  findLostChannels,
  findRepeats,
  forEachOutsideBin,
  isDead,
  numbersOf,
  type Survey,
  toPlane,
} from '@/src/libs/geometry';
import type { Inventory } from '@/src/libs/segy';
import { inSlices, type Job } from '@/src/utils/job';

import { type FoldClass, foldClasses, PLAIN_PAINT } from './foldClasses';
import { CODED_PAINTS, DEAD_CODE } from './palette';
import { collectPoints, grainOf, plotPoints, POINT_COLUMNS, type Points } from './plotPoints';

export interface PlottedFile {
  inventory: Inventory;
  analysis: { survey: Survey };
}

/** What both plots of a file are made from. Its size is bounded, whatever the file's. */
export interface PlotSource {
  survey: Survey;
  inventory: Inventory;
  traces: Points;
  /** The cells each way that one plotted trace stands for. */
  grain: number;
  folds: FoldClass[];
  /** For each plotted trace, the paint of its bin. */
  codes: Uint8Array;
  /** The dead traces that would be overlooked, and whether there are any at all. */
  dead: Points;
  hasDead: boolean;
  duplicates: Points;
  strays: Points;
  holes: Cell[];
}

/** Up to this many marks of a kind are drawn large. More would hide the survey. */
export const FEW_MARKS = 300;
// More faults than this are not single ones to be found, but areas that show by themselves.
const MOST_MARKS = 20_000;

async function listHoles(survey: Survey, bins: Bins, job: Job): Promise<Cell[]> {
  const { numbering, kind, isPartial } = survey;
  const holes: Cell[] = [];
  if (!numbering?.missing?.holes) return holes;
  const hole = (cell: number): void =>
    void (holes.length < MOST_MARKS && holes.push(numbersOf(numbering, cell)));
  if (kind === 'shots') await findLostChannels(numbering, bins, isPartial, hole, job);
  else await findGaps(numbering, bins, isPartial, { hole, outside() {} }, job);
  return holes;
}

/** A bin takes the colour of its fold, unless none of its traces is live. */
async function paintCodes(
  { cell: cells, count }: Points,
  fold: Bins['fold'],
  live: Bins['fold'] | null,
  folds: FoldClass[],
  job: Job,
) {
  const codes = new Uint8Array(count).fill(CODED_PAINTS.indexOf(PLAIN_PAINT));
  if (folds.length <= 1 && !live) return codes;
  const codeOfFold = new Uint8Array((folds[folds.length - 1]?.most ?? 0) + 1);
  for (const { least, most, paint } of folds) codeOfFold.fill(CODED_PAINTS.indexOf(paint), least, most + 1);
  await inSlices(job, count, (from, to) => {
    for (let at = from; at < to; at++)
      codes[at] = live?.[cells[at]] === 0 ? DEAD_CODE : codeOfFold[fold[cells[at]]];
  });
  return codes;
}

export async function plotSource(
  { inventory, analysis: { survey } }: PlottedFile,
  job: Job,
): Promise<PlotSource> {
  const { numbering, grid, coordinates } = survey;
  const bins = await binTraces(inventory, survey, job.part(0, 0.2));
  const repeats = await findRepeats(inventory, survey, bins, job.part(0.2, 0.4));
  const [dead, duplicates, strays] = [0, 1, 2].map(() => collectPoints(survey, MOST_MARKS));
  let live: Bins['fold'] | null = null;

  const traces = await plotPoints(
    inventory,
    survey,
    repeats?.columns ?? [],
    job.part(0.4, 1),
    async (chunk, cells) => {
      function gather(into: typeof dead, select: (pick: (row: number) => void) => void): number[] {
        const rows: number[] = [];
        select((row) => cells[row] >= 0 && rows.push(row));
        into.add(chunk, cells, rows);
        return rows;
      }
      const deadRows = gather(dead, (pick) => pickByValue(chunk.traceId, chunk.count, isDead, pick));
      if (numbering) for (const row of deadRows) (live ??= bins.fold.slice())[cells[row]]--;
      if (repeats) gather(duplicates, (pick) => repeats.pickFrom(chunk, cells, pick));
      if (!grid || !numbering) return;
      await job.checkpoint();
      const { x, y } = await toPlane(coordinates, chunk, job);
      gather(strays, (pick) =>
        forEachOutsideBin(
          { ...chunk, x, y },
          numbering,
          grid.transform,
          (row) => (x[row] || y[row]) && pick(row),
        ),
      );
    },
  );

  // Many dead bins show by their colour; a few, or dead traces in live bins, would be overlooked.
  const allDead = dead.points();
  const overlooked = [...allDead.cell.keys()].filter(
    (at) => allDead.count <= FEW_MARKS || live?.[allDead.cell[at]] !== 0,
  );
  const folds = numbering ? foldClasses(numbering.fold) : [];
  return {
    survey,
    inventory,
    traces,
    grain: grainOf(survey),
    folds,
    codes: await paintCodes(traces, bins.fold, live, folds, job),
    dead: pickRows(allDead, POINT_COLUMNS, overlooked),
    hasDead: allDead.count > 0,
    duplicates: duplicates.points(),
    strays: strays.points(),
    holes: await listHoles(survey, bins, job),
  };
}
