import type { ColumnStore, StoredTable } from '@/src/libs/columns';
import type { MappingSuggestion, Survey } from '@/src/libs/geometry';
import type { LoadSheet } from '@/src/libs/loadSheet';
import type { Finding } from '@/src/libs/qc';
import type { Decoding, Layout, SampleTotals } from '@/src/libs/segy';
import type { ByteSource } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import type { ReadOptions } from './ReadOptions';

/** What each stage leaves behind. Plain data, so it can be stored. */
export interface StageResults {
  layout: {
    layout: Layout;
    /** Where each trace lies, if they differ in length. */
    table: StoredTable | null;
    /** The trace headers were asked for their own lengths, whatever came of it. */
    wasWalked: boolean;
  };
  decoding: Decoding;
  headers: { table: StoredTable; lengthsVary: boolean };
  survey: { survey: Survey; suggestion: MappingSuggestion | null; findings: Finding[] };
  samples: { table: StoredTable; totals: SampleTotals };
  sampleChecks: { traces: number; totals: SampleTotals; findings: Finding[] };
}

export type StageName = keyof StageResults;

/** The reach of a stage that has nothing left to do. */
export const WHOLE_FILE = Number.MAX_SAFE_INTEGER;

export interface StageRecord<Name extends StageName> {
  /** The stage's version and all that its result depends on. A record with another key is out of date. */
  key: string;
  /** How many traces it covers, or `WHOLE_FILE`. */
  reach: number;
  result: StageResults[Name];
}

export type StageRecords = { [Name in StageName]?: StageRecord<Name> };

/** A file part way through its stages. */
export interface Progress {
  source: ByteSource;
  store: ColumnStore;
  options: ReadOptions;
  records: StageRecords;
  /** No stage depends on it. */
  loadSheet?: LoadSheet | null;
}

export interface Stage<Name extends StageName> {
  name: Name;
  /** Raise it whenever the results change, so that stored ones are made again. */
  version: number;
  /** What it is doing, in words for the user. */
  activity: string;
  /** Null when it cannot run: on samples that are not decoded, or before the stages that it needs. */
  inputs(progress: Progress): unknown[] | null;
  /** About how long it takes for each trace, in microseconds on a phone. */
  cost(layout: Layout): number;
  /** Goes part or all of the way to `wanted` traces. Each step is stored, so work is taken up where it stopped. */
  step(
    progress: Progress,
    before: StageResults[Name] | undefined,
    wanted: number,
    job: Job,
  ): Promise<Omit<StageRecord<Name>, 'key'>>;
}

/** The reach of a stage that has covered `count` traces. */
export function reachOf(count: number, { traceCount, traceCountIsLowerBound }: Layout): number {
  return count < traceCount || traceCountIsLowerBound ? count : WHOLE_FILE;
}

/** The traces of the chunk that follows `table`, and the part of the job that they are. */
export function nextChunk(
  table: StoredTable,
  { chunkRows }: ColumnStore,
  layout: Layout,
  wanted: number,
  job: Job,
) {
  const end = Math.min(wanted, layout.traceCount);
  const count = Math.min(chunkRows, end - table.count);
  return { count, part: end > 0 ? job.part(table.count / end, (table.count + count) / end) : job };
}
