import type { OpenedFile } from '@/src/components/shared';

import { WholeFileOffer } from './WholeFileOffer';
import { WorkProgress } from './WorkProgress';

/** How a file's checking is going and, past the inventory bound, the tap that checks it all. Often nothing. */
export function FileWork({ file }: { file: OpenedFile }) {
  const { record, analysis } = file;
  return (
    <>
      <WorkProgress record={record} />
      {analysis.survey.isPartial && !record.options.wholeFile && <WholeFileOffer file={file} />}
    </>
  );
}
