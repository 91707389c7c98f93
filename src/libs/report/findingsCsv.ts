import { type AnalysedFile } from '@/src/libs/analysis';
import { type Cell, KEYS, MOST_LISTED } from '@/src/libs/geometry';
import { findCheck, SEVERITY_NAMES } from '@/src/libs/qc';

import { csv } from './csv';

const FIELDS = [
  'File',
  'Check',
  'Result',
  'Count',
  'Message',
  'Coverage',
  `Traces (up to ${MOST_LISTED})`,
  `Missing (up to ${MOST_LISTED})`,
  'Unit of count',
  'Groups',
  'Measure',
  'Measure of each trace',
];

/** A row for each check. Traces count from 1, as on screen. */
export function findingsCsv(fileName: string, { analysis }: Pick<AnalysedFile, 'analysis'>): string {
  const { survey } = analysis;
  const { isPartial, traces, numbering } = survey;
  const nameCell = (cell: Cell): string =>
    [numbering?.rows.key, numbering?.columns.key]
      .flatMap((key, at) => (key ? `${KEYS[key].short} ${cell[at]}` : []))
      .join(' ');
  const data = analysis.findings.map((finding) => {
    const { title, severity, count, unit, message, traceIndexes, cells, groups, measures } = finding;
    if (!finding.applies) return [fileName, title, 'Does not apply'];
    const { reads, measure } = findCheck(finding.check)!;
    const covered = reads === 'samples' ? analysis.coverage.samples : traces;
    const coverage = isPartial || covered < traces ? `partial: first ${covered} traces` : 'all traces';
    return [
      fileName,
      title,
      SEVERITY_NAMES[severity],
      count,
      message,
      severity === 'skipped' ? '' : coverage,
      traceIndexes.map((index) => index + 1).join(' '),
      cells.map(nameCell).join(', '),
      unit,
      groups.join('; '),
      ...(measure && measures.length > 0
        ? [
            measure.title,
            measures.map((value) => (value > 0 ? measure.format(value, survey) : 'none')).join('; '),
          ]
        : []),
    ];
  });
  return csv(FIELDS, data);
}
