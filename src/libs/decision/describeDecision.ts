import { verdictOf } from '@/src/libs/analysis';
import type { QcStatus } from '@/src/libs/qc';
import { formatDate } from '@/src/utils/formatDate';
import { formatCount } from '@/src/utils/formatNumber';
import { listWords } from '@/src/utils/words';

import { CHOICES, type DecidedFile } from './Decision';

export interface DecisionWords {
  /** Neutral unless the decision was made on the present findings. */
  tone: QcStatus | 'neutral';
  /** For a badge or a table: "Accepted", or "Accepted before these findings". */
  label: string;
  /** "Accepted by Night shift on 6 Jan 2027". */
  signature: string;
  /** That the findings have changed since, or what an acceptance was given in spite of. */
  caution: string | null;
}

type Checked = Pick<DecidedFile, 'summary' | 'isPending'>;

const fails = ({ summary, isPending }: Checked): boolean => !isPending && summary.qcStatus === 'fail';
const isPartlyChecked = ({ summary, isPending }: Checked): boolean =>
  isPending || verdictOf(summary).caveat !== null;

const AGAINST_ACCEPTING = [
  { holds: fails, one: 'fails QC', many: 'fail QC' },
  { holds: isPartlyChecked, one: 'is only partly checked', many: 'are only partly checked' },
];

/** What speaks against accepting these files: "this file fails QC", or "2 of the 5 files fail QC". */
export function againstAccepting(files: Checked[]): string | null {
  const reasons = AGAINST_ACCEPTING.flatMap(({ holds, one, many }) => {
    const count = files.filter(holds).length;
    if (count === 0) return [];
    if (files.length === 1) return one;
    return `${formatCount(count)} of the ${formatCount(files.length)} files ${count === 1 ? one : many}`;
  });
  if (reasons.length === 0) return null;
  return `${files.length === 1 ? 'this file ' : ''}${listWords(reasons)}`;
}

/** Every screen and report words a decision through this. Null for a file that has none. */
export function describeDecision(file: DecidedFile): DecisionWords | null {
  const { decision, summary, isFinished } = file;
  if (!decision) return null;
  const { past, tone } = CHOICES[decision.choice];
  const signature = `${past} by ${decision.reviewer} on ${formatDate(decision.decidedAt)}`;
  if (decision.findingsKey === summary.findingsKey) {
    const against = decision.choice === 'accept' && againstAccepting([file]);
    return { tone, label: past, signature, caution: against ? `Accepted although ${against}.` : null };
  }
  const then = `QC then read “${decision.qcLabel}”.`;
  // Work under way, such as a rebuild, may yet end in the findings that were signed.
  const [label, caution] = isFinished
    ? [`${past} before these findings`, `This decision came before the present findings. ${then}`]
    : [`${past} before this check`, `This decision came before a check that has not finished. ${then}`];
  return { tone: 'neutral', label, signature, caution };
}
