import {
  type Bins,
  binTraces,
  type Cell,
  type DataTraces,
  dataTraces,
  findDuplicates,
  findGaps,
  isDead,
  type Survey,
} from '@/src/libs/geometry';
import { type Inventory, isInventoryTruncated, type Layout } from '@/src/libs/segy';
import { inSlices, type Job } from '@/src/utils/job';
import { selectByValue } from '@/src/utils/selectIndexes';

import { type FoldClass, foldClasses, PLAIN_PAINT } from './foldClasses';
import { CODED_PAINTS, DEAD_CODE } from './palette';

export interface PlottedFile {
  segy: { layout: Layout };
  inventory: Inventory;
  analysis: { survey: Survey };
}

/** What both plots of a file are made from. Trace numbers here count the data traces. */
export interface PlotSource {
  survey: Survey;
  traces: DataTraces;
  bins: Bins | null;
  folds: FoldClass[];
  /** For each trace, the paint of its bin. */
  codes: Uint8Array;
  dead: number[];
  duplicates: number[];
  holes: Cell[];
}

// More holes than this are not single ones to be found, but blank areas that show by themselves.
const MOST_HOLES = 20_000;

/** A bin takes the colour of its fold, unless every trace in it is dead. */
async function paintCodes(
  { traces, bins, folds, dead }: Pick<PlotSource, 'traces' | 'bins' | 'folds' | 'dead'>,
  job: Job,
): Promise<Uint8Array> {
  const codes = new Uint8Array(traces.count).fill(CODED_PAINTS.indexOf(PLAIN_PAINT));
  if (bins && folds.length > 1) {
    const codeOfFold = new Uint8Array(folds[folds.length - 1].most + 1);
    for (const { least, most, paint } of folds) codeOfFold.fill(CODED_PAINTS.indexOf(paint), least, most + 1);
    await inSlices(job, traces.count, (from, to) => {
      const { fold, binOfTrace } = bins;
      for (let trace = from; trace < to; trace++) codes[trace] = codeOfFold[fold[binOfTrace[trace]]];
    });
  }

  const live = bins && dead.length > 0 ? bins.fold.slice() : null;
  if (bins && live) {
    await inSlices(job, dead.length, (from, to) => {
      for (let at = from; at < to; at++) live[bins.binOfTrace[dead[at]]]--;
    });
  }
  await inSlices(job, dead.length, (from, to) => {
    for (let at = from; at < to; at++) {
      if (!bins || !live?.[bins.binOfTrace[dead[at]]]) codes[dead[at]] = DEAD_CODE;
    }
  });
  return codes;
}

export async function plotSource(file: PlottedFile, job: Job): Promise<PlotSource> {
  const { survey } = file.analysis;
  const { numbering } = survey;
  const traces = await dataTraces(file.inventory, job);
  const bins = numbering && (await binTraces(traces, job));
  const folds = numbering ? foldClasses(numbering.fold) : [];
  const dead = await selectByValue(job, traces.traceId, isDead);
  const listing = { isTruncated: isInventoryTruncated(file.segy.layout), mostListed: MOST_HOLES };
  const gaps = bins && numbering?.missing?.holes ? await findGaps(traces, bins, listing, job) : null;
  return {
    survey,
    traces,
    bins,
    folds,
    codes: await paintCodes({ traces, bins, folds, dead }, job),
    dead,
    duplicates: bins && numbering ? await findDuplicates(traces, bins, numbering.isGathers, job) : [],
    holes: gaps?.holeCells ?? [],
  };
}
