import { type AnalysedFile, type FileSummary, summarise } from '@/src/libs/analysis';
import { isGrid, formatRange, KEYS, type Kind } from '@/src/libs/geometry';
import { roundRms } from '@/src/libs/inventory';
import { type Outline, outlineOf } from '@/src/libs/plot';
import { type Finding, isRaised } from '@/src/libs/qc';
import { describeFile } from '@/src/libs/report';
import { canDecode } from '@/src/libs/segy';
import { formatValue } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

/** The little that a delivery's table keeps of a file, so that hundreds fit in memory. */
export interface FileFacts {
  summary: FileSummary;
  kind: Kind;
  ranges: string;
  /** The part of the ranges that the files of one delivery have in common, or null where it cannot be told. */
  grid: string | null;
  steps: string | null;
  interval: string;
  length: string;
  format: string;
  rms: number | null;
  /** Those that warn or fail, but for samples that only wait to be decoded: that says nothing against a file. */
  findings: Pick<Finding, 'title' | 'severity' | 'message'>[];
  outline: Outline | null;
}

export async function factsOf(file: AnalysedFile, job: Job): Promise<FileFacts> {
  const { layout } = file.segy;
  const { survey, findings, totals } = file.analysis;
  const { kind, numbering, isPartial } = survey;
  const card = new Map(describeFile(layout, survey).map(({ label, value }) => [label, value]));
  const axes = [numbering?.rows, numbering?.columns].flatMap((axis) =>
    axis?.key ? { ...axis, name: KEYS[axis.key].short } : [],
  );
  const ranges = axes.map((axis) => `${axis.name} ${formatRange(axis)}`).join('; ');
  const steps = axes.flatMap(({ name, count, step }) =>
    count > 1 ? `${name} step ${formatValue(step)}` : [],
  );
  const isWholeGrid = !!numbering && isGrid(numbering) && kind !== 'shots' && !isPartial;
  return {
    summary: summarise(file),
    kind,
    ranges: ranges && isPartial ? `${ranges} (partial)` : ranges,
    grid: isWholeGrid ? ranges : null,
    steps: steps.join('; ') || null,
    interval: card.get('Sample interval')!,
    length: card.get('Record length')!,
    format: card.get('Sample format')!,
    rms: totals?.count ? roundRms(Math.sqrt(totals.sumOfSquares / totals.count)) : null,
    findings: findings
      .filter((finding) => isRaised(finding) && !(finding.check === 'formatSupport' && canDecode(layout)))
      .map(({ title, severity, message }) => ({ title, severity, message })),
    outline: await outlineOf(file, job),
  };
}
