import { useWork } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';
import type { Work } from '@/src/libs/library';

/** Renders its caller at each report of this file's progress, so call it in a small component. */
export function useWorkLeft({ id, isFinished }: FileRecord): Work | undefined {
  const work = useWork(id);
  // A Pause can come just as the last step is stored.
  return isFinished && work?.step === 'paused' ? undefined : work;
}
