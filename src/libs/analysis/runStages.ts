import { sum } from 'd3-array';

import { INVENTORY_BOUND } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import { type Progress, type Stage, type StageName, type StageRecords, WHOLE_FILE } from './Stage';
import { decodingStage } from './stages/decoding';
import { headersStage } from './stages/headers';
import { findLayout, layoutStage } from './stages/layout';
import { sampleChecksStage } from './stages/sampleChecks';
import { samplesStage } from './stages/samples';
import { surveyStage } from './stages/survey';
import { likelyTraceCount, refuseUnlessWithinLimit } from './wholeFile';

type AnyStage = Stage<StageName>;

/** Each comes after those that it needs. */
export const STAGES = [
  layoutStage,
  decodingStage,
  headersStage,
  surveyStage,
  samplesStage,
  sampleChecksStage,
] as AnyStage[];

/** Changes with any stage's version. */
export const ANALYSIS_VERSION = STAGES.map(({ version }) => version).join('.');

export interface Watcher {
  onStart?(activity: string): void;
  /** Called after each step, to store it. */
  onStep?(progress: Progress): Promise<void>;
}

function keyOf(stage: AnyStage, progress: Progress): string | null {
  const inputs = stage.inputs(progress);
  // Keys hold other keys, whose quotes would be escaped again at each level.
  return inputs && JSON.stringify([stage.version, ...inputs]).replace(/[\\"]/g, '');
}

/** Without the records that a new option, a new version or another stage's new result has put out of date. */
export function upToDate(progress: Progress): Progress {
  const kept = { ...progress, records: {} as Record<StageName, unknown> as StageRecords };
  for (const stage of STAGES) {
    const record = progress.records[stage.name];
    if (record && record.key === keyOf(stage, kept)) Object.assign(kept.records, { [stage.name]: record });
  }
  return kept;
}

async function reach(
  progress: Progress,
  stage: AnyStage,
  wanted: number,
  job: Job,
  watcher: Watcher,
): Promise<Progress> {
  for (;;) {
    const key = keyOf(stage, progress);
    const stored = progress.records[stage.name];
    const before = stored?.key === key ? stored : undefined;
    if (key === null || (before && before.reach >= wanted)) return progress;
    watcher.onStart?.(stage.activity);
    const record = { key, ...(await stage.step(progress, before?.result, wanted, job)) };
    progress = { ...progress, records: { ...progress.records, [stage.name]: record } };
    await watcher.onStep?.(progress);
    await job.checkpoint();
  }
}

/**
 * Runs what a file needs to be opened: its layout, and its headers and their checks up to the inventory bound. Stages
 * that are up to date are kept. Throws `NotSegyError`.
 */
export async function prepare(start: Progress, job: Job): Promise<Progress> {
  let progress = await reach(start, layoutStage as AnyStage, INVENTORY_BOUND, job.part(0, 0.2), {});
  const scanned = progress.records.layout!.result.table ? 0.2 : 0;
  progress = await reach(progress, headersStage as AnyStage, INVENTORY_BOUND, job.part(scanned, 0.75), {});

  // A longer and a shorter trace can cancel out between the few headers that finding the layout looks at.
  const { layout, headers } = progress.records;
  if (
    headers!.result.lengthsVary &&
    !layout!.result.wasWalked &&
    headers!.result.table.count <= INVENTORY_BOUND
  ) {
    const walked = { key: layout!.key, ...(await findLayout(progress, job.part(0.75, 0.75), true)) };
    return prepare({ ...progress, records: { ...progress.records, layout: walked } }, job);
  }
  progress = await reach(progress, decodingStage as AnyStage, INVENTORY_BOUND, job.part(0.75, 0.75), {});
  return upToDate(await reach(progress, surveyStage as AnyStage, INVENTORY_BOUND, job.part(0.75, 1), {}));
}

/** The long work, in order: the samples of what is surveyed, and then, if asked, all of it for the whole file. */
function longWork({ options, records }: Progress): [AnyStage, number][] {
  const surveyed = records.survey!.reach;
  const upTo = (wanted: number, stages: AnyStage[]) =>
    stages.map((stage): [AnyStage, number] => [stage, wanted]);
  const first = upTo(surveyed, [samplesStage, sampleChecksStage] as AnyStage[]);
  if (!options.wholeFile) return first;
  // Samples that were read past the survey have totals that its checks could not stand by.
  const isFirstPast = surveyed === WHOLE_FILE || (records.samples?.reach ?? 0) > surveyed;
  return [...(isFirstPast ? [] : first), ...upTo(WHOLE_FILE, STAGES)];
}

/** Whether `finish` has nothing to do for a prepared file. */
export function isFinished(progress: Progress): boolean {
  return longWork(progress).every(([stage, wanted]) => {
    const canRun = stage !== sampleChecksStage ? stage.inputs(progress) : samplesStage.inputs(progress);
    return !canRun || (progress.records[stage.name]?.reach ?? -1) >= wanted;
  });
}

/** Runs the rest of the stages on a prepared file. Throws `TooManyTracesError`. */
export async function finish(start: Progress, job: Job, watcher: Watcher = {}): Promise<Progress> {
  const { layout } = start.records.layout!.result;
  if (start.options.wholeFile) await refuseUnlessWithinLimit(start);
  const traces = await likelyTraceCount(start);
  const isRead = samplesStage.inputs(start) !== null;
  const work = longWork(start).filter(([{ name }]) => isRead || !name.startsWith('sample'));
  const costs = work.map(([stage, wanted]) => stage.cost(layout) * Math.min(wanted, traces) + 1);
  const shareBefore = (at: number): number => sum(costs.slice(0, at)) / sum(costs);

  let progress = start;
  for (const [at, [stage, wanted]] of work.entries()) {
    progress = await reach(progress, stage, wanted, job.part(shareBefore(at), shareBefore(at + 1)), watcher);
  }
  return progress;
}
