import { analyseGeometry, type MappingSuggestion, suggestMapping, type Survey } from '@/src/libs/geometry';
import { type ByteMapping, type LayoutOverrides, type ScannedSegy, scanSegy } from '@/src/libs/segy';
import type { ByteSource } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import type { Check } from './Check';
import { coordScalar } from './checks/coordScalar';
import { coordZero } from './checks/coordZero';
import { deadTraces } from './checks/deadTraces';
import { duplicateIlXl } from './checks/duplicateIlXl';
import { foldSpread } from './checks/foldSpread';
import { formatSupport } from './checks/formatSupport';
import { gridFit } from './checks/gridFit';
import { ilXlGaps } from './checks/ilXlGaps';
import { lineNumbers } from './checks/lineNumbers';
import { offsets } from './checks/offsets';
import { sampleCount } from './checks/sampleCount';
import { sampleInterval } from './checks/sampleInterval';
import { type CheckId, type Finding, worstFirst } from './Finding';

/** Raise this whenever reading or checking changes, so that stored results are rebuilt from their files. */
export const ANALYSIS_VERSION = 2;

/** Plain data, so it can be stored. */
export interface Analysis {
  survey: Survey;
  /** One for each check, worst first. */
  findings: Finding[];
  suggestion: MappingSuggestion | null;
}

export interface AnalysedSegy extends ScannedSegy {
  analysis: Analysis;
}

const CHECKS: Record<CheckId, Check> = {
  formatSupport,
  sampleInterval,
  sampleCount,
  lineNumbers,
  duplicateIlXl,
  ilXlGaps,
  foldSpread,
  coordZero,
  coordScalar,
  gridFit,
  offsets,
  deadTraces,
};

/** Reads a file's headers and makes every check, or throws `NotSegyError`. */
export async function analyse(
  source: ByteSource,
  mapping: ByteMapping,
  job: Job,
  overrides?: LayoutOverrides,
  decode?: boolean,
): Promise<AnalysedSegy> {
  const { segy, inventory } = await scanSegy(source, mapping, job.part(0, 0.75), overrides, decode);
  const geometry = await analyseGeometry(segy.layout, inventory, mapping, job.part(0.75, 0.9));
  const suggestion = await suggestMapping(segy, mapping, geometry.survey, job);

  const input = { ...geometry, layout: segy.layout, inventory, mapping, suggested: suggestion?.mapping };
  const checks = Object.keys(CHECKS) as CheckId[];
  const findings: Finding[] = [];
  for (const check of checks) {
    findings.push({ check, ...(await CHECKS[check](input, job)) });
    await job.part(0.9, 1).checkpoint(findings.length / checks.length);
  }
  findings.sort((a, b) => worstFirst(a, b) || checks.indexOf(a.check) - checks.indexOf(b.check));
  return { segy, inventory, analysis: { survey: geometry.survey, findings, suggestion } };
}
