import { kindName } from '@/src/libs/geometry';
import { type QcStatus, qcStatusOf, SEVERITY_NAMES } from '@/src/libs/qc';
import { canDecode, revisionLabel } from '@/src/libs/segy';
import { formatCount } from '@/src/utils/formatNumber';

import type { AnalysedFile, Coverage } from './Analysis';
import { findingsKey } from './findingsKey';

/** What the Library lists of a file without opening it. Plain data, so it can be stored. */
export interface FileSummary {
  revision: string;
  traceCount: number;
  traceCountIsLowerBound: boolean;
  kind: string;
  /** The worst finding. */
  qcStatus: QcStatus;
  /** Where one tap would decode the samples, the worst of the other findings. */
  statusIfDecoded: QcStatus | null;
  coverage: Coverage;
  findingsKey: string;
}

export function summarise({
  segy: { layout },
  analysis,
}: Pick<AnalysedFile, 'segy' | 'analysis'>): FileSummary {
  const { survey, findings, coverage } = analysis;
  return {
    revision: revisionLabel(layout),
    traceCount: layout.traceCount,
    traceCountIsLowerBound: layout.traceCountIsLowerBound,
    kind: kindName(survey),
    qcStatus: qcStatusOf(findings),
    statusIfDecoded: canDecode(layout)
      ? qcStatusOf(findings.filter(({ check }) => check !== 'formatSupport'))
      : null,
    coverage,
    findingsKey: findingsKey(analysis),
  };
}

export function formatTraceCount({
  traceCount,
  traceCountIsLowerBound,
}: Pick<FileSummary, 'traceCount' | 'traceCountIsLowerBound'>): string {
  return `${traceCountIsLowerBound ? 'at least ' : ''}${formatCount(traceCount)}`;
}

/** Some trace headers were not checked. */
export function isPartial({ coverage, traceCount, traceCountIsLowerBound }: FileSummary): boolean {
  return traceCountIsLowerBound || coverage.headers < traceCount;
}

export interface FileVerdict {
  /** A green pass only when every trace header and every sample was read. */
  tone: QcStatus | 'neutral';
  label: string;
  /** What was left unread, and what that means for the label. Null when all was read. */
  caveat: string | null;
}

export function verdictOf(summary: FileSummary): FileVerdict {
  const { qcStatus, statusIfDecoded, coverage, traceCount } = summary;
  const name = SEVERITY_NAMES[qcStatus];
  const isCut = isPartial(summary);
  if (!isCut && coverage.samples === traceCount && !statusIfDecoded)
    return { tone: qcStatus, label: name, caveat: null };

  const share = (count: number): string => `${formatCount(count)} of ${formatTraceCount(summary)} traces`;
  let caveat = `${isCut ? `The headers of ${share(coverage.headers)} were` : 'Every header was'} checked, `;
  caveat += coverage.samples > 0 ? `and the samples of ${share(coverage.samples)}.` : 'but no samples.';
  if (statusIfDecoded) {
    const others = { pass: 'found no fault', warn: 'warn', fail: 'fail too' }[statusIfDecoded];
    const cause = statusIfDecoded === 'fail' ? 'One Fail' : 'The Fail';
    caveat = `${cause} is only that the samples were not decoded; the other checks ${others}. ${caveat}`;
  }
  if (qcStatus !== 'pass') return { tone: qcStatus, label: isCut ? `${name}, partial` : name, caveat };
  const soFar = isCut || coverage.samples > 0 ? share(coverage.samples || coverage.headers) : 'headers only';
  return { tone: 'neutral', label: `No faults so far: ${soFar}`, caveat };
}
