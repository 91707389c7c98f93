import { StatusBadge, type Tone } from '@/components';
import { type FileSummary, verdictOf } from '@/src/libs/analysis';
import { type Severity, SEVERITY_NAMES } from '@/src/libs/qc';

export function toneOf(severity: Severity): Tone {
  return severity === 'skipped' ? 'neutral' : severity;
}

/** The result of one check. */
export function QcBadge({ status }: { status: Severity }) {
  return <StatusBadge tone={toneOf(status)} label={SEVERITY_NAMES[status]} />;
}

/** The verdict on a file. Without a summary, the file waits to be checked again. */
export function VerdictBadge({ summary }: { summary: FileSummary | null }) {
  const { tone, label } = summary ? verdictOf(summary) : ({ tone: 'neutral', label: 'Pending' } as const);
  return <StatusBadge tone={tone} label={label} />;
}
