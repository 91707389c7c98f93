import { range, sum } from 'd3-array';

import type { AnalysedFile } from '@/src/libs/analysis';
import { roundRms } from '@/src/libs/inventory';
import { type Chart, sampleChart } from '@/src/libs/plot';
import { histogramClasses } from '@/src/libs/segy';
import { countOf, formatMeasure, formatSignificant } from '@/src/utils/formatNumber';

import type { SummaryRow } from './describeFile';

export interface SampleSummary {
  title: string;
  rows: SummaryRow[];
  chart: Chart | null;
  /** What the figures and the chart leave out. */
  note: string;
}

/** The fewest digits that still name the stored value: a 32-bit float needs nine at most. */
function formatExact(value: number): string {
  if (Number.isSafeInteger(value)) return String(value);
  const roundings = range(1, 10).map((digits) => Number(value.toPrecision(digits)));
  return String(roundings.find((rounded) => Math.fround(rounded) === value) ?? value);
}

/** The sample values, as the QC screen and the report show them. Null until a finite sample has been read. */
export function describeSamples({
  segy,
  analysis,
}: Pick<AnalysedFile, 'segy' | 'analysis'>): SampleSummary | null {
  const { totals, coverage, survey } = analysis;
  if (!totals || totals.min === null || totals.max === null) return null;
  const isPartial = survey.isPartial || coverage.samples < segy.layout.traceCount;
  const zeroShare = totals.histogram.zero / sum(histogramClasses(totals.histogram), ({ count }) => count);
  const chart = sampleChart(totals);
  const whose = isPartial ? `the first ${countOf(coverage.samples, 'trace')} only` : 'the file';
  return {
    title: isPartial ? 'Sample values (partial)' : 'Sample values',
    rows: [
      { label: 'Minimum', value: formatExact(totals.min) },
      { label: 'Maximum', value: formatExact(totals.max) },
      { label: 'RMS', value: formatSignificant(roundRms(Math.sqrt(totals.sumOfSquares / totals.count))) },
      ...(zeroShare >= 0.001 && totals.min < totals.max
        ? [{ label: 'Zeros', value: `about ${formatMeasure(100 * zeroShare, 1)}%` }]
        : []),
    ],
    chart,
    note: `From every finite sample of ${whose}.${chart ? ' The histogram is approximate, and leaves out zeros and the far tails.' : ''}`,
  };
}
