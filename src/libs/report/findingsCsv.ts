import { unparse } from 'papaparse';

import { MOST_LISTED } from '@/src/libs/geometry';
import { type AnalysedSegy, CHECK_TITLES, SEVERITY_NAMES } from '@/src/libs/qc';
import { isInventoryTruncated } from '@/src/libs/segy';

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
export function findingsCsv(fileName: string, { segy, inventory, analysis }: AnalysedSegy): string {
  const coverage = isInventoryTruncated(segy.layout)
    ? `partial: first ${inventory.count} traces`
    : 'all traces';
  const data = analysis.findings.map(({ check, severity, count, message, traceIndexes, cells }) => [
    fileName,
    CHECK_TITLES[check],
    SEVERITY_NAMES[severity],
    count,
    message,
    coverage,
    traceIndexes.map((index) => index + 1).join(' '),
    cells.map(([inline, crossline]) => `IL ${inline} XL ${crossline}`).join(', '),
  ]);
  return `${BYTE_ORDER_MARK}${unparse({ fields: FIELDS, data }, { escapeFormulae: FORMULA })}\r\n`;
}
