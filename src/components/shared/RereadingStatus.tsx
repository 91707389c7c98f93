import type { ReactNode } from 'react';

import { CancelButton, ProgressBar } from '@/components';

import { FailureNotice } from './FailureNotice';
import type { Rereading } from './useRereading';

/** The buttons that change a file's read options, or in their place the progress of doing so. */
export function RereadingStatus({ rereading, children }: { rereading: Rereading; children: ReactNode }) {
  return rereading.progress === undefined ? (
    <>
      <FailureNotice error={rereading.failure} />
      {children}
    </>
  ) : (
    <>
      <ProgressBar label="Rebuilding the inventory and QC" fraction={rereading.progress} />
      <CancelButton onPress={rereading.cancel} />
    </>
  );
}
