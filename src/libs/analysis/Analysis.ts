import { type Columns, columnStore, memoryChunkFiles } from '@/src/libs/columns';
import type { MappingSuggestion, Survey } from '@/src/libs/geometry';
import type { LoadSheet } from '@/src/libs/loadSheet';
import { checkFile, type Finding, notChecked, sortFindings } from '@/src/libs/qc';
import { type Inventory, isDecoded, type SampleColumn, type SampleTotals, type Segy } from '@/src/libs/segy';
import type { ByteSource } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { inVerticalUnit } from './inVerticalUnit';
import { inventoryOf, samplesOf, segyOf } from './opened';
import { DEFAULT_READ_OPTIONS, type ReadOptions } from './ReadOptions';
import { finish, prepare } from './runStages';
import type { Progress } from './Stage';

/** How many traces, from the first, have had their header and their samples checked. */
export interface Coverage {
  headers: number;
  samples: number;
}

/** Plain data. */
export interface Analysis {
  survey: Survey;
  suggestion: MappingSuggestion | null;
  /** One for each check, worst first. */
  findings: Finding[];
  coverage: Coverage;
  /** Of the samples that were checked. */
  totals: SampleTotals | null;
}

/** A file as far as its stages have gone. Its columns are loaded only when asked for. */
export interface AnalysedFile {
  segy: Segy;
  options: ReadOptions;
  inventory: Inventory;
  /** The measures of each trace whose samples were checked. */
  samples: Columns<SampleColumn> | null;
  analysis: Analysis;
  loadSheet?: LoadSheet | null;
}

/** For a prepared file. */
export function assemble(progress: Progress): AnalysedFile {
  const { options, records, loadSheet } = progress;
  const segy = segyOf(progress);
  const layout = { ...segy.layout, verticalUnit: options.verticalUnit };
  const { survey, suggestion, findings } = records.survey!.result;
  const checked = records.sampleChecks?.result;
  const why = isDecoded(segy.layout) ? 'The samples have not been read yet.' : 'The samples are not decoded.';
  return inVerticalUnit({
    segy,
    options,
    loadSheet,
    inventory: inventoryOf(progress, survey.traces),
    samples: checked ? samplesOf(progress, checked.traces) : null,
    analysis: {
      survey,
      suggestion,
      findings: sortFindings([
        ...checkFile({ layout, mapping: options.mapping, survey, suggestion, loadSheet }),
        ...findings,
        ...(checked?.findings ?? notChecked('samples', survey, why)),
      ]),
      coverage: { headers: survey.traces, samples: checked?.traces ?? 0 },
      totals: checked?.totals ?? null,
    },
  });
}

/** A file of which nothing is known yet. Its chunks are kept in memory unless a store is given. */
export function unread(
  source: ByteSource,
  options: Partial<ReadOptions> = {},
  store = columnStore(memoryChunkFiles()),
): Progress {
  return { source, store, options: { ...DEFAULT_READ_OPTIONS, ...options }, records: {} };
}

/** Runs every stage at once, or throws `NotSegyError`. */
export async function analyse(start: Progress, job: Job): Promise<AnalysedFile> {
  return assemble(await finish(await prepare(start, job.part(0, 0.3)), job.part(0.3, 1)));
}
