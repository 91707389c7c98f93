import { sum } from 'd3-array';

import type { AnalysedFile } from '@/src/libs/analysis';
import { verticalUnitOf } from '@/src/libs/segy';
import { countOf } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

import type { Tables } from './compareTables';
import { compareTraces, type TraceComparison } from './compareTraces';
import { comparisonPictures, type Pictures } from './comparisonPictures';
import { describeSamples } from './describeSamples';
import { describeScope } from './describeScope';
import { describeTraces } from './describeTraces';
import type { Pair } from './matchTraces';
import { type Section, sectionsOf } from './Section';

/** All that the screen and the PDF show. */
export interface Comparison extends Pictures {
  headline: string;
  /** Green only when nothing differs and no trace was left out. */
  tone: 'pass' | 'warn' | 'info';
  scope: string;
  sections: Section[];
  traces: TraceComparison;
}

/** Completes the tables, which are quick to compare, with what takes a pass over both files. */
export async function compareFiles(files: Pair<AnalysedFile>, tables: Tables, job: Job): Promise<Comparison> {
  const traces = await compareTraces(files, job.part(0, 0.95));
  const sections = sectionsOf({
    ...tables,
    traces: describeTraces(files, traces),
    samples: describeSamples(traces, verticalUnitOf(files[0].options)),
    fields: traces.fields,
  });
  const { text: scope, isWhole } = describeScope(files, traces);
  const count = sum(sections, (section) => section.count);
  const found = { scope, sections, traces, ...(await comparisonPictures(files, traces, job.part(0.95, 1))) };
  if (count > 0) return { ...found, headline: countOf(count, 'difference'), tone: 'warn' };
  return isWhole
    ? { ...found, headline: 'No differences', tone: 'pass' }
    : { ...found, headline: 'No differences in the part compared', tone: 'info' };
}
