import { type FileSummary, verdictOf } from '@/src/libs/analysis';
import type { QcStatus } from '@/src/libs/qc';

export type Choice = 'accept' | 'query' | 'reject';

export const CHOICES: Record<Choice, { verb: string; past: string; tone: QcStatus }> = {
  accept: { verb: 'Accept', past: 'Accepted', tone: 'pass' },
  query: { verb: 'Query', past: 'Queried', tone: 'warn' },
  reject: { verb: 'Reject', past: 'Rejected', tone: 'fail' },
};

export const REVIEWER_MAX_LENGTH = 80;

/** What a reviewer signed, and on which findings. Plain data, so it can be stored. */
export interface Decision {
  choice: Choice;
  reviewer: string;
  decidedAt: string;
  findingsKey: string;
  /** The QC status as it read then. */
  qcLabel: string;
}

/** The part of a Library record that a decision is held against. */
export interface DecidedFile {
  decision: Decision | null;
  summary: FileSummary;
  isPending: boolean;
  isFinished: boolean;
}

/** A decision on the findings that the reviewer has in view, even if newer ones are on their way. */
export function decisionOn(
  { summary, isPending }: Pick<DecidedFile, 'summary' | 'isPending'>,
  signed: Pick<Decision, 'choice' | 'reviewer' | 'decidedAt'>,
): Decision {
  if (isPending) return { ...signed, findingsKey: '', qcLabel: 'Pending' };
  return { ...signed, findingsKey: summary.findingsKey, qcLabel: verdictOf(summary).label };
}
