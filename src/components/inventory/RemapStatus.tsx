import type { ReactNode } from 'react';

import { CancelButton, ProgressBar } from '@/components';
import { FailureNotice } from '@/src/components/shared';

import type { Remap } from './useRemap';

/** The buttons that start a remap, or in their place its progress. */
export function RemapStatus({ remap, children }: { remap: Remap; children: ReactNode }) {
  return remap.progress === undefined ? (
    <>
      <FailureNotice error={remap.failure} />
      {children}
    </>
  ) : (
    <>
      <ProgressBar label="Rebuilding the inventory and QC" fraction={remap.progress} />
      <CancelButton onPress={remap.cancel} />
    </>
  );
}
