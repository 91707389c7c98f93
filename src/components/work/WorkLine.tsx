import { ProgressBar, Text } from '@/components';
import type { FileRecord } from '@/src/libs/db';

import { describeStep } from './describeWork';
import { useWorkLeft } from './useWorkLeft';

/** A file's long work, for its row in the Library. */
export function WorkLine({ file }: { file: FileRecord }) {
  const work = useWorkLeft(file);
  if (!work) return null;
  if (work.step === 'running') return <ProgressBar label={work.activity} fraction={work.fraction} />;
  return (
    <Text variant="caption" color={work.step === 'failed' ? 'fail' : 'inkMuted'}>
      {describeStep(work)}
    </Text>
  );
}
