import { StatusBadge, type Tone } from '@/components';
import { type Severity, statusLabel } from '@/src/libs/qc';

interface Props {
  status: Severity | 'pending';
  /** The inventory bound was reached, so the status speaks for part of the file only. */
  partial?: boolean;
}

export function toneOf(status: Props['status']): Tone {
  return status === 'skipped' || status === 'pending' ? 'neutral' : status;
}

export function QcBadge({ status, partial }: Props) {
  if (status === 'pending') return <StatusBadge tone="neutral" label="Pending" />;
  return <StatusBadge tone={toneOf(status)} label={statusLabel(status, partial)} />;
}
