import { unparse } from 'papaparse';

import { type AnalysedFile } from '@/src/libs/analysis';
import { type Cell, KEYS, MOST_LISTED } from '@/src/libs/geometry';
import { SEVERITY_NAMES } from '@/src/libs/qc';

const FIELDS = [
  'File',
  'Check',
  'Result',
  'Count',
  'Message',
  'Coverage',
  `Traces (first ${MOST_LISTED})`,
  `Missing cells (first ${MOST_LISTED})`,
];

// papaparse's own pattern lets a formula through when it holds a line break.
const FORMULA = /^[=+\-@\t\r]/;
// Without it, Excel reads "µs" in the wrong character set.
const BYTE_ORDER_MARK = '\uFEFF';

/** A row for each check. Traces count from 1, as on screen. */
export function findingsCsv(fileName: string, { analysis }: Pick<AnalysedFile, 'analysis'>): string {
  const { isPartial, traces, numbering } = analysis.survey;
  const coverage = isPartial ? `partial: first ${traces} traces` : 'all traces';
  const nameCell = (cell: Cell): string =>
    [numbering?.rows.key, numbering?.columns.key]
      .flatMap((key, at) => (key ? `${KEYS[key].short} ${cell[at]}` : []))
      .join(' ');
  const data = analysis.findings.map(({ title, severity, count, message, traceIndexes, cells }) => [
    fileName,
    title,
    SEVERITY_NAMES[severity],
    count,
    message,
    coverage,
    traceIndexes.map((index) => index + 1).join(' '),
    cells.map(nameCell).join(', '),
  ]);
  return `${BYTE_ORDER_MARK}${unparse({ fields: FIELDS, data }, { escapeFormulae: FORMULA })}\r\n`;
}
