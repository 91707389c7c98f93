import type { Cell } from '@/src/libs/geometry';

export const CHECK_TITLES = {
  formatSupport: 'Sample format',
  sampleInterval: 'Sample interval',
  sampleCount: 'Sample count',
  lineNumbers: 'Line numbers',
  duplicateIlXl: 'Duplicate inline/crossline',
  ilXlGaps: 'Missing grid cells',
  foldSpread: 'Fold spread',
  coordZero: 'Zero coordinates',
  coordScalar: 'Coordinate scalar',
  gridFit: 'Grid fit',
  offsets: 'Offsets',
  deadTraces: 'Dead traces',
};

export type CheckId = keyof typeof CHECK_TITLES;
export type QcStatus = 'pass' | 'warn' | 'fail';
/** A check that cannot be made is `skipped`, never a pass. */
export type Severity = QcStatus | 'skipped';

export const SEVERITY_NAMES: Record<Severity, string> = {
  fail: 'Fail',
  warn: 'Warn',
  pass: 'Pass',
  skipped: 'Not checked',
};

/** "Warn", or "Warn, partial" for a file that goes on past the inventory bound. */
export function statusLabel(severity: Severity, isPartial: boolean = false): string {
  return `${SEVERITY_NAMES[severity]}${isPartial ? ', partial' : ''}`;
}

export interface Finding {
  check: CheckId;
  severity: Severity;
  /** The traces affected; for `ilXlGaps`, the cells. */
  count: number;
  /** The first 500 traces affected, counted from 0. */
  traceIndexes: number[];
  /** For `ilXlGaps`, the first 500 missing cells, holes first. */
  cells: Cell[];
  message: string;
}

const WORST_FIRST: Severity[] = ['fail', 'warn', 'pass', 'skipped'];

export function worstFirst(a: Finding, b: Finding): number {
  return WORST_FIRST.indexOf(a.severity) - WORST_FIRST.indexOf(b.severity);
}

export function qcStatusOf(findings: Finding[]): QcStatus {
  return (
    (['fail', 'warn'] as const).find((status) => findings.some(({ severity }) => severity === status)) ??
    'pass'
  );
}
