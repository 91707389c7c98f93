import type { Cell } from '@/src/libs/geometry';
import { countOf } from '@/src/utils/formatNumber';

export type QcStatus = 'pass' | 'warn' | 'fail';
/** A check that cannot be made is `skipped`, never a pass. */
export type Severity = QcStatus | 'skipped';

export const SEVERITY_NAMES: Record<Severity, string> = {
  fail: 'Fail',
  warn: 'Warn',
  pass: 'Pass',
  skipped: 'Not checked',
};

/** Plain data, so it can be stored. */
export interface Finding {
  check: string;
  /** In the words of the file's kind of data, as is the unit of the count. */
  title: string;
  unit: string;
  severity: Severity;
  /** False for a check that is not for this kind of data. */
  applies: boolean;
  count: number;
  /** Up to 500 of the traces affected, counted from 0: the worst, and some of every group. */
  traceIndexes: number[];
  /** How far off each of those is, for a check that has a measure. */
  measures: number[];
  /** For `ilXlGaps`, up to 500 missing cells, holes first. */
  cells: Cell[];
  /** The lines, records, channels and patches affected, worst first. */
  groups: string[];
  message: string;
}

const WORST_FIRST: Severity[] = ['fail', 'warn', 'pass', 'skipped'];

export function worstFirst(a: Finding, b: Finding): number {
  return WORST_FIRST.indexOf(a.severity) - WORST_FIRST.indexOf(b.severity);
}

export function isRaised({ severity }: Finding): boolean {
  return severity === 'fail' || severity === 'warn';
}

export function qcStatusOf(findings: Finding[]): QcStatus {
  return (
    (['fail', 'warn'] as const).find((status) => findings.some(({ severity }) => severity === status)) ??
    'pass'
  );
}

/** "2 traces", or "175 cells". */
export function countAffected({ count, unit }: Finding): string {
  return countOf(count, unit);
}
