import type { Work } from '@/src/libs/library';

export function describeStep(work: Work): string {
  if (work.step === 'running') return work.activity;
  if (work.step === 'failed') return work.failure.title;
  return work.step === 'paused' ? 'Checking is paused' : 'Waiting to be checked';
}

/** Coarse, so that it does not flicker or promise too much. */
export function describeTimeLeft(seconds: number): string {
  if (seconds <= 50) return `About ${Math.max(1, Math.ceil(seconds / 5)) * 5} s left`;
  const minutes = Math.round(seconds / 60);
  return minutes < 90 ? `About ${minutes} min left` : `About ${Math.round(minutes / 30) / 2} h left`;
}
