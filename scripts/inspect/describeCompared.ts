import type { AnalysedFile } from '@/src/libs/analysis';
import { compareFiles, compareTables, type Pair } from '@/src/libs/compare';
import { createJob } from '@/src/utils/job';

/** What `inspect --compare` adds. */
export async function describeCompared(files: Pair<AnalysedFile>): Promise<object> {
  const tables = await compareTables(files, createJob());
  const { headline, scope, sections, traces } = await compareFiles(files, tables, createJob());
  const { matched, onlyIn, positions, samples, fields } = traces;
  const movement = typeof positions === 'string' ? null : positions[0];
  return {
    textLines: tables.text.rows.length + (tables.text.unlisted ?? 0),
    traces: {
      matched,
      onlyA: onlyIn[0].count,
      onlyB: onlyIn[1].count,
      moved: movement && movement.moved.count,
      medianDx: movement && movement.medianDx,
      medianDy: movement && movement.medianDy,
    },
    fields: fields.rows.map(({ bytes }) => bytes),
    samples:
      typeof samples === 'string'
        ? null
        : { rmsRatio: samples.rmsRatio, shiftMs: samples.shiftMs, correlation: samples.correlation },
    says: [
      `${headline}.`,
      ...sections.flatMap(({ remarks }) => remarks.map(({ label, text }) => `${label}: ${text}`)),
      scope,
    ],
  };
}
