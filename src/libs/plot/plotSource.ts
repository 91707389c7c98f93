import { type Columns, pickByValue, pickRows } from '@/src/libs/columns';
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
  stationsOf,
  type Survey,
  toPlane,
} from '@/src/libs/geometry';
import type { Inventory, SampleColumn } from '@/src/libs/segy';
import { inSlices, type Job } from '@/src/utils/job';

import { type FoldClass, foldClasses, PLAIN_PAINT } from './foldClasses';
import { faultAtStations, type LineCourse, lineCourse } from './lineCourse';
import { CODED_PAINTS, DEAD_CODE } from './palette';
import {
  type Blocks,
  blocksOf,
  collectPoints,
  MOST_POINTS,
  plotPoints,
  POINT_COLUMNS,
  type Points,
} from './plotPoints';
import { hasFold } from './words';

export interface PlottedFile {
  inventory: Inventory;
  samples: Columns<SampleColumn> | null;
  analysis: { survey: Survey };
}

/** What both plots of a file are made from. Its size is bounded, whatever the file's. */
export interface PlotSource {
  survey: Survey;
  inventory: Inventory;
  traces: Points;
  blocks: Blocks | null;
  folds: FoldClass[];
  /** For each plotted trace, the paint of its bin. */
  codes: Uint8Array;
  /** The dead traces that would be overlooked, and whether there are any at all. */
  dead: Points;
  hasDead: boolean;
  duplicates: Points;
  /** Outside their bins, or off their line. */
  strays: Points;
  jumps: Points;
  freezes: Points;
  holes: Cell[];
  course: LineCourse | null;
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

/** A bin takes the colour of its fold, unless none of its traces is live. A block takes the highest of its bins'. */
async function paintCodes(
  { cell: cells, trace, count }: Points,
  blocks: Blocks | null,
  fold: Bins['fold'],
  live: Bins['fold'] | null,
  folds: FoldClass[],
  job: Job,
) {
  const plain = CODED_PAINTS.indexOf(PLAIN_PAINT);
  const codes = new Uint8Array(count).fill(plain);
  if (folds.length <= 1 && !live) return codes;
  const codeOfFold = new Uint8Array((folds[folds.length - 1]?.most ?? 0) + 1);
  for (const { least, most, paint } of folds) codeOfFold.fill(CODED_PAINTS.indexOf(paint), least, most + 1);
  const codeOf = (cell: number): number =>
    fold[cell] === 0 ? 0 : live?.[cell] === 0 ? DEAD_CODE : folds.length > 0 ? codeOfFold[fold[cell]] : plain;
  const ofBlocks = blocks && blocks.grain > 1 ? new Uint8Array(blocks.across * blocks.down) : null;
  await inSlices(job, ofBlocks ? fold.length : 0, (from, to) => {
    for (let cell = from, { blockOf } = blocks!, highest = ofBlocks!; cell < to; cell++) {
      const code = codeOf(cell);
      const block = blockOf(cell, 0);
      if (code > highest[block]) highest[block] = code;
    }
  });
  await inSlices(job, count, (from, to) => {
    for (let at = from; at < to; at++)
      codes[at] = ofBlocks ? ofBlocks[blocks!.blockOf(cells[at], trace[at])] : codeOf(cells[at]);
  });
  return codes;
}

export async function plotSource(
  { inventory, analysis: { survey } }: Omit<PlottedFile, 'samples'>,
  job: Job,
  mostPoints: number = MOST_POINTS,
): Promise<PlotSource> {
  const { numbering, grid, coordinates } = survey;
  const bins = await binTraces(inventory, survey, job.part(0, 0.2));
  const holes = await listHoles(survey, bins, job);
  // Before the repeats are sought, so that a long path and their table are never held together.
  const course = await lineCourse(inventory, survey, holes, job.part(0.2, 0.3));
  const faultAt = course?.faults.length ? faultAtStations(course) : null;
  const repeats = await findRepeats(inventory, survey, bins, job.part(0.3, 0.4));
  const blocks = blocksOf(survey, mostPoints);
  const [dead, duplicates, strays, jumps, freezes] = [0, 1, 2, 3, 4].map(() =>
    collectPoints(survey, MOST_MARKS),
  );
  let live: Bins['fold'] | null = null;

  const traces = await plotPoints(
    inventory,
    survey,
    blocks,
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
      await job.checkpoint();
      if (repeats) gather(duplicates, (pick) => repeats.pickFrom(chunk, cells, pick));
      if (faultAt) {
        const stations = stationsOf(survey, chunk.first, cells);
        for (const [type, into] of [strays, jumps, freezes].entries()) {
          await job.checkpoint();
          gather(into, (pick) => {
            for (let row = 0; row < stations.length; row++)
              if (faultAt[stations[row]] === type + 1) pick(row);
          });
        }
      }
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
  const folds = numbering && (hasFold(survey) || numbering.fold.max > 1) ? foldClasses(numbering.fold) : [];
  return {
    survey,
    inventory,
    traces,
    blocks,
    folds,
    codes: await paintCodes(traces, blocks, bins.fold, live, folds, job),
    dead: pickRows(allDead, POINT_COLUMNS, overlooked),
    hasDead: allDead.count > 0,
    duplicates: duplicates.points(),
    strays: strays.points(),
    jumps: jumps.points(),
    freezes: freezes.points(),
    holes,
    course,
  };
}
