import type { Chunk, Columns } from '@/src/libs/columns';
import { type Geometry, type MappingSuggestion, MOST_LISTED, type Survey } from '@/src/libs/geometry';
import type { LoadSheet } from '@/src/libs/loadSheet';
import type { ByteMapping, Layout, SampleTotals } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import type { Finding } from './Finding';
import { type TraceColumn } from './traceColumns';

interface FileInput {
  layout: Layout;
  mapping: ByteMapping;
  survey: Survey;
  suggestion: MappingSuggestion | null;
}

/** What a check is given, by what it reads. */
export interface CheckInputs {
  /** Only what is already known of the file. Such a check is made afresh whenever the file is opened. */
  file: FileInput & { loadSheet?: LoadSheet | null };
  headers: FileInput & Geometry;
  /** The traces are those of the survey, with their headers and their measured samples. */
  samples: FileInput & { traces: Columns<TraceColumn>; totals: SampleTotals };
}

export type Verdict = Omit<Finding, 'check' | 'title' | 'unit' | 'applies'>;

/** The traces that a scan picked. */
export interface Picked {
  count: number;
  /** Opens a sentence: "3 traces (inline 101, crosslines 202 to 206)". */
  who: string;
  /** The greatest measure. */
  worst: number;
  /** The form of a verb that agrees with them. */
  verb(one: string, several: string): string;
  /** What a verdict records of them. */
  details: Partial<Verdict>;
}

/** A rule for single traces. Those of one stage share one pass over the chunks. */
export interface Scan {
  /** The chunks hold only these, and the keys of the file's kind. */
  columns: readonly TraceColumn[];
  /** `cells` gives each trace's cell, or a negative reason why it has none. The greater a measure, the worse. */
  visit(
    chunk: Chunk<TraceColumn>,
    cells: Int32Array,
    pick: (row: number, measure?: number) => void,
  ): void | Promise<void>;
  conclude(picked: Picked): Verdict;
}

/** What a check's article in the Reference says, in markdown. */
export interface Explanation {
  summary: string;
  tags: string[];
  tests: string;
  causes: string[];
  remedy: string;
}

/** Null says that, as this file turns out, the check is not for it. */
export type Rule<Reads extends keyof CheckInputs> = (
  input: CheckInputs[Reads],
  job: Job,
) => Verdict | Scan | null | Promise<Verdict | Scan | null>;

export interface Check<Reads extends keyof CheckInputs> {
  id: string;
  reads: Reads;
  title: string;
  /** The title and the unit of the count, where a kind of data has its own words. The unit is otherwise "trace". */
  wordsFor?(survey: Survey): { title?: string; unit?: string };
  /** Left out for a check of every kind of data. */
  appliesTo?(survey: Survey): boolean;
  /** For a check that the user brings in. Until then it has no finding at all. */
  isAskedFor?(input: CheckInputs['file']): boolean;
  /** The columns that show, beside each trace's numbers, why it was picked. */
  evidence?(survey: Survey): readonly TraceColumn[];
  /** What the measure given with each picked trace is, and how it is written. */
  measure?: { title: string; format(value: number, survey: Survey): string };
  explanation: Explanation;
  rule: Reads extends 'file' ? (input: CheckInputs['file']) => Verdict : Rule<Reads>;
}

export function verdict(
  severity: Verdict['severity'],
  message: string,
  details: Partial<Verdict> = {},
): Verdict {
  return { severity, message, count: 0, traceIndexes: [], measures: [], cells: [], groups: [], ...details };
}

export const NO_TRACES = verdict('skipped', 'The file holds no traces.');

/** Why a check of the numbering cannot be made. */
export function unnumbered({ keys }: Survey): Verdict {
  return verdict(
    'skipped',
    keys ? 'The numbers are too scattered to lay out.' : 'The traces have no numbers to go by.',
  );
}

export function affectingAll({ traces }: Survey): Partial<Verdict> {
  return {
    count: traces,
    traceIndexes: Array.from({ length: Math.min(traces, MOST_LISTED) }, (_, at) => at),
  };
}
